import { useTranslation } from 'react-i18next';
import { TOPICS } from '../../api/schemas/notifications';
import { useCurrentMunicipality, useMunicipalityName } from '../../hooks/useMunicipality';
import { usePermissions } from '../../hooks/usePermissions';
import { useRuntime } from '../../hooks/useRuntime';
import { useFreshness } from '../../hooks/useSituation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import type { SystemSettingsPage } from '../../platform/links';
import {
  manualMunicipalityChanged,
  notificationToggleChanged,
} from '../../store/slices/settingsSlice';

/** `limited`: alerts arrive, but not in every case. `failed`: they can be missed altogether. */
export type CheckStatus = 'ok' | 'limited' | 'failed';

interface CheckResult {
  status: CheckStatus;
  message: string;
  fix?: { label: string; onPress: () => unknown };
}

export interface DeliveryCheck extends CheckResult {
  title: string;
}

function useNotificationsCheck(): CheckResult {
  const { t } = useTranslation();
  const { notificationPermission, enableNotifications } = usePermissions();
  const { links } = useRuntime().platform;
  const blockedChannels = useAppSelector(state => state.system.blockedChannels);
  if (notificationPermission !== 'granted') {
    const fix = { label: t('delivery.notifications.fix'), onPress: enableNotifications };
    return { status: 'failed', message: t('delivery.notifications.refused'), fix };
  }
  if (blockedChannels.length > 0) {
    const names = blockedChannels.map(channel => t(`notifications.channels.${channel}`));
    return {
      status: blockedChannels.every(channel => channel === 'quiet') ? 'limited' : 'failed',
      message: t('delivery.notifications.blockedChannels', { names: names.join(', ') }),
      fix: {
        label: t('common.openSystemSettings'),
        onPress: () => links.openSystemSettings('notifications'),
      },
    };
  }
  return { status: 'ok', message: t('delivery.notifications.granted') };
}

function useTopicsCheck(): CheckResult {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toggles = useAppSelector(state => state.settings.notificationToggles);
  const disabledTopics = TOPICS.filter(topic => !toggles[topic]);
  if (disabledTopics.length === 0) {
    return { status: 'ok', message: t('delivery.topics.all') };
  }
  return {
    status: disabledTopics.length === TOPICS.length ? 'failed' : 'limited',
    message: t('delivery.topics.disabled', { count: disabledTopics.length }),
    fix: {
      label: t('delivery.topics.fix'),
      onPress: () =>
        disabledTopics.forEach(topic =>
          dispatch(notificationToggleChanged({ topic, isEnabled: true })),
        ),
    },
  };
}

function useLocationCheck(): CheckResult {
  const { t } = useTranslation();
  const { links } = useRuntime().platform;
  const { locationMode, locationPermission, enableLocationMode } = usePermissions();
  const positionFailure = useAppSelector(state => state.location.positionFailure);
  const createSettingsFix = (page: SystemSettingsPage): CheckResult['fix'] => ({
    label: t('common.openSystemSettings'),
    onPress: () => links.openSystemSettings(page),
  });

  if (positionFailure === 'servicesDisabled') {
    const fix = createSettingsFix('locationServices');
    return { status: 'limited', message: t('delivery.location.servicesDisabled'), fix };
  }
  if (locationMode !== 'background') {
    const fix = {
      label: t('delivery.location.fix'),
      onPress: () => enableLocationMode('background'),
    };
    return { status: 'limited', message: t(`delivery.location.${locationMode}`), fix };
  }
  if (locationPermission.isApproximate) {
    return {
      status: 'limited',
      message: t('delivery.location.approximate'),
      fix: createSettingsFix('app'),
    };
  }
  return { status: 'ok', message: t('delivery.location.background') };
}

function useMunicipalityCheck(): CheckResult {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { locationMode, enableLocationMode } = usePermissions();
  const { municipalityId, source } = useCurrentMunicipality();
  const message = t(`delivery.municipality.${source}`, {
    municipality: useMunicipalityName(municipalityId),
  });

  async function followPosition(): Promise<void> {
    dispatch(manualMunicipalityChanged(null));
    if (locationMode === 'off') {
      await enableLocationMode('foreground');
    }
  }

  const pickerFix = {
    label: t('delivery.municipality.choose'),
    onPress: () => navigation.navigate('MunicipalityPicker'),
  };
  if (municipalityId === null) {
    return { status: 'failed', message: t('delivery.municipality.none'), fix: pickerFix };
  }
  if (source === 'gps') {
    return { status: 'ok', message };
  }
  const positionFix = { label: t('delivery.municipality.followPosition'), onPress: followPosition };
  return { status: 'limited', message, fix: source === 'manual' ? positionFix : pickerFix };
}

function useRegistrationCheck(): CheckResult {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { delivery } = useRuntime();
  const { registrationStatus, registeredAt } = useAppSelector(state => state.identity);
  if (registrationStatus === 'failed') {
    const fix = { label: t('delivery.registration.fix'), onPress: () => delivery.start() };
    return { status: 'failed', message: t('delivery.registration.failed'), fix };
  }
  if (registrationStatus === 'pending' || registeredAt === null) {
    return { status: 'limited', message: t('delivery.registration.pending') };
  }
  return {
    status: 'ok',
    message: t('delivery.registration.registered', { time: formatTimePhrase('at', registeredAt) }),
  };
}

function useContactCheck(): CheckResult {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { snapshots } = useRuntime();
  const { isStale, confirmedAt } = useFreshness(useCurrentMunicipality().municipalityId);
  const message =
    confirmedAt === null ? t('delivery.contact.never') : formatDayAndTime(confirmedAt);
  if (!isStale) {
    return { status: 'ok', message };
  }
  return {
    status: 'failed',
    message,
    fix: { label: t('delivery.contact.fix'), onPress: () => snapshots.refreshAll() },
  };
}

export function useDeliveryChecks(): DeliveryCheck[] {
  const { t } = useTranslation();
  return [
    { title: t('delivery.notifications.title'), ...useNotificationsCheck() },
    { title: t('delivery.topics.title'), ...useTopicsCheck() },
    { title: t('delivery.location.title'), ...useLocationCheck() },
    { title: t('delivery.municipality.title'), ...useMunicipalityCheck() },
    { title: t('delivery.registration.title'), ...useRegistrationCheck() },
    { title: t('delivery.contact.title'), ...useContactCheck() },
  ];
}
