import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { IconButton } from './Button';

export function EditButton({ name, onClick }: { name: string; onClick: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={mdiPencilOutline} label={t('common.editItem', { name })} onClick={onClick} />
  );
}

interface DeleteButtonProps {
  name: string;
  /** What the confirmation says will happen. */
  consequence: string;
  verb?: 'delete' | 'withdraw';
  icon?: string;
  onDelete: () => Promise<void>;
}

export function DeleteButton({
  name,
  consequence,
  verb = 'delete',
  icon = mdiTrashCanOutline,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();

  function handleClick(): void {
    runAction({
      confirmation: {
        title: t(`common.${verb}.title`, { name }),
        description: consequence,
        confirmLabel: t(`common.${verb}.confirm`),
      },
      execute: onDelete,
      successMessage: t(`common.${verb}.success`, { name }),
    });
  }

  return (
    <IconButton
      icon={icon}
      label={t(`common.${verb}.label`, { name })}
      isPending={isPending}
      onClick={handleClick}
    />
  );
}
