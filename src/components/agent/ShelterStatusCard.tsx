import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Shelter, ShelterStatus } from '../../api/schema';
import { putShelterStatus } from '../../api/staffShelters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { Card, ExerciseBadge, FieldError, ListRow, SegmentedControl } from '../common';
import { MARKER_ICONS } from '../map/markers';
import { useStaffAction } from './useStaffAction';

const STATUSES = ['open', 'full', 'closed'] as const;

const STATUS_TONES = { open: 'success', full: 'warning', closed: 'neutral' } as const;

export function ShelterStatusCard({ shelter }: { shelter: Shelter }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { agent, snapshots } = useRuntime();
  const { isPending, error, runAction } = useStaffAction();
  const { id, municipalityId, status, isExercise } = shelter;

  function saveStatus(newStatus: ShelterStatus): void {
    runAction(async () => {
      await agent.sendRequest(client => putShelterStatus(client, id, newStatus));
      await snapshots.refreshMunicipality(municipalityId);
    });
  }

  return (
    <Card aria-busy={isPending}>
      <ListRow
        title={shelter.name}
        subtitle={shelter.address}
        icon={MARKER_ICONS.shelter}
        iconTone={STATUS_TONES[status]}
        trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        style={styles.row}
      >
        {isExercise && <ExerciseBadge />}
      </ListRow>
      <SegmentedControl
        label={shelter.name}
        options={STATUSES.map(value => ({ value, label: t(`vocabulary.shelterStatus.${value}`) }))}
        value={status}
        onChange={saveStatus}
      />
      {error ? <FieldError message={error} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
