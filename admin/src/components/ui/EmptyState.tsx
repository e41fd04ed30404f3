import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  description: string;
  action?: ReactNode;
  role?: 'alert';
}

export function EmptyState({
  icon,
  title,
  description,
  action,
  role,
}: EmptyStateProps): ReactElement {
  return (
    <Card
      role={role}
      className="flex flex-col items-center justify-center gap-2 px-6 py-12 text-center"
    >
      <span className="mb-2 grid size-18 place-items-center rounded-full bg-muted text-secondary">
        <Icon path={icon} className="size-9" />
      </span>
      <p className="font-title text-lg font-semibold">{title}</p>
      <p className="max-w-sm text-secondary">{description}</p>
      {action && <div className="mt-3">{action}</div>}
    </Card>
  );
}
