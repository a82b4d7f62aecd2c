import type { PaymentMethod } from '@sameway/contracts';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showDialog } from '../../../components/dialogStore';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { showFailureToast } from '../../../components/showFailureToast';
import { Text } from '../../../components/Text';
import { useRemoveCardLabel, useSetDefaultPaymentMethod } from '../api/paymentMethodQueries';
import { PaymentMethodList } from './PaymentMethodList';

/** Chooses the default method and removes card labels. */
export const PaymentMethodSection = ({ onAddPress }: { onAddPress: () => void }): ReactElement => {
  const defaultChange = useSetDefaultPaymentMethod();
  const removal = useRemoveCardLabel();

  const setDefault = ({ id }: PaymentMethod): void =>
    defaultChange.mutate(id, { onError: (error) => showFailureToast('Default not changed', error) });

  const removeCard = async ({ id, label, isDefault }: PaymentMethod): Promise<void> => {
    const isConfirmed = await showDialog({
      title: `Remove ${label}?`,
      message: `${isDefault ? 'Cash will become your default. ' : ''}Past rides keep this label.`,
      confirmLabel: 'Remove',
      isDestructive: true,
      icon: Trash,
    });
    if (isConfirmed) removal.mutate(id, { onError: (error) => showFailureToast('Card not removed', error) });
  };

  return (
    <View>
      <SectionHeader title="Pay with" />
      <PaymentMethodList
        isSelected={({ id, isDefault }) =>
          defaultChange.isPending ? id === defaultChange.variables : isDefault
        }
        onSelect={setDefault}
        onAddPress={onAddPress}
        renderTrailing={(method) =>
          method.type === 'card_label' && (
            <IconButton
              icon={Trash}
              label={`Remove ${method.label}`}
              color="muted"
              isDisabled={removal.isPending}
              onPress={() => void removeCard(method)}
              className="-mr-2"
            />
          )
        }
      />
      <Text variant="caption" tone="muted" className="px-1 pt-2">
        Tap one to make it your default. You pay your driver directly: Sameway never charges a card.
      </Text>
    </View>
  );
};
