import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useConnectionStatus } from './connectivityHooks';

const BANNER_BY_STATUS = {
  online: null,
  reconnecting: { icon: RefreshCw, message: 'Reconnecting…' },
  offline: { icon: WifiOff, message: 'You’re offline. Reconnecting…' },
};

/**
 * Shows the connection banner under the status bar and extends the top inset of `children` to clear it.
 * Their frame stays the same, so maps do not resize and keyboard offsets remain valid.
 */
export const ConnectionBannerFrame = ({ children }: { children: ReactNode }): ReactElement => {
  const insets = useSafeAreaInsets();
  const banner = BANNER_BY_STATUS[useConnectionStatus()];
  const [messageHeight, setMessageHeight] = useState(0);

  useAnnouncement(banner?.message);

  return (
    <View className="flex-1 bg-background">
      <SafeAreaInsetsContext value={banner ? { ...insets, top: insets.top + messageHeight } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {banner && (
        <View
          accessible
          role="alert"
          className="absolute left-0 right-0 top-0 bg-warning-fill"
          style={{ paddingTop: insets.top }}
        >
          <View
            className="flex-row items-center justify-center gap-2 px-5 py-2"
            onLayout={(event) => setMessageHeight(event.nativeEvent.layout.height)}
          >
            <Icon icon={banner.icon} size={16} color="warning" />
            <FontScaleLimit>
              <Text variant="caption" weight="bold" tone="warning" className="shrink">
                {banner.message}
              </Text>
            </FontScaleLimit>
          </View>
        </View>
      )}
    </View>
  );
};
