import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Lang, StaffArticle } from '../../../../src/api/schema';
import { countCharacters, LIMITS } from '../../../../src/services/rules/limits';
import { ARTICLE_ICON_PATHS } from '../../components/alerts/iconPaths';
import { getThemeSymbol } from '../../components/alerts/symbols';
import { BilingualField } from '../../components/form/BilingualField';
import { SegmentedField } from '../../components/form/ChoiceFields';
import { TextareaField } from '../../components/form/TextField';
import { Card, SectionTitle } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useHasRole } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { getVocabularyOptions, toOptions } from '../../i18n/vocabularyOptions';
import { isTranslationEmpty, parseActions, PHASES, type ArticleValues } from './articleValues';
import { MarkdownField } from './MarkdownField';

const MAX_SUMMARY_LENGTH = 300;
const MAX_ACTION_LENGTH = 300;
const MAX_ACTION_COUNT = 20;

function getFieldNames(path: string): Record<Lang, string> {
  return { fr: `fr.${path}`, en: `en.${path}` };
}

function ClassificationFields({ canChooseScope }: { canChooseScope: boolean }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const municipality = useMunicipality();
  const { tone } = getThemeSymbol(useWatch<ArticleValues, 'themeId'>({ name: 'themeId' }));
  const scopeOptions = [
    { value: 'municipality', label: localize(municipality.name) },
    { value: 'shared', label: t('navigation.territory') },
  ];
  const iconOptions = toOptions(ARTICLE_ICON_PATHS).map(({ value }) => ({
    value,
    label: t(`article.icons.${value}`),
    icon: ARTICLE_ICON_PATHS[value],
    selectedTone: tone,
  }));

  return (
    <Card className="flex flex-wrap gap-4 p-4 max-sm:*:grow sm:p-5">
      {canChooseScope && (
        <SegmentedField name="scope" label={t('article.scope')} options={scopeOptions} />
      )}
      <SegmentedField
        name="themeId"
        label={t('common.theme')}
        options={getVocabularyOptions('reportTheme')}
      />
      <SegmentedField name="icon" label={t('article.icon')} options={iconOptions} isIconOnly />
    </Card>
  );
}

export function ArticleFields({ opened }: { opened: StaffArticle | undefined }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const isShared = opened?.municipalityId === null;
  const hasEnglish = !isTranslationEmpty(useWatch<ArticleValues, 'en'>({ name: 'en' }));
  const requiredProps = { isRequired: true, isEnglishRequired: hasEnglish };

  function validateActions(text: string): string | undefined {
    const actions = parseActions(text);
    const isOverLimit =
      actions.length > MAX_ACTION_COUNT ||
      actions.some(action => countCharacters(action) > MAX_ACTION_LENGTH);
    return isOverLimit
      ? t('article.actionLimits', { maxCount: MAX_ACTION_COUNT, maxLength: MAX_ACTION_LENGTH })
      : undefined;
  }

  return (
    <>
      {isShared && !isAdmin && <Notice>{t('article.copyNotice')}</Notice>}
      <ClassificationFields canChooseScope={isAdmin && (isShared || !opened)} />
      <Card className="space-y-4 p-4 sm:p-5">
        <SectionTitle>{t('article.presentation')}</SectionTitle>
        <BilingualField
          {...requiredProps}
          name={getFieldNames('title')}
          label={t('form.title')}
          maxLength={LIMITS.titleLength}
        />
        <BilingualField
          {...requiredProps}
          name={getFieldNames('summary')}
          label={t('article.summary')}
          component={TextareaField}
          maxLength={MAX_SUMMARY_LENGTH}
        />
        <BilingualField
          name={getFieldNames('bodyMarkdown')}
          label={t('form.text')}
          component={MarkdownField}
          refusalMessage={t('article.markdownRefused')}
        />
      </Card>
      <Card className="space-y-4 p-4 sm:p-5">
        <div>
          <SectionTitle>{t('article.reflexSheet')}</SectionTitle>
          <p className="text-secondary">{t('article.reflexSheetHint')}</p>
        </div>
        {PHASES.map(phase => (
          <BilingualField
            key={phase}
            name={getFieldNames(`reflexSheet.${phase}`)}
            label={t(`article.phases.${phase}`)}
            component={TextareaField}
            validate={validateActions}
          />
        ))}
      </Card>
    </>
  );
}
