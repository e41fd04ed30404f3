import { mdiEye } from '@mdi/js';
import { Fragment, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { CRISIS_SYMBOLS, getCategorySymbol } from '../../components/alerts/symbols';
import { Pin, ZoneCircle } from '../../components/map/Markers';
import { MunicipalityMap } from '../../components/map/MunicipalityMap';
import { ReportPin } from '../../components/map/ReportPin';
import { ShelterPin } from '../../components/map/ShelterPin';
import { useFormatters } from '../../hooks/useFormatters';
import { useSituation } from '../../hooks/useSituation';

export function SituationMap(): ReactElement {
  const { formatEventTitle } = useFormatters();
  const navigate = useNavigate();
  const { openEvents, reports, shelters } = useSituation();

  return (
    <MunicipalityMap className="min-h-80 md:max-h-192 md:min-h-141" marginRatio={0.25}>
      {reports.map(report => (
        <ReportPin key={report.id} report={report} icon={mdiEye} />
      ))}
      {shelters
        .filter(shelter => shelter.status !== 'closed')
        .map(shelter => (
          <ShelterPin key={shelter.id} shelter={shelter} />
        ))}
      {openEvents.map(event => (
        <Fragment key={event.id}>
          {event.radiusMeters !== null && (
            <ZoneCircle center={event} radiusMeters={event.radiusMeters} />
          )}
          <Pin
            position={event}
            {...(event.isExercise ? CRISIS_SYMBOLS.exercise : getCategorySymbol(event.category))}
            label={formatEventTitle(event)}
            onClick={() => void navigate(`events#${event.id}`)}
          />
        </Fragment>
      ))}
    </MunicipalityMap>
  );
}
