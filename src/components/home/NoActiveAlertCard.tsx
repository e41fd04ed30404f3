import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Warning, WarningKind, WarningLevel } from '../../api/schema';
import type { Situation } from '../../hooks/useSituation';
import { joinLabels } from '../../i18n/formatText';
import { getLevelLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import {
  createStyles,
  LEVEL_BADGE_TONES,
  size,
  spacing,
  useTheme,
  WARNING_KIND_ICONS,
} from '../../theme';
import { AppText, Badge, Card, Icon, Touchable } from '../common';

interface CurrentLevelProps {
  kind: WarningKind;
  /** Null without a bulletin, which is "no data" and never green. */
  level: WarningLevel | null;
  /** The unexpired warnings, by level and then by start. */
  warnings: readonly Warning[];
}

function CurrentLevel({ kind, level, warnings }: CurrentLevelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const title = t(`home.warningKind.${kind}`);
  const warning = warnings.find(item => item.kind === kind && item.level === level);
  if (!warning) {
    return (
      <View
        accessible
        role="group"
        aria-label={joinLabels(title, t('home.noData'))}
        style={styles.level}
      >
        <AppText variant="caption">{title}</AppText>
        <Badge label={t('home.noData')} icon="minus-circle-outline" />
      </View>
    );
  }

  const { id: warningId, municipalityId } = warning;
  const levelLabel = getLevelLabel(t, kind, warning.level);
  return (
    <Touchable
      aria-label={joinLabels(title, levelLabel)}
      onPress={() => navigation.navigate('WarningDetail', { municipalityId, warningId })}
      style={styles.level}
    >
      <View style={styles.levelTitle}>
        <AppText variant="caption">{title}</AppText>
        <Icon name="chevron-right" size="xs" color="control" />
      </View>
      <Badge
        label={levelLabel}
        tone={LEVEL_BADGE_TONES[warning.level]}
        icon={WARNING_KIND_ICONS[kind]}
      />
    </Touchable>
  );
}

export function NoActiveAlertCard({ situation }: { situation: Situation }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { weatherLevel, forestFireLevel, warnings } = situation;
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
        <CurrentLevel kind="weather" level={weatherLevel} warnings={warnings} />
        <CurrentLevel kind="forestFire" level={forestFireLevel} warnings={warnings} />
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
  level: {
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: size.touchTarget,
    paddingRight: spacing.xs,
    gap: spacing.xs,
  },
  levelTitle: { flexDirection: 'row', alignItems: 'center' },
}));
