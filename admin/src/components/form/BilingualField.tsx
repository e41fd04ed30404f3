import { mdiTranslate } from '@mdi/js';
import type { ComponentType, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Lang } from '../../../../src/api/schema';
import { Icon } from '../ui/Icon';
import { TextField, type TextFieldProps } from './TextField';
import type { TextValues } from './useTextController';

interface BilingualFieldProps extends Omit<TextFieldProps, 'name'> {
  /** The name of a `{ fr, en }` value, or the name of each language's field. */
  name: string | Record<Lang, string>;
  component?: ComponentType<TextFieldProps>;
  isEnglishRequired?: boolean;
}

/** French beside English, with a mark while the translation is missing. */
export function BilingualField({
  name,
  label,
  hint,
  component: LanguageField = TextField,
  isRequired = false,
  isEnglishRequired = false,
  ...props
}: BilingualFieldProps): ReactElement {
  const { t } = useTranslation();
  const names = typeof name === 'string' ? { fr: `${name}.fr`, en: `${name}.en` } : name;
  const hasFrench = useWatch<TextValues, string>({ name: names.fr }).trim() !== '';
  const hasEnglish = useWatch<TextValues, string>({ name: names.en }).trim() !== '';

  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <LanguageField
        {...props}
        name={names.fr}
        lang="fr"
        label={t('form.inFrench', { label })}
        hint={hint}
        isRequired={isRequired || hasEnglish}
      />
      <LanguageField
        {...props}
        name={names.en}
        lang="en"
        label={t('form.inEnglish', { label })}
        hint={hint}
        isRequired={isEnglishRequired}
        annotation={
          hasFrench &&
          !hasEnglish && (
            <span className="flex shrink-0 items-center gap-1 text-xs font-medium text-caution">
              <Icon path={mdiTranslate} className="size-3.5" />
              {t('common.untranslated')}
            </span>
          )
        }
      />
    </div>
  );
}
