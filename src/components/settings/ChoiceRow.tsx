import { type ReactElement, useState } from 'react';
import { BottomSheet, type IconName, ListGroup, ListRow, RadioRow } from '../common';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A settings row that opens its options in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  values,
  value,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup role="radiogroup" aria-label={title}>
          {values.map(option => (
            <RadioRow
              key={option}
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => selectValue(option)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
