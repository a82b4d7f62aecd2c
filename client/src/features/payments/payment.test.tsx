import { ApiError, MAX_CARD_LABEL_COUNT, type PaymentMethod } from '@sameway/contracts';
import { buildPayment } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const CASH: PaymentMethod = { id: 'cash', type: 'cash', label: 'Cash', isDefault: true };
const CARD: PaymentMethod = { id: 'card', type: 'card_label', label: 'Visa 4242', isDefault: false };
const FEE = { ...buildPayment({ kind: 'cancellation_fee', amount: 5 }), dropoffLabel: '', methodLabel: null };

const openPayment = (methods = [CASH, CARD]) =>
  renderApp({
    path: '/payment',
    routes: {
      listPaymentMethods: () => ({ items: methods, nextCursor: null }),
      listPayments: () => ({ items: [FEE], nextCursor: null }),
    },
  });

test('lists a past charge with its status', async () => {
  await openPayment();

  expect(await screen.findByRole('button', { name: /Cancellation fee/ })).toHaveTextContent(/€5\.00Pending/);
});

test('refuses a card number without sending it', async () => {
  const { server } = await openPayment();
  await pressButton('Add a card');
  fireEvent.changeText(await screen.findByLabelText('Card label'), '4242 4242 4242 4242');

  await pressButton('Save card');

  expect(await screen.findByText(/Don’t enter the full card number/)).toBeOnTheScreen();
  expect(server.listRequests('addCardLabel')).toEqual([]);
});

test('makes the tapped method the default', async () => {
  const { server } = await openPayment();
  const cardRow = await screen.findByRole('radio', { name: 'Visa 4242' });
  server.routes.setDefaultPaymentMethod = () => undefined;
  const items = [
    { ...CASH, isDefault: false },
    { ...CARD, isDefault: true },
  ];
  server.routes.listPaymentMethods = () => ({ items, nextCursor: null });

  fireEvent.press(cardRow);

  expect(await screen.findByRole('radio', { name: /Visa 4242/, checked: true })).toBeOnTheScreen();
  expect(server.listRequests('setDefaultPaymentMethod')).toEqual([{ params: { id: CARD.id } }]);
});

test('keeps the default when the change fails', async () => {
  const { server } = await openPayment();
  server.routes.setDefaultPaymentMethod = () =>
    Promise.reject(new ApiError('internal_error', 'update failed'));

  fireEvent.press(await screen.findByRole('radio', { name: 'Visa 4242' }));

  await screen.findByText('Default not changed');
  expect(await screen.findByRole('radio', { name: /Cash/, checked: true })).toBeOnTheScreen();
});

test('disables "Add a card" at the limit', async () => {
  const cards = Array.from({ length: MAX_CARD_LABEL_COUNT }, (_, index) => ({ ...CARD, id: String(index) }));

  await openPayment([CASH, ...cards]);

  expect(await screen.findByRole('button', { name: /Add a card/ })).toBeDisabled();
});
