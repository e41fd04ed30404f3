import type { ApiClient } from '../api/client';
import type { Platform } from '../platform/Platform';
import type { PersistentStore } from '../store/store';

export interface ServiceContext extends Pick<PersistentStore, 'store' | 'flushStore'> {
  platform: Platform;
  api: ApiClient;
}
