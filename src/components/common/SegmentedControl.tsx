import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, shadow, size, spacing } from '../../theme';
import { AppText } from './AppText';
import { TAB_LIST_PROPS } from './tabListProps';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; ariaLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches between views, `radio` sets a value. */
  optionRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = optionRole === 'tab';
  return (
    <View
      {...(isTabList ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      aria-label={label}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-label={option.ariaLabel ?? option.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.small,
  },
  selected: { backgroundColor: colors.trackSelected, boxShadow: shadow.card },
}));
