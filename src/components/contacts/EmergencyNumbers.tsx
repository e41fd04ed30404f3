import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinLabels } from '../../i18n/formatText';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles, radius, size, spacing, useTheme } from '../../theme';
import { AppText, Card, EMERGENCY_NUMBER, FieldError, Icon } from '../common';

/** 114 serves people who cannot hear or speak, and takes no voice call. */
const SERVICES = [
  { key: 'fire', number: '18', scheme: 'tel' },
  { key: 'medical', number: '15', scheme: 'tel' },
  { key: 'police', number: '17', scheme: 'tel' },
  { key: 'text', number: '114', scheme: 'sms' },
] as const;

export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { links } = usePlatform();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);

  function openNumber(scheme: 'tel' | 'sms', number: string): void {
    void links
      .openUrl(`${scheme}:${number}`)
      .then(isOpened => setFailedNumber(isOpened ? null : number));
  }

  const description = (
    <View style={styles.description}>
      <AppText variant="label" tone="red">
        {t('contacts.allEmergencies')}
      </AppText>
      <AppText variant="secondary" tone="red">
        {t('contacts.free')}
      </AppText>
    </View>
  );
  return (
    <>
      <Card
        tone="red"
        aria-label={joinLabels(
          t('contacts.action.tel', { number: EMERGENCY_NUMBER }),
          t('contacts.allEmergencies'),
        )}
        onPress={() => openNumber('tel', EMERGENCY_NUMBER)}
      >
        <View style={styles.mainNumber}>
          <AppText variant="display" tone="red">
            {EMERGENCY_NUMBER}
          </AppText>
          {!isLargeText && description}
          <View style={styles.phoneDisc}>
            <Icon name="phone" style={styles.phoneIcon} />
          </View>
        </View>
        {isLargeText && description}
      </Card>
      <View style={styles.services}>
        {SERVICES.map(({ key, number, scheme }) => (
          <Card
            key={key}
            aria-label={joinLabels(
              t(`contacts.action.${scheme}`, { number }),
              t(`contacts.serviceDescription.${key}`),
            )}
            onPress={() => openNumber(scheme, number)}
            isPadded={false}
            style={styles.service}
          >
            <AppText variant="heading" color="danger">
              {number}
            </AppText>
            <AppText variant="caption" align="center">
              {t(`contacts.service.${key}`)}
            </AppText>
          </Card>
        ))}
      </View>
      {failedNumber !== null && (
        <FieldError message={t('common.emergency.dialManually', { number: failedNumber })} />
      )}
    </>
  );
}

const useStyles = createStyles(({ tones, isLargeText }) => ({
  mainNumber: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  description: isLargeText ? {} : { flex: 1 },
  phoneDisc: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.red.foreground,
  },
  phoneIcon: { color: tones.red.background },
  services: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  service: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 0,
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
}));
