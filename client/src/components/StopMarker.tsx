import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const KIND_CLASSES = { pickup: 'rounded-full border-pickup', dropoff: 'rounded border-foreground' } as const;

export type StopKind = keyof typeof KIND_CLASSES;

export const STOP_NAMES: Record<StopKind, string> = { pickup: 'Pickup', dropoff: 'Drop-off' };

export const StopMarker = ({ kind }: { kind: StopKind }): ReactElement => (
  <View className={clsx('h-3.5 w-3.5 border-[3.5px]', KIND_CLASSES[kind])} />
);
