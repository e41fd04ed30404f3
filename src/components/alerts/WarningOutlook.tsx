import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warning } from '../../api/schema';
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
  if (!highest) {
    return <ListRow accessible title={title} badge={{ label: t('alerts.warning.noData') }} />;
  }
  const { kind, level } = highest;
  const hazards = dayWarnings
    .filter(warning => warning.level === level && level !== 'green')
    .map(warning => t(`vocabulary.hazard.${warning.hazard}`));
  return (
    <ListRow
      accessible
      title={title}
      subtitle={[...new Set(hazards)].join(', ')}
      badge={{
        label: getLevelLabel(t, kind, level),
        tone: LEVEL_BADGE_TONES[level],
        icon: LEVEL_ICONS[level],
      }}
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
