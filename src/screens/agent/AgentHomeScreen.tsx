import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Event, Shelter, StaffReport } from '../../api/schema';
import { useAgentScope } from '../../components/agent/AgentScope';
import { CrisisStatusBar } from '../../components/agent/CrisisStatusBar';
import { DraftNotices } from '../../components/agent/DraftNotices';
import { OutcomeNotice } from '../../components/agent/OutcomeNotice';
import { PendingReportCard } from '../../components/agent/PendingReportCard';
import { ShelterStatusCard } from '../../components/agent/ShelterStatusCard';
import { SignOutButton } from '../../components/agent/SignOutButton';
import { StaffEventCard } from '../../components/agent/StaffEventCard';
import { useStaffAction } from '../../components/agent/useStaffAction';
import {
  Button,
  ConnectionNotice,
  FieldError,
  Header,
  ListScreen,
  Notice,
  SegmentedControl,
} from '../../components/common';
import { usePolling } from '../../hooks/usePolling';
import { useRuntime } from '../../hooks/useRuntime';
import { useAlerts } from '../../hooks/useSituation';
import { useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import type { AgentScreenProps, AgentTab } from '../../navigation/agentRoutes';
import { canPublishEvents } from '../../services/agent/permissions';
import { spacing } from '../../theme';
import { AgentTabPlaceholder } from './AgentTabPlaceholder';

type Row = StaffReport | Event | Shelter;

export function AgentHomeScreen({
  navigation,
  route,
}: AgentScreenProps<'AgentHome'>): ReactElement {
  const { tab, outcome } = route.params;
  const { t } = useTranslation();
  const { formatNumber, localize } = useFormatters();
  const { agent, snapshots } = useRuntime();
  const { role, municipalityId, municipalityName } = useAgentScope();
  const alerts = useAlerts(municipalityId);
  const queue = useAppSelector(state => state.agent.pendingReports[municipalityId]);
  const paging = useStaffAction();
  const { hasFailed, refresh } = usePolling(
    useCallback(
      () =>
        Promise.all([
          agent.reviewQueue.refreshReports(municipalityId),
          snapshots.refreshMunicipality(municipalityId),
        ]),
      [agent, snapshots, municipalityId],
    ),
  );

  // An earlier "Event published" must not seem to confirm the next draft.
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ outcome: undefined })),
    [navigation],
  );

  const events = [...alerts.openEvents, ...alerts.endedEvents];
  const rows: Row[] = { reports: queue?.items ?? [], events, shelters: alerts.shelters }[tab];
  const canPublish = canPublishEvents(role, alerts);
  const hasNextPage = tab === 'reports' && Boolean(queue?.nextCursor);
  const loadNextPage = (): void =>
    paging.runAction(() => agent.reviewQueue.loadNextPage(municipalityId));

  function createTabOption(value: AgentTab, count = 0): { value: AgentTab; label: string } {
    const name = t(`agent.tabs.${value}`);
    return { value, label: count > 0 ? `${name} (${formatNumber(count)})` : name };
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    if ('themeId' in item) {
      return <PendingReportCard report={item} />;
    }
    if ('address' in item) {
      return <ShelterStatusCard shelter={item} />;
    }
    const openUpdate = (): void => navigation.navigate('EventUpdate', { eventId: item.id });
    return (
      <StaffEventCard event={item} onPress={item.status === 'open' ? openUpdate : undefined} />
    );
  }

  return (
    <ListScreen
      testID="agent-list"
      header={<Header title={localize(municipalityName)} actions={<SignOutButton />} />}
      footer={
        canPublish && (
          <Button
            icon="plus"
            label={t('agent.events.create')}
            onPress={() => navigation.navigate('EventEditor')}
          />
        )
      }
      onRefresh={refresh}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={renderRow}
      onEndReached={hasNextPage && !paging.error ? loadNextPage : undefined}
      ListHeaderComponentStyle={styles.stack}
      ListHeaderComponent={
        <>
          <CrisisStatusBar />
          <DraftNotices events={events} />
          <SegmentedControl
            label={t('agent.title')}
            optionRole="tab"
            options={[
              createTabOption('reports', queue?.totalCount),
              createTabOption('events', alerts.openEvents.length),
              createTabOption('shelters'),
            ]}
            value={tab}
            onChange={value => navigation.replaceParams({ tab: value })}
          />
          {outcome && <OutcomeNotice outcome={outcome} />}
          {hasFailed && rows.length > 0 && <ConnectionNotice onRetry={refresh} />}
          {tab === 'events' && !canPublish && (
            <Notice icon="lock-outline" message={t('agent.errors.crisisRequired')} />
          )}
        </>
      }
      ListEmptyComponent={
        <AgentTabPlaceholder
          tab={tab}
          queueStatus={{ isLoading: queue === undefined || hasNextPage, hasFailed }}
          onRetry={() => void refresh()}
        />
      }
      ListFooterComponentStyle={styles.stack}
      ListFooterComponent={
        hasNextPage ? (
          <>
            {paging.error ? <FieldError message={paging.error} /> : null}
            <Button
              variant="text"
              label={t('agent.queue.loadMore')}
              isLoading={paging.isPending}
              onPress={loadNextPage}
            />
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
