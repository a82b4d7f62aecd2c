import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { dark, light } from '../src/theme/colors.json';

type AppConfigOptions = {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  scheme: string;
  /** The relative path from the Expo project to the client workspace. */
  clientDirectory: string;
  extraPlugins?: Plugins;
};

type Plugins = NonNullable<ExpoConfig['plugins']>;

const LOCATION_PERMISSION_TEXT =
  'Sameway uses your location to set your pickup and show who is nearby. While you have a ride or are online as a driver, it keeps using it in the background so that the ride stays up to date.';
const PHOTOS_PERMISSION_TEXT = 'Sameway uses the photo you choose for your profile or your car.';

/** Libraries and the project template declare these, but the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const createPlugins = (clientDirectory: string): Plugins => [
  `${clientDirectory}/config/withoutUnusedIosCapabilities`,
  'expo-router',
  // Apps built with the iOS 27 SDK must adopt the scene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-splash-screen',
    {
      image: `${clientDirectory}/assets/splash-icon.png`,
      imageWidth: 120,
      backgroundColor: light.background,
      dark: { image: `${clientDirectory}/assets/splash-icon.png`, backgroundColor: dark.background },
    },
  ],
  [
    // Tracking starts in the foreground, so "While using the app" suffices on both platforms.
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: `${clientDirectory}/assets/notification-icon.png`,
    },
  ],
  [
    'expo-notifications',
    {
      icon: `${clientDirectory}/assets/notification-icon.png`,
      color: light.accent,
      sounds: [`${clientDirectory}/assets/sounds/offer_chime.wav`],
    },
  ],
  [
    'expo-image-picker',
    { photosPermission: PHOTOS_PERMISSION_TEXT, cameraPermission: false, microphonePermission: false },
  ],
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
];

export const createAppConfig = ({
  name,
  applicationId,
  scheme,
  clientDirectory,
  extraPlugins = [],
}: AppConfigOptions): ExpoConfig => ({
  name,
  slug: scheme,
  scheme,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${clientDirectory}/assets/icon.png`,
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    // Local storage holds queued chat messages and positions, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${clientDirectory}/assets/adaptive-icon.png`,
      monochromeImage: `${clientDirectory}/assets/adaptive-icon-monochrome.png`,
      backgroundColor: light.primary,
    },
  },
  plugins: [...createPlugins(clientDirectory), ...extraPlugins],
});
