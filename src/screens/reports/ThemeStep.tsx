import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themeKeySchema } from '../../api/schemas/common';
import { EmergencyCall, FieldError, RadioCard } from '../../components/common';
import { FormTitle } from '../../components/forms/FormTitle';
import { spacing, THEME_ICONS, useTheme } from '../../theme';
import type { ReportFormValues } from './reportFormValues';

export function ThemeStep(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { field, fieldState } = useController<ReportFormValues, 'themeId'>({
    name: 'themeId',
    rules: { required: t('reports.theme.required') },
  });

  return (
    <>
      <FormTitle title={t('reports.theme.title')} />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <View role="radiogroup" aria-label={t('reports.theme.title')} style={styles.options}>
        {themeKeySchema.options.map(themeId => (
          <RadioCard
            key={themeId}
            title={t(`vocabulary.reportTheme.${themeId}`)}
            // Under large text, the default variant splits the longest name mid-word.
            titleVariant={isLargeText ? 'secondaryStrong' : 'label'}
            subtitle={t(`reports.theme.examples.${themeId}`)}
            icon={THEME_ICONS[themeId]}
            iconTone={themeId}
            isSelected={field.value === themeId}
            onPress={() => field.onChange(themeId)}
          />
        ))}
      </View>
      <EmergencyCall message={t('reports.emergencyNotice')} />
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
