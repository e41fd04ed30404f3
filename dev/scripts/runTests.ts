import { checkDatabaseReachable } from '../server/database';
import { runCommand, runScript } from './commands';
import { checkMinimumVersion, checkRustInstalled, getChromiumPath } from './prerequisites';

runScript(async () => {
  checkMinimumVersion('Node', process.versions.node);
  checkRustInstalled();
  getChromiumPath();
  await checkDatabaseReachable();

  for (const script of ['test:server', 'test:app', 'test:e2e']) {
    runCommand('npm', ['run', script]);
  }
});
