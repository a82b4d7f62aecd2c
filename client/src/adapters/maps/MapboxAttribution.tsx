import wordmark from '@iconify-icons/logos/mapbox';
import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { ColorScheme } from '../../theme/colors';

const LINKS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];

// The platform's own logo occupies the viewport's bottom left corner and must stay visible too.
const PLATFORM_LOGO_HEIGHT = 32;

// Mapbox's brand guidelines allow only its black logo on a light background and its white one on a dark one.
const WORDMARK_COLORS = { light: '#0e1012', dark: '#ffffff' };
const WORDMARK_XML = `<svg viewBox="0 0 ${wordmark.width ?? 0} ${wordmark.height ?? 0}">${wordmark.body.replace(/fill="[^"]*"/g, 'fill="currentColor"')}</svg>`;

type AttributionLinkProps = { label: string; url: string; children: ReactNode };

const AttributionLink = ({ label, url, children }: AttributionLinkProps): ReactElement => (
  <Pressable
    role="link"
    aria-label={label}
    hitSlop={{ top: 15, bottom: 15 }}
    className="active:opacity-60"
    onPress={() => void openURL(url)}
  >
    {children}
  </Pressable>
);

type MapboxAttributionProps = { bottom: number; colorScheme: ColorScheme };

/** The wordmark and links that Mapbox's terms require on every map. */
export const MapboxAttribution = ({ bottom, colorScheme }: MapboxAttributionProps): ReactElement => (
  <>
    <View className="absolute left-2" style={{ bottom: bottom + PLATFORM_LOGO_HEIGHT }}>
      <AttributionLink label="Mapbox" url="https://www.mapbox.com/">
        <SvgXml xml={WORDMARK_XML} width={72} height={16} color={WORDMARK_COLORS[colorScheme]} />
      </AttributionLink>
    </View>
    <View
      className="absolute right-3 flex-row gap-1.5 rounded bg-background px-1 opacity-90"
      style={{ bottom: bottom + 3 }}
    >
      {LINKS.map(({ label, url }) => (
        <AttributionLink key={url} label={label} url={url}>
          <Text allowFontScaling={false} className="font-medium text-[9px] leading-[14px] text-foreground">
            {label}
          </Text>
        </AttributionLink>
      ))}
    </View>
  </>
);
