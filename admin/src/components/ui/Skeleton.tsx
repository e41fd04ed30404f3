import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeClasses } from '../../lib/mergeClasses';
import { Card } from './Card';

export function Skeleton({ className }: { className: string }): ReactElement {
  return (
    <div
      className={mergeClasses(
        'rounded-control bg-neutral-soft motion-safe:animate-pulse',
        className,
      )}
      aria-busy
    />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="status" aria-label={t('common.loading')} className="divide-y">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex items-center gap-3 p-4">
          <Skeleton className="size-11" />
          <div className="flex-1 space-y-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-3/5" />
          </div>
        </div>
      ))}
    </Card>
  );
}
