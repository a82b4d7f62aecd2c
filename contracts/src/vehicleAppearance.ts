// How the app and the share page depict a vehicle.
import type { VehicleClass, VehicleInput } from './vehicles';

/** SVG path data in a 128 × 64 view box. */
type VehicleShape = {
  defaultColor: string;
  body: string;
  sill: string;
  windows: string;
  reflection: string;
  seams: string;
  trim: string;
  headlight: string;
  taillight: string;
  wheelCentersX: number[];
};

export const VEHICLE_SHAPES: Record<VehicleClass, VehicleShape> = {
  economy: {
    defaultColor: '#22c55e',
    body: 'M14 46c0-7 1-12 3-16l6-11c2-4 6-6 11-6h29c6 0 11 2 15 6l11 10 15 3c7 2 11 6 11 12v4c0 3-2 5-5 5H19c-3 0-5-2-5-5z',
    sill: 'M14 45h101v3c0 3-2 5-5 5H19c-3 0-5-2-5-5z',
    windows: 'M25 29l4-8c1-2 3-3.5 6-3.5h14V29zM53 17.5h10c4 0 8 1.5 11 4.5l7 7H53z',
    reflection: 'M58 17.5h5L57 29h-4v-2z',
    seams: 'M51 31v13M81 32v11',
    trim: 'M56 34h4M34 34h4',
    headlight: 'M105 34c4 1 7 3 8 6h-6c-2 0-3-2-2-6z',
    taillight: 'M16 32h5l-1 6h-5.4z',
    wheelCentersX: [34, 94],
  },
  comfort: {
    defaultColor: '#52637d',
    body: 'M4 45v-8c0-3 2-5 5-5.5l14-2 12-10c4-3 8-4.5 13-4.5h21c5 0 9 1.5 13 4.5L94 29l19 3c7 1.5 11 5 11 11v5c0 3-2 5-5 5H10c-4 0-6-3-6-8z',
    sill: 'M4 45h120v3c0 3-2 5-5 5H10c-4 0-6-3-6-8z',
    windows: 'M30 30l8-7c3-2.5 6-3.7 10-3.7h9V30zM61 19.3h8c4 0 7 1 10 3.5L87 30H61z',
    reflection: 'M66 19.3h5L65 30h-4v-2z',
    seams: 'M59 32v12M87 32v11M12 37.5h96',
    trim: 'M64 34.3h4M40 34.3h4',
    headlight: 'M112 34c5 1 9 3 10.5 6H114c-2 0-3-2-2-6z',
    taillight: 'M4.3 35H11l-1 4.5H4z',
    wheelCentersX: [28, 100],
  },
  xl: {
    defaultColor: '#cbd5e1',
    body: 'M5 46V30l4-16c1-5 5-8 10-8h56c6 0 10 2 14 6l12 14 12 3c6 2 10 6 10 12v7c0 3-2 5-5 5H10c-3 0-5-3-5-7z',
    sill: 'M5 44h118v4c0 3-2 5-5 5H10c-3 0-5-3-5-7z',
    windows: 'M12 26l2.5-11c.6-2.5 2.5-4 5-4H35v15zM39 11h23v15H39zM66 11h9c4 0 7 1.5 10 4.5L94 26H66z',
    reflection: 'M72 11h6L70 26h-4v-4zM46 11h6L44 26h-5v-2z',
    seams: 'M37 28v15M64 28v15M93 29v13',
    trim: 'M69 31h4M55 31h4M21 4.6h50',
    headlight: 'M112 31c5 1 8 4 9.5 7H114c-2 0-3-3-2-7z',
    taillight: 'M5 29h5v9H5z',
    wheelCentersX: [28, 100],
  },
};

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

/** "Green Toyota Yaris". */
export const formatVehicle = ({
  colour,
  make,
  model,
}: Pick<VehicleInput, 'colour' | 'make' | 'model'>): string =>
  `${colour.charAt(0).toUpperCase()}${colour.slice(1)} ${make} ${model}`;
