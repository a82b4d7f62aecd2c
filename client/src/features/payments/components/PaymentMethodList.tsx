import { MAX_CARD_LABEL_COUNT, type PaymentMethod } from '@sameway/contracts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ListRowsSkeleton } from '../../../components/ListRowsSkeleton';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { usePaymentMethods } from '../api/paymentMethodQueries';
import { PAYMENT_ICONS } from './paymentIcons';

type PaymentMethodListProps = {
  isSelected: (method: PaymentMethod) => boolean;
  onSelect: (method: PaymentMethod) => void;
  onAddPress: () => void;
  renderTrailing?: (method: PaymentMethod) => ReactNode;
};

export const PaymentMethodList = ({
  isSelected,
  onSelect,
  onAddPress,
  renderTrailing,
}: PaymentMethodListProps): ReactElement => {
  const { data: methods, error, refetch } = usePaymentMethods();

  if (!methods) {
    return error ? (
      <Banner
        tone="danger"
        title="Payment methods didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    ) : (
      <ListRowsSkeleton label="Loading payment methods" rowCount={2} />
    );
  }

  const isAtLimit = methods.filter(({ type }) => type === 'card_label').length >= MAX_CARD_LABEL_COUNT;
  return (
    <ListGroup>
      {methods.map((method) => (
        <ListRow
          key={method.id}
          title={method.label}
          subtitle={method.isDefault ? 'Default' : undefined}
          leading={
            <IconCircle icon={PAYMENT_ICONS[method.type]} tone={isSelected(method) ? 'accent' : 'neutral'} />
          }
          isSelected={isSelected(method)}
          onPress={() => onSelect(method)}
          trailing={renderTrailing?.(method)}
        />
      ))}
      <ListRow
        title="Add a card"
        subtitle={isAtLimit ? `You can keep ${MAX_CARD_LABEL_COUNT} cards. Remove one first.` : undefined}
        leading={<IconCircle icon={Plus} />}
        isDisabled={isAtLimit}
        onPress={onAddPress}
      />
    </ListGroup>
  );
};
