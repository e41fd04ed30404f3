import { BERRE } from '../../../dev/demo/municipalities';
import { signInStaff } from '../../../dev/demo/staffClient';
import { startServer, type ServerProcess } from '../../../dev/server/process';
import { DeliverySimulation } from '../../support/DeliverySimulation';
import { test as baseTest, expect } from '../../support/fixtures';
import { DatabaseProxy } from './DatabaseProxy';
import { ReverseProxy } from './ReverseProxy';

export { expect };

export const REPLICA_POOL_SIZE = 4;

interface FaultFixtures {
  databaseProxy: DatabaseProxy;
  reverseProxy: ReverseProxy;
  /** Starts another process on the database and upload directory of `server`. */
  startReplica: (settings?: Record<string, string>, binaryPath?: string) => Promise<ServerProcess>;
  /** A replica that reaches PostgreSQL through `databaseProxy`. `server` reaches it directly. */
  replica: ServerProcess;
  /** Runs the app's runtime in Berre, and waits for its stream. It publishes through `server`. */
  startSimulation: (apiUrl: string) => Promise<DeliverySimulation>;
}

async function waitForDeviceStream(apiUrl: string) {
  const staff = await signInStaff(apiUrl);
  const params = { path: { id: BERRE.id } };
  await expect
    .poll(async () => (await staff.GET('/staff/municipalities/{id}/statistics', { params })).data)
    .toMatchObject({ connectedDeviceCount: 1 });
}

export const test = baseTest.extend<FaultFixtures>({
  databaseProxy: ({ server }, use) =>
    new DatabaseProxy(server.installation.settings.DATABASE_URL).listenDuring(use),
  reverseProxy: ({ replica }, use) => new ReverseProxy(replica.port).listenDuring(use),

  startReplica: async ({ server }, use) => {
    const replicas: ServerProcess[] = [];
    await use(async (settings, binaryPath = server.installation.binaryPath) => {
      const replica = await startServer({
        binaryPath,
        settings: {
          ...server.installation.settings,
          DATABASE_MAX_CONNECTIONS: String(REPLICA_POOL_SIZE),
          ...settings,
        },
      });
      replicas.push(replica);
      return replica;
    });
    await Promise.all(replicas.map(replica => replica.stop('SIGKILL')));
  },

  replica: async ({ databaseProxy, startReplica }, use) =>
    use(await startReplica({ DATABASE_URL: databaseProxy.databaseUrl })),

  startSimulation: async ({ server, staff }, use) => {
    const simulations: DeliverySimulation[] = [];
    await use(async apiUrl => {
      const simulation = new DeliverySimulation(server, staff, apiUrl);
      simulations.push(simulation);
      await simulation.install();
      await waitForDeviceStream(apiUrl);
      return simulation;
    });
    await Promise.all(simulations.map(simulation => simulation.dispose()));
  },
});
