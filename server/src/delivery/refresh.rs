//! Brings the memory of this replica up to date with PostgreSQL.

use std::collections::HashSet;
use std::sync::Arc;
use std::sync::atomic::Ordering;
use std::time::{Duration, Instant};

use chrono::Utc;
use entity::alerts::device;
use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::devices::AuthenticatedDevice;
use crate::error::{AppError, AppResult};
use crate::snapshots::{SnapshotSet, load_snapshots};
use crate::state::AppState;

/// Bounds how long a dead connection can block the refreshes that follow.
const DATABASE_TIMEOUT: Duration = Duration::from_secs(10);
pub const DEVICE_BATCH_SIZE: usize = 1000;

#[derive(Clone, Copy)]
pub enum RefreshScope {
    /// Rebuilds the snapshots that are out of date, and confirms the others.
    Changed,
    All,
}

/// Commits a transaction that called `record_change`.
pub async fn commit_and_refresh(
    state: &AppState,
    transaction: DatabaseTransaction,
) -> AppResult<()> {
    transaction.commit().await?;
    refresh_after_commit(state).await;
    Ok(())
}

/// Makes a committed change visible on this replica before the response is sent. A failure does not
/// fail the request, because the change is durable and the next refresh delivers it.
pub async fn refresh_after_commit(state: &AppState) {
    if let Err(error) = run_with_timeout(refresh_snapshots(state, RefreshScope::Changed)).await {
        tracing::warn!(%error, "snapshot refresh failed after a commit");
    }
}

/// Returns snapshots that are at least as recent as the query that authenticated `device`.
///
/// The app cancels a notification that is absent from a list. Without this check, a replica that
/// missed a NOTIFY would cancel an alert that another replica has just delivered.
pub async fn confirm_device_snapshots(
    state: &AppState,
    device: &AuthenticatedDevice,
) -> AppResult<Arc<SnapshotSet>> {
    let snapshots = state.alerts.get_snapshots()?;
    let now = Utc::now();
    let get_current_revision = |municipality_id| {
        let entry = snapshots.entries.get(municipality_id)?;
        (!entry.has_warning_transition(now)).then_some(entry.snapshot.revision)
    };
    let municipality_ids = device.registration.municipality_ids.iter();
    let revision_sum: Option<i64> = municipality_ids.map(get_current_revision).sum();
    if revision_sum.is_some_and(|sum| sum >= device.snapshot_revision_sum) {
        return Ok(snapshots);
    }
    // Boxed because this future is large, and nearly every connection returns above.
    Box::pin(run_with_timeout(refresh_snapshots(
        state,
        RefreshScope::Changed,
    )))
    .await?;
    state.alerts.get_snapshots()
}

/// On success, every change committed before the call is served and has been broadcast.
pub async fn refresh_snapshots(state: &AppState, scope: RefreshScope) -> AppResult<()> {
    let alerts = &state.alerts;
    let requested_at = Instant::now();
    let mut last_started_at = alerts.refresh_lock.lock().await;
    let previous = match scope {
        // Concurrent callers share the first refresh that starts after their request.
        RefreshScope::Changed if *last_started_at > Some(requested_at) => return Ok(()),
        RefreshScope::Changed => alerts.get_snapshots().ok(),
        RefreshScope::All => None,
    };

    let started_at = Instant::now();
    let result = run_with_timeout(load_snapshots(state, previous.as_deref())).await;
    alerts
        .is_last_refresh_successful
        .store(result.is_ok(), Ordering::Relaxed);
    alerts.publish_snapshots(result?)?;
    *last_started_at = Some(started_at);
    Ok(())
}

pub async fn reload_connected_devices(state: &AppState) -> AppResult<()> {
    let device_ids = state.alerts.lock_streams().devices.list_ids();
    reload_devices(state, &device_ids).await
}

/// Retargets the streams of `device_ids`, and ends those whose device was deleted.
pub async fn reload_devices(state: &AppState, device_ids: &[Uuid]) -> AppResult<()> {
    for batch in device_ids.chunks(DEVICE_BATCH_SIZE) {
        let query = device::Entity::find().filter(device::Column::Id.eq_any(batch.to_vec()));
        let mut deleted_ids: HashSet<_> = batch.iter().copied().collect();
        for device in run_with_timeout(query.all(&state.db)).await? {
            deleted_ids.remove(&device.id);
            state.devices.record_contact(&device);
            state.alerts.retarget_device(&device)?;
        }
        for device_id in deleted_ids {
            state.alerts.disconnect_device(device_id);
        }
    }
    Ok(())
}

pub async fn run_with_timeout<T, E: Into<AppError>>(
    operation: impl Future<Output = Result<T, E>>,
) -> AppResult<T> {
    tokio::time::timeout(DATABASE_TIMEOUT, operation)
        .await
        .map_err(|_| AppError::unavailable("PostgreSQL did not answer within DATABASE_TIMEOUT"))?
        .map_err(Into::into)
}
