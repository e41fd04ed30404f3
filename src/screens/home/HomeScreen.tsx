import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/common';
import { AlertAnnouncer } from '../../components/home/AlertAnnouncer';
import { PositionNotice } from '../../components/home/PositionNotice';
import { SituationPanel } from '../../components/home/SituationPanel';
import { ChooseMunicipalityPrompt } from '../../components/municipalities/ChooseMunicipalityPrompt';
import { FollowedSection } from '../../components/municipalities/FollowedSection';
import { MunicipalityHeader } from '../../components/municipalities/MunicipalityHeader';
import { PreparednessSection } from '../../components/preparedness/PreparednessSection';
import { ThemeGrid } from '../../components/risks/ThemeGrid';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { useRefresh } from '../../hooks/useRefresh';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { municipalityId } = useCurrentMunicipality();
  const refresh = useRefresh(municipalityId);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen header={<MunicipalityHeader />} onRefresh={refresh} scrollRef={scrollRef}>
      <PositionNotice />
      {municipalityId === null ? (
        <ChooseMunicipalityPrompt />
      ) : (
        <>
          <AlertAnnouncer
            municipalityId={municipalityId}
            onNewAlert={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
          />
          <SituationPanel key={municipalityId} municipalityId={municipalityId} />
        </>
      )}
      <FollowedSection />
      <ThemeGrid municipalityId={municipalityId} title={t('risks.here')} />
      <PreparednessSection />
    </Screen>
  );
}
