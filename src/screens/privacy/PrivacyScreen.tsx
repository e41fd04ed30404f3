import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ConfirmationSheet,
  Header,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
} from '../../components/common';
import { SummaryCard } from '../../components/delivery/SummaryCard';
import { useRuntime } from '../../hooks/useRuntime';

const STORED_DATA = [
  { key: 'position', icon: 'crosshairs-gps' },
  { key: 'phone', icon: 'cellphone' },
  { key: 'server', icon: 'server-outline' },
  { key: 'reports', icon: 'clipboard-text-outline' },
  { key: 'retention', icon: 'calendar-clock-outline' },
  { key: 'map', icon: 'map-outline' },
] as const;

const CREDIT_KEYS = ['boundaries', 'postalCodes', 'risks', 'warnings'] as const;

function EraseDataButton(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'erasing' | 'failed'>('idle');

  /** On success the navigator returns to onboarding, which unmounts this screen. */
  function eraseData(): void {
    setStatus('erasing');
    runtime.eraseData().catch(() => setStatus('failed'));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="delete-outline"
        label={t('privacy.erase.action')}
        onPress={() => setStatus('confirming')}
      />
      <ConfirmationSheet
        isVisible={status !== 'idle'}
        title={t('privacy.erase.title')}
        message={t('privacy.erase.message')}
        confirmLabel={t('privacy.erase.confirm')}
        isLoading={status === 'erasing'}
        error={status === 'failed' ? t('privacy.erase.failed') : undefined}
        onConfirm={eraseData}
        onCancel={() => setStatus('idle')}
      >
        <Notice tone="warning" icon="bell-off-outline" message={t('privacy.erase.consequence')} />
      </ConfirmationSheet>
    </>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <SummaryCard
        icon="shield-lock-outline"
        tone="info"
        title={t('privacy.summary.title')}
        message={t('privacy.summary.message')}
      />
      <Section variant="overline" title={t('privacy.stored.title')}>
        <ListGroup>
          {STORED_DATA.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              iconTone="info"
              title={t(`privacy.stored.${key}.title`)}
              subtitle={t(`privacy.stored.${key}.message`)}
            />
          ))}
        </ListGroup>
      </Section>
      <EraseDataButton />
      <Section variant="overline" title={t('privacy.credits.title')}>
        <ListGroup>
          {CREDIT_KEYS.map(key => (
            <ListRow
              key={key}
              title={t(`privacy.credits.${key}.title`)}
              subtitle={t(`privacy.credits.${key}.message`)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption">{t('privacy.credits.licence')}</AppText>
      </Section>
    </Screen>
  );
}
