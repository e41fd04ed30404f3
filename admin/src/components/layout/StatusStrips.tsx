import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSituation } from '../../hooks/useSituation';
import { mergeClasses } from '../../lib/mergeClasses';
import { CRISIS_SYMBOLS } from '../alerts/symbols';
import { Icon } from '../ui/Icon';
import { TONE_CLASSES, type Tone } from '../ui/tones';

function Strip({ tone, icon, text }: { tone: Tone; icon: string; text: string }): ReactElement {
  return (
    <p
      className={mergeClasses(
        'flex items-center justify-center gap-2 px-4 py-2 font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      <Icon path={icon} />
      {text}
    </p>
  );
}

/** Conditions that change the meaning of every page. */
export function StatusStrips(): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { isExercise, freshness, query } = useSituation();
  return (
    <div role="status">
      {isExercise && <Strip {...CRISIS_SYMBOLS.exercise} text={t('situation.exerciseStrip')} />}
      {freshness === 'stale' && query.data && (
        <Strip
          tone="warning"
          icon={mdiCloudOffOutline}
          text={t('situation.unknownSince', {
            since: formatTimePhrase('since', query.data.confirmedAt),
          })}
        />
      )}
    </div>
  );
}
