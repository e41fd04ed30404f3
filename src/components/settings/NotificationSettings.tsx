import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Topic } from '../../api/schema';
import { usePermissions } from '../../hooks/usePermissions';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useRootNavigation } from '../../navigation/routes';
import { logUnexpectedError } from '../../services/logging';
import { notificationToggleChanged } from '../../store/slices/settingsSlice';
import { type IconName, ListGroup, ListRow, Notice, Section, SwitchRow } from '../common';

const TOPIC_ROWS: { topic: Topic; icon: IconName }[] = [
  { topic: 'crisis', icon: 'alarm-light-outline' },
  { topic: 'weather', icon: 'weather-pouring' },
  { topic: 'forestFire', icon: 'pine-tree-fire' },
  { topic: 'technological', icon: 'factory' },
];

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const toggles = useAppSelector(state => state.settings.notificationToggles);
  const { notificationPermission, enableNotifications } = usePermissions();
  return (
    <>
      {notificationPermission !== 'granted' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t('settings.notifications.blockedTitle')}
          message={t('settings.notifications.blockedMessage')}
          action={{
            label: t(
              notificationPermission === 'blocked'
                ? 'common.openSystemSettings'
                : 'onboarding.notifications.allow',
            ),
            onPress: () => void enableNotifications().catch(logUnexpectedError),
          }}
        />
      )}
      <Section variant="overline" title={t('settings.notifications.title')}>
        <ListGroup>
          {TOPIC_ROWS.map(({ topic, icon }) => (
            <SwitchRow
              key={topic}
              icon={icon}
              title={t(`settings.notifications.topic.${topic}`)}
              value={toggles[topic]}
              onChange={isEnabled => dispatch(notificationToggleChanged({ topic, isEnabled }))}
            />
          ))}
          <ListRow
            icon="bell-check-outline"
            title={t('delivery.title')}
            onPress={() => navigation.navigate('DeliveryCheck')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
