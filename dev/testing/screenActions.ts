import { fireEvent, screen } from '@testing-library/react-native';
import type { MunicipalityContent, Snapshot } from '../../src/api/schema';
import { BERRE } from '../demo/municipalities';
import { FakeServer } from './FakeServer';
import { applyChange, renderApp } from './renderApp';
import type { TestPhoneOptions } from './TestPhone';
import { flushPromises } from './time';

type AccessibleName = string | RegExp;

interface BerreOptions extends TestPhoneOptions {
  snapshot?: Partial<Snapshot>;
  content?: Partial<MunicipalityContent>;
  /** The paths of the files that the server holds. */
  files?: string[];
}

/** Renders the app against a server that holds this data for Berre-l’Étang. */
export function renderBerre({
  snapshot = {},
  content = {},
  files = [],
  ...options
}: BerreOptions = {}) {
  const server = new FakeServer();
  server.updateSnapshot(BERRE.id, snapshot);
  server.updateContent(BERRE.id, content);
  files.forEach(path => server.files.set(path, 'content'));
  return renderApp({ server, ...options });
}

export function getButton(name: AccessibleName) {
  return screen.getByRole('button', { name });
}

export function getHeading(name: AccessibleName) {
  return screen.getByRole('heading', { name });
}

/** Presses the control, and waits for the requests that the next screen starts. */
export async function pressControl(role: string, name: AccessibleName) {
  fireEvent.press(screen.getByRole(role, { name }));
  await applyChange(flushPromises);
  await applyChange(flushPromises);
}

/** Presses each button in turn. */
export async function pressButton(...names: AccessibleName[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}
