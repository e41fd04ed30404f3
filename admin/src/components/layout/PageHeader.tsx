import type { ReactElement, ReactNode } from 'react';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';

interface PageHeaderProps {
  title: string;
  badge?: ReactNode;
  description?: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, badge, description, children }: PageHeaderProps): ReactElement {
  useDocumentTitle(title);
  return (
    <div className="flex min-h-control flex-wrap items-center gap-x-6 gap-y-3">
      <div className="min-w-0 flex-1 basis-72">
        <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
          <h1 className="min-w-0 font-title text-2xl font-semibold">{title}</h1>
          {badge}
        </div>
        {description && <p className="mt-0.5 text-secondary">{description}</p>}
      </div>
      {children && (
        <div className="flex flex-wrap items-center gap-2 max-sm:w-full max-sm:*:grow">
          {children}
        </div>
      )}
    </div>
  );
}
