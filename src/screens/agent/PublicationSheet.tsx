import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lang, NotificationPreview, NotificationText } from '../../api/schema';
import { useAgentScope } from '../../components/agent/AgentScope';
import { AppText, ConfirmationSheet, ExerciseBadge, Logo, Notice } from '../../components/common';
import { LOCALES } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, radius, spacing, useTheme } from '../../theme';

export interface PublicationSummary {
  kind: 'alert' | 'closure';
  preview: NotificationPreview;
  isExercise: boolean;
}

function NotificationSample({ lang, text }: { lang: Lang; text: NotificationText }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View accessible accessibilityLanguage={LOCALES[lang]} style={styles.sample}>
      {!isLargeText && <Logo size="sm" />}
      <View style={styles.texts}>
        <AppText variant="secondaryStrong">{text.title}</AppText>
        <AppText variant="secondary" color="text">
          {text.body}
        </AppText>
      </View>
      <AppText variant="overline">{lang}</AppText>
    </View>
  );
}

interface PublicationSheetProps {
  summary: PublicationSummary;
  isLoading: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows who will be notified and with what text, before anything is published. */
export function PublicationSheet({ summary, ...sheetProps }: PublicationSheetProps): ReactElement {
  const { kind, preview, isExercise } = summary;
  const { t } = useTranslation();
  const { formatNumber, formatPlace } = useFormatters();
  const { municipalityName } = useAgentScope();
  const effect = preview.willNotify ? 'notifying' : 'silent';
  const isAlerting = kind === 'alert' && preview.willNotify;

  return (
    <ConfirmationSheet
      isVisible
      title={t(`agent.publication.${kind}.${effect}Title`, {
        devices: t('agent.publication.devices', {
          count: preview.deviceCount,
          formattedCount: formatNumber(preview.deviceCount),
        }),
      })}
      message={t(`agent.publication.${effect}Message`, { place: formatPlace(municipalityName) })}
      confirmLabel={t(`agent.publication.${kind}.${effect}Confirm`)}
      confirmVariant={isAlerting && !isExercise ? 'danger' : 'primary'}
      confirmIcon={isAlerting ? 'bullhorn' : undefined}
      cancelLabel={t('agent.publication.edit')}
      {...sheetProps}
    >
      {isExercise && <ExerciseBadge />}
      {preview.willNotify && preview.fr && <NotificationSample lang="fr" text={preview.fr} />}
      {preview.willNotify && preview.en && <NotificationSample lang="en" text={preview.en} />}
      {kind === 'alert' && !preview.isMapped && (
        <Notice tone="warning" icon="map-marker-off" message={t('agent.publication.unmapped')} />
      )}
    </ConfirmationSheet>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  sample: {
    flexDirection: isLargeText ? 'column-reverse' : 'row',
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  texts: isLargeText ? {} : { flex: 1 },
}));
