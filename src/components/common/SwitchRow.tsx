import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles, durationMs, radius, size, spacing, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = size.toggleWidth - size.toggleThumb - 2 * spacing.xxs;

function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : durationMs.short;
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    const animation = Animated.timing(translateX, { toValue, duration, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [translateX, toValue, duration]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for a large target and a single screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const toggle = <Toggle isOn={value} />;
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={!isLargeText && toggle}
      {...rowProps}
    >
      {isLargeText && toggle}
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: size.toggleWidth,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: size.toggleThumb,
    height: size.toggleThumb,
    borderRadius: radius.pill,
    backgroundColor: colors.onSolid,
  },
}));
