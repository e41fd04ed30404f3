import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { DemoAccount } from '../../dev/demo/accounts';
import { createAccounts, importStarterContent } from '../../dev/demo/load';
import { ADMIN_BUILD_DIRECTORY } from '../../dev/scripts/paths';
import { runServerCommand, type ServerInstallation } from '../../dev/server/binary';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/database';
import { startServer, type ServerProcess } from '../../dev/server/process';

/** Creates a migrated database that holds content/ and `accounts`, and returns its URL. */
export async function createTemplateDatabase(
  binaryPath: string,
  accounts: DemoAccount[],
): Promise<string> {
  const installation = { binaryPath, settings: { DATABASE_URL: await createTemporaryDatabase() } };
  await runServerCommand(installation, ['migrate']);
  await importStarterContent(installation);
  await createAccounts(installation, accounts);
  return installation.settings.DATABASE_URL;
}

/** A real vigie-server process with its own database and upload directory. */
export class TestServer {
  readonly installation: ServerInstallation;
  process: ServerProcess;

  private constructor(installation: ServerInstallation, serverProcess: ServerProcess) {
    this.installation = installation;
    this.process = serverProcess;
  }

  static async create(
    binaryPath: string,
    templateUrl: string,
    settings: Record<string, string>,
  ): Promise<TestServer> {
    const installation = {
      binaryPath,
      settings: {
        DATABASE_URL: await createTemporaryDatabase(templateUrl),
        UPLOAD_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'vigie-uploads-')),
        ADMIN_DIRECTORY: ADMIN_BUILD_DIRECTORY,
        ...settings,
      },
    };
    return new TestServer(installation, await startServer(installation));
  }

  get url(): string {
    return this.process.url;
  }

  runCommand(args: string[], standardInput?: string): Promise<string> {
    return runServerCommand(this.installation, args, standardInput);
  }

  stop(signal?: NodeJS.Signals): Promise<void> {
    return this.process.stop(signal);
  }

  /** Stops the process if it runs, and starts a new one at the same URL. */
  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    this.process = await startServer(this.installation, this.process.port);
  }

  async dispose(): Promise<void> {
    const { DATABASE_URL, UPLOAD_DIRECTORY } = this.installation.settings;
    await this.stop('SIGKILL');
    await dropDatabase(DATABASE_URL);
    if (UPLOAD_DIRECTORY) {
      await rm(UPLOAD_DIRECTORY, { recursive: true, force: true });
    }
  }
}
