import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../../../src/assets/logo.svg';

export function Logo({ className }: { className: string }): ReactElement {
  return <img src={logoUrl} alt="" className={className} />;
}

export function Brand({ subtitle }: { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex min-w-0 items-center gap-3">
      <Logo className="size-10" />
      <div className="min-w-0">
        <p className="font-title text-lg leading-6 font-semibold">{t('common.productName')}</p>
        <p className="truncate text-xs text-secondary">{subtitle ?? t('common.backOffice')}</p>
      </div>
    </div>
  );
}
