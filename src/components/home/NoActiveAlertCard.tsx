import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WarningKind, WarningLevel } from '../../api/schema';
import type { Situation } from '../../hooks/useSituation';
import { joinLabels } from '../../i18n/formatText';
import { getLevelLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, LEVEL_BADGE_TONES, spacing, useTheme } from '../../theme';
import { AppText, Badge, type BadgeProps, Card, Icon } from '../common';

const KIND_ICONS = { weather: 'weather-sunny', forestFire: 'pine-tree' } as const;

interface CurrentLevelProps {
  kind: WarningKind;
  /** Null without a bulletin, which is "no data" and never green. */
  level: WarningLevel | null;
}

function CurrentLevel({ kind, level }: CurrentLevelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`home.warningKind.${kind}`);
  const badge: BadgeProps = level
    ? {
        label: getLevelLabel(t, kind, level),
        tone: LEVEL_BADGE_TONES[level],
        icon: KIND_ICONS[kind],
      }
    : { label: t('home.noData'), icon: 'minus-circle-outline' };
  return (
    <View accessible role="group" aria-label={joinLabels(title, badge.label)} style={styles.level}>
      <AppText variant="caption">{title}</AppText>
      <Badge {...badge} />
    </View>
  );
}

export function NoActiveAlertCard({ situation }: { situation: Situation }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <View style={styles.status}>
        {!isLargeText && <Icon name="shield-check" size="xl" color="success" />}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" tone="green">
            {t('home.noActiveAlert')}
          </AppText>
          {situation.confirmedAt !== null && (
            <AppText variant="secondary" tone="green">
              {t('home.checked', { time: formatRelativeTime(situation.confirmedAt) })}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.levels}>
        <CurrentLevel kind="weather" level={situation.weatherLevel} />
        <CurrentLevel kind="forestFire" level={situation.forestFireLevel} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: tones.green.background,
  },
  texts: { flex: 1 },
  levels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  level: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.xs, gap: spacing.xs },
}));
