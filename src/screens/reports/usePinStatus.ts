import { useMemo } from 'react';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useAlerts, useFreshness } from '../../hooks/useSituation';
import { useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import { type Coordinates, findMunicipalityIdAt } from '../../services/rules/geometry';
import { selectBoundaries } from '../../store/selectors';

type PinStatus = 'missing' | 'outsideCoveredArea' | 'reportingDisabled' | 'unverified' | 'open';

interface Pin {
  status: PinStatus;
  municipalityId: string | null;
  municipalityName: string | null;
}

/** The pin decides the municipality, and that municipality's switch decides whether it is open. */
export function usePinStatus(location: Coordinates | null): Pin {
  const { localize } = useFormatters();
  const boundaries = useAppSelector(selectBoundaries);
  const municipalityId = useMemo(
    () => location && findMunicipalityIdAt(boundaries, location),
    [boundaries, location],
  );
  const municipality = useMunicipality(municipalityId);
  const { reportingEnabled } = useAlerts(municipalityId);
  const { isStale } = useFreshness(municipalityId);

  function getStatus(): PinStatus {
    if (municipalityId === null) {
      return location === null ? 'missing' : 'outsideCoveredArea';
    }
    if (reportingEnabled) {
      return 'open';
    }
    // Reporting may have opened since a stale snapshot, so the server decides.
    return isStale ? 'unverified' : 'reportingDisabled';
  }

  return {
    status: getStatus(),
    municipalityId,
    municipalityName: municipality && localize(municipality.name),
  };
}
