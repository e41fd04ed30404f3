import vocabulary from '../../../../server/vocabulary/en.json';
import type { fr } from '../fr';
import { agent } from './agent';
import { alerts } from './alerts';
import { common } from './common';
import { contacts } from './contacts';
import { delivery } from './delivery';
import { home } from './home';
import { info } from './info';
import { map } from './map';
import { municipalities } from './municipalities';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { preparedness } from './preparedness';
import { privacy } from './privacy';
import { recovery } from './recovery';
import { reports } from './reports';
import { risks } from './risks';
import { settings } from './settings';

export const en: typeof fr = {
  agent,
  alerts,
  common,
  contacts,
  delivery,
  home,
  info,
  map,
  municipalities,
  notifications,
  onboarding,
  preparedness,
  privacy,
  recovery,
  reports,
  risks,
  settings,
  vocabulary,
};
