import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** `overline` is the small capital heading of a settings group. */
  variant?: 'heading' | 'overline';
  trailing?: ReactNode;
  /** Omitted when the heading is a row of a virtualized list. */
  children?: ReactNode;
}

export function Section({
  title,
  variant = 'heading',
  trailing,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles[variant]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, gap: spacing.md },
  overline: { marginTop: spacing.sm, gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
