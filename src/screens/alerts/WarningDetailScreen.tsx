import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Warning } from '../../api/schema';
import { AlertScreen } from '../../components/alerts/AlertScreen';
import { MissingAlert } from '../../components/alerts/MissingAlert';
import { WarningOutlook } from '../../components/alerts/WarningOutlook';
import {
  AppText,
  Badge,
  BadgeRow,
  Card,
  Icon,
  type IconName,
  Notice,
  Section,
} from '../../components/common';
import { useMunicipalityName } from '../../hooks/useMunicipality';
import { useAlerts } from '../../hooks/useSituation';
import type { Formatters } from '../../i18n/formatters';
import { capitalizeText, joinLabels } from '../../i18n/formatText';
import { getLevelLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { getLevelRank, WARNING_LEVELS } from '../../services/rules/warnings';
import { HAZARD_ICONS, spacing, WARNING_KIND_ICONS } from '../../theme';

interface WarningSubject {
  title: string;
  icon: IconName;
  validity: string;
  articleId: string | null;
}

function describeHazard(
  t: TFunction,
  { formatTimePhrase }: Formatters,
  warning: Warning,
  isUpcoming: boolean,
): WarningSubject {
  return {
    title: t(`vocabulary.hazard.${warning.hazard}`),
    icon: HAZARD_ICONS[warning.hazard],
    validity: capitalizeText(
      joinLabels(
        isUpcoming && formatTimePhrase('from', warning.validFrom),
        formatTimePhrase('until', warning.validTo),
      ),
    ),
    articleId: warning.articleId,
  };
}

/** A green bulletin has one warning per hazard, and no single one's name or end describes it. */
function describeGreenWeather(t: TFunction): WarningSubject {
  return {
    title: t('home.warningKind.weather'),
    icon: WARNING_KIND_ICONS.weather,
    validity: t('alerts.warning.now'),
    articleId: null,
  };
}

export function WarningDetailScreen({ route }: RootScreenProps<'WarningDetail'>): ReactElement {
  const { municipalityId, warningId } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const municipality = useMunicipalityName(municipalityId);
  const { warnings, warningsInForce, upcomingWarnings, weatherLevel } = useAlerts(municipalityId);
  const warning = warnings.find(({ id }) => id === warningId);
  if (!warning) {
    return <MissingAlert key={warningId} municipalityId={municipalityId} />;
  }

  const { kind, level } = warning;
  const isUpcoming = upcomingWarnings.includes(warning);
  const isGreenWeather = kind === 'weather' && level === 'green' && weatherLevel === 'green';
  const { title, icon, validity, articleId } = isGreenWeather
    ? describeGreenWeather(t)
    : describeHazard(t, formatters, warning, isUpcoming);
  const levelLabel = getLevelLabel(t, kind, level);
  const rank = t('common.rank', { rank: getLevelRank(level), total: WARNING_LEVELS.length });
  return (
    <AlertScreen
      key={warningId}
      municipalityId={municipalityId}
      articleId={articleId}
      reflexPhase={warningsInForce.includes(warning) ? 'during' : 'before'}
      shareTitle={[municipality, levelLabel, title].join(' · ')}
      shareDetail={validity}
    >
      <BadgeRow>
        <Badge icon="map-marker" label={municipality} />
        {isUpcoming && (
          <Badge icon="clock-outline" tone="info" label={t('alerts.warning.upcoming')} />
        )}
      </BadgeRow>
      <Card tone={level}>
        <Icon name={icon} size="xl" tone={level} />
        <View style={styles.texts}>
          <AppText variant="overline" tone={level}>{`${levelLabel} · ${rank}`}</AppText>
          <AppText role="heading" variant="title" tone={level}>
            {title}
          </AppText>
          <AppText tone={level}>{validity}</AppText>
        </View>
      </Card>
      <Section title={t('alerts.warning.meaningTitle')}>
        <AppText variant="bodyLarge">{t(`alerts.warning.meaning.${kind}.${level}`)}</AppText>
        {kind === 'forestFire' && (
          <Notice icon="forest" message={t('alerts.warning.forestAccess')} />
        )}
      </Section>
      <WarningOutlook warnings={warnings.filter(other => other.kind === kind)} />
      <View accessible>
        <AppText variant="secondary">
          {t('alerts.warning.source', { source: t(`vocabulary.warningSource.${warning.source}`) })}
        </AppText>
        <AppText variant="secondary">
          {t('alerts.warning.issued', {
            time: formatters.formatTimePhrase('at', warning.issuedAt),
          })}
        </AppText>
      </View>
    </AlertScreen>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
