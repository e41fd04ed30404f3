import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button } from '../../components/ui/Button';
import { SessionLayout } from './SessionLayout';
import { SignInForm } from './SignInForm';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <SessionLayout title={t('session.title')} description={t('session.description')}>
      <SignInForm />
      <Button asChild variant="link">
        <Link to="/forgot-password">{t('session.forgot.title')}</Link>
      </Button>
    </SessionLayout>
  );
}
