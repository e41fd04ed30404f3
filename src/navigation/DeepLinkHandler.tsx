import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
  type PathConfigMap,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { logUnexpectedError } from '../services/logging';
import type { RootStackParamList } from './routes';

const LINK_PREFIX = 'vigie://';

const screens: PathConfigMap<RootStackParamList> = {
  Tabs: { screens: { HomeTab: 'home', Map: 'map', Info: 'info', Contacts: 'contacts' } },
  Municipality: 'municipalities/:municipalityId',
  Article: 'municipalities/:municipalityId/articles/:articleId',
  EventDetail: 'municipalities/:municipalityId/events/:eventId',
  WarningDetail: 'municipalities/:municipalityId/warnings/:warningId',
  EmergencyKit: 'kit',
  Sirens: 'sirens',
  Coordinates: 'coordinates',
  Settings: 'settings',
  FollowedMunicipalities: 'settings/followed',
  DeliveryCheck: 'settings/delivery',
  Privacy: 'settings/privacy',
  MyReports: 'reports',
  Agent: 'agent',
};

/** Undefined for another scheme, an unknown path or a malformed percent-encoding. */
function parseDeepLink(url: string | null): NavigationAction | undefined {
  if (!url?.startsWith(LINK_PREFIX)) {
    return undefined;
  }
  try {
    const state = getStateFromPath(url.slice(LINK_PREFIX.length), { screens });
    return state && getActionFromState(state, { screens });
  } catch {
    return undefined;
  }
}

/** Opens the links that `platform.links` reports. Mounted after onboarding, so a link waits for it. */
export function DeepLinkHandler(): null {
  const { links } = usePlatform();
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url: string | null): void {
      const action = parseDeepLink(url);
      if (action) {
        navigation.dispatch(action);
      }
    }
    links.getInitialUrl().then(openLink, logUnexpectedError);
    return links.onUrl(openLink);
  }, [links, navigation]);

  return null;
}
