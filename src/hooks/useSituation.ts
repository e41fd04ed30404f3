import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import {
  type Alerts,
  getAlerts,
  getSituationStatus,
  type SituationStatus,
} from '../services/rules/situation';
import {
  selectConfirmedAt,
  selectHasPollFailed,
  selectIsSnapshotStale,
  selectNow,
  selectSnapshot,
} from '../store/selectors';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

export interface Freshness {
  /** The last poll failed, or the last confirmation is 2 minutes old. Alerts can still be cached. */
  isStale: boolean;
  /** The last poll failed. While `isStale` without it, the first poll can still be in flight. */
  hasFailed: boolean;
  /** Nothing is cached and the first request has not finished. */
  isLoading: boolean;
  isOnline: boolean;
  confirmedAt: string | null;
}

export interface Situation extends Alerts, Freshness {
  status: SituationStatus;
}

function areAlertsEqual(left: Alerts, right: Alerts): boolean {
  return (Object.keys(left) as (keyof Alerts)[]).every(key => shallowEqual(left[key], right[key]));
}

/**
 * Polls the municipality while mounted. The result keeps its identity until an alert changes,
 * starts or expires, so an unchanged poll causes no render.
 */
export function useAlerts(municipalityId: string | null): Alerts {
  const { snapshots } = useRuntime();

  useEffect(
    () => (municipalityId === null ? undefined : snapshots.observeMunicipality(municipalityId)),
    [snapshots, municipalityId],
  );

  return useAppSelector(
    state => getAlerts(selectSnapshot(state, municipalityId), selectNow(state)),
    areAlertsEqual,
  );
}

/** Changes on every poll, so call it in a small component, away from lists and markers. */
export function useFreshness(municipalityId: string | null): Freshness {
  return useAppSelector(state => {
    const confirmedAt = selectConfirmedAt(state, municipalityId);
    const hasFailed = selectHasPollFailed(state, municipalityId);
    return {
      isStale: selectIsSnapshotStale(state, municipalityId),
      hasFailed,
      isLoading: confirmedAt === null && !hasFailed,
      isOnline: state.system.isOnline,
      confirmedAt,
    };
  }, shallowEqual);
}

export function useSituation(municipalityId: string | null): Situation {
  const alerts = useAlerts(municipalityId);
  const freshness = useFreshness(municipalityId);
  const status = getSituationStatus(alerts.hasActiveAlert, freshness.isStale);
  return { ...alerts, ...freshness, status };
}
