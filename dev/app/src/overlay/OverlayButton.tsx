import type { ReactElement } from 'react';
import { Text, TouchableOpacity } from 'react-native';
import { overlayStyles } from './overlayStyles';

type OverlayButtonProps = { label: string; isDisabled?: boolean; onPress: () => void };

export const OverlayButton = ({ label, isDisabled = false, onPress }: OverlayButtonProps): ReactElement => (
  <TouchableOpacity role="button" disabled={isDisabled} onPress={onPress} style={overlayStyles.button}>
    <Text style={[overlayStyles.buttonLabel, isDisabled && { opacity: 0.5 }]}>{label}</Text>
  </TouchableOpacity>
);
