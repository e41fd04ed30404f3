import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../api/session';
import { CredentialsForm } from '../../components/form/CredentialsForm';
import { PasswordField } from '../../components/form/TextField';
import { IdentifierField } from './CredentialFields';

/** With `identifier`, only the password is asked for. */
export function SignInForm({ identifier }: { identifier?: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { identifier: identifier ?? '', password: '' } });
  return (
    <CredentialsForm form={form} submitLabel={t('session.signIn')} onSubmit={signIn}>
      <IdentifierField isReadOnly={identifier !== undefined} />
      <PasswordField name="password" label={t('session.password')} />
    </CredentialsForm>
  );
}
