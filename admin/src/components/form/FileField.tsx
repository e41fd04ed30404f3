import { mdiFileCheckOutline, mdiTrayArrowUp } from '@mdi/js';
import type { DragEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../ui/Field';
import { FileButton } from '../ui/FileButton';

interface FileFieldProps {
  label: string;
  hint: string;
  accept: string;
  error?: string;
  /** Describes the current file, if there is one. */
  fileName?: string;
  onSelectFile: (file: File) => void;
}

export function FileField({
  label,
  hint,
  accept,
  error,
  fileName,
  onSelectFile,
}: FileFieldProps): ReactElement {
  const { t } = useTranslation();

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const file = event.dataTransfer.files[0];
    if (file) {
      onSelectFile(file);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {attributes => (
        <FileButton
          {...attributes}
          aria-label={`${label}, ${fileName ?? t('form.chooseFile')}`}
          accept={accept}
          icon={fileName ? mdiFileCheckOutline : mdiTrayArrowUp}
          onSelectFile={onSelectFile}
          onDragOver={event => event.preventDefault()}
          onDrop={handleDrop}
          className="flex-col gap-1 border-dashed border-input bg-background py-5 wrap-anywhere shadow-none *:first:size-7 *:first:text-primary"
        >
          <span>{fileName ?? t('form.chooseFile')}</span>
          <span className="text-xs font-normal text-secondary">
            {t(fileName ? 'form.replaceFile' : 'form.dropFile')}
          </span>
        </FileButton>
      )}
    </Field>
  );
}
