import { mdiEmailOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { requestPasswordReset } from '../../api/session';
import { CredentialsForm } from '../../components/form/CredentialsForm';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSettings } from '../../hooks/useSettings';
import { IdentifierField } from './CredentialFields';
import { SessionLayout } from './SessionLayout';

function ResetRequestForm(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { identifier: '' } });
  const [isSent, setIsSent] = useState(false);

  async function sendLink({ identifier }: { identifier: string }): Promise<void> {
    await requestPasswordReset(identifier);
    setIsSent(true);
  }

  if (isSent) {
    return <Notice icon={mdiEmailOutline}>{t('session.forgot.sent')}</Notice>;
  }
  return (
    <CredentialsForm form={form} submitLabel={t('session.forgot.submit')} onSubmit={sendLink}>
      <IdentifierField />
    </CredentialsForm>
  );
}

export function ForgotPasswordPage(): ReactElement {
  const { t } = useTranslation();
  const { isMailEnabled } = useSettings();
  return (
    <SessionLayout title={t('session.forgot.title')} description={t('session.forgot.description')}>
      {isMailEnabled ? <ResetRequestForm /> : <Notice>{t('session.forgot.noMail')}</Notice>}
      <Button asChild variant="link">
        <Link to="/">{t('session.backToSignIn')}</Link>
      </Button>
    </SessionLayout>
  );
}
