import { mdiChevronDown } from '@mdi/js';
import type { ComponentProps, ReactElement } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from './Icon';

// Text under 16 px makes Safari on iOS zoom in on focus.
const CONTROL_CLASSES =
  'block min-h-control w-full min-w-0 rounded-control border border-input bg-surface px-3 py-2 text-base -outline-offset-1 aria-invalid:border-danger aria-invalid:outline-danger pointer-fine:text-sm';

export function Input({ className, ...props }: ComponentProps<'input'>): ReactElement {
  return <input className={mergeClasses(CONTROL_CLASSES, className)} {...props} />;
}

export function Textarea({ className, ...props }: ComponentProps<'textarea'>): ReactElement {
  return (
    <textarea
      className={mergeClasses(
        CONTROL_CLASSES,
        'field-sizing-content max-h-128 min-h-22 grow leading-6',
        className,
      )}
      {...props}
    />
  );
}

export interface SelectOption {
  value: string;
  label: string;
}

/** A native select, which gives phones their own picker. */
export function Select({
  options,
  className,
  ...props
}: ComponentProps<'select'> & { options: SelectOption[] }): ReactElement {
  return (
    <div className="relative">
      <select
        className={mergeClasses(CONTROL_CLASSES, 'appearance-none truncate pr-9', className)}
        {...props}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <Icon
        path={mdiChevronDown}
        className="pointer-events-none absolute inset-y-0 right-2.5 my-auto text-secondary"
      />
    </div>
  );
}
