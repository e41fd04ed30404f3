import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useConfirm } from '../ui/ConfirmProvider';

/**
 * While `isDirty`, asks before a navigation or an unload. Returns the same check for other exits;
 * it resolves to true when the form may be discarded.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const blocker = useBlocker(isDirty);

  async function confirmDiscard(): Promise<boolean> {
    return (
      !isDirty ||
      requestConfirmation({
        title: t('form.discard.title'),
        description: t('form.discard.description'),
        confirmLabel: t('form.discard.confirm'),
        cancelLabel: t('form.discard.cancel'),
      })
    );
  }

  const resolveBlockedNavigation = useEffectEvent(async () => {
    if (await confirmDiscard()) {
      blocker.proceed?.();
    } else {
      blocker.reset?.();
    }
  });

  useEffect(() => {
    if (blocker.state === 'blocked') {
      void resolveBlockedNavigation();
    }
  }, [blocker.state]);

  useBeforeUnload(event => {
    if (isDirty) {
      event.preventDefault();
    }
  });

  return confirmDiscard;
}
