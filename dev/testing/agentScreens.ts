import type { Account, Snapshot, StaffReport } from '../../src/api/schema';
import { BERRE } from '../demo/municipalities';
import { FakeServer } from './FakeServer';
import { FakeStaffRoutes, STAFF_CREDENTIALS } from './FakeStaffRoutes';
import { enterText } from './formActions';
import { renderApp } from './renderApp';
import { pressButton } from './screenActions';
import type { TestPhoneOptions } from './TestPhone';

interface AgentAreaOptions extends TestPhoneOptions {
  snapshot?: Partial<Snapshot>;
  account?: Partial<Account>;
  reports?: StaffReport[];
}

export async function submitSignIn({ identifier, password } = STAFF_CREDENTIALS) {
  await enterText('Identifier', identifier);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Opens the sign-in form against a server that holds this data for Berre-l’Étang. */
export async function renderSignIn({
  snapshot = {},
  account,
  reports = [],
  ...options
}: AgentAreaOptions = {}) {
  const server = new FakeServer();
  server.updateSnapshot(BERRE.id, snapshot);
  const staff = new FakeStaffRoutes(server);
  staff.account = { ...staff.account, ...account };
  staff.reports = reports;
  const phone = await renderApp({ server, ...options });
  await pressButton('Settings', /^Agent/);
  return { server, staff, phone };
}

export async function renderAgentHome(options?: AgentAreaOptions) {
  const context = await renderSignIn(options);
  await submitSignIn();
  return context;
}
