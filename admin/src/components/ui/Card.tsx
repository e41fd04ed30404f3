import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';

export function Card({ className, ...props }: ComponentProps<'div'>): ReactElement {
  return (
    <div
      className={mergeClasses('min-w-0 rounded-card border bg-surface shadow-card', className)}
      {...props}
    />
  );
}

export function SectionTitle({ children }: { children: ReactNode }): ReactElement {
  return <h2 className="min-w-0 font-title text-lg font-semibold">{children}</h2>;
}
