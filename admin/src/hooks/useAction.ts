import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import { useConfirm, type Confirmation } from '../components/ui/ConfirmProvider';
import { getErrorMessage } from '../i18n/errorMessage';

interface Action {
  confirmation?: Confirmation;
  execute: () => Promise<void>;
  successMessage?: string;
}

const ERROR_TOAST_DURATION_MS = 10_000;

/** Runs a request that has no form, and reports its outcome in a toast. */
export function useAction(): { runAction: (action: Action) => void; isPending: boolean } {
  const requestConfirmation = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ confirmation, execute, successMessage }: Action) => {
      if (confirmation && !(await requestConfirmation(confirmation))) {
        return;
      }
      await execute();
      if (successMessage) {
        toast.success(successMessage);
      }
    },
    onError: error => toast.error(getErrorMessage(error), { duration: ERROR_TOAST_DURATION_MS }),
  });
  return { runAction: mutate, isPending };
}
