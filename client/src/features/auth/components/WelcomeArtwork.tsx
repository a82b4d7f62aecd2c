import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../../../theme/colors';
import { CityDrawing } from './CityDrawing';
import { CityScene } from './CityScene';
import { SceneCar } from './SceneCar';

const ROUTE_PATH = 'M256 476V384H448V256';

export const WelcomeArtwork = (): ReactElement => {
  const colors = useThemeColors();
  return (
    <CityScene>
      <CityDrawing>
        <Path d={ROUTE_PATH} fill="none" stroke={colors.routeCasing} strokeWidth={9} strokeLinejoin="round" />
        <Path d={ROUTE_PATH} fill="none" stroke={colors.route} strokeWidth={5} strokeLinejoin="round" />
        <Circle cx={256} cy={476} r={11} fill={colors.white} />
        <Circle cx={256} cy={476} r={6} fill="none" stroke={colors.pickup} strokeWidth={5} />
        <Rect transform="translate(438 246)" width={20} height={20} rx={6} fill={colors.background} />
        <Rect
          transform="translate(442.5 250.5)"
          width={11}
          height={11}
          rx={2}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={4.5}
        />
      </CityDrawing>
      <SceneCar x={352} y={384} heading={90} durationMs={7000} />
      <SceneCar x={320} y={262} heading={180} durationMs={9000} />
      <SceneCar x={490} y={448} heading={270} durationMs={11000} />
    </CityScene>
  );
};
