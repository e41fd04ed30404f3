import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CursorStack } from '../../hooks/usePagedFilter';
import { IconButton } from './Button';

interface PaginationProps extends CursorStack {
  nextCursor: string | null;
}

export function Pagination({ cursors, setCursors, nextCursor }: PaginationProps): ReactNode {
  const { t } = useTranslation();
  if (cursors.length === 0 && nextCursor === null) {
    return null;
  }

  function showPage(pageCursors: string[]): void {
    setCursors(pageCursors);
    window.scrollTo({ top: 0 });
  }

  return (
    <nav aria-label={t('common.pagination')} className="flex items-center justify-center gap-4">
      <IconButton
        variant="outline"
        icon={mdiChevronLeft}
        label={t('common.previousPage')}
        isDisabled={cursors.length === 0}
        onClick={() => showPage(cursors.slice(0, -1))}
      />
      <span aria-live="polite" className="text-secondary">
        {t('common.page', { number: cursors.length + 1 })}
      </span>
      <IconButton
        variant="outline"
        icon={mdiChevronRight}
        label={t('common.nextPage')}
        // While a page loads, the previous one and its cursor are still displayed.
        isDisabled={nextCursor === null || cursors.includes(nextCursor)}
        onClick={() => nextCursor && showPage([...cursors, nextCursor])}
      />
    </nav>
  );
}
