import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Risk } from '../../api/schema';
import { useArticle } from '../../hooks/useContent';
import { useAlerts } from '../../hooks/useSituation';
import { joinLabels } from '../../i18n/formatText';
import { getLevelLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { CRISIS_ICON, spacing, useTheme } from '../../theme';
import { Badge, type BadgeProps, Card, FrenchLabel, ListRow, parseIconName } from '../common';
import { getCrisisBadge, getLevelBadge } from '../home/alertSummaries';

interface RiskCardProps {
  municipalityId: string | null;
  risk: Risk;
}

/** The badge of the alert in force that links to the risk's article, or to the one that it copies. */
function useLiveAlertBadge({ municipalityId, risk }: RiskCardProps): BadgeProps | undefined {
  const { t } = useTranslation();
  const { openEvents, warningsInForce } = useAlerts(municipalityId);
  const sourceArticleId = useArticle(risk.articleId, municipalityId)?.sourceArticleId;
  const isLinked = ({ articleId }: { articleId: string | null }): boolean =>
    articleId !== null && (articleId === risk.articleId || articleId === sourceArticleId);
  const event = openEvents.find(isLinked);
  const warning = warningsInForce.find(isLinked);

  if (event && !event.isExercise) {
    return { label: t('risks.openEvent'), tone: 'danger', icon: CRISIS_ICON };
  }
  if (warning) {
    return {
      ...getLevelBadge(t, warning.level),
      label: getLevelLabel(t, warning.kind, warning.level),
    };
  }
  return event && getCrisisBadge(t, true);
}

export function RiskCard({ municipalityId, risk }: RiskCardProps): ReactElement {
  const { t } = useTranslation();
  const { localize, isTranslationMissing } = useFormatters();
  const { isLargeText } = useTheme();
  const navigation = useRootNavigation();
  const badge = useLiveAlertBadge({ municipalityId, risk });
  const title = localize(risk.title);
  const summary = localize(risk.summary);
  const isFrench = isTranslationMissing(risk.title);
  const phase = badge ? 'during' : 'before';
  return (
    <Card isPadded={false}>
      <ListRow
        aria-label={joinLabels(title, badge?.label, summary, isFrench && t('common.inFrench'))}
        icon={parseIconName(risk.icon)}
        iconTone={risk.themeId}
        title={title}
        subtitle={summary}
        trailing={isLargeText ? null : undefined}
        onPress={() =>
          navigation.navigate('Article', { municipalityId, articleId: risk.articleId, phase })
        }
        style={styles.row}
      >
        {badge && <Badge {...badge} />}
        {isFrench && <FrenchLabel />}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
