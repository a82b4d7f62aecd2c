import { useRuntime } from '@sameway/client/src/runtime/runtimeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { NoticeBanner } from './NoticeBanner';
import { TestLogins } from './TestLogins';

const MARGIN = 8;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    alignItems: 'flex-end',
    gap: MARGIN,
    pointerEvents: 'box-none',
  },
});

export const DevOverlay = (): ReactElement => {
  const insets = useSafeAreaInsets();
  const isSignedOut = useStore(useRuntime().session.store, ({ status }) => status === 'signedOut');

  return (
    <View style={[styles.overlay, { top: insets.top + MARGIN }]}>
      <NoticeBanner />
      {isSignedOut && <TestLogins />}
    </View>
  );
};
