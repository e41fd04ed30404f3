//! Carries a committed change to the snapshots and streams of every replica.

use sea_orm::ConnectionTrait;

use crate::error::AppResult;
use crate::state::AppState;

pub async fn announce_snapshot_change(transaction: &impl ConnectionTrait) -> AppResult<()> {
    transaction
        .execute_unprepared("NOTIFY snapshot_changed")
        .await?;
    Ok(())
}

pub async fn refresh_after_commit(_state: &AppState) {}
