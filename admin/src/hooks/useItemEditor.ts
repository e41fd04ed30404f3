import { useState } from 'react';

export interface EditedItem<Item> {
  /** The item as it was when the form opened. */
  opened: Item;
  /** The item as the server last returned it. */
  latest: Item;
}

export interface ItemDialogProps<Item> {
  /** Null for a new item. */
  edited: EditedItem<Item> | null;
  onClose: () => void;
}

interface ItemEditor<Item> {
  /** Null while the dialog is closed. */
  dialogProps: ItemDialogProps<Item> | null;
  openEditor: (item: Item | null) => void;
}

/** Returns the revision that a save replaces: the latest only once the user has seen the conflict. */
export function getBaseItem<Item>(edited: EditedItem<Item>, isOverwrite: boolean): Item {
  return isOverwrite ? edited.latest : edited.opened;
}

/** Falls back to `opened`, so that the form survives a deletion by someone else. */
export function trackItem<Item extends { id: string }>(
  opened: Item,
  items: Item[] = [],
): EditedItem<Item> {
  return { opened, latest: items.find(item => item.id === opened.id) ?? opened };
}

/** State of the dialog that creates or edits one of `items`. */
export function useItemEditor<Item extends { id: string }>(
  items: Item[] | undefined,
): ItemEditor<Item> {
  const [target, setTarget] = useState<{ item: Item | null } | null>(null);
  return {
    dialogProps: target && {
      edited: target.item && trackItem(target.item, items),
      onClose: () => setTarget(null),
    },
    openEditor: item => setTarget({ item }),
  };
}
