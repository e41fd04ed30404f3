import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event, Warning } from '../../api/schema';
import { useAlerts } from '../../hooks/useSituation';
import { getLevelRank } from '../../services/rules/warnings';
import { Notice, Section } from '../common';
import { AlertGroup } from './AlertGroup';
import { isRealCrisis } from './alertSummaries';
import { EventRow } from './EventRow';
import { CrisisCard, EventCard, ExerciseCard } from './LeadAlertCard';
import { SituationStatus } from './SituationStatus';
import { WarningBanner, WarningRow } from './Warnings';

const MAX_BANNER_COUNT = 2;

function renderEventRows(events: Event[]): ReactElement[] {
  return events.map(event => <EventRow key={event.id} event={event} />);
}

interface OpenEventsProps {
  municipalityId: string;
  events: Event[];
}

function OpenEvents({ municipalityId, events }: OpenEventsProps): ReactElement {
  return (
    <AlertGroup municipalityId={municipalityId} listName="openEvents">
      {renderEventRows(events)}
    </AlertGroup>
  );
}

interface WarningsInForceProps {
  municipalityId: string;
  warnings: Warning[];
}

/** The highest as banners and the others as rows. */
function WarningsInForce({ municipalityId, warnings }: WarningsInForceProps): ReactElement {
  return (
    <>
      {warnings.slice(0, MAX_BANNER_COUNT).map(warning => (
        <WarningBanner key={warning.id} warning={warning} />
      ))}
      <AlertGroup municipalityId={municipalityId} listName="warningsInForce">
        {warnings.slice(MAX_BANNER_COUNT).map(warning => (
          <WarningRow key={warning.id} warning={warning} />
        ))}
      </AlertGroup>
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
      {leadCard && <OpenEvents municipalityId={municipalityId} events={realEvents.slice(1)} />}
      <WarningsInForce municipalityId={municipalityId} warnings={warningsInForce} />
      {!leadCard && <OpenEvents municipalityId={municipalityId} events={realEvents} />}
      {((isExercise && crisisLevel !== 'none') || exerciseEvents.length > 0) && (
        <ExerciseCard {...cardProps} event={exerciseEvents[0]} />
      )}
      <OpenEvents municipalityId={municipalityId} events={exerciseEvents.slice(1)} />
      {crisisLevel === 'watch' && !isExercise && (
        <Notice
          icon="eye-outline"
          title={t('vocabulary.crisisLevel.watch')}
          message={t('home.watchMessage')}
        />
      )}
      {upcomingWarnings.length > 0 && (
        <Section variant="overline" title={t('home.upcoming')}>
          <AlertGroup municipalityId={municipalityId} listName="upcomingWarnings">
            {upcomingWarnings.map(warning => (
              <WarningRow key={warning.id} warning={warning} isUpcoming />
            ))}
          </AlertGroup>
        </Section>
      )}
      {endedEvents.length > 0 && (
        <Section variant="overline" title={t('home.ended')}>
          <AlertGroup municipalityId={municipalityId} listName="endedEvents">
            {renderEventRows(endedEvents)}
          </AlertGroup>
        </Section>
      )}
    </>
  );
}
