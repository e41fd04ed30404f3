import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { EmptyState } from '../common';

export function ChooseMunicipalityPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="map-search-outline"
      title={t('municipalities.prompt.title')}
      message={t('municipalities.prompt.message')}
      action={{
        label: t('municipalities.choose'),
        onPress: () => navigation.navigate('MunicipalityPicker'),
      }}
    />
  );
}
