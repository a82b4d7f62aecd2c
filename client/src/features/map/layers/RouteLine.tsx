import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useServices } from '../../../runtime/runtimeContext';
import { useThemeColors } from '../../../theme/colors';
import { Z_INDEXES } from './zIndexes';

export const RouteLine = ({ points }: { points: readonly Coordinates[] }): ReactElement | null => {
  const { Line } = useServices().MapView;
  const colors = useThemeColors();
  if (points.length < 2) return null;

  return (
    <>
      <Line points={points} color={colors.routeCasing} width={8} zIndex={Z_INDEXES.routeCasing} />
      <Line points={points} color={colors.route} width={4.5} zIndex={Z_INDEXES.route} />
    </>
  );
};
