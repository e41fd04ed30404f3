import type { LaunchOptions } from '@playwright/test';

import { getChromiumPath } from '../../dev/scripts/prerequisites';

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: getChromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Every page under test is on loopback, so no other host name may resolve.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
