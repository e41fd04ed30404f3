import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../components/common';
import { ContactSection } from '../../components/contacts/ContactSection';
import { SituationPanel } from '../../components/home/SituationPanel';
import { ThemeGrid } from '../../components/risks/ThemeGrid';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useRefresh } from '../../hooks/useRefresh';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

export function MunicipalityScreen({ route }: RootScreenProps<'Municipality'>): ReactElement {
  const { t } = useTranslation();
  const { localize, formatPlace } = useFormatters();
  const { municipalityId } = route.params;
  const municipality = useMunicipality(municipalityId);
  const refresh = useRefresh(municipalityId);

  if (municipality === null) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('municipalities.search.emptyTitle')}
          message={t('municipalities.notCovered')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={localize(municipality.name)} />} onRefresh={refresh}>
      <SituationPanel municipalityId={municipalityId} />
      <ThemeGrid
        municipalityId={municipalityId}
        title={t('risks.inPlace', { place: formatPlace(municipality.name) })}
      />
      <ContactSection municipalityId={municipalityId} title={t('contacts.townHall')} />
    </Screen>
  );
}
