import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { ChangePasswordRequest } from '../../../../src/api/schema';
import { changePassword } from '../../api/session';
import { CredentialsForm } from '../../components/form/CredentialsForm';
import { PasswordField } from '../../components/form/TextField';
import { LanguageControl } from '../../components/layout/LanguageControl';
import { PageHeader } from '../../components/layout/PageHeader';
import { Badge } from '../../components/ui/Badge';
import { Card, SectionTitle } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { APPEARANCES, applyAppearance, getAppearance } from '../../lib/appearance';
import { NewPasswordField } from '../session/CredentialFields';

function AppearanceControl(): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useState(getAppearance);
  return (
    <SegmentedControl
      label={t('account.appearance')}
      options={APPEARANCES.map(value => ({ value, label: t(`account.appearances.${value}`) }))}
      value={appearance}
      onChange={value => {
        applyAppearance(value);
        setAppearance(value);
      }}
    />
  );
}

function ChangePasswordForm(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });

  async function savePassword(values: ChangePasswordRequest): Promise<void> {
    await changePassword(values);
    form.reset();
    toast.success(t('session.passwordSaved'));
  }

  return (
    <CredentialsForm form={form} submitLabel={t('account.changePassword')} onSubmit={savePassword}>
      <PasswordField
        name="currentPassword"
        label={t('account.currentPassword')}
        refusalMessage={t('account.wrongPassword')}
      />
      <NewPasswordField name="newPassword" />
    </CredentialsForm>
  );
}

export function AccountPage(): ReactElement {
  const { t } = useTranslation();
  const { identifier, email, role } = useAccount();
  return (
    <>
      <PageHeader
        title={t('navigation.account')}
        badge={<Badge tone="info">{t(`vocabulary.role.${role}`)}</Badge>}
        description={email ? `${identifier} · ${email}` : identifier}
      />
      <div className="grid items-start gap-4 md:grid-cols-2">
        <Card className="space-y-4 p-5">
          <SectionTitle>{t('account.display')}</SectionTitle>
          <div className="space-y-1.5">
            <p className="font-semibold">{t('account.language')}</p>
            <LanguageControl />
          </div>
          <div className="space-y-1.5">
            <p className="font-semibold">{t('account.appearance')}</p>
            <AppearanceControl />
          </div>
        </Card>
        <Card className="space-y-4 p-5">
          <SectionTitle>{t('session.password')}</SectionTitle>
          <ChangePasswordForm />
        </Card>
      </div>
    </>
  );
}
