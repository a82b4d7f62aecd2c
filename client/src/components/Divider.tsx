import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export const Divider = ({ className }: { className?: string }): ReactElement => (
  <View className={clsx('h-px bg-border', className)} />
);
