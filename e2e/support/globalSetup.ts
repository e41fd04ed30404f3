import { runCommand } from '../../dev/scripts/commands';
import { buildServer } from '../../dev/server/binary';
import { startPreview } from './preview';

/** Builds what the tests run, and passes its locations to the workers as environment variables. */
export default async function setUpSuite() {
  process.env.VIGIE_SERVER_BINARY ??= buildServer();
  runCommand('npx', ['vite', 'build', 'admin', '--logLevel=error']);
  const preview = await startPreview();
  process.env.VIGIE_PREVIEW_URL = preview.url;
  return preview.stop;
}
