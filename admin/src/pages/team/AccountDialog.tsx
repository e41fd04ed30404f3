import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { ManagedAccount, PasswordLink, Role } from '../../../../src/api/schema';
import { inviteAccount, updateAccount } from '../../api/accounts';
import { SegmentedField, SelectField } from '../../components/form/ChoiceFields';
import { FormDialog } from '../../components/form/FormDialog';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/ui/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { getBaseItem, type ItemDialogProps } from '../../hooks/useItemEditor';
import { useMunicipalities, useMunicipality } from '../../hooks/useMunicipality';
import { useSettings } from '../../hooks/useSettings';
import { getVocabularyOptions } from '../../i18n/vocabularyOptions';
import { hasRole } from '../../lib/roles';

interface AccountValues {
  identifier: string;
  email: string;
  role: Role;
  municipalityId: string;
}

interface AccountDialogProps extends ItemDialogProps<ManagedAccount> {
  onInvited: (link: PasswordLink) => void;
}

function AccountSummary({ account }: { account: ManagedAccount }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const municipality = useMunicipalities().find(({ id }) => id === account.municipalityId);
  const details = [
    t(`vocabulary.role.${account.role}`),
    municipality && localize(municipality.name),
    account.email,
    account.isDisabled && t('team.status.disabled'),
  ];
  return <p className="wrap-anywhere">{details.filter(Boolean).join(' · ')}</p>;
}

export function AccountDialog({ edited, onClose, onInvited }: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { isMailEnabled } = useSettings();
  const ownAccount = useAccount();
  const municipality = useMunicipality();
  const municipalities = useMunicipalities();
  const opened = edited?.opened;
  const form = useForm<AccountValues>({
    defaultValues: {
      identifier: '',
      email: opened?.email ?? '',
      role: opened?.role ?? 'agent',
      municipalityId: opened?.municipalityId ?? municipality.id,
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  async function saveAccount(
    { identifier, email, municipalityId }: AccountValues,
    isOverwrite: boolean,
  ): Promise<void> {
    const fields = {
      role,
      email: email.trim() || null,
      municipalityId: role === 'admin' ? null : municipalityId,
    };
    if (edited) {
      const { id, version, isDisabled } = getBaseItem(edited, isOverwrite);
      await updateAccount(id, { ...fields, version, isDisabled });
      toast.success(t('team.saved'));
    } else {
      onInvited(await inviteAccount({ ...fields, identifier }));
    }
    onClose();
  }

  return (
    <FormDialog
      form={form}
      title={t(opened ? 'team.edit' : 'team.invite')}
      description={opened?.identifier ?? t('team.inviteDescription')}
      submitLabel={t(opened ? 'common.save' : 'team.sendInvitation')}
      latestVersion={edited && <AccountSummary account={edited.latest} />}
      onSubmit={saveAccount}
      onClose={onClose}
    >
      {opened && !opened.hasPassword && <Notice>{t('team.invitationRevoked')}</Notice>}
      {!opened && (
        <TextField
          name="identifier"
          label={t('session.identifier')}
          hint={t('team.identifierRule')}
          refusalMessage={t('team.identifierRule')}
          isRequired
          inputProps={{ autoCapitalize: 'none', spellCheck: false }}
        />
      )}
      <TextField
        name="email"
        label={t('team.email')}
        hint={isMailEnabled ? t('team.emailHint') : undefined}
        refusalMessage={t('team.invalidEmail')}
        inputProps={{ type: 'email' }}
      />
      <SegmentedField
        name="role"
        label={t('team.role')}
        hint={t(`team.roleHint.${role}`)}
        options={getVocabularyOptions('role').filter(({ value }) => hasRole(ownAccount, value))}
      />
      {ownAccount.role === 'admin' && role !== 'admin' && (
        <SelectField
          name="municipalityId"
          label={t('common.municipality')}
          options={municipalities.map(({ id, name }) => ({ value: id, label: localize(name) }))}
        />
      )}
    </FormDialog>
  );
}
