export { EarningsScreen as default } from '../../src/features/earnings/screens/EarningsScreen';
