import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logUnexpectedError } from '../../services/logging';
import { getErrorMessage } from './errorMessages';

interface StaffAction {
  isPending: boolean;
  /** Why the last action failed, in the user's language. */
  error: string | undefined;
  /** Does nothing while an action is pending. */
  runAction: (action: () => Promise<void>) => void;
}

export function useStaffAction(): StaffAction {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string>();

  function runAction(action: () => Promise<void>): void {
    if (isPending) {
      return;
    }
    setIsPending(true);
    setError(undefined);
    action()
      .catch((cause: unknown) => {
        logUnexpectedError(cause);
        setError(getErrorMessage(t, cause));
      })
      .finally(() => setIsPending(false));
  }

  return { isPending, error, runAction };
}
