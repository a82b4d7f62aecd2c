import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../theme/shadows';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useOverlayTransition } from './useOverlayTransition';

const DRAG_ACTIVATION_POINTS = 8;
const DRAG_DISMISS_POINTS = 80;
const TOP_MARGIN_POINTS = 12;

type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before the user dismisses the sheet. */
  hasUnsavedText?: boolean;
  /** Fills the screen and leaves scrolling and padding to `children`, for a long list. */
  isFullHeight?: boolean;
};

/** A modal bottom sheet for pickers and short forms. It is hidden while another screen covers its own. */
export const Sheet = ({
  title,
  isOpen,
  onClose,
  children,
  footer,
  hasUnsavedText = false,
  isFullHeight = false,
}: SheetProps): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const { isMounted, progress } = useOverlayTransition(isOpen && isScreenFocused);
  const confirmDiscard = useConfirmDiscard(isOpen ? 'open' : 'closed');
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  if (!isMounted) return null;

  const requestClose = async (): Promise<void> => {
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  };
  const handleDismiss = (): void => void requestClose();

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_POINTS)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DRAG_DISMISS_POINTS) handleDismiss();
    });

  return (
    <Overlay progress={progress} onDismiss={handleDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_MARGIN_POINTS }}
      >
        <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
          <View
            aria-label={title}
            className={clsx('shrink rounded-t-sheet bg-background', isFullHeight && 'grow')}
            style={{ ...FLOATING_SHADOW, paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-2 pl-5 pr-3 pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-border-strong" />
                <View className="flex-row items-center gap-2 pt-1">
                  <Text role="heading" variant="heading" className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon={X} label="Close" color="muted" onPress={handleDismiss} />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 pb-4"
              >
                <FontScaleLimit area="content">{children}</FontScaleLimit>
              </ScrollView>
            )}
            {footer ? (
              <View className="gap-2 px-5 pb-3">
                <FontScaleLimit>{footer}</FontScaleLimit>
              </View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};
