import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatCaption } from './ChatCaption';

export const PrivacyCaption = (): ReactElement => (
  <View className="px-5 py-3.5">
    <ChatCaption icon={Lock} text="Your phone number stays private" />
  </View>
);
