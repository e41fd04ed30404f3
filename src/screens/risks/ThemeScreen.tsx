import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, ListScreen, parseIconName } from '../../components/common';
import { CachedContentNotice } from '../../components/info/CachedContentNotice';
import { PageTitle } from '../../components/risks/PageTitle';
import { RiskCard } from '../../components/risks/RiskCard';
import { useContent } from '../../hooks/useContent';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useRefresh } from '../../hooks/useRefresh';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

export function ThemeScreen({ route }: Pick<RootScreenProps<'Theme'>, 'route'>): ReactElement {
  const { t } = useTranslation();
  const { localize, formatPlace } = useFormatters();
  const { municipalityId, themeId } = route.params;
  const municipality = useMunicipality(municipalityId);
  const content = useContent(municipalityId);
  const refresh = useRefresh(municipalityId);
  const theme = content.themes.find(({ id }) => id === themeId);
  const risks = content.risks.filter(risk => risk.themeId === themeId);
  const count = risks.length;
  const subtitle =
    municipality && content.status === 'ready'
      ? `${t('risks.riskCount', { count })} ${formatPlace(municipality.name)}`
      : t('risks.general.count', { count });

  return (
    <ListScreen
      header={<Header />}
      onRefresh={refresh}
      data={risks}
      renderItem={({ item }) => <RiskCard municipalityId={municipalityId} risk={item} />}
      ListHeaderComponent={
        theme && (
          <PageTitle
            icon={parseIconName(theme.icon)}
            tone={themeId}
            title={localize(theme.label)}
            subtitle={subtitle}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="text-box-search-outline"
          title={t('risks.empty.title')}
          message={t('risks.empty.message')}
        />
      }
      ListFooterComponent={<CachedContentNotice municipalityId={municipalityId} />}
    />
  );
}
