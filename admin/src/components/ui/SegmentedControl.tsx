import { ToggleGroup } from 'radix-ui';
import type { ReactElement } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from './Icon';
import { TONE_CLASSES, type Tone } from './tones';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon?: string; selectedTone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
  isIconOnly?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isIconOnly = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <ToggleGroup.Root
      type="single"
      role="radiogroup"
      aria-label={label}
      value={value}
      // Pressing the selected segment again reports an empty string.
      onValueChange={(nextValue: Value | '') => nextValue !== '' && onChange(nextValue)}
      className={mergeClasses(
        'flex flex-wrap rounded-control bg-track',
        options.length === 4 && 'max-sm:*:basis-1/2',
      )}
    >
      {options.map(option => (
        <ToggleGroup.Item
          key={option.value}
          value={option.value}
          title={isIconOnly ? option.label : undefined}
          className={mergeClasses(
            'flex min-h-control items-center justify-center gap-1.5 rounded-control border-3 border-transparent bg-clip-padding font-semibold text-secondary -outline-offset-2',
            isIconOnly ? 'w-control' : 'grow px-2.5',
            option.value === value
              ? 'bg-thumb text-foreground'
              : 'hover:text-foreground active:bg-muted',
            option.value === value && option.selectedTone && TONE_CLASSES[option.selectedTone],
          )}
        >
          {option.icon && <Icon path={option.icon} />}
          <span className={isIconOnly ? 'sr-only' : undefined}>{option.label}</span>
        </ToggleGroup.Item>
      ))}
    </ToggleGroup.Root>
  );
}
