import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Event, PublicReport, Shelter } from '../../api/schema';
import type { MapMarker, MapZone } from '../../platform/map';
import type { Coordinates, Zone } from '../../services/rules/geometry';
import { CATEGORY_ICONS, createStyles, EXERCISE_ICON, radius, size } from '../../theme';
import { MARKER_TONES, mapSize, markerShadow, type MarkerVariant } from '../../theme/map';
import { Icon, type IconName } from '../common';

export const MARKER_ICONS: Record<MarkerVariant, IconName> = {
  ...CATEGORY_ICONS,
  exercise: EXERCISE_ICON,
  shelter: 'home-group',
  exerciseShelter: 'home-group',
  report: 'eye',
  exerciseReport: 'eye',
};

/** The frame leaves room for the shadow, and makes the marker a full touch target. */
function MarkerView({ variant }: { variant: MarkerVariant }): ReactElement {
  const styles = useStyles();
  const { background, foreground } = MARKER_TONES[variant];
  const isReport = variant === 'report' || variant === 'exerciseReport';
  const side = isReport ? mapSize.reportMarker : mapSize.marker;
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, { width: side, height: side, backgroundColor: background }]}>
        <Icon name={MARKER_ICONS[variant]} size="sm" style={{ color: foreground }} />
      </View>
    </View>
  );
}

export function createMarker(
  variant: MarkerVariant,
  { id, lat, lng }: Coordinates & { id: string },
  accessibilityLabel: string,
): MapMarker {
  const view = <MarkerView variant={variant} />;
  return { id, coordinates: { lat, lng }, accessibilityLabel, view, appearanceKey: variant };
}

/** An exercise has its own markers, so that none of its items looks real. */
export function getMarkerVariant(item: Event | Shelter | PublicReport): MarkerVariant {
  if ('category' in item) {
    return item.isExercise ? 'exercise' : item.category;
  }
  if ('themeId' in item) {
    return item.isExercise ? 'exerciseReport' : 'report';
  }
  return item.isExercise ? 'exerciseShelter' : 'shelter';
}

/** Skips the items that have no radius. */
export function createZones(items: readonly (Zone & { id: string })[]): MapZone[] {
  return items.flatMap(({ id, lat, lng, radiusMeters }) =>
    radiusMeters === null ? [] : [{ id, center: { lat, lng }, radiusMeters }],
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: mapSize.markerRing,
    borderColor: colors.onSolid,
    boxShadow: markerShadow,
  },
}));
