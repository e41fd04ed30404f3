import { BERRE, PELISSANNE, SALON } from './municipalities';
import {
  fetchSnapshot,
  publishEvent,
  publishWarning,
  setCrisis,
  setReporting,
  updateEvent,
} from './staffActions';
import { getResponseBody, signInStaff } from './staffClient';

export interface DemoScenario {
  label: string;
  run: (apiUrl: string) => Promise<void>;
}

async function publishOrangeWarning(apiUrl: string): Promise<void> {
  await publishWarning(await signInStaff(apiUrl), [BERRE.id]);
}

async function startGasLeakCrisis(apiUrl: string): Promise<void> {
  const client = await signInStaff(apiUrl);
  await setCrisis(client, BERRE.id, { level: 'active' });
  const event = await publishEvent(client, BERRE, { lat: 43.487, lng: 5.176 });
  await updateEvent(client, event.id, {
    updateText: { fr: 'Les secours sont sur place.', en: 'Emergency services are on site.' },
  });
}

async function endAllAlerts(apiUrl: string): Promise<void> {
  const client = await signInStaff(apiUrl);
  for (const { id } of getResponseBody(await client.GET('/municipalities'))) {
    const { events, crisisLevel } = await fetchSnapshot(client, id);
    const closeEventIds = events.filter(event => event.status === 'open').map(event => event.id);
    if (crisisLevel !== 'none' || closeEventIds.length > 0) {
      await setCrisis(client, id, { level: 'none', closeEventIds });
    }
  }
  for (const { id, level, isEditable } of getResponseBody(await client.GET('/staff/warnings'))) {
    if (isEditable && level !== 'green') {
      await client.DELETE('/staff/warnings/{id}', { params: { path: { id } } });
    }
  }
}

/** Leaves Berre-l'Étang calm, Salon-de-Provence under warnings and Pélissanne in crisis. */
export async function publishInitialAlerts(apiUrl: string): Promise<void> {
  const client = await signInStaff(apiUrl);
  await setReporting(client, BERRE.id, true);
  await publishWarning(client, [BERRE.id], { hazard: 'wind', level: 'green' });
  await publishWarning(client, [BERRE.id], {
    kind: 'forestFire',
    hazard: 'forestFire',
    level: 'green',
  });

  await publishWarning(client, [SALON.id, PELISSANNE.id]);
  await publishWarning(client, [SALON.id], { hazard: 'wind', level: 'yellow' });

  await setReporting(client, PELISSANNE.id, true);
  await setCrisis(client, PELISSANNE.id, { level: 'active' });
  await publishEvent(client, PELISSANNE, {
    category: 'natural',
    severity: 3,
    title: { fr: 'Crue de la Touloubre (démo)', en: 'The Touloubre is flooding (demo)' },
    description: {
      fr: 'L’eau monte dans les rues proches de la rivière.',
      en: 'Water is rising in the streets near the river.',
    },
    instruction: 'evacuate',
    radiusMeters: 500,
    articleId: 'flood',
  });
}

/** The buttons of the preview's panel. */
export const DEMO_SCENARIOS: DemoScenario[] = [
  { label: 'Orange warning in Berre-l’Étang', run: publishOrangeWarning },
  { label: 'Gas leak in Berre-l’Étang', run: startGasLeakCrisis },
  { label: 'End all alerts', run: endAllAlerts },
];
