//! The transaction's side of a change: lock, increment the revision, wake the replicas.

use entity::territory::municipality::{Column, Entity, Model};
use sea_orm::sea_query::{ExprTrait, LockType};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect};

use crate::delivery::announce_snapshot_change;
use crate::error::{AppError, AppResult};

/// Makes every replica rebuild the snapshots of `municipality_ids` once `transaction` commits.
pub async fn record_change(
    transaction: &impl ConnectionTrait,
    municipality_ids: &[impl AsRef<str>],
) -> AppResult<()> {
    let municipalities = lock_municipalities(transaction, municipality_ids).await?;
    let locked_ids: Vec<_> = municipalities.into_iter().map(|row| row.id).collect();
    Entity::update_many()
        .col_expr(Column::Revision, Column::Revision.into_expr().add(1))
        .filter(Column::Id.eq_any(locked_ids))
        .exec(transaction)
        .await?;
    announce_snapshot_change(transaction).await
}

/// Serializes the changes to these municipalities until `transaction` ends, and returns those that
/// exist. Locks are taken in id order, which prevents a deadlock between two such transactions.
pub async fn lock_municipalities(
    transaction: &impl ConnectionTrait,
    municipality_ids: &[impl AsRef<str>],
) -> AppResult<Vec<Model>> {
    let ids: Vec<_> = municipality_ids
        .iter()
        .map(|id| id.as_ref().to_owned())
        .collect();
    // Unlike FOR UPDATE, this does not block the insertion of rows that reference a municipality.
    let query = Entity::find()
        .filter(Column::Id.eq_any(ids))
        .order_by_asc(Column::Id)
        .lock(LockType::NoKeyUpdate);
    Ok(query.all(transaction).await?)
}

pub async fn lock_municipality(
    transaction: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<Model> {
    lock_municipalities(transaction, &[municipality_id])
        .await?
        .pop()
        .ok_or_else(|| AppError::not_found("municipality"))
}
