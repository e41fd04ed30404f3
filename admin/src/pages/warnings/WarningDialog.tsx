import { hoursToMilliseconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { CreateWarningRequest, StaffWarning } from '../../../../src/api/schema';
import { getLevelLabel } from '../../../../src/i18n/labels';
import { getServerTime } from '../../api/client';
import {
  createWarning,
  previewWarning,
  previewWarningUpdate,
  updateWarning,
} from '../../api/warnings';
import { usePublication } from '../../components/alerts/usePublication';
import { SegmentedField, SelectField } from '../../components/form/ChoiceFields';
import { FormDialog } from '../../components/form/FormDialog';
import { useHasRole } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { getBaseItem, type ItemDialogProps } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSettings } from '../../hooks/useSettings';
import { getVocabularyOptions } from '../../i18n/vocabularyOptions';
import { formatDateTimeInput, parseDateTimeInput } from '../../lib/dateInput';
import { MunicipalitiesField, ValidityFields, type WarningValues } from './WarningFields';

const DEFAULT_DURATION_MS = hoursToMilliseconds(24);

function toRequest(values: WarningValues, timeZone: string): CreateWarningRequest {
  return {
    ...values,
    kind: values.hazard === 'forestFire' ? 'forestFire' : 'weather',
    validFrom: parseDateTimeInput(values.validFrom, timeZone),
    validTo: parseDateTimeInput(values.validTo, timeZone),
  };
}

export function WarningDialog({ edited, onClose }: ItemDialogProps<StaffWarning>): ReactElement {
  const { t } = useTranslation();
  const { formatValidity } = useFormatters();
  const { timeZone } = useSettings();
  const municipality = useMunicipality();
  const isAdmin = useHasRole('admin');
  const { id: newWarningId, confirmPublication } = usePublication('warning', onClose);
  const opened = edited?.opened;
  const form = useForm<WarningValues>({
    defaultValues: {
      municipalityIds: [municipality.id],
      hazard: opened?.hazard ?? 'rainFlood',
      level: opened?.level ?? 'yellow',
      validFrom: formatDateTimeInput(opened?.validFrom ?? getServerTime(), timeZone),
      validTo: formatDateTimeInput(
        opened?.validTo ?? getServerTime() + DEFAULT_DURATION_MS,
        timeZone,
      ),
    },
  });

  async function publishWarning(request: CreateWarningRequest): Promise<void> {
    if (await confirmPublication(await previewWarning(request))) {
      await createWarning(request);
      toast.success(t('warnings.published'));
      onClose();
    }
  }

  async function publishUpdate(
    { id, version }: StaffWarning,
    { level, validFrom, validTo }: CreateWarningRequest,
  ): Promise<void> {
    const request = { version, level, validFrom, validTo };
    if (await confirmPublication(await previewWarningUpdate(id, request))) {
      await updateWarning(id, request);
      toast.success(t('warnings.updated'));
      onClose();
    }
  }

  function saveWarning(values: WarningValues, isOverwrite: boolean): Promise<void> {
    const request = toRequest(values, timeZone);
    return edited
      ? publishUpdate(getBaseItem(edited, isOverwrite), request)
      : publishWarning({ ...request, id: newWarningId });
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t(opened ? 'warnings.edit' : 'warnings.publish')}
      description={
        opened
          ? `${t(`vocabulary.hazard.${opened.hazard}`)} · ${t('warnings.municipalityCount', { count: opened.municipalityIds.length })}`
          : t('warnings.publishDescription')
      }
      submitLabel={t('preview.open')}
      latestVersion={
        edited &&
        `${getLevelLabel(t, edited.latest.kind, edited.latest.level)} · ${formatValidity(edited.latest)}`
      }
      onSubmit={saveWarning}
      onClose={onClose}
    >
      {!opened && (
        <SelectField
          name="hazard"
          label={t('warnings.hazard')}
          options={getVocabularyOptions('hazard')}
        />
      )}
      <SegmentedField
        name="level"
        label={t('warnings.level')}
        options={getVocabularyOptions('warningLevel').map(option => ({
          ...option,
          selectedTone: option.value,
        }))}
      />
      <ValidityFields />
      {!opened && isAdmin && <MunicipalitiesField />}
    </FormDialog>
  );
}
