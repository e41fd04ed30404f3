import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DAY, type DayRange } from '../../lib/dateInput';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Input, Select } from '../ui/Input';

interface FilterBarProps {
  dayRange: DayRange;
  onChange: (changes: Partial<DayRange>) => void;
  children: ReactNode;
}

export function FilterBar({ dayRange, onChange, children }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      role="search"
      aria-label={t('filters.label')}
      className="grid grid-cols-2 gap-3 p-4 md:grid-cols-4"
    >
      {children}
      {(['firstDay', 'lastDay'] as const).map(name => (
        <Field key={name} label={t(`filters.${name}`)}>
          {attributes => (
            <Input
              {...attributes}
              type="date"
              max={MAX_DAY}
              className="max-sm:px-2"
              value={dayRange[name]}
              onChange={event => onChange({ [name]: event.target.value })}
            />
          )}
        </Field>
      ))}
    </Card>
  );
}

interface SelectFilterProps<Value extends string> {
  label: string;
  allLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function SelectFilter<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectFilterProps<Value>): ReactElement {
  return (
    <Field label={label}>
      {attributes => (
        <Select
          {...attributes}
          options={[{ value: '', label: allLabel }, ...options]}
          value={value ?? ''}
          onChange={event =>
            onChange(options.find(option => option.value === event.target.value)?.value)
          }
        />
      )}
    </Field>
  );
}
