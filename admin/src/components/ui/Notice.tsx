import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from './Icon';
import { TONE_CLASSES, type Tone } from './tones';

interface NoticeProps {
  tone?: Tone;
  icon?: string;
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  action,
  children,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <div
      role={isAlert ? 'alert' : 'status'}
      className={mergeClasses(
        'flex flex-wrap items-center gap-3 rounded-control px-4 py-3',
        TONE_CLASSES[tone],
      )}
    >
      <div className="flex min-w-0 flex-1 basis-48 gap-3">
        <Icon path={icon ?? (isAlert ? mdiAlertCircleOutline : mdiInformationOutline)} />
        <div className="min-w-0 flex-1 space-y-1">
          {title && <p className="font-semibold">{title}</p>}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}
