import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldLabelProps {
  label: string;
  /** Follows the label in lighter type, as in "(optional)". */
  suffix?: string;
}

export function FieldLabel({ label, suffix }: FieldLabelProps): ReactElement {
  return (
    <AppText variant="label">
      {label}
      {suffix ? <AppText variant="secondary"> {suffix}</AppText> : null}
    </AppText>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}
