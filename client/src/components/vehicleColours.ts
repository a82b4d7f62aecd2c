/** The colours that the vehicle form offers. A vehicle stores `name`. */
export const VEHICLE_COLOURS = [
  { name: 'White', hex: '#e9eef4' },
  { name: 'Black', hex: '#2b3340' },
  { name: 'Silver', hex: '#c3ccd8' },
  { name: 'Grey', hex: '#7c8798' },
  { name: 'Blue', hex: '#3b76e8' },
  { name: 'Red', hex: '#dc3434' },
  { name: 'Green', hex: '#22c55e' },
  { name: 'Yellow', hex: '#facc15' },
  { name: 'Orange', hex: '#f97316' },
  { name: 'Brown', hex: '#8b5e3c' },
  { name: 'Beige', hex: '#dcc9a6' },
  { name: 'Purple', hex: '#8b5cf6' },
] as const;

/** Also matches a qualified name such as "Dark blue", since the API accepts any text. */
export const findVehicleColourHex = (colour: string): string | undefined => {
  const words = colour
    .toLowerCase()
    .replace('gray', 'grey')
    .split(/[\s-]+/);
  return VEHICLE_COLOURS.find(({ name }) => words.includes(name.toLowerCase()))?.hex;
};
