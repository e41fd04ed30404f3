import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName, useTheme } from '../../theme';
import { AppText, type IconName, IconTile } from '../common';

interface PageTitleProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  subtitle: string;
}

export function PageTitle({ icon, tone, title, subtitle }: PageTitleProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.container}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size="lg" />}
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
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
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1 },
});
