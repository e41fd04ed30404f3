import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InfoItem } from '../../api/schema';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { spacing, useTheme } from '../../theme';
import { AppText, Button, Card, Icon, TranslatedText } from '../common';

export function DocumentCard({ item, path }: { item: InfoItem; path: string }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatFileSize } = useFormatters();
  const { tones, isLargeText } = useTheme();
  const navigation = useRootNavigation();
  const title = localize(item.title);
  return (
    <Card tone="navy">
      <View style={styles.header}>
        {!isLargeText && <Icon name="file-pdf-box" size="xl" tone="navy" />}
        <View style={styles.texts}>
          <TranslatedText
            role="heading"
            variant={isLargeText ? 'label' : 'heading'}
            tone="navy"
            text={item.title}
          />
          <AppText variant="secondary" tone="navy">
            {t('info.documentKind')}
            {item.sizeBytes !== null && ` · ${formatFileSize(item.sizeBytes)}`}
          </AppText>
        </View>
      </View>
      <Button
        label={t('info.openDocument')}
        aria-label={joinLabels(t('info.openDocument'), title)}
        colors={{ background: tones.navy.foreground, foreground: tones.navy.background }}
        onPress={() => navigation.navigate('DocumentViewer', { title, path })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
