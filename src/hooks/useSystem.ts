import type { Lang } from '../api/schema';
import type { Position } from '../platform/location';
import { selectLanguage } from '../store/selectors';
import { useAppSelector } from './useStore';

export function useIsOnline(): boolean {
  return useAppSelector(state => state.system.isOnline);
}

/** The language in use, with the `system` setting resolved. */
export function useLanguage(): Lang {
  return useAppSelector(selectLanguage);
}

/** Null while location is off, refused or unavailable. */
export function usePosition(): Position | null {
  return useAppSelector(state => state.location.position);
}
