import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName, useTheme } from '../../theme';
import { AppText, type IconName, IconTile } from '../common';

/** The characters of the `title` style that one line holds on a narrow screen. */
const NARROW_LINE_LENGTH = 14;

interface PageTitleProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  subtitle: string;
}

export function PageTitle({ icon, tone, title, subtitle }: PageTitleProps): ReactElement {
  const { isLargeText, isNarrow } = useTheme();
  const variant = isNarrow && title.length > NARROW_LINE_LENGTH ? 'heading' : 'title';
  return (
    <View style={styles.container}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size="lg" />}
      <View style={styles.texts}>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1, alignSelf: 'center' },
});
