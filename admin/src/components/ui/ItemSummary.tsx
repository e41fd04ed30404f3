import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { IconTile } from './IconTile';

interface ItemSummaryProps extends ComponentProps<typeof IconTile> {
  title: string;
  badges?: ReactNode;
  description?: ReactNode;
}

/** The leading part of a list or table row. */
export function ItemSummary({
  title,
  badges,
  description,
  ...tileProps
}: ItemSummaryProps): ReactElement {
  return (
    <div className="flex min-w-0 flex-1 items-center gap-3">
      <IconTile {...tileProps} />
      <div className="min-w-0 space-y-0.5 wrap-anywhere">
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
          <span className="font-semibold">{title}</span>
          {badges}
        </div>
        {description && <div className="line-clamp-2 text-secondary">{description}</div>}
      </div>
    </div>
  );
}
