import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Situation, useSituation } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { type BadgeProps, ListRow } from '../common';
import { summarizeAlerts } from '../home/alertSummaries';

function getBadgeWithoutAlert(t: TFunction, { isLoading, isStale }: Situation): BadgeProps {
  if (isLoading) {
    return { label: t('common.loading') };
  }
  return isStale
    ? { label: t('home.status.stale'), icon: 'help-circle-outline' }
    : { label: t('home.status.noActiveAlert'), tone: 'success', icon: 'shield-check' };
}

interface MunicipalityStatusRowProps {
  municipalityId: string;
  title: string;
}

/** A municipality's most serious alert. Opens its page, and leaves the current one unchanged. */
export function MunicipalityStatusRow({
  municipalityId,
  title,
}: MunicipalityStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { localize, formatTimePhrase } = useFormatters();
  const navigation = useRootNavigation();
  const situation = useSituation(municipalityId);
  const [summary] = summarizeAlerts(t, localize, situation);
  const { isStale, confirmedAt, crisisLevel } = situation;
  const lines = [
    summary?.text ??
      (crisisLevel === 'watch' && !situation.isExercise && t('vocabulary.crisisLevel.watch')),
    isStale &&
      confirmedAt &&
      t('common.lastUpdated', { time: formatTimePhrase('at', confirmedAt) }),
  ];
  return (
    <ListRow
      title={title}
      titleVariant="label"
      subtitle={lines.filter(Boolean).join('\n')}
      badge={summary?.badge ?? getBadgeWithoutAlert(t, situation)}
      trailing={null}
      onPress={() => navigation.navigate('Municipality', { municipalityId })}
    />
  );
}
