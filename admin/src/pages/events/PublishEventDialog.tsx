import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { CreateEventRequest, EventCategory } from '../../../../src/api/schema';
import { useContentQuery, useSharedContentQuery } from '../../api/content';
import { createEvent, previewEvent } from '../../api/events';
import { CRISIS_SYMBOLS } from '../../components/alerts/symbols';
import { usePublication } from '../../components/alerts/usePublication';
import { SegmentedField, SelectField } from '../../components/form/ChoiceFields';
import { FormDialog } from '../../components/form/FormDialog';
import {
  parsePosition,
  PositionField,
  type PositionValues,
} from '../../components/map/PositionField';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSituation } from '../../hooks/useSituation';
import { getLanguage } from '../../i18n';
import { getVocabularyOptions } from '../../i18n/vocabularyOptions';
import { toLocalizedValues } from '../../lib/formValues';
import {
  InstructionField,
  parseRadius,
  RadiusField,
  SeverityField,
  WordingFields,
  type ImpactValues,
  type WordingValues,
} from './EventFields';

interface EventValues extends WordingValues, ImpactValues, PositionValues {
  category: EventCategory;
  articleId: string;
}

const DEFAULT_VALUES: EventValues = {
  category: 'weather',
  severity: '2',
  title: toLocalizedValues(),
  description: toLocalizedValues(),
  instruction: '',
  articleId: '',
  lat: '',
  lng: '',
  radiusMeters: '',
};

/** Offers the municipality's risks first, then the shared articles that they do not cover. */
function ArticleField(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { risks = [], articles: ownArticles = [] } =
    useContentQuery(useMunicipality().id).data ?? {};
  const sharedArticles = useSharedContentQuery().data?.articles ?? [];
  const coveredIds = new Set([
    ...risks.map(risk => risk.articleId),
    ...ownArticles.map(article => article.sourceArticleId),
  ]);
  const options = [
    { value: '', label: t('events.noArticle') },
    ...risks.map(risk => ({ value: risk.articleId, label: localize(risk.title) })),
    ...sharedArticles
      .filter(article => article.lang === getLanguage() && !coveredIds.has(article.id))
      .map(article => ({ value: article.id, label: article.title })),
  ];
  return <SelectField name="articleId" label={t('events.article')} options={options} />;
}

export function PublishEventDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const municipality = useMunicipality();
  const { isExercise } = useSituation();
  const { id, confirmPublication } = usePublication('event', onClose);
  const [expectedIsExercise, setExpectedIsExercise] = useState(isExercise);
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const radiusMeters = parseRadius(useWatch({ control: form.control, name: 'radiusMeters' }));
  const modeChange = isExercise ? 'exerciseStarted' : 'exerciseEnded';

  async function publishEvent(values: EventValues): Promise<void> {
    const request: CreateEventRequest = {
      ...values,
      ...parsePosition(values),
      id,
      expectedIsExercise,
      radiusMeters,
      severity: Number(values.severity),
      instruction: values.instruction || null,
      articleId: values.articleId || null,
    };
    if (await confirmPublication(await previewEvent(municipality.id, request))) {
      await createEvent(municipality.id, request);
      toast.success(t('events.published'));
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      width="wide"
      title={t('events.publish')}
      description={t('events.publishDescription', { name: localize(municipality.name) })}
      submitLabel={t('preview.open')}
      onSubmit={publishEvent}
      onClose={onClose}
    >
      {expectedIsExercise !== isExercise && (
        <Notice
          tone="warning"
          action={
            <Button variant="outline" onClick={() => setExpectedIsExercise(isExercise)}>
              {t(`events.${modeChange}.action`)}
            </Button>
          }
        >
          {t(`events.${modeChange}.message`)}
        </Notice>
      )}
      {expectedIsExercise && isExercise && (
        <Notice {...CRISIS_SYMBOLS.exercise}>{t('events.exerciseNotice')}</Notice>
      )}
      <div className="grid grid-cols-1 gap-x-8 gap-y-4 lg:grid-cols-5">
        <div className="space-y-4 lg:col-span-3">
          <SegmentedField
            name="category"
            label={t('events.category')}
            options={getVocabularyOptions('category')}
          />
          <SeverityField />
          <WordingFields />
          <InstructionField />
          <ArticleField />
        </div>
        <div className="space-y-4 lg:col-span-2">
          <PositionField radiusMeters={radiusMeters} />
          <RadiusField />
        </div>
      </div>
    </FormDialog>
  );
}
