import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';
import { toast } from 'sonner';
import { setPassword } from '../../api/session';
import { CredentialsForm } from '../../components/form/CredentialsForm';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { NewPasswordField } from './CredentialFields';
import { SessionLayout } from './SessionLayout';

export function SetPasswordPage(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  // The token is in the fragment, which reaches no access log.
  const token = useLocation().hash.slice(1);
  const form = useForm({ defaultValues: { password: '' } });

  async function savePassword({ password }: { password: string }): Promise<void> {
    await setPassword({ token, password });
    toast.success(t('session.passwordSaved'));
    await navigate('/', { replace: true });
  }

  return (
    <SessionLayout
      title={t('session.setPassword.title')}
      description={t('session.setPassword.description')}
    >
      {token ? (
        <CredentialsForm
          form={form}
          submitLabel={t('session.setPassword.submit')}
          onSubmit={savePassword}
        >
          <NewPasswordField name="password" />
        </CredentialsForm>
      ) : (
        <Notice tone="danger">{t('errors.invalidToken')}</Notice>
      )}
      <Button asChild variant="link">
        <Link to="/">{t('session.backToSignIn')}</Link>
      </Button>
    </SessionLayout>
  );
}
