import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox } from '../ui/Checkbox';
import { Field, FieldError } from '../ui/Field';
import { Select, type SelectOption } from '../ui/Input';
import { SegmentedControl, type SegmentedControlProps } from '../ui/SegmentedControl';
import { useTextController } from './useTextController';

interface ChoiceFieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function SelectField({
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps & { options: SelectOption[] }): ReactElement {
  const { controlProps, error } = useTextController(name, {});
  return (
    <Field label={label} hint={hint} error={error}>
      {attributes => <Select options={options} {...attributes} {...controlProps} />}
    </Field>
  );
}

type SegmentedFieldProps = ChoiceFieldProps &
  Pick<SegmentedControlProps<string>, 'options' | 'isIconOnly'>;

export function SegmentedField({ name, hint, ...props }: SegmentedFieldProps): ReactElement {
  const { controlProps, error } = useTextController(name, {});
  return (
    <div className="space-y-1.5">
      <p className="font-semibold">{props.label}</p>
      <SegmentedControl {...props} value={controlProps.value} onChange={controlProps.onChange} />
      {hint && <p className="text-xs text-secondary">{hint}</p>}
      {error && <FieldError message={error} />}
    </div>
  );
}

export function CheckboxField({ name, label }: Omit<ChoiceFieldProps, 'hint'>): ReactElement {
  const { field } = useController<Record<string, boolean>>({ name });
  return (
    <Checkbox isChecked={field.value} onChange={field.onChange}>
      {label}
    </Checkbox>
  );
}
