//! LISTEN and NOTIFY between replicas. A NOTIFY is only a wake-up: the receiver reads the tables.

use std::pin::pin;
use std::time::Duration;

use futures_util::{StreamExt, stream};
use sea_orm::ConnectionTrait;
use sea_orm::sqlx::postgres::{PgListener, PgNotification};
use uuid::Uuid;

use super::refresh::{
    DEVICE_BATCH_SIZE, RefreshScope, refresh_snapshots, reload_connected_devices, reload_devices,
    run_with_timeout,
};
use crate::database::build_statement;
use crate::error::AppResult;
use crate::state::AppState;

const SNAPSHOT_CHANNEL: &str = "snapshot_changed";
/// Its payload is the device id.
const DEVICE_CHANNEL: &str = "device_changed";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that a firewall dropped raises no error, so a silent one is replaced.
const IDLE_TIMEOUT: Duration = Duration::from_mins(2);

/// PostgreSQL delivers the NOTIFY when `transaction` commits, and drops it on a rollback.
pub async fn announce_snapshot_change(transaction: &impl ConnectionTrait) -> AppResult<()> {
    send_notify(transaction, SNAPSHOT_CHANNEL, "").await
}

pub async fn announce_device_change(db: &impl ConnectionTrait, device_id: Uuid) -> AppResult<()> {
    send_notify(db, DEVICE_CHANNEL, &device_id.to_string()).await
}

async fn send_notify(db: &impl ConnectionTrait, channel: &str, payload: &str) -> AppResult<()> {
    let statement = build_statement("SELECT pg_notify($1, $2)", [channel.into(), payload.into()]);
    db.execute_raw(statement).await?;
    Ok(())
}

/// Opens a connection outside the pool.
pub async fn connect_listener(state: &AppState) -> AppResult<PgListener> {
    let mut listener = run_with_timeout(PgListener::connect(&state.settings.database_url)).await?;
    listener.eager_reconnect(false);
    run_with_timeout(listener.listen_all([SNAPSHOT_CHANNEL, DEVICE_CHANNEL])).await?;
    Ok(listener)
}

/// Never returns: the caller cancels it on shutdown.
pub async fn run_listener(state: AppState, listener: PgListener) {
    let mut result = handle_messages(&state, listener).await;
    loop {
        if let Err(error) = result {
            tracing::warn!(%error, "the change listener failed; reconnecting");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
        result = reconnect_listener(&state).await;
    }
}

async fn reconnect_listener(state: &AppState) -> AppResult<()> {
    let listener = connect_listener(state).await?;
    reload_connected_devices(state).await?;
    refresh_snapshots(state, RefreshScope::Changed).await?;
    handle_messages(state, listener).await
}

/// Returns when the connection is lost or idle. Messages that queue up are handled as one batch,
/// so that a burst of registrations does not delay an alert behind it.
async fn handle_messages(state: &AppState, listener: PgListener) -> AppResult<()> {
    let messages = stream::unfold(listener, receive_message);
    let mut batches = pin!(messages.ready_chunks(DEVICE_BATCH_SIZE));
    while let Some(batch) = batches.next().await {
        // Devices come first, so that one that has just left a municipality misses its next alert.
        reload_devices(state, &list_connected_ids(state, &batch)).await?;
        if batch
            .iter()
            .any(|message| message.channel() == SNAPSHOT_CHANNEL)
        {
            refresh_snapshots(state, RefreshScope::Changed).await?;
        }
    }
    Ok(())
}

async fn receive_message(mut listener: PgListener) -> Option<(PgNotification, PgListener)> {
    match tokio::time::timeout(IDLE_TIMEOUT, listener.try_recv()).await {
        Ok(Ok(Some(message))) => Some((message, listener)),
        _ => None,
    }
}

/// Returns the devices named in `batch` whose stream this replica holds.
fn list_connected_ids(state: &AppState, batch: &[PgNotification]) -> Vec<Uuid> {
    let streams = state.alerts.lock_streams();
    batch
        .iter()
        .filter(|message| message.channel() == DEVICE_CHANNEL)
        .filter_map(|message| message.payload().parse().ok())
        .filter(|&device_id| streams.devices.contains(device_id))
        .collect()
}
