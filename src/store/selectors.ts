import { createSelector } from '@reduxjs/toolkit';
import type { DeviceRegistration, Lang, Notification, Snapshot } from '../api/schema';
import { TOPICS } from '../api/schemas/notifications';
import type { MunicipalityInfo } from '../api/schemas/territory';
import { BUNDLED_MUNICIPALITIES, loadBundledBoundaries } from '../services/bundledContent';
import type { Boundary } from '../services/rules/geometry';
import { isNotificationRelevant, type Subscription } from '../services/rules/notifications';
import { isStale, type SnapshotVersion } from '../services/rules/situation';
import type { LocationMode } from './slices/settingsSlice';
import type { RootState } from './store';

/** The server's time, in epoch milliseconds. */
export function selectNow(state: RootState): number {
  return state.clock.deviceTime + state.clock.offsetMs;
}

/** With no supported system language, English. */
export function selectLanguage({ settings, system }: RootState): Lang {
  if (settings.language !== 'system') {
    return settings.language;
  }
  return system.languages.find(code => code === 'fr' || code === 'en') ?? 'en';
}

/** The requested mode, lowered to what the permission allows. */
export function selectEffectiveLocationMode({ settings, system }: RootState): LocationMode {
  if (system.locationPermission.foreground !== 'granted') {
    return 'off';
  }
  const lacksBackground = system.locationPermission.background !== 'granted';
  return settings.locationMode === 'background' && lacksBackground
    ? 'foreground'
    : settings.locationMode;
}

export function selectMunicipalities(state: RootState): MunicipalityInfo[] {
  return state.territory.municipalities ?? BUNDLED_MUNICIPALITIES;
}

export function selectMunicipality(state: RootState, id: string | null): MunicipalityInfo | null {
  return selectMunicipalities(state).find(municipality => municipality.id === id) ?? null;
}

export const selectBoundaries = createSelector(
  [(state: RootState) => state.territory.boundaries],
  (boundaries): Boundary[] => boundaries?.data.features ?? loadBundledBoundaries(),
);

/** The manual choice, else the position's, else the last one. An id outside the territory is skipped. */
export function selectCurrentMunicipality(state: RootState): MunicipalityInfo | null {
  return (
    selectMunicipality(state, state.settings.manualMunicipalityId) ??
    selectMunicipality(state, state.location.detectedMunicipalityId) ??
    selectMunicipality(state, state.location.lastMunicipalityId)
  );
}

export function selectCurrentMunicipalityId(state: RootState): string | null {
  return selectCurrentMunicipality(state)?.id ?? null;
}

export const selectFollowedMunicipalities = createSelector(
  [selectMunicipalities, (state: RootState) => state.settings.followedMunicipalityIds],
  (municipalities, ids) => ids.flatMap(id => municipalities.filter(item => item.id === id)),
);

function getUniqueIds(ids: (string | null)[]): string[] {
  return [...new Set(ids)].filter(id => id !== null);
}

export const selectRegistration = createSelector(
  [
    selectLanguage,
    selectCurrentMunicipalityId,
    selectFollowedMunicipalities,
    (state: RootState) => state.settings.notificationToggles,
  ],
  (lang, currentMunicipalityId, followed, toggles) =>
    ({
      lang,
      currentMunicipalityId,
      followedMunicipalityIds: followed.map(({ id }) => id),
      topics: TOPICS.filter(topic => toggles[topic]),
    }) satisfies Omit<DeviceRegistration, 'pushToken'>,
);

export const selectSubscription = createSelector(
  [selectRegistration],
  ({ currentMunicipalityId, followedMunicipalityIds, topics }): Subscription => ({
    municipalityIds: getUniqueIds([currentMunicipalityId, ...followedMunicipalityIds]),
    topics,
  }),
);

export function selectBannerNotifications(state: RootState): Notification[] {
  const { active, bannerIds } = state.notifications;
  return active
    .filter(({ id }) => bannerIds.includes(id))
    .filter(item => isNotificationRelevant(item, selectSubscription(state), selectNow(state)));
}

/** The device is not registered before the user has been told what the app does. */
export function selectIsDeliveryEnabled(state: RootState): boolean {
  return state.settings.hasCompletedOnboarding;
}

/** Includes the one that the phone is in, whose level Home shows beside a manual choice. */
export const selectPolledMunicipalityIds = createSelector(
  [
    selectCurrentMunicipalityId,
    (state: RootState) => state.location.detectedMunicipalityId,
    selectFollowedMunicipalities,
  ],
  (currentId, detectedId, followed) =>
    getUniqueIds([currentId, detectedId, ...followed.map(({ id }) => id)]),
);

export function selectSnapshot(state: RootState, id: string | null): Snapshot | undefined {
  return id === null ? undefined : state.snapshots.byMunicipalityId[id]?.data;
}

export function selectSnapshotVersion(
  state: RootState,
  id: string | null,
): SnapshotVersion | undefined {
  const snapshot = selectSnapshot(state, id);
  const version = snapshot && state.sync.snapshotVersions[snapshot.municipalityId];
  // The two slices are stored separately, so a kill can leave the confirmation of another revision.
  return version?.revision === snapshot?.revision ? version : snapshot;
}

export function selectConfirmedAt(state: RootState, id: string | null): string | null {
  return selectSnapshotVersion(state, id)?.confirmedAt ?? null;
}

export function selectHasPollFailed(state: RootState, id: string | null): boolean {
  return id !== null && id in state.snapshots.failedIds;
}

export function selectIsSnapshotStale(state: RootState, id: string | null): boolean {
  return selectHasPollFailed(state, id) || isStale(selectConfirmedAt(state, id), selectNow(state));
}
