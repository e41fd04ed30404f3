import { mdiHelpCircleOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalizeText } from '../../../../src/i18n/formatText';
import {
  CRISIS_SYMBOLS,
  getCrisisState,
  getCrisisStateLabel,
  type CrisisState,
} from '../../components/alerts/symbols';
import { Button, type ButtonVariant } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { TONE_CLASSES } from '../../components/ui/tones';
import { useHasRole } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useSituation } from '../../hooks/useSituation';
import { mergeClasses } from '../../lib/mergeClasses';
import { CrisisDialog } from './CrisisDialog';
import { AVAILABLE_TRANSITIONS, type CrisisTransition } from './crisisTransitions';

function getButtonVariant(state: CrisisState, transition: CrisisTransition): ButtonVariant {
  const isMain = transition === AVAILABLE_TRANSITIONS[state].at(-1);
  if (state === 'active' || state === 'exercise') {
    return isMain ? 'inverse' : 'translucent';
  }
  return isMain ? 'danger' : 'outline';
}

export function CrisisBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const situation = useSituation();
  const isEditor = useHasRole('editor');
  const [openTransition, setOpenTransition] = useState<CrisisTransition | null>(null);

  const state = getCrisisState(situation);
  const { icon, tone } = CRISIS_SYMBOLS[state];
  const isUnknown = state === 'none' && situation.freshness === 'stale';
  const startedAt = state === 'none' ? null : situation.crisisChangedAt;

  return (
    <section
      aria-label={t('crisis.label')}
      className={mergeClasses(
        'flex flex-wrap items-center gap-x-6 gap-y-3 rounded-card p-4',
        state === 'none' ? 'border bg-surface shadow-card' : TONE_CLASSES[tone],
      )}
    >
      <div aria-live="polite" className="flex flex-1 basis-80 items-center gap-3">
        <Icon path={isUnknown ? mdiHelpCircleOutline : icon} className="size-8" />
        <div>
          <h2 className="font-title text-lg leading-6 font-semibold">
            {isUnknown ? t('situation.freshness.stale') : getCrisisStateLabel(t, state)}
          </h2>
          <p className={state === 'none' ? 'text-secondary' : undefined}>
            {startedAt && `${capitalizeText(formatTimePhrase('since', startedAt))}. `}
            {t(`crisis.summary.${isUnknown ? 'unknown' : state}`)}
          </p>
        </div>
      </div>
      {isEditor && (
        <div className="flex flex-wrap gap-2 max-sm:w-full max-sm:*:grow">
          {AVAILABLE_TRANSITIONS[state].map(transition => (
            <Button
              key={transition}
              variant={getButtonVariant(state, transition)}
              onClick={() => setOpenTransition(transition)}
            >
              {t(`crisis.${transition}.action`)}
            </Button>
          ))}
        </div>
      )}
      {openTransition && (
        <CrisisDialog transition={openTransition} onClose={() => setOpenTransition(null)} />
      )}
    </section>
  );
}
