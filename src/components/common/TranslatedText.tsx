import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalizedText } from '../../api/schema';
import { LOCALES } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, type ToneName } from '../../theme';
import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';

/** Marks text that is shown in French because it has no translation. */
export function FrenchLabel({ tone }: { tone?: ToneName }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Icon name="translate" size="xs" color="textSecondary" tone={tone} />
      <AppText variant="caption" tone={tone}>
        {t('common.inFrench')}
      </AppText>
    </View>
  );
}

interface TranslatedTextProps extends Omit<AppTextProps, 'children'> {
  text: LocalizedText;
}

/** Shows a `LocalizedText` in the app's language, or in French with a label. */
export function TranslatedText({ text, ...textProps }: TranslatedTextProps): ReactElement {
  const { localize, isTranslationMissing } = useFormatters();
  if (!isTranslationMissing(text)) {
    return <AppText {...textProps}>{localize(text)}</AppText>;
  }
  return (
    <View style={styles.container}>
      <AppText accessibilityLanguage={LOCALES.fr} {...textProps}>
        {text.fr}
      </AppText>
      <FrenchLabel tone={textProps.tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacing.xxs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
