import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useThemeColors } from '../../../theme/colors';
import { CITY_SIZE, CityDrawing } from './CityDrawing';
import { CityScene } from './CityScene';
import { SceneCar } from './SceneCar';

const CENTER = { cx: CITY_SIZE / 2, cy: CITY_SIZE / 2 };

export const LocationArtwork = (): ReactElement => {
  const colors = useThemeColors();
  return (
    <CityScene>
      <CityDrawing>
        <Circle {...CENTER} r={104} fill={colors.userLocation} opacity={0.1} />
        <Circle {...CENTER} r={52} fill={colors.userLocation} opacity={0.18} />
        <Circle {...CENTER} r={13} fill={colors.userLocation} stroke={colors.white} strokeWidth={5} />
      </CityDrawing>
      <SceneCar x={256} y={340} heading={180} durationMs={7000} />
      <SceneCar x={480} y={448} heading={270} durationMs={9000} />
      <SceneCar x={490} y={320} heading={90} durationMs={11000} />
    </CityScene>
  );
};
