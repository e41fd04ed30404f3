import { mdiCheck, mdiContentCopy, mdiEmailCheckOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasswordLink } from '../../../../src/api/schema';
import { Button } from '../../components/ui/Button';
import { Dialog, DialogBody, DialogFooter } from '../../components/ui/Dialog';
import { Field } from '../../components/ui/Field';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../hooks/useFormatters';

export function PasswordLinkDialog({
  link,
  onClose,
}: {
  link: PasswordLink;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const [copyStatus, setCopyStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  const { url, account, expiresAt } = link;

  async function copyText(text: string): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setCopyStatus('copied');
    } catch {
      setCopyStatus('failed');
    }
  }

  return (
    <Dialog
      title={t('team.link.title', { name: account.identifier })}
      description={t('team.link.validity', { until: formatTimePhrase('until', expiresAt) })}
      onClose={onClose}
    >
      <DialogBody>
        {url === null ? (
          <Notice tone="success" icon={mdiEmailCheckOutline}>
            {t('team.link.mailed', { email: account.email })}
          </Notice>
        ) : (
          <Field
            label={t('team.link.label')}
            hint={t('team.link.hint')}
            error={copyStatus === 'failed' ? t('team.link.copyFailed') : undefined}
          >
            {attributes => (
              <Input
                {...attributes}
                readOnly
                value={url}
                onFocus={event => event.target.select()}
              />
            )}
          </Field>
        )}
      </DialogBody>
      <DialogFooter>
        <Button variant="outline" onClick={onClose}>
          {t('common.done')}
        </Button>
        {url !== null && (
          <Button
            icon={copyStatus === 'copied' ? mdiCheck : mdiContentCopy}
            aria-live="polite"
            onClick={() => void copyText(url)}
          >
            {t(copyStatus === 'copied' ? 'team.link.copied' : 'team.link.copy')}
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
}
