import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../i18n/formatText';
import { spacing, type ToneName } from '../../theme';
import { Button, Icon, type IconName, ListGroup, ListRow } from '../common';
import { SummaryCard } from './SummaryCard';
import { type CheckStatus, type DeliveryCheck, useDeliveryChecks } from './useDeliveryChecks';

const APPEARANCES: Record<CheckStatus, { icon: IconName; tone: ToneName }> = {
  ok: { icon: 'check-circle', tone: 'success' },
  limited: { icon: 'alert-circle', tone: 'caution' },
  failed: { icon: 'close-octagon', tone: 'danger' },
};

const WORST_STATUS_FIRST = ['failed', 'limited'] as const;

function CheckRow({
  check: { title, message, status, fix },
}: {
  check: DeliveryCheck;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCES[status];
  return (
    <View>
      <ListRow
        accessible
        role="group"
        aria-label={joinLabels(title, t(`delivery.status.${status}`), message)}
        leading={<Icon name={icon} tone={tone} />}
        title={title}
        subtitle={message}
      />
      {fix && <Button variant="secondary" {...fix} style={styles.fix} />}
    </View>
  );
}

export function DeliveryChecks(): ReactElement {
  const { t } = useTranslation();
  const checks = useDeliveryChecks();
  const overallStatus =
    WORST_STATUS_FIRST.find(status => checks.some(check => check.status === status)) ?? 'ok';
  return (
    <>
      <SummaryCard
        {...APPEARANCES[overallStatus]}
        title={t(`delivery.summary.${overallStatus}.title`)}
        message={t(`delivery.summary.${overallStatus}.message`)}
      />
      <ListGroup>
        {checks.map(check => (
          <CheckRow key={check.title} check={check} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ fix: { marginBottom: spacing.lg } });
