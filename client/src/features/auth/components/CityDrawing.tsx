import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '../../../theme/colors';

const BLOCK_SIZE = 64;
const BLOCK_COUNT = 12;
/** The side of the square drawing. Streets run along every multiple of `BLOCK_SIZE`. */
export const CITY_SIZE = BLOCK_SIZE * BLOCK_COUNT;

const BLOCK_INDEXES = Array.from({ length: BLOCK_COUNT }, (_, index) => index);

// Building footprints within one block, as [x, y, width, height].
const BLOCK_LAYOUTS = [
  [
    [10, 10, 20, 26],
    [35, 10, 19, 18],
    [10, 41, 20, 13],
    [35, 33, 19, 21],
  ],
  [
    [10, 10, 44, 17],
    [10, 32, 17, 22],
    [32, 32, 22, 22],
  ],
  [
    [10, 10, 16, 44],
    [31, 10, 23, 20],
    [31, 35, 23, 19],
  ],
  [
    [10, 10, 25, 19],
    [40, 10, 14, 30],
    [10, 34, 25, 20],
  ],
] as const;

const BUILDINGS_PATH = BLOCK_INDEXES.flatMap((row) =>
  BLOCK_INDEXES.flatMap((column) =>
    BLOCK_LAYOUTS[(row * (column + 1) + column * 3) % BLOCK_LAYOUTS.length]?.map(
      ([x, y, width, height]) =>
        `M${column * BLOCK_SIZE + x} ${row * BLOCK_SIZE + y}h${width}v${height}h${-width}z`,
    ),
  ),
).join('');
const STREETS_PATH = BLOCK_INDEXES.map(
  (index) => `M${index * BLOCK_SIZE} 0v${CITY_SIZE}M0 ${index * BLOCK_SIZE}h${CITY_SIZE}`,
).join('');
const AVENUES_PATH = `M320 0v${CITY_SIZE}M0 192h${CITY_SIZE}M0 448h${CITY_SIZE}`;
const PARKS_PATH = 'M130 258h124v124H130zM450 454h124v120H450z';
const RIVER_PATH = 'M700 0C560 120 540 260 600 380s110 240 90 400';

/** An imaginary street map. `children` are SVG elements drawn over it. */
export const CityDrawing = ({ children }: { children?: ReactNode }): ReactElement => {
  const colors = useThemeColors();
  return (
    <Svg width={CITY_SIZE} height={CITY_SIZE}>
      <Path d={BUILDINGS_PATH} fill={colors.mapBuilding} />
      <Path d={STREETS_PATH} stroke={colors.mapRoad} strokeWidth={4} />
      <Path d={PARKS_PATH} fill={colors.mapPark} />
      <Path d={RIVER_PATH} stroke={colors.mapWater} strokeWidth={64} fill="none" />
      <Path d={AVENUES_PATH} stroke={colors.mapRoad} strokeWidth={11} />
      {children}
    </Svg>
  );
};
