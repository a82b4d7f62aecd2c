import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../theme/useLayout';
import { STOP_NAMES, StopMarker, type StopKind } from './StopMarker';
import { Text } from './Text';

const LINE_HEIGHT = 21;

type Stop = { label: string; detail?: string };
type StopStyleProps = { isBold?: boolean; numberOfLines?: number };

const StopRow = ({
  kind,
  stop,
  isBold = false,
  numberOfLines = 2,
}: StopStyleProps & { kind: StopKind; stop: Stop }): ReactElement => {
  const { fontScale } = useLayout();
  return (
    <View
      accessible
      aria-label={`${STOP_NAMES[kind]}: ${[stop.label, stop.detail].filter(Boolean).join(', ')}`}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
          <StopMarker kind={kind} />
        </View>
        {kind === 'pickup' && <View className="w-0.5 flex-1 rounded-full bg-border-strong" />}
      </View>
      <View className={clsx('flex-1', kind === 'pickup' && 'pb-3')}>
        <Text weight={isBold ? 'bold' : 'medium'} numberOfLines={numberOfLines}>
          {stop.label}
        </Text>
        {stop.detail !== undefined && (
          <Text variant="caption" tone="muted">
            {stop.detail}
          </Text>
        )}
      </View>
    </View>
  );
};

type StopListProps = StopStyleProps & { pickup: Stop; dropoff: Stop; className?: string };

export const StopList = ({ pickup, dropoff, className, ...styleProps }: StopListProps): ReactElement => (
  <View className={className}>
    <StopRow kind="pickup" stop={pickup} {...styleProps} />
    <StopRow kind="dropoff" stop={dropoff} {...styleProps} />
  </View>
);
