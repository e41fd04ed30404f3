import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Warning } from '../../api/schema';
import { capitalizeText, joinLabels, NO_BREAK_SPACE } from '../../i18n/formatText';
import { getLevelLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { getLevelRank, WARNING_LEVELS } from '../../services/rules/warnings';
import { HAZARD_ICONS, spacing, useTheme } from '../../theme';
import { AppText, Card, Icon, ListRow } from '../common';
import { getLevelBadge } from './alertSummaries';

interface WarningProps {
  warning: Warning;
  isUpcoming?: boolean;
}

interface WarningPresentation {
  level: string;
  hazard: string;
  period: string;
  openWarning: () => void;
}

function useWarningPresentation({ warning, isUpcoming }: WarningProps): WarningPresentation {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const navigation = useRootNavigation();
  const { id: warningId, municipalityId, validFrom, validTo } = warning;
  return {
    level: getLevelLabel(t, warning.kind, warning.level),
    hazard: t(`vocabulary.hazard.${warning.hazard}`),
    period: capitalizeText(
      isUpcoming ? formatTimePhrase('from', validFrom) : formatTimePhrase('until', validTo),
    ),
    openWarning: () => navigation.navigate('WarningDetail', { municipalityId, warningId }),
  };
}

export function WarningBanner({ warning }: { warning: Warning }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { level, hazard, period, openWarning } = useWarningPresentation({ warning });
  const rank = t('common.rank', {
    rank: getLevelRank(warning.level),
    total: WARNING_LEVELS.length,
  });
  const tone = warning.level;
  return (
    <Card
      tone={tone}
      aria-label={joinLabels(level, rank, hazard, period)}
      onPress={openWarning}
      style={styles.banner}
    >
      {!isLargeText && <Icon name={HAZARD_ICONS[warning.hazard]} size="lg" tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="overline" tone={tone}>
          {level} · {rank.replaceAll(' ', NO_BREAK_SPACE)}
        </AppText>
        <AppText variant="label" tone={tone}>
          {hazard}
        </AppText>
        <AppText variant="secondary" tone={tone}>
          {period}
        </AppText>
      </View>
      <Icon name={isLargeText ? HAZARD_ICONS[warning.hazard] : 'chevron-right'} tone={tone} />
    </Card>
  );
}

export function WarningRow(props: WarningProps): ReactElement {
  const { t } = useTranslation();
  const { level, hazard, period, openWarning } = useWarningPresentation(props);
  const { warning, isUpcoming } = props;
  const badge = getLevelBadge(t, warning.level);
  return (
    <ListRow
      aria-label={joinLabels(isUpcoming && t('home.upcoming'), level, hazard, period)}
      icon={HAZARD_ICONS[warning.hazard]}
      iconTone={isUpcoming ? badge.tone : warning.level}
      title={hazard}
      subtitle={period}
      badge={badge}
      trailing={null}
      onPress={openWarning}
    />
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
