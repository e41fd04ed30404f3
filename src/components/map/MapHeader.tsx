import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFreshness } from '../../hooks/useSituation';
import { useRootNavigation } from '../../navigation/routes';
import { shadow, size, spacing, useTheme } from '../../theme';
import { AppText, Badge, BadgeRow, Card, ExerciseBadge, Icon, Touchable } from '../common';
import { isLongName } from '../municipalities/isLongName';

function FreshnessBadge({ municipalityId }: { municipalityId: string }): ReactElement {
  const { t } = useTranslation();
  const { isOnline, isLoading, isStale } = useFreshness(municipalityId);
  if (!isOnline) {
    return <Badge icon="cloud-off-outline" label={t('common.offline')} />;
  }
  if (isLoading) {
    return <Badge icon="sync" label={t('map.status.updating')} />;
  }
  if (isStale) {
    return <Badge icon="clock-alert-outline" label={t('map.status.stale')} />;
  }
  return <Badge icon="access-point" tone="success" label={t('map.status.live')} />;
}

interface MapHeaderProps {
  municipalityId: string;
  name: string;
  isExercise: boolean;
}

export function MapHeader({ municipalityId, name, isExercise }: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useRootNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('map.changeMunicipality', { municipality: name })}
        onPress={() => navigation.navigate('MunicipalityPicker')}
        style={[
          styles.picker,
          !isLargeText && styles.besideBadge,
          isLongName(name) && styles.longName,
        ]}
      >
        <AppText variant={isLargeText ? 'barTitle' : 'label'}>{name}</AppText>
        <Icon name="chevron-down" color="primary" />
      </Touchable>
      <View style={styles.badges}>
        <BadgeRow>
          {isExercise && <ExerciseBadge />}
          <FreshnessBadge municipalityId={municipalityId} />
        </BadgeRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    marginHorizontal: spacing.lg,
    paddingVertical: 0,
    boxShadow: shadow.floating,
  },
  picker: {
    maxWidth: '100%',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  // The name wraps before the badge does, so that the card keeps its height as the badge changes.
  besideBadge: { flexBasis: '42%', flexGrow: 1 },
  longName: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
  badges: { maxWidth: '100%', paddingVertical: spacing.sm },
});
