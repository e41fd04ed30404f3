import {
  mdiAccountCheckOutline,
  mdiAccountEditOutline,
  mdiAccountHardHatOutline,
  mdiAccountOffOutline,
  mdiLockReset,
  mdiShieldAccountOutline,
} from '@mdi/js';
import type { ColumnDef } from '@tanstack/react-table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedAccount, PasswordLink, Role } from '../../../../src/api/schema';
import { createPasswordLink, updateAccount } from '../../api/accounts';
import type { TileSymbol } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { ACTIONS_COLUMN_ID, DataTable } from '../../components/ui/DataTable';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { EditButton } from '../../components/ui/RowActions';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

const ROLE_SYMBOLS: Record<Role, TileSymbol> = {
  agent: { icon: mdiAccountHardHatOutline, tone: 'natural' },
  editor: { icon: mdiAccountEditOutline, tone: 'info' },
  admin: { icon: mdiShieldAccountOutline, tone: 'technological' },
};

const STATUS_TONES = { active: 'success', invited: 'info', disabled: 'neutral' } as const;

function getStatus({ isDisabled, hasPassword }: ManagedAccount): keyof typeof STATUS_TONES {
  if (isDisabled) {
    return 'disabled';
  }
  return hasPassword ? 'active' : 'invited';
}

interface AccountHandlers {
  onEdit: (account: ManagedAccount) => void;
  onLinkCreated: (link: PasswordLink) => void;
}

function AccountActions({
  account,
  onEdit,
  onLinkCreated,
}: AccountHandlers & { account: ManagedAccount }): ReactElement {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { id, identifier: name, email, role, municipalityId, isDisabled, version } = account;
  const toggle = isDisabled ? 'enable' : 'disable';

  function toggleAccount(): void {
    runAction({
      confirmation: {
        title: t(`team.${toggle}.title`, { name }),
        description: t(`team.${toggle}.description`),
        confirmLabel: t(`team.${toggle}.confirm`),
        variant: isDisabled ? 'primary' : 'danger',
      },
      execute: () =>
        updateAccount(id, { version, email, role, municipalityId, isDisabled: !isDisabled }),
      successMessage: t(`team.${toggle}.success`),
    });
  }

  function resetPassword(): void {
    runAction({
      confirmation: {
        title: t('team.reset.title', { name }),
        description: t('team.reset.description'),
        confirmLabel: t('team.reset.confirm'),
        variant: 'primary',
      },
      execute: () => createPasswordLink(id).then(onLinkCreated),
    });
  }

  return (
    <>
      {!isDisabled && (
        <IconButton
          icon={mdiLockReset}
          label={t('team.reset.label', { name })}
          isDisabled={isPending}
          onClick={resetPassword}
        />
      )}
      <EditButton name={name} onClick={() => onEdit(account)} />
      <IconButton
        icon={isDisabled ? mdiAccountCheckOutline : mdiAccountOffOutline}
        label={t(`team.${toggle}.label`, { name })}
        isDisabled={isPending}
        onClick={toggleAccount}
      />
    </>
  );
}

export function AccountTable({
  accounts,
  ...handlers
}: AccountHandlers & { accounts: ManagedAccount[] }): ReactElement {
  const { t } = useTranslation();
  const ownId = useAccount().id;
  const columns: ColumnDef<ManagedAccount>[] = [
    {
      header: t('team.account'),
      accessorKey: 'identifier',
      cell: ({ row: { original: account } }) => (
        <ItemSummary
          {...ROLE_SYMBOLS[account.role]}
          title={account.identifier}
          description={account.email}
          badges={account.id === ownId && <Badge>{t('team.you')}</Badge>}
        />
      ),
    },
    { header: t('team.role'), accessorFn: account => t(`vocabulary.role.${account.role}`) },
    {
      header: t('filters.status'),
      accessorFn: account => t(`team.status.${getStatus(account)}`),
      cell: ({ row, getValue }) => (
        <Badge tone={STATUS_TONES[getStatus(row.original)]}>{getValue<string>()}</Badge>
      ),
    },
    {
      id: ACTIONS_COLUMN_ID,
      header: t('common.actions'),
      cell: ({ row }) =>
        row.original.id !== ownId && <AccountActions account={row.original} {...handlers} />,
    },
  ];
  return <DataTable label={t('navigation.team')} rows={accounts} columns={columns} />;
}
