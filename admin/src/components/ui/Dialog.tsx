import { mdiClose } from '@mdi/js';
import { Dialog as RadixDialog } from 'radix-ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeClasses } from '../../lib/mergeClasses';
import { IconButton } from './Button';

const WIDTH_CLASSES = { narrow: 'sm:max-w-lg', medium: 'sm:max-w-2xl', wide: 'sm:max-w-5xl' };

export interface DialogProps {
  title: string;
  description: string;
  width?: keyof typeof WIDTH_CLASSES;
  role?: 'dialog' | 'alertdialog';
  /** Without it, the dialog cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted. At phone width it is a bottom sheet. */
export function Dialog({
  title,
  description,
  width = 'narrow',
  role = 'dialog',
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  // Radix returns the focus only to its own Trigger, which a conditionally mounted dialog lacks.
  const [opener] = useState(document.activeElement);

  function restoreFocus(): void {
    if (opener instanceof HTMLElement) {
      opener.focus();
    }
  }

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 flex items-end justify-center bg-scrim pt-6 motion-safe:animate-fade-in sm:items-center sm:p-6">
          <RadixDialog.Content
            role={role}
            onCloseAutoFocus={restoreFocus}
            onInteractOutside={event => event.preventDefault()}
            className={mergeClasses(
              'relative flex max-h-full w-full flex-col rounded-t-dialog bg-surface shadow-dialog outline-none sm:rounded-dialog short:block short:overflow-y-auto',
              WIDTH_CLASSES[width],
            )}
          >
            <div className="space-y-1 p-4 pt-5 sm:px-6 sm:pt-6">
              <RadixDialog.Title className="pr-10 font-title text-xl font-semibold">
                {title}
              </RadixDialog.Title>
              <RadixDialog.Description className="pr-6 text-secondary">
                {description}
              </RadixDialog.Description>
            </div>
            {children}
            {onClose && (
              <IconButton
                icon={mdiClose}
                label={t('common.close')}
                onClick={onClose}
                className="absolute top-3 right-2 sm:top-4 sm:right-4"
              />
            )}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

interface DialogBodyProps {
  /** Makes a body with no control focusable, so that the keyboard can scroll it. */
  isReadOnly?: boolean;
  children: ReactNode;
}

export function DialogBody({ isReadOnly = false, children }: DialogBodyProps): ReactElement {
  return (
    <div
      tabIndex={isReadOnly ? 0 : undefined}
      className="relative min-h-0 scroll-py-12 space-y-4 overflow-y-auto px-4 pt-1 pb-5 -outline-offset-2 sm:px-6"
    >
      {children}
    </div>
  );
}

export function DialogFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="flex flex-wrap-reverse justify-end gap-2 border-t p-4 max-sm:*:grow sm:px-6">
      {children}
    </div>
  );
}
