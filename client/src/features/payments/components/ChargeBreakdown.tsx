import type { Payment, Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../format/money';
import { listChargeLines } from '../core/chargeLines';

type LineProps = { label: string; amountText: string; isTotal?: boolean };

const Line = ({ label, amountText, isTotal = false }: LineProps): ReactElement => {
  const textProps = isTotal ? ({ weight: 'bold' } as const) : ({ tone: 'muted' } as const);
  return (
    <View accessible className="flex-row gap-3">
      <Text {...textProps} className="flex-1">
        {label}
      </Text>
      <Text {...textProps}>{amountText}</Text>
    </View>
  );
};

export const ChargeBreakdown = ({ ride, payment }: { ride: Ride; payment: Payment }): ReactElement => (
  <Card className="gap-1.5">
    {listChargeLines(ride, payment).map(({ label, amount }) => (
      <Line key={label} label={label} amountText={formatMoney(amount, payment.currency)} />
    ))}
    <Divider className="my-1" />
    <Line label="Total" amountText={formatMoney(payment.amount, payment.currency)} isTotal />
  </Card>
);
