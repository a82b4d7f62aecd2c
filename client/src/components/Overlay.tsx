import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { TouchGuard } from './TouchGuard';

type OverlayProps = {
  children: ReactNode;
  /** From 0 (hidden) to 1 (shown). */
  progress: SharedValue<number>;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
};

/** A modal layer with a scrim, above every screen. */
export const Overlay = ({ children, progress, onDismiss }: OverlayProps): ReactElement => {
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={onDismiss} className="flex-1 bg-scrim" />
      </Animated.View>
      {children}
      <TouchGuard />
    </GestureHandlerRootView>
  );

  // An iOS view controller presents one Modal at a time, so a dialog could not open above a sheet or a modal screen.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {content}
    </Modal>
  );
};
