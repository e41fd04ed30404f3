import {
  mdiFormatBold,
  mdiFormatHeaderPound,
  mdiFormatListBulleted,
  mdiImagePlusOutline,
  mdiLinkVariant,
} from '@mdi/js';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadFile } from '../../api/content';
import type { TextFieldProps } from '../../components/form/TextField';
import { useTextController } from '../../components/form/useTextController';
import { IconButton } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { FileButton } from '../../components/ui/FileButton';
import { Textarea } from '../../components/ui/Input';
import { useAction } from '../../hooks/useAction';
import { IMAGE_TYPES } from '../../lib/files';

const FORMATS = [
  { name: 'heading', icon: mdiFormatHeaderPound, prefix: '\n\n## ', suffix: '\n' },
  { name: 'bold', icon: mdiFormatBold, prefix: '**', suffix: '**' },
  { name: 'list', icon: mdiFormatListBulleted, prefix: '\n- ', suffix: '' },
  { name: 'link', icon: mdiLinkVariant, prefix: '[', suffix: '](https://)' },
] as const;

export function MarkdownField({
  name,
  label,
  hint,
  annotation,
  lang,
  ...rules
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { controlProps, error } = useTextController(name, rules);
  const { runAction, isPending } = useAction();
  const textareaRef = useRef<HTMLTextAreaElement>(null);

  /** Wraps the selection, or `placeholder` without one, and leaves that text selected. */
  function wrapSelection(prefix: string, suffix: string, placeholder: string): void {
    const textarea = textareaRef.current;
    if (!textarea) {
      return;
    }
    const text =
      textarea.value.slice(textarea.selectionStart, textarea.selectionEnd) || placeholder;
    const textStart = textarea.selectionStart + prefix.length;
    textarea.setRangeText(prefix + text + suffix);
    controlProps.onChange(textarea.value);
    textarea.focus();
    textarea.setSelectionRange(textStart, textStart + text.length);
  }

  async function insertImage(file: File): Promise<void> {
    const { url } = await uploadFile(file);
    wrapSelection('\n\n![', `](${url})\n\n`, t('article.imageDescription', { lng: lang }));
  }

  return (
    <Field label={label} hint={hint} annotation={annotation} error={error}>
      {attributes => (
        <div className="flex grow flex-col">
          <div className="flex flex-wrap rounded-t-control border border-b-0 border-input bg-background">
            {FORMATS.map(({ name: formatName, icon, prefix, suffix }) => (
              <IconButton
                key={formatName}
                icon={icon}
                label={t(`article.formats.${formatName}`)}
                onClick={() => wrapSelection(prefix, suffix, t('form.text', { lng: lang }))}
              />
            ))}
            <FileButton
              variant="ghost"
              icon={mdiImagePlusOutline}
              aria-label={t('article.formats.image')}
              title={t('article.formats.image')}
              className="w-control px-0"
              accept={IMAGE_TYPES.join()}
              isPending={isPending}
              onSelectFile={file => runAction({ execute: () => insertImage(file) })}
            />
          </div>
          <Textarea
            {...attributes}
            {...controlProps}
            lang={lang}
            className="min-h-56 rounded-t-none"
            ref={element => {
              textareaRef.current = element;
              controlProps.ref(element);
            }}
          />
        </div>
      )}
    </Field>
  );
}
