import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Platform } from './platform/Platform';
import { createRuntime } from './services/runtime';

/** Starts the services at once, because a headless task never mounts the root component. */
export function registerApp(platform: Platform): void {
  const runtime = createRuntime(platform);
  runtime.start();

  function Root(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <App runtime={runtime} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  AppRegistry.registerComponent(appName, () => Root);
}
