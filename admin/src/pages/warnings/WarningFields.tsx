import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Hazard, WarningLevel } from '../../../../src/api/schema';
import { getServerTime } from '../../api/client';
import { TextField } from '../../components/form/TextField';
import { Checkbox, CheckboxList } from '../../components/ui/Checkbox';
import { FieldError } from '../../components/ui/Field';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipalities } from '../../hooks/useMunicipality';
import { useSettings } from '../../hooks/useSettings';
import { MAX_DAY, parseDateTimeInput } from '../../lib/dateInput';

export interface WarningValues {
  municipalityIds: string[];
  hazard: Hazard;
  level: WarningLevel;
  validFrom: string;
  validTo: string;
}

export function ValidityFields(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSettings();
  const { getValues } = useFormContext<WarningValues>();
  const sharedProps = {
    isRequired: true,
    hint: t('warnings.timeZoneHint', { timeZone }),
    inputProps: { type: 'datetime-local', max: `${MAX_DAY}T00:00` },
  };

  function validateEnd(validTo: string): string | undefined {
    if (Date.parse(parseDateTimeInput(validTo, timeZone)) <= getServerTime()) {
      return t('warnings.endInPast');
    }
    return validTo <= getValues('validFrom') ? t('warnings.endBeforeStart') : undefined;
  }

  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <TextField
        {...sharedProps}
        name="validFrom"
        label={t('warnings.validFrom')}
        dependentNames={['validTo']}
      />
      <TextField
        {...sharedProps}
        name="validTo"
        label={t('warnings.validTo')}
        validate={validateEnd}
      />
    </div>
  );
}

export function MunicipalitiesField(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const municipalities = useMunicipalities();
  const {
    field: { value: selectedIds, onChange, ref },
    fieldState: { error },
  } = useController<WarningValues, 'municipalityIds'>({
    name: 'municipalityIds',
    rules: { required: t('warnings.municipalityRequired') },
  });

  return (
    <fieldset className="space-y-1.5">
      <legend className="font-semibold">
        {t('common.municipalities')} ({selectedIds.length})
      </legend>
      {error?.message && <FieldError message={error.message} />}
      <div className="divide-y rounded-control border *:p-1">
        <div className="font-semibold">
          <Checkbox
            ref={ref}
            isChecked={selectedIds.length === municipalities.length}
            onChange={isChecked => onChange(isChecked ? municipalities.map(({ id }) => id) : [])}
          >
            {t('navigation.territory')}
          </Checkbox>
        </div>
        <div className="grid sm:grid-cols-3">
          <CheckboxList
            options={municipalities.map(({ id, name }) => ({ id, label: localize(name) }))}
            selectedIds={selectedIds}
            onChange={onChange}
          />
        </div>
      </div>
    </fieldset>
  );
}
