import { mdiArrowDown, mdiArrowUp, mdiUnfoldMoreHorizontal } from '@mdi/js';
import {
  flexRender,
  getCoreRowModel,
  getSortedRowModel,
  useReactTable,
  type Cell,
  type ColumnDef,
  type Header,
} from '@tanstack/react-table';
import type { ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Card } from './Card';
import { Icon } from './Icon';

/** The column with this id is aligned to the end, and only screen readers get its header. */
export const ACTIONS_COLUMN_ID = 'actions';

const SORT_STATES = {
  asc: { ariaSort: 'ascending', icon: mdiArrowUp },
  desc: { ariaSort: 'descending', icon: mdiArrowDown },
  none: { ariaSort: undefined, icon: mdiUnfoldMoreHorizontal },
} as const;

// flexRender would treat an inline cell function as a new component on each render, and the
// remount would drop the keyboard focus at every poll.
function renderCell<Row>(cell: Cell<Row, unknown>): ReactNode {
  const template = cell.column.columnDef.cell;
  return typeof template === 'function' ? (template(cell.getContext()) as ReactNode) : template;
}

function HeaderCell<Row>({ header }: { header: Header<Row, unknown> }): ReactElement {
  const { column } = header;
  const label = flexRender(column.columnDef.header, header.getContext());
  const sortState = SORT_STATES[column.getIsSorted() || 'none'];
  return (
    <th
      scope="col"
      aria-sort={sortState.ariaSort}
      className="h-control px-3 text-left text-xs font-semibold text-secondary first:pl-4"
    >
      {column.getCanSort() ? (
        <button
          type="button"
          onClick={column.getToggleSortingHandler()}
          className="flex min-h-control items-center gap-1 hover:text-foreground"
        >
          {label}
          <Icon path={sortState.icon} className="size-4" />
        </button>
      ) : (
        <span className={column.id === ACTIONS_COLUMN_ID ? 'sr-only' : undefined}>{label}</span>
      )}
    </th>
  );
}

interface DataTableProps<Row> {
  label: string;
  rows: Row[];
  /** A column with an accessor is sortable. */
  columns: ColumnDef<Row>[];
}

/** In a narrow container, each row wraps its other cells under the first one. */
export function DataTable<Row extends { id: string | number }>({
  label,
  rows,
  columns,
}: DataTableProps<Row>): ReactElement {
  const table = useReactTable({
    data: rows,
    columns,
    getRowId: row => String(row.id),
    getCoreRowModel: getCoreRowModel(),
    getSortedRowModel: getSortedRowModel(),
    manualPagination: true,
  });

  return (
    <Card className="@container">
      <table aria-label={label} className="w-full @max-xl:block">
        <thead className="border-b @max-xl:hidden">
          <tr>
            {table.getFlatHeaders().map(header => (
              <HeaderCell key={header.id} header={header} />
            ))}
          </tr>
        </thead>
        <tbody className="divide-y @max-xl:block">
          {table.getRowModel().rows.map(row => (
            <tr
              key={row.id}
              className="flex-wrap items-center gap-x-3 gap-y-2 @max-xl:flex @max-xl:p-4"
            >
              {row.getVisibleCells().map(cell => (
                <td
                  key={cell.id}
                  className={mergeClasses(
                    'min-w-0 @max-xl:first:w-full @max-xl:empty:hidden @xl:p-3 @xl:first:pl-4',
                    cell.column.id === ACTIONS_COLUMN_ID &&
                      'ml-auto text-right whitespace-nowrap *:align-middle',
                  )}
                >
                  {renderCell(cell)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
