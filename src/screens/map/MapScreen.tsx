import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { MunicipalityMap } from '../../components/map/MunicipalityMap';
import { useBoundary, useCurrentMunicipality } from '../../hooks/useMunicipality';
import { useRootNavigation } from '../../navigation/routes';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { municipality, municipalityId } = useCurrentMunicipality();
  const boundary = useBoundary(municipalityId);

  if (municipality && boundary) {
    return <MunicipalityMap municipality={municipality} boundary={boundary} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="map-search-outline"
        title={t('map.noMunicipality.title')}
        message={t('map.noMunicipality.message')}
        action={{
          label: t('map.noMunicipality.action'),
          onPress: () => navigation.navigate('MunicipalityPicker'),
        }}
      />
    </Screen>
  );
}
