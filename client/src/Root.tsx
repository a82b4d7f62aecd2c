import '../global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { App } from './App';
import type { AppRuntime } from './runtime/AppRuntime';

const routeContext = require.context('../app', true, /\.tsx$/);

// RootLayout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

/** `App` with the parts that only Metro can provide: the stylesheet and the route files. */
export const Root = ({ runtime, children }: { runtime: AppRuntime; children?: ReactNode }): ReactElement => (
  <App runtime={runtime} context={routeContext}>
    {children}
  </App>
);
