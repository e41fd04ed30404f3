import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Header,
  Notice,
  NumberedList,
  Screen,
  Section,
} from '../../components/common';
import { SirenDiagram, type SirenSignal } from '../../components/preparedness/SirenDiagram';
import type { ToneName } from '../../theme';

const ACTION_KEYS = ['shelter', 'radio', 'school', 'phone'] as const;

function SignalCard({ signal, tone }: { signal: SirenSignal; tone: ToneName }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t(`preparedness.sirens.signals.${signal}.title`)}
      </AppText>
      <SirenDiagram
        signal={signal}
        tone={tone}
        caption={t(`preparedness.sirens.signals.${signal}.pattern`)}
      />
      <AppText color="textSecondary">{t(`preparedness.sirens.signals.${signal}.meaning`)}</AppText>
    </Card>
  );
}

export function SirensScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('preparedness.sirens.title')} />}>
      <SignalCard signal="alert" tone="danger" />
      <Section title={t('preparedness.sirens.actionsTitle')}>
        <NumberedList items={ACTION_KEYS.map(key => t(`preparedness.sirens.actions.${key}`))} />
      </Section>
      <Section title={t('preparedness.sirens.otherSignals')}>
        <SignalCard signal="allClear" tone="success" />
        <SignalCard signal="test" tone="info" />
        <SignalCard signal="dam" tone="danger" />
      </Section>
      <Notice
        icon="cellphone-message"
        title={t('preparedness.sirens.frAlert.title')}
        message={t('preparedness.sirens.frAlert.message')}
      />
    </Screen>
  );
}
