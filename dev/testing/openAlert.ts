import type { Snapshot } from '../../src/api/schema';
import { BERRE } from '../demo/municipalities';
import { FakeServer } from './FakeServer';
import { renderApp } from './renderApp';
import type { TestPhone, TestPhoneOptions } from './TestPhone';

/** Cold-starts the app from the notification of the snapshot's first event, or else first warning. */
export function openAlert(
  snapshot: Partial<Snapshot>,
  { server = new FakeServer(), ...options }: TestPhoneOptions = {},
): Promise<TestPhone> {
  server.updateSnapshot(BERRE.id, snapshot);
  const initialNotificationPress = {
    municipalityId: BERRE.id,
    eventId: snapshot.events?.[0]?.id ?? '',
    warningId: snapshot.warnings?.[0]?.id ?? '',
  };
  return renderApp({ server, initialNotificationPress, ...options });
}
