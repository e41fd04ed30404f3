import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from './Button';
import { FieldError } from './Field';
import { Notice } from './Notice';

export const EMERGENCY_NUMBER = '112';

interface EmergencyCallProps {
  /** With a message the control is a red notice, otherwise a button. */
  message?: string;
}

/** Opens the dialler on 112, or says what to do on a device that cannot call. */
export function EmergencyCall({ message }: EmergencyCallProps): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);

  function openDialler(): void {
    void links.openUrl(`tel:${EMERGENCY_NUMBER}`).then(isOpened => setHasFailed(!isOpened));
  }

  return (
    <>
      {message ? (
        <Notice
          tone="danger"
          icon="phone"
          title={t('common.emergency.lifeInDanger')}
          message={message}
          onPress={openDialler}
        />
      ) : (
        <Button
          variant="dangerOutline"
          icon="phone"
          label={t('common.emergency.call')}
          onPress={openDialler}
        />
      )}
      {hasFailed && (
        <FieldError message={t('common.emergency.dialManually', { number: EMERGENCY_NUMBER })} />
      )}
    </>
  );
}
