import { mdiAccountCircleOutline, mdiLogout, mdiMapOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useLocation, useNavigate, type LinkProps } from 'react-router';
import { signOut } from '../../api/session';
import { useStatisticsQuery } from '../../api/situation';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipalities, useMunicipality } from '../../hooks/useMunicipality';
import { mergeClasses } from '../../lib/mergeClasses';
import { hasRole } from '../../lib/roles';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Select } from '../ui/Input';
import { Brand } from './Brand';
import { NAVIGATION_ITEMS } from './navigationItems';

interface SidebarProps {
  onNavigate?: () => void;
}

function SidebarLink({
  icon,
  children,
  ...props
}: LinkProps & { icon: string; end?: boolean }): ReactElement {
  return (
    <NavLink
      {...props}
      className={({ isActive }) =>
        mergeClasses(
          'flex min-h-control min-w-0 grow items-center gap-3 rounded-control px-3 py-1.5 font-medium',
          isActive
            ? 'bg-primary text-on-primary'
            : 'text-secondary hover:bg-muted hover:text-foreground active:bg-neutral-soft',
        )
      }
    >
      <Icon path={icon} />
      {children}
    </NavLink>
  );
}

function MunicipalitySwitcher({ onNavigate }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const municipalities = useMunicipalities();
  const municipality = useMunicipality();
  const navigate = useNavigate();
  const { pathname } = useLocation();
  const section = NAVIGATION_ITEMS.findLast(item =>
    pathname.startsWith(`/${municipality.id}${item.path}`),
  );

  return (
    <Select
      aria-label={t('common.municipality')}
      className="font-semibold"
      options={municipalities.map(({ id, name }) => ({ value: id, label: localize(name) }))}
      value={municipality.id}
      onChange={event => {
        void navigate(`/${event.target.value}${section?.path ?? ''}`);
        onNavigate?.();
      }}
    />
  );
}

export function Sidebar({ onNavigate }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const account = useAccount();
  const { id } = useMunicipality();
  const pendingReportCount = useStatisticsQuery(id).data?.pendingReportCount ?? 0;
  const { runAction } = useAction();

  return (
    <div className="flex h-full flex-col gap-4 overflow-y-auto p-3.5">
      <div className="p-2">
        <Brand />
      </div>
      <nav aria-label={t('navigation.label')} className="flex-1 space-y-0.5">
        {account.role === 'admin' && (
          <div className="space-y-2 pb-2">
            <SidebarLink to={`/${id}/territory`} icon={mdiMapOutline} onClick={onNavigate}>
              {t('navigation.territory')}
            </SidebarLink>
            <MunicipalitySwitcher onNavigate={onNavigate} />
          </div>
        )}
        {NAVIGATION_ITEMS.filter(item => hasRole(account, item.minimumRole)).map(item => (
          <SidebarLink
            key={item.path}
            to={`/${id}${item.path}`}
            end={item.path === ''}
            icon={item.icon}
            onClick={onNavigate}
          >
            <span className="flex-1">{t(item.labelKey)}</span>
            {item.path === '/reports' && pendingReportCount > 0 && (
              <Badge tone="warning">
                {formatNumber(pendingReportCount)}
                <span className="sr-only">{t('vocabulary.reportStatus.pending')}</span>
              </Badge>
            )}
          </SidebarLink>
        ))}
      </nav>
      <div className="flex items-center gap-1 border-t pt-3">
        <SidebarLink to={`/${id}/account`} icon={mdiAccountCircleOutline} onClick={onNavigate}>
          <span className="min-w-0">
            <span className="block">{t('navigation.account')}</span>
            <span className="block truncate text-xs font-normal">{account.identifier}</span>
          </span>
        </SidebarLink>
        <IconButton
          icon={mdiLogout}
          label={t('session.signOut')}
          onClick={() => runAction({ execute: signOut })}
        />
      </div>
    </div>
  );
}
