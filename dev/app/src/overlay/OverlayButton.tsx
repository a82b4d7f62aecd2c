import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { overlayStyles } from './overlayStyles';

type OverlayButtonProps = { label: string; isDisabled?: boolean; onPress: () => void };

export const OverlayButton = ({ label, isDisabled = false, onPress }: OverlayButtonProps): ReactElement => (
  <Pressable
    role="button"
    disabled={isDisabled}
    onPress={onPress}
    className="min-h-11 justify-center px-3 active:opacity-60"
  >
    <Text style={[overlayStyles.buttonLabel, isDisabled && { opacity: 0.5 }]}>{label}</Text>
  </Pressable>
);
