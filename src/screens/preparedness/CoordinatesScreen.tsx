import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  EmergencyCall,
  EmptyState,
  Header,
  Notice,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/common';
import { PositionReadout } from '../../components/preparedness/PositionReadout';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePermissions } from '../../hooks/usePermissions';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { usePosition } from '../../hooks/useSystem';
import { logUnexpectedError } from '../../services/logging';
import { size } from '../../theme';

function CoordinatesBody(): ReactElement {
  const { t } = useTranslation();
  const { location, platform } = useRuntime();
  const { locationMode, enableLocationMode } = usePermissions();
  const position = usePosition();
  const failure = useAppSelector(state => state.location.positionFailure);
  const [isRefreshing, refreshPosition] = usePendingAction(() => location.refreshPosition());
  const [isPositionFresh, setIsPositionFresh] = useState(false);

  // The stored position can be hours old, because the watch stops in the background.
  useEffect(() => {
    void location.refreshPosition().then(() => setIsPositionFresh(true));
  }, [location, locationMode]);

  if (position) {
    return (
      <>
        {!isPositionFresh && (
          <Notice
            tone="caution"
            icon="history"
            title={t('preparedness.coordinates.lastKnown')}
            message={t('preparedness.coordinates.locating')}
          />
        )}
        <PositionReadout position={position} />
        <Button
          variant="text"
          icon="refresh"
          label={t('preparedness.coordinates.refresh')}
          isLoading={isRefreshing}
          onPress={refreshPosition}
        />
      </>
    );
  }

  const reason = locationMode === 'off' ? 'permissionDenied' : failure;
  if (reason === null || isRefreshing) {
    return (
      <>
        <AppText color="textSecondary">{t('preparedness.coordinates.locating')}</AppText>
        <SkeletonGroup>
          <Skeleton height={size.illustration} />
        </SkeletonGroup>
      </>
    );
  }

  const fixes = {
    permissionDenied: () => void enableLocationMode('foreground').catch(logUnexpectedError),
    servicesDisabled: () =>
      void platform.links.openSystemSettings('locationServices').catch(logUnexpectedError),
    unavailable: refreshPosition,
  };
  const { title, message, fix } = t(`preparedness.coordinates.failure.${reason}`, {
    returnObjects: true,
  });
  return (
    <EmptyState
      icon="crosshairs-question"
      title={title}
      message={message}
      action={{ label: fix, onPress: fixes[reason] }}
    />
  );
}

export function CoordinatesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('preparedness.coordinates.title')} />}
      footer={<EmergencyCall />}
    >
      <CoordinatesBody />
    </Screen>
  );
}
