import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instruction } from '../../../../src/api/schema';
import { LIMITS } from '../../../../src/services/rules/limits';
import { getSeverityTone } from '../../components/alerts/symbols';
import { BilingualField } from '../../components/form/BilingualField';
import { SegmentedField, SelectField } from '../../components/form/ChoiceFields';
import { TextareaField, TextField } from '../../components/form/TextField';
import { getVocabularyOptions } from '../../i18n/vocabularyOptions';
import { parseDecimal, type LocalizedValues } from '../../lib/formValues';

const MAX_RADIUS_METERS = 50_000;

export interface WordingValues {
  title: LocalizedValues;
  description: LocalizedValues;
}

export interface ImpactValues {
  severity: string;
  instruction: Instruction | '';
  radiusMeters: string;
}

/** Null for an empty or invalid value. */
export function parseRadius(value: string): number | null {
  const radius = parseDecimal(value);
  // "2,000" or "2.000" means 2 km to its author, and must not be read as 2 m.
  const isWholeNumber = /^[\d\s]+$/.test(value);
  return isWholeNumber && radius >= 1 && radius <= MAX_RADIUS_METERS ? radius : null;
}

export function WordingFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BilingualField
        name="title"
        label={t('form.title')}
        isRequired
        maxLength={LIMITS.titleLength}
      />
      <BilingualField
        name="description"
        label={t('form.description')}
        component={TextareaField}
        isRequired
        maxLength={LIMITS.descriptionLength}
      />
    </>
  );
}

export function SeverityField(): ReactElement {
  const { t } = useTranslation();
  const options = getVocabularyOptions('severity').map(option => ({
    ...option,
    selectedTone: getSeverityTone(Number(option.value)),
  }));
  return <SegmentedField name="severity" label={t('events.severity')} options={options} />;
}

/** An update can replace an instruction or a radius but not remove it, hence `isRequired`. */
interface RemovableFieldProps {
  isRequired?: boolean;
}

export function InstructionField({ isRequired = false }: RemovableFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = getVocabularyOptions('instruction');
  return (
    <SelectField
      name="instruction"
      label={t('events.instruction')}
      options={isRequired ? options : [{ value: '', label: t('events.noInstruction') }, ...options]}
    />
  );
}

export function RadiusField({ isRequired = false }: RemovableFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="radiusMeters"
      label={t('events.radius')}
      hint={isRequired ? undefined : t('events.radiusHint')}
      isRequired={isRequired}
      validate={value =>
        parseRadius(value) === null
          ? t('events.invalidRadius', { max: MAX_RADIUS_METERS })
          : undefined
      }
      inputProps={{ inputMode: 'numeric' }}
    />
  );
}
