import type { PaymentMethod } from '@sameway/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { PAYMENT_ICONS } from '../../payments/components/paymentIcons';
import { useRideDraft } from '../state/rideDraft';

type RequestSettingsRowProps = {
  /** Undefined until the methods have loaded. */
  paymentMethod: PaymentMethod | undefined;
  onPaymentPress: () => void;
  onNotePress: () => void;
};

export const RequestSettingsRow = ({
  paymentMethod,
  onPaymentPress,
  onNotePress,
}: RequestSettingsRowProps): ReactElement => {
  const hasNote = useRideDraft((draft) => draft.pickupNote !== '');
  const paymentLabel = paymentMethod?.label ?? 'Payment';
  const noteTone = hasNote ? 'accent' : 'muted';

  return (
    <View className="flex-row items-center justify-between gap-3">
      <Pressable
        role="button"
        aria-label={`Pay with: ${paymentLabel}`}
        onPress={onPaymentPress}
        className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
      >
        <Icon icon={PAYMENT_ICONS[paymentMethod?.type ?? 'cash']} size={22} color="accent" />
        <Text weight="bold" numberOfLines={1} className="shrink">
          {paymentLabel}
        </Text>
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Pressable>
      <Pressable
        role="button"
        onPress={onNotePress}
        className="min-h-11 max-w-[60%] flex-row items-center gap-1.5 active:opacity-60"
      >
        <Icon icon={hasNote ? MessageSquareText : PencilLine} size={17} color={noteTone} />
        <Text tone={noteTone} weight={hasNote ? 'bold' : 'medium'} numberOfLines={1} className="shrink">
          {hasNote ? 'Note added' : 'Note for driver'}
        </Text>
      </Pressable>
    </View>
  );
};
