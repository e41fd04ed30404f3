import { useState } from 'react';
import { logUnexpectedError } from '../services/logging';

/** Returns whether `action` is running, and a handler that starts it. */
export function usePendingAction(action: () => Promise<unknown>): [boolean, () => void] {
  const [isPending, setIsPending] = useState(false);

  function startAction(): void {
    setIsPending(true);
    void action()
      .catch(logUnexpectedError)
      .finally(() => setIsPending(false));
  }

  return [isPending, startAction];
}
