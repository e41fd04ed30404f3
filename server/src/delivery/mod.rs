//! Carries a committed change to the snapshots and streams of every replica.

mod channel;
mod device_streams;
mod listener;
mod refresh;
mod state;

use crate::error::AppResult;
use crate::jobs::Job;
use crate::state::AppState;
use refresh::{RefreshScope, refresh_snapshots, reload_connected_devices};

pub use channel::{Heartbeat, StreamMessage, Subscription};
pub use listener::{announce_device_change, announce_snapshot_change};
pub use refresh::{commit_and_refresh, confirm_device_snapshots, refresh_after_commit};
pub use state::AlertState;

/// Runs once, before the server listens, so that no request finds an empty cache.
pub async fn start(state: &AppState) -> AppResult<()> {
    // Listening first leaves no gap in which a change is neither loaded nor announced.
    let listener = listener::connect_listener(state).await?;
    refresh_snapshots(state, RefreshScope::All).await?;
    let state = state.clone();
    tokio::spawn(async move {
        let task = listener::run_listener(state.clone(), listener);
        state.shutdown.run_until_cancelled(task).await;
        state.alerts.close_streams();
    });
    Ok(())
}

pub fn jobs() -> Vec<Job> {
    vec![
        // These two deliver what a lost NOTIFY did not.
        Job::new("confirm_snapshots", "*/5 * * * * *", |state| async move {
            refresh_snapshots(&state, RefreshScope::Changed).await
        }),
        Job::new(
            "reload_connected_devices",
            "12,42 * * * * *",
            |state| async move { reload_connected_devices(&state).await },
        ),
        // Closed events and accepted reports expire without a change of revision.
        Job::new("rebuild_snapshots", "2 * * * * *", |state| async move {
            refresh_snapshots(&state, RefreshScope::All).await
        }),
        Job::new("send_heartbeats", "1,21,41 * * * * *", |state| async move {
            state.alerts.send_heartbeats()
        }),
    ]
}
