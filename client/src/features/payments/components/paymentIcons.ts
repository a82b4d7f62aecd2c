import type { PaymentType } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';

export const PAYMENT_ICONS: Record<PaymentType, LucideIcon> = { cash: Banknote, card_label: CreditCard };
