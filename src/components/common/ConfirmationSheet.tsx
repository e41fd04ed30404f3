import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonVariant } from './Button';
import { FieldError } from './Field';
import type { IconName } from './Icon';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  confirmIcon?: IconName;
  cancelLabel?: string;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  confirmIcon,
  cancelLabel,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        icon={confirmIcon}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </BottomSheet>
  );
}
