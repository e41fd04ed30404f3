import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ToneName, useTheme } from '../../theme';
import { AppText, Card, Icon, type IconName } from '../common';

interface SummaryCardProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  message: string;
}

/** The one-line answer at the top of a screen that then gives the details. */
export function SummaryCard({ icon, tone, title, message }: SummaryCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card tone={tone} style={styles.card}>
      {!isLargeText && <Icon name={icon} size="lg" tone={tone} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" tone={tone}>
          {title}
        </AppText>
        <AppText variant="secondary" tone={tone}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
