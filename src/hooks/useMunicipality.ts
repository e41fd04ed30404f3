import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { BoundaryGeometry, Municipality } from '../api/schema';
import type { MunicipalityInfo } from '../api/schemas/territory';
import { localizeText } from '../i18n/formatText';
import { DEFAULT_TIME_ZONE } from '../services/bundledContent';
import { logUnexpectedError } from '../services/logging';
import { POLL_INTERVAL_MS } from '../services/SnapshotService';
import {
  selectBoundaries,
  selectCurrentMunicipality,
  selectMunicipality,
} from '../store/selectors';
import type { RootState } from '../store/store';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';
import { useLanguage } from './useSystem';

/** `last` is the one kept when the position is unknown or outside the territory. */
type MunicipalitySource = 'manual' | 'gps' | 'last';

interface CurrentMunicipality {
  /** Null until one is chosen or detected. */
  municipality: MunicipalityInfo | null;
  municipalityId: string | null;
  source: MunicipalitySource;
  isOutsideArea: boolean;
  /** The one that the phone is in, when a manual choice names another. */
  otherMunicipality: MunicipalityInfo | null;
}

function getSource({ settings, location }: RootState, id: string | undefined): MunicipalitySource {
  if (id === settings.manualMunicipalityId) {
    return 'manual';
  }
  return id === location.detectedMunicipalityId ? 'gps' : 'last';
}

function selectCurrentMunicipalityDetails(state: RootState): CurrentMunicipality {
  const municipality = selectCurrentMunicipality(state);
  const detected = selectMunicipality(state, state.location.detectedMunicipalityId);
  return {
    municipality,
    municipalityId: municipality?.id ?? null,
    source: getSource(state, municipality?.id),
    isOutsideArea: state.location.position !== null && detected === null,
    otherMunicipality: detected === municipality ? null : detected,
  };
}

export function useCurrentMunicipality(): CurrentMunicipality {
  return useAppSelector(selectCurrentMunicipalityDetails, shallowEqual);
}

export function useMunicipality(id: string | null): MunicipalityInfo | null {
  return useAppSelector(state => selectMunicipality(state, id));
}

export function useBoundary(id: string | null): BoundaryGeometry | null {
  return useAppSelector(
    state => selectBoundaries(state).find(item => item.id === id)?.geometry ?? null,
  );
}

/** The time zone in which the app shows every time. */
export function useTimeZone(): string {
  return useAppSelector(state => selectCurrentMunicipality(state)?.timeZone ?? DEFAULT_TIME_ZONE);
}

/** Every municipality's alert level by id, polled while mounted. Empty after a failed request. */
export function useMunicipalityStatuses(): Record<string, Municipality> {
  const { content } = useRuntime();

  useEffect(() => {
    const refresh = (): void => void content.refreshMunicipalities().catch(logUnexpectedError);
    refresh();
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [content]);

  return useAppSelector(state => state.territory.statuses);
}

/** Empty for an id that is not in the territory. */
export function useMunicipalityName(id: string | null): string {
  const municipality = useMunicipality(id);
  const lang = useLanguage();
  return municipality ? localizeText(municipality.name, lang) : '';
}
