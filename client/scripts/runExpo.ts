import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const CLIENT_DIRECTORY = path.resolve(__dirname, '..');

/** The checks never run what they build, so these values only have to be well-formed. */
export const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.sameway.invalid',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.native-check',
  GOOGLE_MAPS_ANDROID_API_KEY: 'native-check',
};

/** Runs the Expo CLI. Throws when it exits with an error. */
export const runExpo = (projectDirectory: string, commandArguments: string[]): void => {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...RELEASE_VARIABLES, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
};
