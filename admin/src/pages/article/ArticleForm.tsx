import { mdiBackupRestore, mdiEyeOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { toast } from 'sonner';
import type { StaffArticle } from '../../../../src/api/schema';
import { createArticle, createRisk, deleteArticle, updateArticle } from '../../api/articles';
import { SubmissionNotice } from '../../components/form/SubmissionNotice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useUnsavedChangesGuard } from '../../components/form/useUnsavedChangesGuard';
import { PageHeader } from '../../components/layout/PageHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Dialog, DialogBody } from '../../components/ui/Dialog';
import { useAction } from '../../hooks/useAction';
import { getBaseItem, trackItem, type EditedItem } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { getArticleTitle, OwnershipBadge } from '../risks/ArticleSummary';
import { ArticleFields } from './ArticleFields';
import { ArticlePreview } from './ArticlePreview';
import {
  toArticleContent,
  toArticleValues,
  type ArticleContent,
  type ArticleValues,
} from './articleValues';

interface ArticleFormProps {
  /** Undefined for a new article. */
  opened: StaffArticle | undefined;
  articles: StaffArticle[];
  listPath: string;
  onDone: () => void;
}

/** If a colleague has copied the shared article meanwhile, that copy is its latest revision. */
function trackArticle(
  opened: StaffArticle,
  articles: StaffArticle[],
  municipalityId: string | null,
): EditedItem<StaffArticle> {
  const copy = articles.find(
    article => article.sourceArticleId === opened.id && article.municipalityId === municipalityId,
  );
  return copy ? { opened, latest: copy } : trackItem(opened, articles);
}

function RestoreSharedButton({
  copyId,
  onDone,
}: {
  copyId: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();

  function deleteCopy(): void {
    runAction({
      confirmation: {
        title: t('article.restore.title'),
        description: t('article.restore.description'),
        confirmLabel: t('article.restore.confirm'),
      },
      execute: () => deleteArticle(copyId).then(onDone),
      successMessage: t('article.restore.success'),
    });
  }

  return (
    <Button variant="outline" icon={mdiBackupRestore} isPending={isPending} onClick={deleteCopy}>
      {t('article.restore.action')}
    </Button>
  );
}

export function ArticleForm({
  opened,
  articles,
  listPath,
  onDone,
}: ArticleFormProps): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const form = useForm({ defaultValues: toArticleValues(opened) });
  const [preview, setPreview] = useState<ArticleContent | null>(null);
  useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);
  const scope = useWatch({ control: form.control, name: 'scope' });
  const municipalityId = scope === 'shared' ? null : municipality.id;
  const edited = opened ? trackArticle(opened, articles, municipalityId) : null;

  async function saveArticle(values: ArticleValues, isOverwrite: boolean): Promise<void> {
    const content = toArticleContent(values);
    const base = edited && getBaseItem(edited, isOverwrite);
    if (!base) {
      const article = await createArticle({ ...content, municipalityId });
      // The article exists by now, so a retry of the whole form would duplicate it.
      await createRisk(municipality.id, article.id).catch(() =>
        toast.error(t('article.riskNotAdded')),
      );
    } else if (base.municipalityId === municipalityId) {
      await updateArticle(base.id, { ...content, version: base.version });
    } else {
      await createArticle({ ...content, municipalityId, sourceArticleId: base.id });
    }
    toast.success(t('article.saved'));
    onDone();
  }

  const submission = useFormSubmission(form, saveArticle, { canOverwrite: edited !== null });

  return (
    <FormProvider {...form}>
      <PageHeader
        title={opened ? getArticleTitle(opened) : t('article.new')}
        badge={opened && <OwnershipBadge article={opened} />}
        description={t('article.description')}
      >
        {opened?.sourceArticleId && <RestoreSharedButton copyId={opened.id} onDone={onDone} />}
      </PageHeader>
      <form noValidate onSubmit={submission.handleSubmit} className="space-y-4">
        <SubmissionNotice
          submission={submission}
          latestVersion={
            edited && (
              <details>
                <summary className="cursor-pointer py-2 font-semibold">
                  {getArticleTitle(edited.latest)}
                </summary>
                <ArticlePreview article={edited.latest} />
              </details>
            )
          }
        />
        <ArticleFields opened={opened} />
        <Card className="sticky bottom-3 flex gap-2 p-3 shadow-raised max-sm:*:grow">
          <Button asChild variant="ghost" className="mr-auto max-sm:hidden">
            <Link to={listPath}>{t('common.cancel')}</Link>
          </Button>
          <Button
            variant="outline"
            icon={mdiEyeOutline}
            onClick={() => setPreview(toArticleContent(form.getValues()))}
          >
            {t('article.preview')}
          </Button>
          <SubmitButton submission={submission}>{t('common.save')}</SubmitButton>
        </Card>
      </form>
      {preview && (
        <Dialog
          width="wide"
          title={t('article.preview')}
          description={t('article.previewDescription')}
          onClose={() => setPreview(null)}
        >
          <DialogBody isReadOnly>
            <ArticlePreview article={preview} />
          </DialogBody>
        </Dialog>
      )}
    </FormProvider>
  );
}
