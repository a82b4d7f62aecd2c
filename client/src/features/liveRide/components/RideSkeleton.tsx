import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Skeleton } from '../../../components/Skeleton';
import { goBack } from '../../navigation/navigationActions';

export const RideSkeleton = (): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 justify-between bg-map-land" style={{ paddingTop: insets.top + 8 }}>
      <IconButton icon={ArrowLeft} label="Back" variant="floating" className="ml-4" onPress={goBack} />
      <View
        accessible
        role="progressbar"
        aria-label="Loading your ride"
        className="gap-3.5 rounded-t-sheet bg-background px-5 pt-6"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-2">
            <Skeleton width="80%" height={24} />
            <Skeleton width="60%" />
          </View>
          <Skeleton width={56} height={56} radius={16} />
        </View>
        <Skeleton height={5} />
        <Skeleton height={140} radius={24} />
        <Skeleton height={64} radius={16} />
      </View>
    </View>
  );
};
