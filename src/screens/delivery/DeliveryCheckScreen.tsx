import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, ListGroup, ListRow, Screen, Section } from '../../components/common';
import { DeliveryChecks } from '../../components/delivery/DeliveryChecks';
import { TestNotification } from '../../components/delivery/TestNotification';

const DELIVERY_LIMITS = [
  { key: 'open', icon: 'cellphone-check' },
  { key: 'closed', icon: 'clock-outline' },
  { key: 'sirens', icon: 'bullhorn-outline' },
] as const;

export function DeliveryCheckScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('delivery.title')} />}>
      <DeliveryChecks />
      <TestNotification />
      <Section title={t('delivery.limits.title')}>
        <ListGroup>
          {DELIVERY_LIMITS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              iconTone="info"
              title={t(`delivery.limits.${key}.title`)}
              subtitle={t(`delivery.limits.${key}.message`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
