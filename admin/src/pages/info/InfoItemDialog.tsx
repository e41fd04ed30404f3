import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { InfoItem, InfoItemType } from '../../../../src/api/schema';
import { LIMITS } from '../../../../src/services/rules/limits';
import { uploadFile } from '../../api/content';
import { createInfoItem, updateInfoItem } from '../../api/infoItems';
import { BilingualField } from '../../components/form/BilingualField';
import { SegmentedField } from '../../components/form/ChoiceFields';
import { FileField } from '../../components/form/FileField';
import { FormDialog } from '../../components/form/FormDialog';
import { LocalizedTexts } from '../../components/form/LocalizedTexts';
import { TextareaField } from '../../components/form/TextField';
import { getBaseItem, type ItemDialogProps } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { toOptions } from '../../i18n/vocabularyOptions';
import { IMAGE_TYPES, validateFileSize } from '../../lib/files';
import { toLocalizedValues, toOptionalText, type LocalizedValues } from '../../lib/formValues';

interface InfoItemValues {
  type: InfoItemType;
  title: LocalizedValues;
  text: LocalizedValues;
  /** Null keeps the item's current file. */
  newFile: File | null;
}

interface AttachmentFieldProps {
  type: Exclude<InfoItemType, 'notice'>;
  hasCurrentFile: boolean;
}

function AttachmentField({ type, hasCurrentFile }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const mediaTypes = type === 'image' ? IMAGE_TYPES : ['application/pdf'];

  function validateFile(file: File | null): string | undefined {
    if (file) {
      return mediaTypes.includes(file.type)
        ? validateFileSize(file, LIMITS.pdfBytes)
        : t('errors.invalidFile');
    }
    return hasCurrentFile ? undefined : t('info.fileRequired');
  }

  const { field, fieldState } = useController<InfoItemValues, 'newFile'>({
    name: 'newFile',
    rules: { validate: validateFile },
  });
  return (
    <FileField
      label={t('form.file')}
      hint={t(`info.fileHint.${type}`)}
      accept={mediaTypes.join()}
      fileName={field.value?.name ?? (hasCurrentFile ? t('info.currentFile') : undefined)}
      error={fieldState.error?.message}
      onSelectFile={field.onChange}
    />
  );
}

export function InfoItemDialog({ edited, onClose }: ItemDialogProps<InfoItem>): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const opened = edited?.opened;
  const form = useForm<InfoItemValues>({
    defaultValues: {
      type: opened?.type ?? 'notice',
      title: toLocalizedValues(opened?.title),
      text: toLocalizedValues(opened?.text),
      newFile: null,
    },
  });
  const type = useWatch({ control: form.control, name: 'type' });

  async function saveItem(
    { title, text, newFile }: InfoItemValues,
    isOverwrite: boolean,
  ): Promise<void> {
    const storedFile = newFile && type !== 'notice' ? await uploadFile(newFile) : null;
    const texts = { title, text: toOptionalText(text) };
    if (edited) {
      const { id, version, fileId } = getBaseItem(edited, isOverwrite);
      await updateInfoItem(id, { ...texts, version, fileId: storedFile?.id ?? fileId });
    } else {
      await createInfoItem(municipality.id, { ...texts, type, fileId: storedFile?.id });
    }
    toast.success(t('info.saved'));
    onClose();
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t(edited ? 'info.edit' : 'info.add')}
      description={t('info.formDescription')}
      latestVersion={edited && <LocalizedTexts texts={[edited.latest.title, edited.latest.text]} />}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {!edited && (
        <SegmentedField
          name="type"
          label={t('form.type')}
          options={toOptions(t('info.types', { returnObjects: true }))}
        />
      )}
      {type !== 'notice' && <AttachmentField type={type} hasCurrentFile={edited !== null} />}
      <BilingualField
        name="title"
        label={t('form.title')}
        isRequired
        maxLength={LIMITS.titleLength}
      />
      <BilingualField
        name="text"
        label={t(type === 'notice' ? 'form.text' : 'form.description')}
        hint={type === 'image' ? t('info.imageDescriptionHint') : undefined}
        component={TextareaField}
        isRequired={type !== 'riskDocument'}
        maxLength={LIMITS.descriptionLength}
      />
    </FormDialog>
  );
}
