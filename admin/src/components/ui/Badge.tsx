import type { ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from './Icon';
import { TONE_CLASSES, type Tone } from './tones';

interface BadgeProps {
  tone?: Tone;
  icon?: string;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon, children }: BadgeProps): ReactElement {
  return (
    <span
      className={mergeClasses(
        'inline-flex w-max max-w-full shrink-0 items-center gap-1 rounded-full px-2.5 py-1 font-sans text-xs font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      {icon && <Icon path={icon} className="size-3.5" />}
      {children}
    </span>
  );
}
