import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Event, Instruction } from '../../api/schema';
import { instructionSchema } from '../../api/schemas/snapshot';
import { SwitchRow } from '../../components/common';
import {
  type ChoiceOption,
  FormSegmentedField,
  FormSelectField,
} from '../../components/forms/FormChoiceFields';
import { getSeverityLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import type { EventDraft, UpdateDraft } from '../../services/agent/eventDrafts';
import { INSTRUCTION_ICONS } from '../../theme';

const SEVERITIES = [1, 2, 3, 4];
const RADIUS_PRESETS_METERS = [100, 250, 500, 1000, 2000, 5000, 10_000];

type Draft = EventDraft | UpdateDraft;

interface EventFieldProps {
  /** The event being updated. An update can replace its values, but cannot remove one. */
  event?: Event;
}

export function SeverityField({ event }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSegmentedField<Draft>
      name="severity"
      label={t('agent.editor.severity')}
      options={SEVERITIES.map(value => ({ value, label: getSeverityLabel(t, value) }))}
      fallbackValue={event?.severity}
      requiredMessage={event ? undefined : t('agent.editor.severityRequired')}
    />
  );
}

export function InstructionField({ event }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const options: ChoiceOption<Instruction | null>[] = instructionSchema.wrapped.options.map(
    value => ({
      value,
      label: t(`vocabulary.instruction.${value}`),
      icon: INSTRUCTION_ICONS[value],
    }),
  );
  if (!event?.instruction) {
    options.unshift({
      value: null,
      label: t('agent.editor.noInstruction'),
      icon: 'minus-circle-outline',
    });
  }
  return (
    <FormSelectField<Draft>
      name="instruction"
      label={t('agent.editor.instruction')}
      options={options}
      fallbackValue={event?.instruction}
    />
  );
}

export function RadiusField({ event }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const currentRadius = event?.radiusMeters ?? null;
  const options = [...new Set([currentRadius, ...RADIUS_PRESETS_METERS])]
    .sort((left, right) => (left ?? 0) - (right ?? 0))
    .map((value): ChoiceOption<number | null> =>
      value === null
        ? { value, label: t('agent.editor.noZone'), icon: 'minus-circle-outline' }
        : {
            value,
            label: t('agent.editor.radius', { distance: formatDistance(value) }),
            icon: 'radius-outline',
          },
    );
  return (
    <FormSelectField<Draft>
      name="radiusMeters"
      label={t('agent.editor.zone')}
      options={options}
      fallbackValue={currentRadius}
    />
  );
}

/** A switch that reveals `children`, the English fields. */
export function EnglishFields({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<Draft, 'hasEnglish'>({ name: 'hasEnglish' });
  return (
    <>
      <SwitchRow
        title={t('agent.editor.addEnglish')}
        subtitle={t('agent.editor.addEnglishHint')}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && children}
    </>
  );
}
