import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { Toaster } from 'sonner';
import { useSettingsQuery } from '../../api/territory';
import { SettingsContext } from '../../hooks/useSettings';
import { ConfirmProvider } from '../ui/ConfirmProvider';
import { StartupBoundary } from './StandaloneLayout';

export function RootLayout(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useSettingsQuery();
  return (
    <StartupBoundary query={settingsQuery}>
      {settings => (
        <SettingsContext value={settings}>
          <ConfirmProvider>
            <Outlet />
          </ConfirmProvider>
          <Toaster position="bottom-center" containerAriaLabel={t('common.notifications')} />
          <ScrollRestoration />
        </SettingsContext>
      )}
    </StartupBoundary>
  );
}
