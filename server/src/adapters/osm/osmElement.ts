export type OsmTags = Partial<Record<string, string>>;

export type OsmNode = { type: 'node'; id: number; lat: number; lng: number; tags: OsmTags };
export type OsmWay = { type: 'way'; id: number; nodeIds: number[]; tags: OsmTags };
export type OsmRelation = {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags: OsmTags;
};

export type OsmElement = OsmNode | OsmWay | OsmRelation;
