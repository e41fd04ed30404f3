import path from 'node:path';

import { CONTENT_DIRECTORY } from '../scripts/paths';
import { runServerCommand, type ServerInstallation } from '../server/binary';
import { startServer } from '../server/process';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoAccount } from './accounts';
import { createDemoContent } from './content';
import { BERRE, PELISSANNE, SALON } from './municipalities';
import { publishInitialAlerts } from './scenarios';
import { createOpenShelter } from './staffActions';
import { signInStaff } from './staffClient';

/** Imports content/ with the commands that a real deployment uses. */
export async function importStarterContent(
  installation: ServerInstallation,
  boundariesPath: string = path.join(CONTENT_DIRECTORY, 'municipalities.geo.json'),
): Promise<void> {
  await runServerCommand(installation, ['import-municipalities', boundariesPath]);
  await runServerCommand(installation, ['import-content', CONTENT_DIRECTORY]);
  await runServerCommand(installation, [
    'import-risks',
    path.join(CONTENT_DIRECTORY, 'gaspar.csv'),
  ]);
}

export async function createAccounts(
  installation: ServerInstallation,
  accounts: DemoAccount[],
): Promise<void> {
  for (const { identifier, role, municipalityId } of accounts) {
    const scopeArgs = municipalityId ? ['--municipality', municipalityId] : [];
    const args = ['create-account', '--identifier', identifier, '--role', role, ...scopeArgs];
    await runServerCommand(installation, args, DEMO_PASSWORD);
  }
}

/** Fills an empty, migrated database through the command line and the API. */
export async function loadDemo(installation: ServerInstallation): Promise<void> {
  await importStarterContent(installation);
  await createAccounts(installation, DEMO_ACCOUNTS);

  const server = await startServer(installation);
  try {
    const client = await signInStaff(server.url);
    for (const { id, position } of [SALON, BERRE, PELISSANNE]) {
      await createDemoContent(client, id);
      await createOpenShelter(client, id, {
        name: 'Gymnase municipal (démo)',
        address: '1 avenue du Stade',
        lat: position.lat + 0.012,
        lng: position.lng - 0.004,
        isWheelchairAccessible: true,
      });
    }
    await publishInitialAlerts(server.url);
  } finally {
    await server.stop();
  }
}
