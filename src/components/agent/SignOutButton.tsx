import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasAgentDrafts } from '../../store/agentSelectors';
import { ConfirmationSheet, IconButton, Notice } from '../common';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { agent } = useRuntime();
  const identifier = useAppSelector(state => state.agent.account?.identifier);
  const hasDrafts = useAppSelector(selectHasAgentDrafts);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="logout"
        label={t('agent.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('agent.signOut.title')}
        message={t('agent.signOut.message', { identifier })}
        confirmLabel={t('agent.signOut.action')}
        confirmVariant={hasDrafts ? 'danger' : 'primary'}
        onConfirm={() => void agent.signOut()}
        onCancel={() => setIsConfirming(false)}
      >
        {hasDrafts && (
          <Notice tone="warning" icon="alert" message={t('agent.signOut.draftsLost')} />
        )}
      </ConfirmationSheet>
    </>
  );
}
