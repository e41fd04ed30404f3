import type { Unsubscribe } from '../../platform/types';
import type { ServiceContext } from '../ServiceContext';
import type { SnapshotService } from '../SnapshotService';

export class AgentService {
  constructor(
    private readonly context: ServiceContext,
    private readonly snapshots: SnapshotService,
  ) {}

  /** Called on launch, resume and each network change. The result is called before the next call. */
  start(): Unsubscribe {
    return () => undefined;
  }

  /** Called after `dataErased` was dispatched. */
  eraseData(): Promise<void> {
    return Promise.resolve();
  }
}
