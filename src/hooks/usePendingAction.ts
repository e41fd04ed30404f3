import { useState } from 'react';

/** Returns whether `action` is running, and a handler that starts it. */
export function usePendingAction(action: () => Promise<unknown>): [boolean, () => void] {
  const [isPending, setIsPending] = useState(false);

  function startAction(): void {
    setIsPending(true);
    void action().finally(() => setIsPending(false));
  }

  return [isPending, startAction];
}
