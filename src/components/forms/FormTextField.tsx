import type { ComponentProps, ReactElement } from 'react';
import { Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../services/rules/limits';
import { TextField } from '../common';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error' | 'ref'
> {
  name: FieldPathByValue<Values, string>;
  /** Makes the field required, and is its error when it is blank. */
  requiredMessage?: string;
}

/** A `TextField` bound to the enclosing `FormProvider`. It validates its `characterLimit`. */
export function FormTextField<Values extends FieldValues>({
  name,
  requiredMessage,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateText(text: string): string | undefined {
    const excessCount = countCharacters(text) - (fieldProps.characterLimit ?? Infinity);
    if (excessCount > 0) {
      return t('reports.form.tooLong', { count: excessCount });
    }
    return text.trim() === '' ? requiredMessage : undefined;
  }

  return (
    <Controller<Values>
      name={name}
      rules={{ validate: validateText }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
