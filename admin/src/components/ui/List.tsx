import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';

export function List({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <ol aria-label={label} className="divide-y">
        {children}
      </ol>
    </Card>
  );
}

export function ListRow({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <li className="flex gap-x-4 gap-y-1 px-4 py-3 max-sm:flex-col sm:items-center">
      {children}
      <div className="flex shrink-0 items-center justify-end gap-1">{actions}</div>
    </li>
  );
}
