import type { ReactElement, ReactNode } from 'react';

interface TimelineProps {
  /** Newest first. */
  entries: { id: string | number; caption: ReactNode; text: ReactNode }[];
}

export function Timeline({ entries }: TimelineProps): ReactElement {
  return (
    <ol>
      {entries.map(entry => (
        <li key={entry.id} className="group flex gap-4">
          <div className="flex flex-col items-center pt-0.5">
            <span className="size-3 rounded-full bg-input ring-info-soft group-first:bg-primary group-first:ring-4" />
            <span className="mt-1 w-0.5 flex-1 bg-border group-last:hidden" />
          </div>
          <div className="min-w-0 space-y-0.5 pb-3 group-last:pb-0">
            <div className="flex flex-wrap items-center gap-x-2 text-xs text-secondary">
              {entry.caption}
            </div>
            <p className="whitespace-pre-line">{entry.text}</p>
          </div>
        </li>
      ))}
    </ol>
  );
}
