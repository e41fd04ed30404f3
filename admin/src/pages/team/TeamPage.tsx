import { mdiAccountPlusOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasswordLink } from '../../../../src/api/schema';
import { useAccountsQuery } from '../../api/accounts';
import { PageHeader } from '../../components/layout/PageHeader';
import { Button } from '../../components/ui/Button';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { AccountDialog } from './AccountDialog';
import { AccountTable } from './AccountTable';
import { PasswordLinkDialog } from './PasswordLinkDialog';

export function TeamPage(): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const query = useAccountsQuery();
  const { dialogProps, openEditor } = useItemEditor(query.data);
  const [passwordLink, setPasswordLink] = useState<PasswordLink | null>(null);

  return (
    <>
      <PageHeader title={t('navigation.team')} description={t('team.description')}>
        <Button icon={mdiAccountPlusOutline} onClick={() => openEditor(null)}>
          {t('team.invite')}
        </Button>
      </PageHeader>
      <QueryBoundary query={query}>
        {accounts => (
          <AccountTable
            accounts={accounts.filter(
              ({ role, municipalityId }) => role === 'admin' || municipalityId === municipality.id,
            )}
            onEdit={openEditor}
            onLinkCreated={setPasswordLink}
          />
        )}
      </QueryBoundary>
      {dialogProps && <AccountDialog {...dialogProps} onInvited={setPasswordLink} />}
      {passwordLink && (
        <PasswordLinkDialog link={passwordLink} onClose={() => setPasswordLink(null)} />
      )}
    </>
  );
}
