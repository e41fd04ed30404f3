import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { Contact, ContactType } from '../../../../src/api/schema';
import { LIMITS } from '../../../../src/services/rules/limits';
import { createContact, updateContact } from '../../api/contacts';
import { BilingualField } from '../../components/form/BilingualField';
import { SelectField } from '../../components/form/ChoiceFields';
import { FormDialog } from '../../components/form/FormDialog';
import { LocalizedTexts } from '../../components/form/LocalizedTexts';
import { TextField } from '../../components/form/TextField';
import { getBaseItem, type ItemDialogProps } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { toOptions } from '../../i18n/vocabularyOptions';
import { toLocalizedValues, type LocalizedValues } from '../../lib/formValues';

interface ContactValues {
  type: ContactType;
  label: LocalizedValues;
  value: string;
}

export function ContactDialog({ edited, onClose }: ItemDialogProps<Contact>): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const opened = edited?.opened;
  const form = useForm<ContactValues>({
    defaultValues: {
      type: opened?.type ?? 'phone',
      label: toLocalizedValues(opened?.label),
      value: opened?.value ?? '',
    },
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const valueKind = type === 'phone' || type === 'website' ? type : 'social';

  async function saveContact(values: ContactValues, isOverwrite: boolean): Promise<void> {
    if (edited) {
      const { id, version } = getBaseItem(edited, isOverwrite);
      await updateContact(id, { ...values, version });
    } else {
      await createContact(municipality.id, values);
    }
    toast.success(t('contacts.saved'));
    onClose();
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t(edited ? 'contacts.edit' : 'contacts.add')}
      description={t('contacts.formDescription')}
      latestVersion={
        edited && (
          <>
            <LocalizedTexts texts={[edited.latest.label]} />
            <p>{edited.latest.value}</p>
          </>
        )
      }
      onSubmit={saveContact}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-2">
        <SelectField
          name="type"
          label={t('form.type')}
          options={toOptions(t('contacts.types', { returnObjects: true }))}
        />
        <TextField
          name="value"
          label={t(`contacts.value.${valueKind}.label`)}
          hint={t(`contacts.value.${valueKind}.hint`)}
          refusalMessage={t(`contacts.value.${valueKind}.invalid`)}
          isRequired
          inputProps={{
            inputMode: type === 'phone' ? 'tel' : 'url',
            autoCapitalize: 'none',
            spellCheck: false,
          }}
        />
      </div>
      <BilingualField
        name="label"
        label={t('contacts.label')}
        isRequired
        maxLength={LIMITS.titleLength}
      />
    </FormDialog>
  );
}
