import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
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
  // Neither VoiceOver nor TalkBack announces a view for its `alert` role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}
