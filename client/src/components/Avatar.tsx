import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInitials } from '../format/name';
import { Text } from './Text';

const INITIALS_SIZE_RATIO = 0.38;

type AvatarProps = { name: string; photoUrl?: string | null; size?: number };

/** The initials stay visible while the photo loads, and if it fails. */
export const Avatar = ({ name, photoUrl, size = 52 }: AvatarProps): ReactElement => (
  <View
    aria-hidden
    className="items-center justify-center overflow-hidden rounded-full bg-accent-fill"
    style={{ width: size, height: size }}
  >
    <Text
      tone="accent"
      weight="extrabold"
      allowFontScaling={false}
      style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
    >
      {formatInitials(name)}
    </Text>
    {photoUrl ? (
      <Image source={photoUrl} recyclingKey={photoUrl} transition={150} style={StyleSheet.absoluteFill} />
    ) : null}
  </View>
);
