import {
  mdiAccountMultipleOutline,
  mdiAlarmLightOutline,
  mdiClipboardTextOutline,
  mdiHistory,
  mdiHomeGroup,
  mdiImageFilterHdr,
  mdiInformationOutline,
  mdiPhoneOutline,
  mdiViewDashboardOutline,
  mdiWeatherPouring,
} from '@mdi/js';
import type { ParseKeys } from 'i18next';
import type { Role } from '../../../../src/api/schema';

interface NavigationItem {
  /** Appended to the municipality's path. */
  path: string;
  labelKey: ParseKeys & `navigation.${string}`;
  icon: string;
  minimumRole: Role;
}

export const NAVIGATION_ITEMS: NavigationItem[] = [
  {
    path: '',
    labelKey: 'navigation.situation',
    icon: mdiViewDashboardOutline,
    minimumRole: 'agent',
  },
  {
    path: '/warnings',
    labelKey: 'navigation.warnings',
    icon: mdiWeatherPouring,
    minimumRole: 'editor',
  },
  {
    path: '/events',
    labelKey: 'navigation.events',
    icon: mdiAlarmLightOutline,
    minimumRole: 'agent',
  },
  {
    path: '/reports',
    labelKey: 'navigation.reports',
    icon: mdiClipboardTextOutline,
    minimumRole: 'agent',
  },
  { path: '/risks', labelKey: 'navigation.risks', icon: mdiImageFilterHdr, minimumRole: 'editor' },
  {
    path: '/info',
    labelKey: 'navigation.info',
    icon: mdiInformationOutline,
    minimumRole: 'editor',
  },
  {
    path: '/contacts',
    labelKey: 'navigation.contacts',
    icon: mdiPhoneOutline,
    minimumRole: 'editor',
  },
  { path: '/shelters', labelKey: 'navigation.shelters', icon: mdiHomeGroup, minimumRole: 'agent' },
  { path: '/audit-log', labelKey: 'navigation.auditLog', icon: mdiHistory, minimumRole: 'agent' },
  {
    path: '/team',
    labelKey: 'navigation.team',
    icon: mdiAccountMultipleOutline,
    minimumRole: 'editor',
  },
];
