import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, size, spacing } from '../../theme';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

/** Decorative: the header's caption names the step. */
export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  bar: {
    flex: 1,
    height: size.indicatorHeight,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
}));
