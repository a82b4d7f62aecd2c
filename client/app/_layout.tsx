export { CrashScreen as ErrorBoundary } from '../src/features/navigation/CrashScreen';
export { RootLayout as default } from '../src/features/navigation/RootLayout';

// A deep link opens above the tabs, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
