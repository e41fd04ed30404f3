import type { TFunction } from 'i18next';
import type { CrisisLevel, Event, Warning, WarningLevel } from '../../api/schema';
import type { Formatters } from '../../i18n/formatters';
import { joinLabels } from '../../i18n/formatText';
import { getLevelLabel, getSeverityLabel } from '../../i18n/labels';
import type { Alerts } from '../../services/rules/situation';
import { getLevelRank } from '../../services/rules/warnings';
import {
  CRISIS_ICON,
  EXERCISE_ICON,
  getSeverityTone,
  LEVEL_BADGE_TONES,
  LEVEL_ICONS,
} from '../../theme';
import type { BadgeProps } from '../common';

/** Level ranks and severities range from 1 to 4. */
const EXERCISE_RANK = 0;
const CRISIS_RANK = 5;

/** A crisis, an open event or a warning in force, in one line. */
interface AlertSummary {
  id: string;
  /** Changes with the level, severity or instruction, and not with the wording. */
  versionKey: string;
  rank: number;
  badge: BadgeProps;
  text: string;
  spokenText: string;
}

export function isRealCrisis(status: { crisisLevel: CrisisLevel; isExercise: boolean }): boolean {
  return status.crisisLevel === 'active' && !status.isExercise;
}

export function getCrisisBadge(t: TFunction, isExercise: boolean): BadgeProps {
  return isExercise
    ? { label: t('vocabulary.exercise'), tone: 'exercise', icon: EXERCISE_ICON }
    : { label: t('home.status.crisis'), tone: 'danger', icon: CRISIS_ICON };
}

export function getLevelBadge(t: TFunction, level: WarningLevel): BadgeProps {
  return {
    label: t(`vocabulary.warningLevel.${level}`),
    tone: LEVEL_BADGE_TONES[level],
    icon: LEVEL_ICONS[level],
  };
}

export function getEventBadge(t: TFunction, { isExercise, severity }: Event): BadgeProps {
  return isExercise
    ? getCrisisBadge(t, true)
    : { label: getSeverityLabel(t, severity), tone: getSeverityTone(severity), icon: 'alert' };
}

function summarizeCrisis(t: TFunction, { isExercise, crisisChangedAt }: Alerts): AlertSummary {
  const text = t('vocabulary.crisisLevel.active');
  return {
    id: 'crisis',
    versionKey: `crisis:${isExercise}:${crisisChangedAt}`,
    rank: isExercise ? EXERCISE_RANK : CRISIS_RANK,
    badge: getCrisisBadge(t, isExercise),
    text,
    spokenText: joinLabels(isExercise && t('vocabulary.exercise'), text),
  };
}

function summarizeEvent(t: TFunction, event: Event, title: string): AlertSummary {
  const instruction = event.instruction && t(`vocabulary.instruction.${event.instruction}`);
  return {
    id: event.id,
    versionKey: `${event.id}:${event.severity}:${event.instruction}`,
    rank: event.isExercise ? EXERCISE_RANK : event.severity,
    badge: getEventBadge(t, event),
    text: instruction ?? title,
    spokenText: joinLabels(
      event.isExercise && t('vocabulary.exercise'),
      instruction,
      title,
      getSeverityLabel(t, event.severity),
    ),
  };
}

function summarizeWarning(t: TFunction, { id, kind, level, hazard }: Warning): AlertSummary {
  const text = t(`vocabulary.hazard.${hazard}`);
  return {
    id,
    versionKey: `${id}:${level}`,
    rank: getLevelRank(level),
    badge: getLevelBadge(t, level),
    text,
    spokenText: joinLabels(getLevelLabel(t, kind, level), text),
  };
}

/** Most serious first. Anything real comes before an exercise. */
export function summarizeAlerts(
  t: TFunction,
  localize: Formatters['localize'],
  alerts: Alerts,
): AlertSummary[] {
  return [
    ...(alerts.crisisLevel === 'active' ? [summarizeCrisis(t, alerts)] : []),
    ...alerts.openEvents.map(event => summarizeEvent(t, event, localize(event.title))),
    ...alerts.warningsInForce.map(warning => summarizeWarning(t, warning)),
  ].sort((left, right) => right.rank - left.rank);
}
