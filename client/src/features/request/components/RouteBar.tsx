import type { Address } from '@sameway/contracts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { STOP_NAMES, StopMarker, type StopKind } from '../../../components/StopMarker';
import { Text } from '../../../components/Text';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { goBack } from '../../navigation/navigationActions';
import { openRouteSearch } from '../planningActions';

const StopButton = ({ kind, address }: { kind: StopKind; address: Address | null }): ReactElement => (
  <Pressable
    role="button"
    aria-label={`${STOP_NAMES[kind]}: ${address?.label ?? 'finding the address'}`}
    onPress={() => openRouteSearch(kind)}
    className="min-h-11 flex-1 flex-row items-center gap-1.5 px-2 active:opacity-60"
  >
    <StopMarker kind={kind} />
    <Text variant="caption" weight="bold" numberOfLines={1} className="flex-1">
      {address?.label ?? STOP_NAMES[kind]}
    </Text>
  </Pressable>
);

/** The back button and both ends of the route, each of which opens its search field. */
export const RouteBar = ({ pickup, dropoff }: Record<StopKind, Address | null>): ReactElement => (
  <View className="flex-row items-center rounded-full bg-background pl-0.5 pr-1" style={FLOATING_SHADOW}>
    <IconButton icon={ArrowLeft} label="Back" onPress={goBack} className="-mr-1.5" />
    <StopButton kind="pickup" address={pickup} />
    <View className="h-5 w-px bg-border" />
    <StopButton kind="dropoff" address={dropoff} />
  </View>
);
