const splitWords = (text: string): string[] => text.trim().split(/\s+/);

export const STREET_NAME_STEMS = splitWords(`
  Abbey Acacia Admiral Albion Almond Amber Anchor Anvil Apple Archer Armoury Ash Aspen Aster Baker Barley
  Basil Beacon Beech Bell Birch Bishop Blossom Bluebell Bramble Brewer Briar Brook Butler Canal Candle Carpenter
  Carter Cedar Chandler Chapel Cherry Chestnut Church Clay Clover Cobbler Compass Cooper Copper Coral Corn Crane
  Crown Curlew Cypress Dahlia Daisy Dove Draper Dyer Eagle Elder Elm Falcon Fennel Ferry Finch Flint
  Forge Fountain Fox Garden Garnet Glover Granary Granite Guild Harvest Hawthorn Hazel Heather Holly Honey Iris
  Ivy Jasmine Juniper Kestrel Kiln Lantern Larch Lark Laurel Lavender Lilac Lily Lock Magnolia Mallow Manor
  Maple Marble Mariner Mason Mercer Merlin Mint Moss Mulberry Myrtle Nightingale Oak Olive Opal Osprey Otter
  Palace Pearl Pepper Pilgrim Pine Plover Plum Poplar Poppy Potter Primrose Printer Priory Quarry Quince Raven
  Reed Regent Robin Rope Rose Rowan Saddler Saffron Sage Salt School Shepherd Silk Silver Slate Sorrel
  Sparrow Spring Spruce Starling Summer Swallow Swift Sycamore Tailor Tanner Teal Temple Thistle Thyme Timber Tower
  Tulip Union Vine Violet Walnut Warren Well Wheat Willow Windmill Winter Wool Wren Yarrow Yew
`);

export const STREET_NAME_SUFFIXES = splitWords('Street Road Lane Row Way Terrace Place Grove Drive Close');

export const BUSINESS_KINDS: { suffix: string; tags: Record<string, string> }[] = [
  { suffix: 'Café', tags: { amenity: 'cafe' } },
  { suffix: 'Coffee House', tags: { amenity: 'cafe' } },
  { suffix: 'Kitchen', tags: { amenity: 'restaurant' } },
  { suffix: 'Arms', tags: { amenity: 'pub' } },
  { suffix: 'Bakery', tags: { shop: 'bakery' } },
  { suffix: 'Books', tags: { shop: 'books' } },
  { suffix: 'Market', tags: { shop: 'supermarket' } },
  { suffix: 'Pharmacy', tags: { amenity: 'pharmacy' } },
  { suffix: 'Hotel', tags: { tourism: 'hotel' } },
  { suffix: 'Academy', tags: { amenity: 'school' } },
  { suffix: 'Theatre', tags: { amenity: 'theatre' } },
  { suffix: 'Gym', tags: { leisure: 'fitness_centre' } },
];
