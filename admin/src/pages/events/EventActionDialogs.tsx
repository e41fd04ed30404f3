import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { Event } from '../../../../src/api/schema';
import { LIMITS } from '../../../../src/services/rules/limits';
import {
  closeEvent,
  createEventUpdate,
  previewEventClosing,
  previewEventUpdate,
  updateEventWording,
} from '../../api/events';
import { useConfirmNotification } from '../../components/alerts/useConfirmNotification';
import { usePublication } from '../../components/alerts/usePublication';
import { BilingualField } from '../../components/form/BilingualField';
import { FormDialog } from '../../components/form/FormDialog';
import { LocalizedTexts } from '../../components/form/LocalizedTexts';
import { TextareaField } from '../../components/form/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { getBaseItem, type EditedItem } from '../../hooks/useItemEditor';
import { toLocalizedValues, toOptionalText, type LocalizedValues } from '../../lib/formValues';
import {
  InstructionField,
  parseRadius,
  RadiusField,
  SeverityField,
  WordingFields,
  type ImpactValues,
  type WordingValues,
} from './EventFields';

interface EventDialogProps {
  edited: EditedItem<Event>;
  onClose: () => void;
}

interface MessageValues {
  updateText: LocalizedValues;
}

function getChangedValue<Value>(value: Value, initialValue: Value): Value | undefined {
  return value === initialValue ? undefined : value;
}

export function UpdateEventDialog({ edited: { opened }, onClose }: EventDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatEventTitle } = useFormatters();
  const { id, confirmPublication } = usePublication('eventUpdate', onClose);
  const form = useForm<MessageValues & ImpactValues>({
    defaultValues: {
      updateText: toLocalizedValues(),
      severity: String(opened.severity),
      instruction: opened.instruction ?? '',
      radiusMeters: String(opened.radiusMeters ?? ''),
    },
  });

  async function publishUpdate(values: MessageValues & ImpactValues): Promise<void> {
    // Untouched fields are left out, so that they cannot undo a colleague's concurrent update.
    const request = {
      id,
      updateText: values.updateText,
      severity: getChangedValue(Number(values.severity), opened.severity),
      instruction: getChangedValue(values.instruction || null, opened.instruction),
      radiusMeters: getChangedValue(parseRadius(values.radiusMeters), opened.radiusMeters),
    };
    if (await confirmPublication(await previewEventUpdate(opened.id, request))) {
      await createEventUpdate(opened.id, request);
      toast.success(t('events.update.success'));
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t('events.update.title')}
      description={formatEventTitle(opened)}
      submitLabel={t('preview.open')}
      onSubmit={publishUpdate}
      onClose={onClose}
    >
      <BilingualField
        name="updateText"
        label={t('events.message')}
        component={TextareaField}
        isRequired
        maxLength={LIMITS.descriptionLength}
      />
      <SeverityField />
      <div className="grid gap-4 sm:grid-cols-2">
        <InstructionField isRequired={opened.instruction !== null} />
        <RadiusField isRequired={opened.radiusMeters !== null} />
      </div>
    </FormDialog>
  );
}

export function RewordEventDialog({ edited, onClose }: EventDialogProps): ReactElement {
  const { t } = useTranslation();
  const { opened, latest } = edited;
  const form = useForm({
    defaultValues: {
      title: toLocalizedValues(opened.title),
      description: toLocalizedValues(opened.description),
    },
  });

  async function saveWording(values: WordingValues, isOverwrite: boolean): Promise<void> {
    await updateEventWording(opened.id, {
      ...values,
      expectedUpdatedAt: getBaseItem(edited, isOverwrite).updatedAt,
    });
    toast.success(t('events.reword.success'));
    onClose();
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t('events.reword.title')}
      description={t('events.reword.description')}
      latestVersion={<LocalizedTexts texts={[latest.title, latest.description]} />}
      onSubmit={saveWording}
      onClose={onClose}
    >
      <WordingFields />
    </FormDialog>
  );
}

export function CloseEventDialog({ edited: { opened }, onClose }: EventDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatEventTitle } = useFormatters();
  const confirmNotification = useConfirmNotification('eventClosing');
  const form = useForm({ defaultValues: { updateText: toLocalizedValues() } });

  async function submitClosing(values: MessageValues): Promise<void> {
    const request = { updateText: toOptionalText(values.updateText) };
    if (await confirmNotification(await previewEventClosing(opened.id, request))) {
      await closeEvent(opened.id, request);
      toast.success(t('events.close.success'));
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t('events.close.title')}
      description={formatEventTitle(opened)}
      submitLabel={t('preview.open')}
      onSubmit={submitClosing}
      onClose={onClose}
    >
      <BilingualField
        name="updateText"
        label={t('events.message')}
        hint={t('events.close.hint')}
        component={TextareaField}
        maxLength={LIMITS.descriptionLength}
      />
    </FormDialog>
  );
}
