use chrono::{TimeDelta, Utc};
use entity::alerts::device;
use entity::alerts::stream_count::{Column, Entity, Model};
use sea_orm::sea_query::ExprTrait;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter,
    TransactionTrait,
};

use crate::error::AppResult;
use crate::state::AppState;

/// A replica that has not saved its counts for this long is considered stopped.
const STREAM_COUNT_LIFETIME: TimeDelta = TimeDelta::seconds(20);

/// Counts the devices that are in the municipality or follow it.
pub async fn count_registered_devices(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<u64> {
    let is_registered =
        device::Column::MunicipalityIds.array_contains([municipality_id.to_owned()]);
    Ok(device::Entity::find()
        .filter(is_registered)
        .count(db)
        .await?)
}

/// Adds the live count of this replica to the counts that the other replicas last saved.
pub async fn count_connected_devices(state: &AppState, municipality_id: &str) -> AppResult<i64> {
    let remote_rows = Entity::find()
        .filter(Column::MunicipalityId.eq(municipality_id))
        .filter(Column::ReplicaId.ne(state.replica_id))
        .filter(Column::ReportedAt.gt(Utc::now() - STREAM_COUNT_LIFETIME))
        .all(&state.db)
        .await?;
    let remote_count: i64 = remote_rows.iter().map(|row| row.device_count).sum();
    let local_counts = state.alerts.count_connected_devices();
    Ok(remote_count + local_counts.get(municipality_id).unwrap_or(&0))
}

/// Replaces the rows of this replica, and deletes those of stopped replicas.
pub async fn save_stream_counts(state: AppState) -> AppResult<()> {
    let (replica_id, reported_at) = (state.replica_id, Utc::now());
    let mut rows = Vec::new();
    for (municipality_id, device_count) in state.alerts.count_connected_devices() {
        let row = Model {
            replica_id,
            municipality_id,
            device_count,
            reported_at,
        };
        rows.push(row.into_active_model());
    }

    let transaction = state.db.begin().await?;
    let is_expired = Column::ReportedAt.lt(reported_at - STREAM_COUNT_LIFETIME);
    Entity::delete_many()
        .filter(Column::ReplicaId.eq(replica_id).or(is_expired))
        .exec(&transaction)
        .await?;
    Entity::insert_many(rows)
        .exec_without_returning(&transaction)
        .await?;
    Ok(transaction.commit().await?)
}
