import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { FLOATING_SHADOW } from '../theme/shadows';
import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, useToastStore, type Toast } from './toastStore';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;
const TONE_ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

const ToastView = ({ toast }: { toast: Toast }): ReactElement => {
  const { message, title, tone = 'info', action } = toast;
  const insets = useSafeAreaInsets();
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);

  useEffect(() => {
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timeout);
    };
  }, []);

  return (
    <View role="alert" className="absolute inset-x-4" style={{ top: insets.top + 8 }}>
      <Animated.View entering={FadeInUp}>
        <Pressable
          role="button"
          accessibilityHint={action ? undefined : 'Dismisses the message'}
          onPress={() => {
            hideToast();
            action?.onPress();
          }}
          style={FLOATING_SHADOW}
          className="min-h-14 flex-row items-center gap-3 rounded-control bg-foreground px-4 py-3 active:opacity-80"
        >
          <Icon icon={TONE_ICONS[tone]} color="background" />
          <View className="flex-1">
            {title !== undefined && (
              <Text weight="bold" tone="background" numberOfLines={1}>
                {title}
              </Text>
            )}
            <Text tone="background" numberOfLines={4}>
              {message}
            </Text>
          </View>
          {action && (
            <Text weight="bold" tone="background" className="underline">
              {action.label}
            </Text>
          )}
        </Pressable>
      </Animated.View>
    </View>
  );
};

export const ToastHost = (): ReactElement | null => {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  // iOS presents modal screens above the root view, which would cover the toast.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      <ToastView toast={toast} />
    </FullWindowOverlay>
  ) : (
    <ToastView key={toast.id} toast={toast} />
  );
};
