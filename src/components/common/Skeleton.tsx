import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { durationMs, opacity, radius, size, spacing, useTheme } from '../../theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = spacing.md }: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.border;
  return <View style={{ width, height, backgroundColor, borderRadius: radius.control }} />;
}

/** Pulses its `Skeleton` blocks, and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [groupOpacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(groupOpacity, { toValue, duration: durationMs.pulse, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(opacity.pressed), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [groupOpacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { opacity: groupOpacity }]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={size.tile} height={size.tile} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
