import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../api/schema';
import { useAlerts } from '../../hooks/useSituation';
import { usePosition } from '../../hooks/useSystem';
import { filterSheltersForEvent, suggestShelters } from '../../services/rules/shelters';
import { AppText, ListGroup, Section } from '../common';
import { ShelterRow } from '../map/MapRows';

export function EventShelters({ event }: { event: Event }): ReactElement | null {
  const { t } = useTranslation();
  const { safeShelters, openEvents } = useAlerts(event.municipalityId);
  const position = usePosition();
  const suggestions = filterSheltersForEvent(
    suggestShelters(safeShelters, openEvents, position),
    event,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title={t('map.sections.shelters')}>
      <ListGroup>
        {suggestions.map(shelter => (
          <ShelterRow key={shelter.id} value={shelter} />
        ))}
      </ListGroup>
      {position && <AppText variant="caption">{t('map.shelter.distanceNote')}</AppText>}
    </Section>
  );
}
