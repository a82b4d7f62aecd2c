import type { PaymentMethod } from '@sameway/contracts';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { AddCardSheet } from './AddCardSheet';
import { PaymentMethodList } from './PaymentMethodList';

type PaymentMethodSheetProps = {
  selectedId: string | null | undefined;
  /** Called with an existing or a newly added method, and followed by `onClose`. */
  onSelect: (method: PaymentMethod) => void;
  isOpen: boolean;
  onClose: () => void;
};

/** Chooses the payment method of one ride, without changing the default. */
export const PaymentMethodSheet = ({
  selectedId,
  onSelect,
  isOpen,
  onClose,
}: PaymentMethodSheetProps): ReactElement => {
  const [isAddingCard, setIsAddingCard] = useState(false);
  const selectMethod = (method: PaymentMethod): void => {
    onSelect(method);
    onClose();
  };

  return (
    <>
      <Sheet title="Pay with" isOpen={isOpen && !isAddingCard} onClose={onClose}>
        <PaymentMethodList
          isSelected={({ id }) => id === selectedId}
          onSelect={selectMethod}
          onAddPress={() => setIsAddingCard(true)}
        />
        <Text variant="caption" tone="muted" className="px-1">
          You pay your driver directly at the end of the ride.
        </Text>
      </Sheet>
      <AddCardSheet
        isOpen={isOpen && isAddingCard}
        onClose={() => setIsAddingCard(false)}
        onAdd={selectMethod}
      />
    </>
  );
};
