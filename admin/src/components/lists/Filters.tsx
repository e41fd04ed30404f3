import { mdiFilterVariant } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DAY, type DayRange } from '../../lib/dateInput';
import { mergeClasses } from '../../lib/mergeClasses';
import { Button } from '../ui/Button';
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
  // On a phone the fields would push the list off the screen, so they start collapsed.
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon={mdiFilterVariant}
        aria-expanded={isExpanded}
        className="sm:hidden"
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {t('filters.label')}
      </Button>
      <Card
        role="search"
        aria-label={t('filters.label')}
        className={mergeClasses(
          'grid gap-3 p-4 sm:grid-cols-2 md:grid-cols-4',
          !isExpanded && 'max-sm:hidden',
        )}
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
    </>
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
