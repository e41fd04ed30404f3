import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { Field } from '../ui/Field';
import { Input, Textarea } from '../ui/Input';
import { useTextController, type TextRules } from './useTextController';

export interface TextFieldProps extends TextRules {
  name: string;
  label: string;
  hint?: string;
  annotation?: ReactNode;
  lang?: string;
  inputProps?: ComponentProps<'input'>;
}

export function TextField({
  name,
  label,
  hint,
  annotation,
  lang,
  inputProps,
  ...rules
}: TextFieldProps): ReactElement {
  const { controlProps, error } = useTextController(name, rules);
  return (
    <Field label={label} hint={hint} annotation={annotation} error={error}>
      {attributes => (
        <Input autoComplete="off" lang={lang} {...inputProps} {...attributes} {...controlProps} />
      )}
    </Field>
  );
}

export function TextareaField({
  name,
  label,
  hint,
  annotation,
  lang,
  ...rules
}: TextFieldProps): ReactElement {
  const { controlProps, error } = useTextController(name, rules);
  return (
    <Field label={label} hint={hint} annotation={annotation} error={error}>
      {attributes => <Textarea lang={lang} {...attributes} {...controlProps} />}
    </Field>
  );
}

export function PasswordField({
  name,
  label,
  hint,
  inputProps,
  ...rules
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { controlProps, error } = useTextController(name, { isRequired: true, ...rules });
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      {attributes => (
        <div className="relative">
          <Input
            type={isVisible ? 'text' : 'password'}
            autoComplete="current-password"
            autoCapitalize="none"
            spellCheck={false}
            className="pr-12"
            {...inputProps}
            {...attributes}
            {...controlProps}
          />
          <IconButton
            icon={isVisible ? mdiEyeOffOutline : mdiEyeOutline}
            label={t(isVisible ? 'form.hideCharacters' : 'form.showCharacters')}
            onClick={() => setIsVisible(!isVisible)}
            className="absolute top-0 right-0 hover:bg-transparent"
          />
        </div>
      )}
    </Field>
  );
}
