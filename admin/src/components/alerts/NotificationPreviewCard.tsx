import { mdiBellOutline, mdiCellphone } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPreview } from '../../../../src/api/schema';
import { LANGUAGES } from '../../i18n';
import { Logo } from '../layout/Brand';
import { Badge } from '../ui/Badge';

/** One notification as phones will display it, in each language. */
export function NotificationPreviewCard({
  preview,
}: {
  preview: NotificationPreview;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="space-y-2">
      <div className="flex flex-wrap gap-2">
        <Badge tone="info" icon={mdiCellphone}>
          {t('preview.deviceCount', { count: preview.deviceCount })}
        </Badge>
        {preview.channel && (
          <Badge tone={preview.channel === 'urgent' ? 'danger' : 'neutral'} icon={mdiBellOutline}>
            {t(`preview.channel.${preview.channel}`)}
          </Badge>
        )}
      </div>
      {LANGUAGES.map(language => (
        <div key={language} className="flex items-start gap-3 rounded-card bg-muted p-3.5">
          <Logo className="size-9" />
          <div className="min-w-0 space-y-0.5">
            <p className="text-xs text-secondary">{t(`common.language.${language}`)}</p>
            <p lang={language} className="font-semibold">
              {preview[language]?.title}
            </p>
            <p lang={language} className="whitespace-pre-line">
              {preview[language]?.body}
            </p>
          </div>
        </div>
      ))}
    </div>
  );
}
