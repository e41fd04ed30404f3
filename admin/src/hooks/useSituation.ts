import type { UseQueryResult } from '@tanstack/react-query';
import type { Snapshot } from '../../../src/api/schema';
import { getAlerts, isStale, type Alerts } from '../../../src/services/rules/situation';
import { useSnapshotQuery } from '../api/situation';
import { useMunicipality } from './useMunicipality';
import { useServerTime } from './useServerTime';

export type Freshness = 'connecting' | 'live' | 'stale';

interface Situation extends Alerts {
  query: UseQueryResult<Snapshot>;
  freshness: Freshness;
}

function getFreshness(query: UseQueryResult<Snapshot>, now: number): Freshness {
  if (!query.data) {
    return query.errorUpdateCount > 0 ? 'stale' : 'connecting';
  }
  if (isStale(query.data.confirmedAt, now)) {
    return 'stale';
  }
  return query.isError ? 'connecting' : 'live';
}

/** What the current municipality's snapshot means now, and how far it can be trusted. */
export function useSituation(): Situation {
  const query = useSnapshotQuery(useMunicipality().id);
  const now = useServerTime();
  return { ...getAlerts(query.data, now), query, freshness: getFreshness(query, now) };
}
