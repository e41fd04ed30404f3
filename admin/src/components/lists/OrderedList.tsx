import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderCollection, type OrderedCollection } from '../../api/content';
import { useAction } from '../../hooks/useAction';
import { useMunicipality } from '../../hooks/useMunicipality';
import { IconButton } from '../ui/Button';
import { List, ListRow } from '../ui/List';

interface OrderedListProps<Item> {
  label: string;
  collection: OrderedCollection;
  items: Item[];
  getName: (item: Item) => string;
  renderSummary: (item: Item) => ReactNode;
  renderActions: (item: Item) => ReactNode;
}

/** A list in the order that the app displays, with buttons that move an item and save at once. */
export function OrderedList<Item extends { id: string }>({
  label,
  collection,
  items,
  getName,
  renderSummary,
  renderActions,
}: OrderedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const { runAction, isPending } = useAction();
  const [announcement, setAnnouncement] = useState('');

  function moveItem(item: Item, targetIndex: number): void {
    const otherIds = items.map(({ id }) => id).filter(id => id !== item.id);
    runAction({
      execute: async () => {
        await reorderCollection(
          municipality.id,
          collection,
          otherIds.toSpliced(targetIndex, 0, item.id),
        );
        setAnnouncement(t('common.moved', { name: getName(item), position: targetIndex + 1 }));
      },
    });
  }

  return (
    <>
      <List label={label}>
        {items.map((item, index) => (
          <ListRow
            key={item.id}
            actions={
              <>
                <IconButton
                  icon={mdiArrowUp}
                  label={t('common.moveUp', { name: getName(item) })}
                  isDisabled={isPending || index === 0}
                  onClick={() => moveItem(item, index - 1)}
                />
                <IconButton
                  icon={mdiArrowDown}
                  label={t('common.moveDown', { name: getName(item) })}
                  isDisabled={isPending || index === items.length - 1}
                  onClick={() => moveItem(item, index + 1)}
                />
                <span className="mx-1 h-6 border-l" />
                {renderActions(item)}
              </>
            }
          >
            {renderSummary(item)}
          </ListRow>
        ))}
      </List>
      <p role="status" className="sr-only">
        {announcement}
      </p>
    </>
  );
}
