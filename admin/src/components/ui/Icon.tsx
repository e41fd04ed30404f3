import type { ReactElement } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export function Icon({ path, className }: { path: string; className?: string }): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      className={mergeClasses('size-5 shrink-0 fill-current', className)}
    >
      <path d={path} />
    </svg>
  );
}
