import { mdiAccessPoint, mdiCloudOffOutline, mdiSync, mdiTranslate } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warning } from '../../../../src/api/schema';
import { getLevelLabel, getSeverityLabel } from '../../../../src/i18n/labels';
import type { Freshness } from '../../hooks/useSituation';
import { Badge } from '../ui/Badge';
import { CRISIS_SYMBOLS, getLevelSymbol, getSeverityTone, type TileSymbol } from './symbols';

const FRESHNESS_SYMBOLS: Record<Freshness, TileSymbol> = {
  live: { tone: 'success', icon: mdiAccessPoint },
  connecting: { tone: 'neutral', icon: mdiSync },
  stale: { tone: 'warning', icon: mdiCloudOffOutline },
};

export function FreshnessBadge({ freshness }: { freshness: Freshness }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...FRESHNESS_SYMBOLS[freshness]}>{t(`situation.freshness.${freshness}`)}</Badge>;
}

export function SeverityBadge({ severity }: { severity: number }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={getSeverityTone(severity)}>{getSeverityLabel(t, severity)}</Badge>;
}

export function LevelBadge({
  warning,
}: {
  warning: Pick<Warning, 'kind' | 'level'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...getLevelSymbol(warning.level)}>
      {getLevelLabel(t, warning.kind, warning.level)}
    </Badge>
  );
}

export function ExerciseBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge {...CRISIS_SYMBOLS.exercise}>{t('vocabulary.exercise')}</Badge>;
}

export function UntranslatedBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone="caution" icon={mdiTranslate}>
      {t('common.untranslated')}
    </Badge>
  );
}
