import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSituation } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import { CRISIS_ICON, EXERCISE_ICON, spacing, useTheme } from '../../theme';
import { AppText, Card, Icon } from '../common';
import { useAgentScope } from './AgentScope';

const LEVEL_TONES = { none: 'neutral', watch: 'info', active: 'red' } as const;

export function CrisisStatusBar(): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { isLargeText } = useTheme();
  const { crisisLevel, crisisChangedAt, isExercise, isStale } = useSituation(
    useAgentScope().municipalityId,
  );
  const tone = isExercise ? 'exercise' : LEVEL_TONES[crisisLevel];

  function getLabel(): string {
    if (isExercise) {
      return t('agent.crisis.exercise');
    }
    const isUnknown = crisisLevel === 'none' && isStale;
    return t(isUnknown ? 'agent.crisis.unknown' : `vocabulary.crisisLevel.${crisisLevel}`);
  }

  return (
    <Card accessible tone={tone} style={styles.bar}>
      {!isLargeText && (
        <Icon name={isExercise ? EXERCISE_ICON : CRISIS_ICON} size="sm" tone={tone} />
      )}
      <View style={styles.texts}>
        <AppText variant="overline" tone={tone}>
          {getLabel()}
        </AppText>
        {crisisLevel !== 'none' && crisisChangedAt !== null && (
          <AppText variant="caption" tone={tone}>
            {formatTimePhrase('since', crisisChangedAt)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
