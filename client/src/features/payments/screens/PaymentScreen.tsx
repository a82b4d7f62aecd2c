import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListRowsSkeleton } from '../../../components/ListRowsSkeleton';
import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { showToast } from '../../../components/toastStore';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { formatDate } from '../../../format/time';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { usePaymentMethods } from '../api/paymentMethodQueries';
import { usePastCharges } from '../api/paymentQueries';
import { AddCardSheet } from '../components/AddCardSheet';
import { PaymentMethodSection } from '../components/PaymentMethodSection';
import { PaymentRow } from '../components/PaymentRow';

const ChargesPlaceholder = (): ReactElement => {
  const { data: charges, error, refetch } = usePastCharges();
  if (charges) {
    return (
      <Card>
        <EmptyState
          icon={ReceiptText}
          title="No charges yet"
          message="The fare of each ride you take will be listed here."
        />
      </Card>
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  return <ListRowsSkeleton label="Loading past charges" rowCount={4} />;
};

export const PaymentScreen = (): ReactElement => {
  const [isAddingCard, setIsAddingCard] = useState(false);
  const chargesQuery = usePastCharges();
  const refreshControl = useRefreshControl(chargesQuery.refetch, usePaymentMethods().refetch);
  const charges = chargesQuery.data ?? [];

  return (
    <Screen header="tab" title="Payment" isScrollable={false}>
      <RecordList
        data={charges}
        pagedQuery={chargesQuery}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            <PaymentMethodSection onAddPress={() => setIsAddingCard(true)} />
            <SectionHeader title="Past charges" />
          </>
        }
        ListEmptyComponent={<ChargesPlaceholder />}
        renderItem={({ item, index }) => (
          <PaymentRow
            payment={item}
            timeText={formatDate(item.createdAt)}
            isFirst={index === 0}
            isLast={index === charges.length - 1}
          />
        )}
      />
      {/* Inside the list, its scroll view would take the first tap on the sheet to dismiss the keyboard. */}
      <AddCardSheet
        isOpen={isAddingCard}
        onClose={() => setIsAddingCard(false)}
        onAdd={({ label }) => showToast(`${label} added`, { tone: 'success' })}
      />
    </Screen>
  );
};
