import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ConfirmationSheet,
  ConnectionNotice,
  EmptyState,
  Header,
  ListScreen,
  Notice,
} from '../../components/common';
import { OwnReportCard } from '../../components/reports/OwnReportCard';
import { usePolling } from '../../hooks/usePolling';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectHasDraftContent, selectOwnReports } from '../../store/reportSelectors';
import { reportDeleted } from '../../store/slices/reportsSlice';
import { spacing } from '../../theme';

export function MyReportsScreen({ navigation }: RootScreenProps<'MyReports'>): ReactElement {
  const { t } = useTranslation();
  const { queue } = useRuntime().reports;
  const dispatch = useAppDispatch();
  const reports = useAppSelector(selectOwnReports);
  const hasDraft = useAppSelector(selectHasDraftContent);
  const { hasFailed, refresh } = usePolling(useCallback(() => queue.refreshStatuses(), [queue]));
  const isStale = useAppSelector(state => hasFailed && state.reports.sent.length > 0);
  const refreshedAt = useAppSelector(state => (isStale ? state.reports.refreshedAt : null));
  const [deletingId, setDeletingId] = useState<string | null>(null);

  function confirmDeletion(): void {
    if (deletingId !== null) {
      dispatch(reportDeleted(deletingId));
    }
    setDeletingId(null);
  }

  const notices = (
    <>
      {isStale && <ConnectionNotice updatedAt={refreshedAt} onRetry={refresh} />}
      {hasDraft && (
        <Notice
          icon="pencil-outline"
          title={t('reports.draft.unsent')}
          message={t('reports.draft.resume')}
          onPress={() => navigation.navigate('Report')}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        header={<Header title={t('reports.list.title')} />}
        onRefresh={refresh}
        data={reports}
        keyExtractor={report => report.id}
        renderItem={({ item }) => <OwnReportCard report={item} onDelete={setDeletingId} />}
        ListHeaderComponent={isStale || hasDraft ? notices : null}
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
            action={{
              label: t('reports.list.openMap'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
      <ConfirmationSheet
        isVisible={deletingId !== null}
        title={t('reports.list.deleteTitle')}
        message={t('reports.list.deleteMessage')}
        confirmLabel={t('reports.list.delete')}
        confirmIcon="trash-can-outline"
        onConfirm={confirmDeletion}
        onCancel={() => setDeletingId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md } });
