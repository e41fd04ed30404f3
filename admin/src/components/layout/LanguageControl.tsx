import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLanguage, getLanguage, LANGUAGES } from '../../i18n';
import { SegmentedControl } from '../ui/SegmentedControl';

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('account.language')}
      options={LANGUAGES.map(value => ({
        value,
        label: t(`common.language.${value}`, { lng: value }),
      }))}
      value={getLanguage()}
      onChange={changeLanguage}
    />
  );
}
