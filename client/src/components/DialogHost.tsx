import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { closeDialog, useDialogStore } from './dialogStore';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useOverlayTransition } from './useOverlayTransition';

const cancelDialog = (): void => {
  closeDialog(false);
};

export const DialogHost = (): ReactElement | null => {
  const options = useDialogStore((state) => state.options);
  const isOpen = useDialogStore((state) => state.resolve !== null);
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = useOverlayTransition(isOpen);
  const cardStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
  }));
  useAnnouncement(isOpen ? options?.title : undefined);

  if (!isMounted || !options) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false, icon } = options;
  return (
    <Overlay progress={progress} onDismiss={cancelDialog}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-5"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Animated.View style={[{ width: '100%', maxWidth: 380, flexShrink: 1 }, cardStyle]}>
          <View
            role="alertdialog"
            aria-label={title}
            className="shrink gap-2 rounded-sheet border border-border bg-background p-5"
          >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-1 pb-3 pt-1">
              {icon && <IconCircle icon={icon} size="medium" tone={isDestructive ? 'danger' : 'accent'} />}
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text tone="muted">{message}</Text>
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => {
                closeDialog(true);
              }}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
            )}
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
};
