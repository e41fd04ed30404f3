import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event, Warning } from '../../api/schema';
import { useAlerts } from '../../hooks/useSituation';
import { getLevelRank } from '../../services/rules/warnings';
import { ListGroup, Notice, Section } from '../common';
import { isRealCrisis } from './alertSummaries';
import { CollapsibleList } from './CollapsibleList';
import { EventRow } from './EventRow';
import { CrisisCard, EventCard, ExerciseCard } from './LeadAlertCard';
import { SituationStatus } from './SituationStatus';
import { WarningBanner, WarningRow } from './Warnings';

const MAX_BANNER_COUNT = 2;

function renderEventRows(events: Event[]): ReactElement[] {
  return events.map(event => <EventRow key={event.id} event={event} />);
}

/** Never collapsed, since each row can hold an instruction. */
function OpenEvents({ events }: { events: Event[] }): ReactElement | null {
  return events.length > 0 ? <ListGroup>{renderEventRows(events)}</ListGroup> : null;
}

/** The highest as banners and the others as rows. None is collapsed. */
function WarningsInForce({ warnings }: { warnings: Warning[] }): ReactElement {
  return (
    <>
      {warnings.slice(0, MAX_BANNER_COUNT).map(warning => (
        <WarningBanner key={warning.id} warning={warning} />
      ))}
      {warnings.length > MAX_BANNER_COUNT && (
        <ListGroup>
          {warnings.slice(MAX_BANNER_COUNT).map(warning => (
            <WarningRow key={warning.id} warning={warning} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function outranksWarning(event: Event, warning: Warning | undefined): boolean {
  return warning === undefined || event.severity >= getLevelRank(warning.level);
}

/** A municipality's situation, most serious first. Anything real comes before an exercise. */
export function SituationPanel({ municipalityId }: { municipalityId: string }): ReactElement {
  const { t } = useTranslation();
  const alerts = useAlerts(municipalityId);
  const { crisisLevel, isExercise, warningsInForce, upcomingWarnings, endedEvents } = alerts;
  const realEvents = alerts.openEvents.filter(event => !event.isExercise);
  const exerciseEvents = alerts.openEvents.filter(event => event.isExercise);
  const [firstEvent] = realEvents;
  const cardProps = { municipalityId, alerts };

  let leadCard: ReactElement | null = null;
  if (isRealCrisis(alerts)) {
    leadCard = <CrisisCard {...cardProps} event={firstEvent} />;
  } else if (firstEvent && outranksWarning(firstEvent, warningsInForce[0])) {
    leadCard = <EventCard {...cardProps} event={firstEvent} />;
  }

  return (
    <>
      <SituationStatus municipalityId={municipalityId} />
      {leadCard}
      {leadCard && <OpenEvents events={realEvents.slice(1)} />}
      <WarningsInForce warnings={warningsInForce} />
      {!leadCard && <OpenEvents events={realEvents} />}
      {((isExercise && crisisLevel !== 'none') || exerciseEvents.length > 0) && (
        <ExerciseCard {...cardProps} event={exerciseEvents[0]} />
      )}
      <OpenEvents events={exerciseEvents.slice(1)} />
      {crisisLevel === 'watch' && !isExercise && (
        <Notice
          icon="eye-outline"
          title={t('vocabulary.crisisLevel.watch')}
          message={t('home.watchMessage')}
        />
      )}
      {upcomingWarnings.length > 0 && (
        <Section variant="overline" title={t('home.upcoming')}>
          <CollapsibleList>
            {upcomingWarnings.map(warning => (
              <WarningRow key={warning.id} warning={warning} isUpcoming />
            ))}
          </CollapsibleList>
        </Section>
      )}
      {endedEvents.length > 0 && (
        <Section variant="overline" title={t('home.ended')}>
          <CollapsibleList>{renderEventRows(endedEvents)}</CollapsibleList>
        </Section>
      )}
    </>
  );
}
