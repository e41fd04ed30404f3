import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetail, getErrorMessage } from '../../i18n/errorMessage';
import { Notice } from '../ui/Notice';
import type { FormSubmission } from './useFormSubmission';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'start' });
}

export function ErrorNotice({ error }: { error: Error }): ReactElement {
  const detail = getErrorDetail(error);
  return (
    <div ref={scrollIntoView}>
      <Notice tone="danger">
        <p className="font-medium">{getErrorMessage(error)}</p>
        {detail && (
          <p lang="en" className="text-xs">
            {detail}
          </p>
        )}
      </Notice>
    </div>
  );
}

interface SubmissionNoticeProps {
  submission: FormSubmission;
  /** The other editor's version, displayed after a conflict. */
  latestVersion?: ReactNode;
}

export function SubmissionNotice({
  submission,
  latestVersion,
}: SubmissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {submission.error && <ErrorNotice error={submission.error} />}
      {submission.hasConflict && (
        <div ref={scrollIntoView}>
          <Notice tone="warning" title={t('form.conflict.title')}>
            <p>{t('form.conflict.description')}</p>
            <div className="mt-2 space-y-1 rounded-control bg-surface p-3 text-foreground">
              <p className="text-xs font-semibold text-secondary">{t('form.conflict.latest')}</p>
              {latestVersion}
            </div>
          </Notice>
        </div>
      )}
    </>
  );
}
