import { type ReactElement, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { joinLabels } from '../../i18n/formatText';
import { borderWidth, createStyles, radius, spacing } from '../../theme';
import {
  BottomSheet,
  FieldError,
  FieldLabel,
  Icon,
  type IconName,
  ListRow,
  RadioRow,
  SegmentedControl,
} from '../common';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  ariaLabel?: string;
  icon?: IconName;
}

interface ChoiceFieldProps<Values extends FieldValues, Value> {
  name: FieldPath<Values>;
  label: string;
  options: readonly ChoiceOption<Value>[];
  /** Shown while the field is null. */
  fallbackValue?: Value;
}

/** A choice among a few short options, bound to the enclosing `FormProvider`. */
export function FormSegmentedField<Values extends FieldValues>({
  name,
  label,
  options,
  fallbackValue,
  requiredMessage,
}: ChoiceFieldProps<Values, string | number> & { requiredMessage?: string }): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController<Values>({
    name,
    rules: { required: requiredMessage },
  });
  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <SegmentedControl
        label={label}
        options={options}
        value={field.value ?? fallbackValue ?? null}
        onChange={field.onChange}
      />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}

/** A choice made in a sheet, bound to the enclosing `FormProvider`. */
export function FormSelectField<Values extends FieldValues>({
  name,
  label,
  options,
  fallbackValue = null,
}: ChoiceFieldProps<Values, string | number | null>): ReactElement {
  const styles = useStyles();
  const { field } = useController<Values>({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === (field.value ?? fallbackValue));

  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <ListRow
        aria-label={joinLabels(label, selected?.label)}
        aria-expanded={isOpen}
        title={selected?.label ?? ''}
        icon={selected?.icon}
        trailing={<Icon name="chevron-down" color="textSecondary" />}
        onPress={() => setIsOpen(true)}
        style={styles.select}
      />
      <BottomSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map(option => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              icon={option.icon}
              isSelected={option === selected}
              onPress={() => {
                field.onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  select: {
    paddingHorizontal: spacing.md,
    borderWidth: borderWidth.thin,
    borderColor: colors.control,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
