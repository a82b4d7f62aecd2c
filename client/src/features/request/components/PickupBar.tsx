import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { StopMarker } from '../../../components/StopMarker';
import { Text } from '../../../components/Text';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { useStopAddress } from '../../addresses/hooks/useStopAddress';
import type { HomeArea } from '../hooks/useHomeArea';
import { planTrip } from '../planningActions';
import { choosePickup, useRideDraft } from '../state/rideDraft';

export const PickupBar = ({ pickup, isLocating }: Pick<HomeArea, 'pickup' | 'isLocating'>): ReactElement => {
  const isChosen = useRideDraft((draft) => draft.chosenPickup !== null);
  const hasCurrentPosition = useRideDraft((draft) => draft.currentPosition !== null);
  const unnamedLabel = isChosen ? 'Pinned location' : 'Current location';
  const address = useStopAddress(pickup, unnamedLabel);
  const prompt = isLocating ? 'Finding your location…' : 'Set your pickup';
  const label = pickup ? (address?.label ?? unnamedLabel) : prompt;
  const canReset = isChosen && hasCurrentPosition;

  return (
    <View className="flex-row items-center rounded-full bg-background" style={FLOATING_SHADOW}>
      <Pressable
        role="button"
        aria-label={`Pickup: ${label}`}
        onPress={() => planTrip('pickup')}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 px-4 active:opacity-60"
      >
        <StopMarker kind="pickup" />
        <Text variant="caption" tone="muted">
          Pickup
        </Text>
        <Text weight="bold" tone={isLocating ? 'muted' : 'foreground'} numberOfLines={1} className="flex-1">
          {label}
        </Text>
        {!canReset && <Icon icon={PencilLine} size={18} color="muted" />}
      </Pressable>
      {canReset && (
        <IconButton
          icon={X}
          label="Reset to current location"
          color="muted"
          onPress={() => choosePickup(null)}
          className="-ml-3 mr-1"
        />
      )}
    </View>
  );
};
