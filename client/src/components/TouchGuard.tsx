import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTouchGuardStore } from './touchGuardStore';

/** Covers its window and absorbs touches for a moment after `activateTouchGuard`. */
export const TouchGuard = (): ReactElement | null =>
  useTouchGuardStore((state) => state.isActive) ? (
    <View testID="touch-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
