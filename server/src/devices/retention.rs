use chrono::{Months, Utc};
use entity::alerts::device::{Column, Entity};
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::error::AppResult;
use crate::state::AppState;

/// Writes, in one statement, the contacts that this replica recorded since the last run.
pub async fn save_device_contacts(state: AppState) -> AppResult<()> {
    let device_ids = state.devices.take_contacted_ids();
    if !device_ids.is_empty() {
        Entity::update_many()
            .col_expr(Column::LastContactAt, Expr::current_timestamp())
            .filter(Column::Id.eq_any(device_ids))
            .exec(&state.db)
            .await?;
    }
    Ok(())
}

pub async fn delete_inactive_devices(state: AppState) -> AppResult<()> {
    save_device_contacts(state.clone()).await?;
    let cutoff = Utc::now() - Months::new(state.settings.device_retention_months);
    Entity::delete_many()
        .filter(Column::LastContactAt.lt(cutoff))
        .exec(&state.db)
        .await?;
    Ok(())
}
