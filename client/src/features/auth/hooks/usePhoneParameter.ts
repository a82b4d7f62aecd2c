import { phoneSchema } from '@sameway/contracts';
import { useLocalSearchParams } from 'expo-router';

/** The route's `phone` parameter in E.164, or null when a link supplied no valid number. */
export const usePhoneParameter = (): string | null =>
  phoneSchema.safeParse(useLocalSearchParams().phone).data ?? null;
