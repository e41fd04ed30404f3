import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Header, ListGroup, ListRow, Screen, Section } from '../../components/common';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { LocationSettings } from '../../components/settings/LocationSettings';
import { NotificationSettings } from '../../components/settings/NotificationSettings';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { selectFollowedMunicipalities } from '../../store/selectors';
import { appearanceChanged, languageChanged } from '../../store/slices/settingsSlice';

const LANGUAGES = ['system', 'fr', 'en'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { config } = usePlatform();
  const dispatch = useAppDispatch();
  const { language, appearance, manualMunicipalityId } = useAppSelector(state => state.settings);
  const manualMunicipality = useMunicipality(manualMunicipalityId);
  const followedCount = useAppSelector(selectFollowedMunicipalities).length;

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <NotificationSettings />
      <LocationSettings />
      <Section variant="overline" title={t('settings.general')}>
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={t('settings.municipality')}
            value={manualMunicipality ? localize(manualMunicipality.name) : t('settings.automatic')}
            onPress={() => navigation.navigate('MunicipalityPicker')}
          />
          <ListRow
            icon="home-heart"
            title={t('municipalities.followed.title')}
            value={followedCount > 0 ? String(followedCount) : undefined}
            onPress={() => navigation.navigate('FollowedMunicipalities')}
          />
          <ChoiceRow
            icon="translate"
            title={t('settings.language.title')}
            values={LANGUAGES}
            value={language}
            getLabel={value => t(`settings.language.${value}`)}
            onChange={value => dispatch(languageChanged(value))}
          />
          <ChoiceRow
            icon="theme-light-dark"
            title={t('settings.appearance.title')}
            values={APPEARANCES}
            value={appearance}
            getLabel={value => t(`settings.appearance.${value}`)}
            onChange={value => dispatch(appearanceChanged(value))}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="clipboard-text-outline"
          title={t('settings.myReports')}
          onPress={() => navigation.navigate('MyReports')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="badge-account-outline"
          title={t('settings.agent')}
          onPress={() => navigation.navigate('Agent')}
        />
      </ListGroup>
      <AppText variant="caption" align="center">
        {t('common.appName')} {config.appVersion}
      </AppText>
    </Screen>
  );
}
