mod alerts;
mod app;
mod cli;
mod client;
mod database;
mod device;
mod event_stream;
mod json;
mod process;
mod territory;

use std::time::Duration;

pub use alerts::*;
pub use app::*;
pub use cli::*;
pub use client::*;
pub use database::*;
pub use device::*;
pub use event_stream::*;
pub use json::*;
pub use process::*;
pub use territory::*;

/// Only bounds how long a failing test runs. No passing test depends on it.
pub const TEST_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

/// Polls `condition` until it is true, and panics after `TEST_TIMEOUT`.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(TEST_TIMEOUT, poll)
        .await
        .expect("the condition is still false after TEST_TIMEOUT");
}
