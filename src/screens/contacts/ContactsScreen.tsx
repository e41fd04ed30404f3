import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { ContactSection } from '../../components/contacts/ContactSection';
import { EmergencyNumbers } from '../../components/contacts/EmergencyNumbers';
import { CachedContentNotice } from '../../components/info/CachedContentNotice';
import { ChooseMunicipalityPrompt } from '../../components/municipalities/ChooseMunicipalityPrompt';
import { MunicipalityHeader } from '../../components/municipalities/MunicipalityHeader';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { useRefresh } from '../../hooks/useRefresh';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { municipalityId } = useCurrentMunicipality();
  return (
    <Screen header={<MunicipalityHeader />} onRefresh={useRefresh(municipalityId)}>
      <EmergencyNumbers />
      {municipalityId === null ? (
        <ChooseMunicipalityPrompt />
      ) : (
        <ContactSection municipalityId={municipalityId} title={t('contacts.yourTownHall')} />
      )}
      <CachedContentNotice municipalityId={municipalityId} />
    </Screen>
  );
}
