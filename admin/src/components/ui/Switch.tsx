import { Switch as RadixSwitch } from 'radix-ui';
import type { ReactElement } from 'react';

interface SwitchProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Switch({ label, isChecked, onChange }: SwitchProps): ReactElement {
  return (
    <label className="flex min-h-control cursor-pointer items-center justify-between gap-3 text-secondary sm:mr-3">
      {label}
      <RadixSwitch.Root
        checked={isChecked}
        onCheckedChange={onChange}
        className="h-7 w-12 shrink-0 rounded-full bg-input p-0.5 data-[state=checked]:bg-primary"
      >
        <RadixSwitch.Thumb className="block size-6 rounded-full bg-white shadow-card data-[state=checked]:translate-x-5 motion-safe:transition-transform" />
      </RadixSwitch.Root>
    </label>
  );
}
