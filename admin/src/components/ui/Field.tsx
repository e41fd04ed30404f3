import { mdiAlertCircle } from '@mdi/js';
import { useId, type ReactElement, type ReactNode } from 'react';
import { Icon } from './Icon';

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps {
  label: string;
  /** Shown at the end of the label's row. */
  annotation?: ReactNode;
  hint?: string;
  error?: string;
  children: (attributes: ControlAttributes) => ReactNode;
}

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  return (
    <p id={id} role="alert" className="flex gap-1.5 text-xs font-medium text-danger">
      <Icon path={mdiAlertCircle} className="size-4" />
      {message}
    </p>
  );
}

/** Ties a label, a hint and an error message to one control. */
export function Field({ label, annotation, hint, error, children }: FieldProps): ReactElement {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <div className="flex items-center justify-between gap-2">
        <label htmlFor={id} className="font-semibold">
          {label}
        </label>
        {annotation}
      </div>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      {error && <FieldError id={messageId} message={error} />}
      {!error && hint && (
        <p id={messageId} className="text-xs text-secondary">
          {hint}
        </p>
      )}
    </div>
  );
}
