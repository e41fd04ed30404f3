import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { MunicipalityMap } from '../../components/map/MunicipalityMap';
import { ChooseMunicipalityPrompt } from '../../components/municipalities/ChooseMunicipalityPrompt';
import { useBoundary, useCurrentMunicipality } from '../../hooks/useMunicipality';

export function MapScreen(): ReactElement {
  const { municipality, municipalityId } = useCurrentMunicipality();
  const boundary = useBoundary(municipalityId);

  if (municipality && boundary) {
    return <MunicipalityMap municipality={municipality} boundary={boundary} />;
  }
  return (
    <Screen>
      <ChooseMunicipalityPrompt />
    </Screen>
  );
}
