import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warning } from '../../api/schema';
import { joinLabels } from '../../i18n/formatText';
import { getLevelLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { LEVEL_BADGE_TONES, LEVEL_ICONS } from '../../theme';
import { ListGroup, ListRow, Section } from '../common';

interface WarningOutlookProps {
  /** The unexpired warnings of one kind, highest level first. */
  warnings: readonly Warning[];
}

const DAY_OFFSETS = { today: 0, tomorrow: 1 };

function DayRow({
  warnings,
  day,
}: WarningOutlookProps & { day: keyof typeof DAY_OFFSETS }): ReactElement {
  const { t } = useTranslation();
  const { getDayOffset } = useFormatters();
  const title = t(`alerts.warning.${day}`);
  // `validTo` is exclusive: a warning that ends at midnight does not reach the next day.
  const dayWarnings = warnings.filter(
    ({ validFrom, validTo }) =>
      getDayOffset(validFrom) <= DAY_OFFSETS[day] &&
      DAY_OFFSETS[day] <= getDayOffset(Date.parse(validTo) - 1),
  );
  const [highest] = dayWarnings;
  const badge = highest
    ? {
        label: getLevelLabel(t, highest.kind, highest.level),
        tone: LEVEL_BADGE_TONES[highest.level],
        icon: LEVEL_ICONS[highest.level],
      }
    : { label: t('alerts.warning.noData') };
  const hazards = dayWarnings
    .filter(({ level }) => level === highest?.level && level !== 'green')
    .map(({ hazard }) => t(`vocabulary.hazard.${hazard}`));
  const subtitle = joinLabels(...new Set(hazards));
  return (
    <ListRow
      accessible
      role="group"
      aria-label={joinLabels(title, badge.label, subtitle)}
      title={title}
      titleVariant="label"
      subtitle={subtitle}
      badge={badge}
    />
  );
}

export function WarningOutlook({ warnings }: WarningOutlookProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('alerts.warning.outlook')}>
      <ListGroup>
        <DayRow warnings={warnings} day="today" />
        <DayRow warnings={warnings} day="tomorrow" />
      </ListGroup>
    </Section>
  );
}
