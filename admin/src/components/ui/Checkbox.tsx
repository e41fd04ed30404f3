import { mdiCheckBold } from '@mdi/js';
import { Checkbox as RadixCheckbox } from 'radix-ui';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Icon } from './Icon';

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  ref?: Ref<HTMLButtonElement>;
  children: ReactNode;
}

export function Checkbox({ isChecked, onChange, ref, children }: CheckboxProps): ReactElement {
  return (
    <label className="relative flex min-h-control cursor-pointer items-center gap-3 rounded-control px-2 py-1 hover:bg-muted">
      <RadixCheckbox.Root
        ref={ref}
        checked={isChecked}
        onCheckedChange={state => onChange(state === true)}
        className="grid size-5 shrink-0 place-items-center rounded-md border-2 border-input text-on-primary data-[state=checked]:border-primary data-[state=checked]:bg-primary"
      >
        <RadixCheckbox.Indicator>
          <Icon path={mdiCheckBold} className="size-3.5" />
        </RadixCheckbox.Indicator>
      </RadixCheckbox.Root>
      {children}
    </label>
  );
}

interface CheckboxListProps {
  options: { id: string; label: ReactNode }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function CheckboxList({ options, selectedIds, onChange }: CheckboxListProps): ReactNode {
  return options.map(option => (
    <Checkbox
      key={option.id}
      isChecked={selectedIds.includes(option.id)}
      onChange={isChecked =>
        onChange(
          isChecked ? [...selectedIds, option.id] : selectedIds.filter(id => id !== option.id),
        )
      }
    >
      {option.label}
    </Checkbox>
  ));
}
