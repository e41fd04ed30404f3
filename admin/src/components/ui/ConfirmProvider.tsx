import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Button, type ButtonVariant } from './Button';
import { Dialog, DialogBody, DialogFooter } from './Dialog';

export interface Confirmation {
  title: string;
  description: string;
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: string;
  variant?: ButtonVariant;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a confirmation dialog and resolves to the user's answer. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  // A stack, because the browser's back button can raise a question while another is open.
  const [stack, setStack] = useState<PendingConfirmation[]>([]);
  const pending = stack.at(-1);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => setStack(current => [...current, { ...confirmation, resolve }])),
    [],
  );

  function resolvePending(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    if (isConfirmed) {
      // The confirmed action supersedes the questions beneath it.
      stack.slice(0, -1).forEach(({ resolve }) => resolve(false));
    }
    setStack(isConfirmed ? [] : stack.slice(0, -1));
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          role="alertdialog"
          title={pending.title}
          description={pending.description}
          onClose={() => resolvePending(false)}
        >
          {pending.content && <DialogBody isReadOnly>{pending.content}</DialogBody>}
          <DialogFooter>
            <Button variant="outline" onClick={() => resolvePending(false)}>
              {pending.cancelLabel ?? t('common.cancel')}
            </Button>
            <Button
              variant={pending.variant ?? 'danger'}
              icon={pending.icon}
              onClick={() => resolvePending(true)}
            >
              {pending.confirmLabel}
            </Button>
          </DialogFooter>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
