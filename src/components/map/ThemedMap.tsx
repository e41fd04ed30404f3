import { memo, type ReactElement } from 'react';
import type { MapViewProps } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '../../theme/map';

/** The platform's map in the current theme. */
export const ThemedMap = memo(function ThemedMap(
  props: Omit<MapViewProps, 'colors' | 'isDark'>,
): ReactElement {
  const { MapView } = usePlatform();
  const { isDark } = useTheme();
  return (
    <MapView {...props} isDark={isDark} colors={isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS} />
  );
});
