use chrono::{Months, Utc};
use entity::reports::{report, report_tombstone};
use sea_orm::{ColumnTrait, EntityTrait, FromQueryResult, QueryFilter};

use super::photos::remove_photos;
use crate::database::build_statement;
use crate::error::AppResult;
use crate::state::AppState;

/// Replicas that run the job at once take different batches.
const DELETE_EXPIRED_BATCH: &str = "
    DELETE FROM report
    WHERE id IN (SELECT id FROM report WHERE received_at < $1 LIMIT 2000 FOR UPDATE SKIP LOCKED)
    RETURNING *";

pub async fn delete_expired_reports(state: AppState) -> AppResult<()> {
    let cutoff = Utc::now() - Months::new(state.settings.report_retention_months);
    report_tombstone::Entity::delete_many()
        .filter(report_tombstone::Column::DeletedAt.lt(cutoff))
        .exec(&state.db)
        .await?;
    loop {
        let statement = build_statement(DELETE_EXPIRED_BATCH, [cutoff.into()]);
        let deleted_rows = report::Model::find_by_statement(statement)
            .all(&state.db)
            .await?;
        if deleted_rows.is_empty() {
            return Ok(());
        }
        let photo_ids: Vec<_> = deleted_rows.iter().filter_map(|row| row.photo_id).collect();
        remove_photos(&state, &photo_ids).await;
    }
}
