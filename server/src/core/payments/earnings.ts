import { TZDate } from '@date-fns/tz';
import {
  toMajorUnits,
  toMinorUnits,
  type Earnings,
  type EarningsTotal,
  type Payment,
} from '@sameway/contracts';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { CityRecord } from '../../ports/CityRepository';
import type { PaymentRecord } from '../../ports/PaymentRepository';
import type { RideDependencies } from '../rides/rideDependencies';
import { toPaymentEntry } from './paymentView';

const formatDate = (date: Date): string => formatISO(date, { representation: 'date' });

const sumByCurrency = (payments: PaymentRecord[]): EarningsTotal[] =>
  [...new Set(payments.map((payment) => payment.currency))].map((currency) => {
    const currencyPayments = payments.filter((payment) => payment.currency === currency);
    const sumAmounts = (status: Payment['status']): number => {
      const amounts = currencyPayments
        .filter((payment) => payment.status === status)
        .map((payment) => payment.amount);
      return toMajorUnits(
        amounts.reduce((total, amount) => total + toMinorUnits(amount, currency), 0),
        currency,
      );
    };
    return {
      currency,
      paid: sumAmounts('paid'),
      pending: sumAmounts('pending'),
      disputed: sumAmounts('disputed'),
      rideCount: currencyPayments.filter((payment) => payment.kind === 'fare').length,
    };
  });

/** The city of the driver's latest ride, else the one that they are in, else any active city. */
const findDriverCity = async (
  { database, cityCatalog }: RideDependencies,
  driverId: string,
): Promise<CityRecord | null> => {
  const [latestRide] = await database.rides.listHistory(driverId, { cursor: null, limit: 1 });
  if (latestRide) return cityCatalog.findById(latestRide.cityId);
  const [position] = await database.positions.listByUsers([driverId]);
  return (position && cityCatalog.findActiveCityAt(position)) ?? cityCatalog.listActive()[0] ?? null;
};

export const getEarnings = async (
  dependencies: RideDependencies,
  { userId, weekOffset }: { userId: string; weekOffset: number },
): Promise<Earnings> => {
  const city = await findDriverCity(dependencies, userId);
  const timeZone = city?.timeZone ?? 'UTC';
  const now = new TZDate(dependencies.time.getNow(), timeZone);
  const weekStart = startOfISOWeek(addWeeks(now, -weekOffset));
  const getNextMidnight = (day: Date): Date => new Date(startOfDay(addDays(day, 1)).getTime());
  const weekEnd = endOfISOWeek(weekStart);
  const period = { start: new Date(weekStart.getTime()), end: getNextMidnight(weekEnd) };
  const payments = await dependencies.database.payments.listByDriver(userId, period);

  const days = eachDayOfInterval({ start: weekStart, end: weekEnd }).map((dayStart) => {
    const dayEnd = getNextMidnight(dayStart);
    const dayPayments = payments.filter(({ createdAt }) => createdAt >= dayStart && createdAt < dayEnd);
    return {
      date: formatDate(dayStart),
      totals: sumByCurrency(dayPayments),
      payments: dayPayments.map((payment) => toPaymentEntry(payment, 'driver')),
    };
  });
  return {
    timeZone,
    currency: city?.currency ?? null,
    today: formatDate(now),
    totals: sumByCurrency(payments),
    days,
  };
};
