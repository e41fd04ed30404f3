import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCall, EmptyState, Screen } from '../../components/common';

/** Uses neither the navigator nor cached content, since either can be the cause of the error. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<EmergencyCall />}>
      <EmptyState
        icon="lifebuoy"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
