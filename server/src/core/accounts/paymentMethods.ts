import { randomUUID } from 'node:crypto';
import { ApiError, MAX_CARD_LABEL_COUNT, type PaymentMethod } from '@sameway/contracts';
import { assertBelowLimit, changeAccount, requireItem } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';

/** Adding a label again returns the existing one, so a retry creates no duplicate. */
export const addCardLabel = (
  dependencies: AccountDependencies,
  userId: string,
  label: string,
): Promise<PaymentMethod> =>
  changeAccount(dependencies, userId, async ({ paymentMethods }) => {
    const cards = (await paymentMethods.listByUser(userId)).filter((method) => method.type === 'card_label');
    const existingCard = cards.find((card) => card.label === label);
    if (existingCard) return existingCard;

    assertBelowLimit(cards, MAX_CARD_LABEL_COUNT, 'card labels');
    const card: PaymentMethod = { id: randomUUID(), type: 'card_label', label, isDefault: false };
    await paymentMethods.insert(userId, card);
    return card;
  });

export const setDefaultPaymentMethod = (
  dependencies: AccountDependencies,
  userId: string,
  id: string,
): Promise<void> =>
  changeAccount(dependencies, userId, async ({ paymentMethods }) => {
    const methods = await paymentMethods.listByUser(userId);
    const newDefault = requireItem(methods, id);
    const previousDefault = methods.find((method) => method.isDefault);
    if (previousDefault) await paymentMethods.update(userId, { ...previousDefault, isDefault: false });
    await paymentMethods.update(userId, { ...newDefault, isDefault: true });
  });

/** Cash becomes the default when the default label is removed. */
export const removeCardLabel = (
  dependencies: AccountDependencies,
  userId: string,
  id: string,
): Promise<void> =>
  changeAccount(dependencies, userId, async ({ paymentMethods }) => {
    const methods = await paymentMethods.listByUser(userId);
    const card = requireItem(methods, id);
    if (card.type === 'cash') throw new ApiError('invalid_request', 'Cash cannot be removed');
    await paymentMethods.remove(userId, id);
    const cash = methods.find((method) => method.type === 'cash');
    if (card.isDefault && cash) await paymentMethods.update(userId, { ...cash, isDefault: true });
  });
