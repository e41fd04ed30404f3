import { useController, type ControllerRenderProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../../../src/services/rules/limits';

export type TextValues = Record<string, string>;

export interface TextRules {
  isRequired?: boolean;
  /** In Unicode scalar values, as the server counts. Longer text is refused, never truncated. */
  maxLength?: number;
  /** Returns an error message, or undefined for a valid value. */
  validate?: (value: string) => string | undefined;
  /** Replaces the generic message when the server answers `validationFailed` for this field. */
  refusalMessage?: string;
  /** Fields that are validated again when this one changes. */
  dependentNames?: string[];
}

interface TextController {
  controlProps: ControllerRenderProps<TextValues> & { 'aria-required': boolean };
  error: string | undefined;
}

export function useTextController(
  name: string,
  { isRequired = false, maxLength = Infinity, validate, refusalMessage, dependentNames }: TextRules,
): TextController {
  const { t } = useTranslation();

  function validateText(value: string): string | undefined {
    const length = countCharacters(value.trim());
    if (length === 0) {
      return isRequired ? t('form.required') : undefined;
    }
    return length > maxLength ? t('form.tooLong', { maxLength, length }) : validate?.(value);
  }

  /** The `detail` of refused Markdown starts with its line number. */
  function formatRefusal(detail = ''): string {
    const message = refusalMessage ?? t('errors.validationFailed');
    const lineNumber = /^line (\d+):/.exec(detail)?.[1];
    return lineNumber ? `${t('form.checkLine', { lineNumber })} ${message}` : message;
  }

  const { field, fieldState } = useController<TextValues>({
    name,
    rules: { validate: validateText, deps: dependentNames },
  });
  const { type, message } = fieldState.error ?? {};
  return {
    controlProps: { ...field, 'aria-required': isRequired },
    error: type === 'validationFailed' ? formatRefusal(message) : message,
  };
}
