import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShareContent } from '../../platform/links';
import { usePlatform } from '../../platform/PlatformContext';
import { logUnexpectedError } from '../../services/logging';
import { IconButton } from './IconButton';

export function ShareButton({ title, message }: ShareContent): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => void links.share({ title, message }).catch(logUnexpectedError)}
    />
  );
}
