import { checkDatabaseReachable } from '../server/database';
import { runCommand, runScript } from './commands';
import { checkRustInstalled, getChromiumPath } from './prerequisites';

runScript(async () => {
  checkRustInstalled();
  getChromiumPath();
  await checkDatabaseReachable();

  for (const script of ['test:server', 'test:app', 'test:e2e']) {
    runCommand('npm', ['run', script]);
  }
});
