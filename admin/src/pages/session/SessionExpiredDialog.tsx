import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Dialog, DialogBody } from '../../components/ui/Dialog';
import { useAccount } from '../../hooks/useAccount';
import { SignInForm } from './SignInForm';

export function SessionExpiredDialog(): ReactElement {
  const { t } = useTranslation();
  const { identifier } = useAccount();
  return (
    <Dialog title={t('session.expired.title')} description={t('session.expired.description')}>
      <DialogBody>
        <SignInForm identifier={identifier} />
        <Button asChild variant="link" className="w-full">
          <a href={import.meta.env.BASE_URL}>{t('session.expired.switchAccount')}</a>
        </Button>
      </DialogBody>
    </Dialog>
  );
}
