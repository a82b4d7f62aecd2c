import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { ArtworkScreen } from '../components/ArtworkScreen';
import { WelcomeArtwork } from '../components/WelcomeArtwork';

// The headline scales with the window, so that it takes two lines on every phone.
const HEADLINE_SIZE_RATIO = 0.092;
const HEADLINE_MAX_SIZE_POINTS = 40;

export const WelcomeScreen = (): ReactElement => {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(width * HEADLINE_SIZE_RATIO, HEADLINE_MAX_SIZE_POINTS);
  return (
    <ArtworkScreen
      artwork={<WelcomeArtwork />}
      footer={
        <Button
          label="Sign in with phone"
          onPress={() => {
            router.navigate('/phone');
          }}
        />
      }
    >
      <Logo hasName />
      <Text
        role="heading"
        variant="display"
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
        className="pt-1"
      >
        Someone is already going your way.
      </Text>
      <Text variant="subheading" weight="medium" tone="muted">
        See the fare first, follow your driver live and share the trip with people you trust.
      </Text>
    </ArtworkScreen>
  );
};
