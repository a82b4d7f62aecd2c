import type { PaymentMethod, TrustedContact } from '@sameway/contracts';
import type { UserRepository } from './UserRepository';

export type AccountRepositories = {
  users: UserRepository;
  paymentMethods: { listByUser: (userId: string) => Promise<PaymentMethod[]> };
  trustedContacts: { listByUser: (userId: string) => Promise<TrustedContact[]> };
};
