import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMunicipality } from '../../hooks/useMunicipality';
import { usePermissions } from '../../hooks/usePermissions';
import { useAppSelector } from '../../hooks/useStore';
import { formatDecimalDegrees, formatSexagesimalDegrees } from '../../i18n/formatCoordinate';
import { useFormatters } from '../../i18n/useFormatters';
import type { Position } from '../../platform/location';
import { usePlatform } from '../../platform/PlatformContext';
import { logUnexpectedError } from '../../services/logging';
import { spacing } from '../../theme';
import { AppText, Button, ListGroup, ListRow, Notice } from '../common';

/** `formatDistance` rounds to 10 m, and an accuracy must not read as 0 m. */
const MIN_ACCURACY_METERS = 10;

export function PositionReadout({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const { lang, localize, formatDistance } = useFormatters();
  const { links } = usePlatform();
  const { isApproximate } = usePermissions().locationPermission;
  const municipality = useMunicipality(
    useAppSelector(state => state.location.detectedMunicipalityId),
  );
  const accuracy = t('preparedness.coordinates.accuracy', {
    distance: formatDistance(Math.max(position.accuracyMeters, MIN_ACCURACY_METERS)),
  });
  const axes = [
    {
      degrees: position.lat,
      label: t(`preparedness.coordinates.${position.lat < 0 ? 'south' : 'north'}`),
    },
    {
      degrees: position.lng,
      label: t(`preparedness.coordinates.${position.lng < 0 ? 'west' : 'east'}`),
    },
  ];

  function sharePosition(): void {
    const title = t('preparedness.coordinates.title');
    const lines = axes.map(
      ({ degrees, label }) => `${label} ${formatDecimalDegrees(degrees, lang)}`,
    );
    links
      .share({ title, message: [title, ...lines, accuracy].join('\n') })
      .catch(logUnexpectedError);
  }

  return (
    <>
      {isApproximate && (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          title={t('preparedness.coordinates.approximate.title')}
          message={t('preparedness.coordinates.approximate.message')}
          action={{
            label: t('common.openSystemSettings'),
            onPress: () => void links.openSystemSettings('app').catch(logUnexpectedError),
          }}
        />
      )}
      <ListGroup>
        {axes.map(({ degrees, label }) => (
          <View key={label} accessible style={styles.axis}>
            <AppText variant="overline">{label}</AppText>
            <AppText variant="readout" selectable>
              {formatDecimalDegrees(degrees, lang)}
            </AppText>
            <AppText color="textSecondary">{formatSexagesimalDegrees(degrees)}</AppText>
          </View>
        ))}
        <ListRow
          icon="map-marker"
          iconTone="info"
          title={municipality ? localize(municipality.name) : t('municipalities.outsideArea')}
          subtitle={accuracy}
        />
      </ListGroup>
      <AppText color="textSecondary">{t('preparedness.coordinates.introduction')}</AppText>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('preparedness.coordinates.share')}
        onPress={sharePosition}
      />
    </>
  );
}

const styles = StyleSheet.create({ axis: { paddingVertical: spacing.lg } });
