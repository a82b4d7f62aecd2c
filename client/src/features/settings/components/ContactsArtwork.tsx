import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';

const LINK_CLASS = 'mx-1.5 h-1 w-5 rounded-full bg-primary';

export const ContactsArtwork = (): ReactElement => (
  <View aria-hidden className="flex-row items-center justify-center">
    <IconCircle icon={UserRound} />
    <View className={LINK_CLASS} />
    <IconCircle icon={ShieldCheck} tone="accent" size="large" />
    <View className={LINK_CLASS} />
    <IconCircle icon={UserRound} />
  </View>
);
