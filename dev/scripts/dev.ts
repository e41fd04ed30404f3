import concurrently from 'concurrently';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';
import { loadDemo } from '../demo/load';
import { buildServer, runServerCommand, type ServerInstallation } from '../server/binary';
import {
  checkDatabaseReachable,
  createDatabaseIfMissing,
  DATABASE_URL,
  getDatabaseName,
  runQuery,
} from '../server/database';
import { isUrlReady } from '../server/process';
import { runScript } from './commands';
import { ADMIN_BUILD_DIRECTORY, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { checkMinimumVersion, checkPortAvailable, checkRustInstalled } from './prerequisites';

const PORTS = { server: 8080, metro: 8081, preview: 5173, admin: 5174 };
const API_URL = `http://127.0.0.1:${PORTS.server}`;
const METRO_URL = `http://127.0.0.1:${PORTS.metro}`;
const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
const ADMIN_ORIGIN = `http://127.0.0.1:${PORTS.admin}`;
const ADMIN_URL = `${ADMIN_ORIGIN}/admin/`;
const VITE_ARGS = '--host 127.0.0.1 --strictPort --logLevel warn';
/** Exists only while the demo loads, so that the next start can detect an interrupted load. */
const LOADING_MARKER_TABLE = 'demo_loading';

async function prepareDatabase(installation: ServerInstallation): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL);
  await runServerCommand(installation, ['migrate']);
  const markerQuery = 'SELECT 1 FROM pg_tables WHERE tablename = $1';
  if ((await runQuery(DATABASE_URL, markerQuery, [LOADING_MARKER_TABLE])).length > 0) {
    const name = getDatabaseName(DATABASE_URL);
    throw new Error(`The demo did not finish loading: drop the database ${name} and start again.`);
  }
  // A database that already has an account never receives the test logins.
  const accounts = await runQuery(DATABASE_URL, 'SELECT 1 FROM account LIMIT 1');
  if (accounts.length === 0) {
    console.log('Loading the demo…');
    await runQuery(DATABASE_URL, `CREATE TABLE ${LOADING_MARKER_TABLE} ()`);
    await loadDemo(installation);
    await runQuery(DATABASE_URL, `DROP TABLE ${LOADING_MARKER_TABLE}`);
  }
}

async function printUrlsWhenReady(): Promise<void> {
  for (const url of [`${API_URL}/health/ready`, `${METRO_URL}/status`, PREVIEW_URL, ADMIN_URL]) {
    while (!(await isUrlReady(url))) {
      await sleep(250, undefined, { ref: false });
    }
  }
  console.log(`
Vigie is running. Ctrl-C stops it.

  Phone preview  ${PREVIEW_URL}
  Back office    ${ADMIN_URL}
  API            ${API_URL}
  Metro          ${METRO_URL}

  Test logins    ${DEMO_ACCOUNTS.map(({ identifier }) => identifier).join(', ')}
  Password       ${DEMO_PASSWORD}
`);
}

async function runServices({ binaryPath, settings }: ServerInstallation): Promise<void> {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  // After Ctrl-C, concurrently reports the exit of each service as if it had failed.
  process.on('SIGINT', () => outputStream.unpipe());

  const { result } = concurrently(
    [
      { name: 'server', command: `"${binaryPath}" serve`, env: settings },
      { name: 'metro', command: `react-native start --no-interactive --port ${PORTS.metro}` },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --port ${PORTS.preview} ${VITE_ARGS}`,
        env: { VITE_API_URL: API_URL },
      },
      { name: 'admin', command: `vite admin --port ${PORTS.admin} ${VITE_ARGS}`, env: { API_URL } },
    ],
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: 'auto',
      outputStream,
    },
  );
  void printUrlsWhenReady();
  await result.catch(() => {
    throw new Error('A service exited with an error: see its output above.');
  });
}

runScript(async () => {
  checkMinimumVersion('Node', process.versions.node);
  checkRustInstalled();
  await checkDatabaseReachable();
  await Promise.all(Object.values(PORTS).map(checkPortAvailable));

  console.log('Compiling the server. The first build takes a few minutes.');
  const installation: ServerInstallation = {
    binaryPath: buildServer(),
    settings: {
      DATABASE_URL,
      UPLOAD_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'uploads'),
      ADMIN_DIRECTORY: ADMIN_BUILD_DIRECTORY,
      // Password links must open the back office's dev server, which proxies the API.
      PUBLIC_URL: ADMIN_ORIGIN,
      CORS_ALLOWED_ORIGINS: `${PREVIEW_URL},http://localhost:${PORTS.preview}`,
      // The default exceeds a desktop's limit on open files, which the server would warn about.
      MAX_CONNECTIONS: '500',
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
    },
  };
  await prepareDatabase(installation);
  await runServices(installation);
});
