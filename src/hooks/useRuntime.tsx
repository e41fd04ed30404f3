import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { PlatformContext } from '../platform/PlatformContext';
import type { Runtime } from '../services/runtime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides the runtime, its store and its platform. Renders nothing until the runtime is ready. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void runtime.ready.then(() => setIsReady(true));
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <PlatformContext value={runtime.platform}>
        <Provider store={runtime.store}>{isReady && children}</Provider>
      </PlatformContext>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeProvider.');
  }
  return runtime;
}
