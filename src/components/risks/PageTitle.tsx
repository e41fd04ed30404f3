import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, spacing, type ToneName } from '../../theme';
import { AppText, type IconName, IconTile } from '../common';

interface PageTitleProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  subtitle: string;
}

export function PageTitle({ icon, tone, title, subtitle }: PageTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="lg" />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  container: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: isLargeText ? {} : { flex: 1 },
}));
