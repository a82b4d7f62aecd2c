import type { Earnings } from '@sameway/contracts';
import { buildPayment, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const buildDay = (date: string, dropoffLabel: string, amount: number, currency: string) => ({
  date,
  totals: [{ currency, paid: amount, pending: 0, disputed: 0, rideCount: 1 }],
  payments: [
    { ...buildPayment({ id: date, amount, currency, status: 'paid' }), dropoffLabel, methodLabel: null },
  ],
});

const WEEK: Earnings = {
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  today: '2027-01-06',
  totals: [
    { currency: 'JPY', paid: 1200, pending: 0, disputed: 0, rideCount: 1 },
    { currency: 'EUR', paid: 30, pending: 7, disputed: 9, rideCount: 4 },
  ],
  days: [
    buildDay('2027-01-04', 'Foundry Park', 10, 'EUR'),
    buildDay('2027-01-05', 'Harbour', 1200, 'JPY'),
    buildDay('2027-01-06', 'Central Station', 20, 'EUR'),
  ],
};

const openEarnings = () =>
  renderApp({ path: '/earnings', user: DRIVER, routes: { getEarnings: () => WEEK } });

test('the week counts only the paid fares in the currency of the city', async () => {
  await openEarnings();

  expect(await screen.findByRole('radio', { name: /This week/ })).toHaveTextContent(/€30\.00/);
});

test('shows the pending and disputed amounts separately', async () => {
  await openEarnings();

  expect(await screen.findByText('€7.00')).toBeOnTheScreen();
  expect(screen.getByText('€9.00')).toBeOnTheScreen();
});

test('another currency has its own figures', async () => {
  await openEarnings();

  fireEvent.press(await screen.findByRole('radio', { name: 'JPY' }));

  expect(screen.getByRole('radio', { name: /This week/ })).toHaveTextContent(/¥1,200/);
});

test('a bar narrows the rides to its day', async () => {
  await openEarnings();

  fireEvent.press(await screen.findByRole('radio', { name: /^Monday/ }));

  expect(await screen.findByText('Foundry Park')).toBeOnTheScreen();
  expect(screen.queryByText('Central Station')).toBeNull();
});

test('"Previous week" fetches the week before', async () => {
  const { server } = await openEarnings();

  fireEvent.press(await screen.findByRole('button', { name: 'Previous week' }));

  expect(await screen.findByText('Last week')).toBeOnTheScreen();
  expect(server.listRequests('getEarnings').at(-1)).toMatchObject({ query: { weekOffset: 1 } });
});
