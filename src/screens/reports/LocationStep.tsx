import { type ReactElement, useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Icon, ListGroup, ListRow } from '../../components/common';
import { FormTitle } from '../../components/forms/FormTitle';
import { PinMap } from '../../components/forms/PinMap';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBoundary, useCurrentMunicipality } from '../../hooks/useMunicipality';
import { usePosition } from '../../hooks/useSystem';
import { joinLabels } from '../../i18n/formatText';
import { findInteriorPoint } from '../../services/rules/interiorPoint';
import { createStyles, useTheme } from '../../theme';
import { LandmarkSheet } from './LandmarkSheet';
import type { ReportFormValues } from './reportFormValues';
import { usePinStatus } from './usePinStatus';

const MAX_PRECISE_ACCURACY_METERS = 200;

const STATUS_ROWS = {
  missing: { icon: 'map-marker-question', color: 'textSecondary', message: 'reports.pin.required' },
  outsideCoveredArea: {
    icon: 'close-circle',
    color: 'danger',
    message: 'reports.failure.outsideCoveredArea',
  },
  reportingDisabled: {
    icon: 'close-circle',
    color: 'danger',
    message: 'reports.failure.reportingDisabled',
  },
  unverified: {
    icon: 'help-circle',
    color: 'textSecondary',
    message: 'reports.location.unverified',
  },
  open: { icon: 'check-circle', color: 'success', message: 'reports.location.open' },
} as const;

export function LocationStep(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { getValues, setValue } = useFormContext<ReportFormValues>();
  const current = useCurrentMunicipality();
  const position = usePosition();
  const [isLandmarkSheetVisible, setIsLandmarkSheetVisible] = useState(false);

  const location = useWatch<ReportFormValues, 'location'>({ name: 'location' });
  const pin = usePinStatus(location);
  const isValid = pin.status === 'open' || pin.status === 'unverified';
  const { field, fieldState } = useController<ReportFormValues, 'location'>({
    name: 'location',
    rules: { validate: () => isValid },
  });
  const hasError = fieldState.invalid && !isValid;
  const municipalityId = pin.municipalityId ?? current.municipalityId;
  const boundary = useBoundary(municipalityId);

  const row = STATUS_ROWS[pin.status];
  const title =
    pin.municipalityName ?? t(location ? 'reports.location.outside' : 'reports.location.missing');
  const statusLabel = joinLabels(title, t(row.message));
  useAnnouncement(hasError ? t(row.message) : statusLabel);

  const defaultPosition = location === null && !current.isOutsideArea ? position : null;
  useEffect(() => {
    if (defaultPosition) {
      setValue('location', { lat: defaultPosition.lat, lng: defaultPosition.lng });
    }
  }, [defaultPosition, setValue]);

  function applyLandmark(landmark: string): void {
    if (boundary && pin.municipalityId === null) {
      field.onChange(findInteriorPoint(boundary));
    }
    setValue('note', `${t('reports.landmark.noteLine', { landmark })}\n${getValues('note')}`);
  }

  const isApproximate = (position?.accuracyMeters ?? 0) > MAX_PRECISE_ACCURACY_METERS;
  return (
    <>
      <FormTitle
        title={t('reports.location.title')}
        hint={t(isApproximate ? 'reports.location.approximateHint' : 'reports.location.hint')}
      />
      <PinMap
        // The pin is about to start at the position, which can be outside a manual choice.
        municipalityId={(defaultPosition && current.otherMunicipality?.id) ?? municipalityId}
        location={location}
        onChange={field.onChange}
      />
      <ListGroup style={hasError && styles.invalid}>
        <ListRow
          accessible
          role={hasError ? 'alert' : undefined}
          title={title}
          subtitle={t(row.message)}
          leading={!isLargeText && <Icon name={row.icon} color={hasError ? 'danger' : row.color} />}
        />
      </ListGroup>
      <Button
        variant="text"
        label={t('reports.landmark.open')}
        onPress={() => setIsLandmarkSheetVisible(true)}
      />
      <LandmarkSheet
        isVisible={isLandmarkSheetVisible}
        onSubmit={applyLandmark}
        onClose={() => setIsLandmarkSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({ invalid: { borderColor: colors.danger } }));
