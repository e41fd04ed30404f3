import { useState } from 'react';

export interface CursorStack {
  /** The cursor of each page after the first, up to the current one. */
  cursors: string[];
  setCursors: (cursors: string[]) => void;
}

interface PagedFilter<Filter> {
  filter: Filter;
  updateFilter: (changes: Partial<Filter>) => void;
  cursor: string | undefined;
  pagination: CursorStack;
}

/** State of a filtered, cursor-paged list. Changing the filter returns to the first page. */
export function usePagedFilter<Filter extends object>(initialFilter: Filter): PagedFilter<Filter> {
  const [filter, setFilter] = useState(initialFilter);
  const [cursors, setCursors] = useState<string[]>([]);

  function updateFilter(changes: Partial<Filter>): void {
    setFilter({ ...filter, ...changes });
    setCursors([]);
  }

  return { filter, updateFilter, cursor: cursors.at(-1), pagination: { cursors, setCursors } };
}
