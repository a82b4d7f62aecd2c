import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppRuntime } from './runtime/AppRuntime';
import { RuntimeContext } from './runtime/runtimeContext';

type AppProps = Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'> & {
  runtime: AppRuntime;
  /** Rendered above every screen. */
  children?: ReactNode;
};

export const App = ({ runtime, context, location, children }: AppProps): ReactElement => (
  <RuntimeContext value={runtime}>
    <QueryClientProvider client={runtime.queryClient}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ExpoRoot context={context} location={location} />
            {children}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  </RuntimeContext>
);
