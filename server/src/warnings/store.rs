//! Reads and writes warnings, for the staff routes and the bulletin importer alike.

use std::cmp::Reverse;
use std::collections::{BTreeMap, HashSet};

use chrono::{DateTime, Utc};
use entity::alerts::warning::{Column, Entity, Model};
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter, QueryTrait, Select,
};
use uuid::Uuid;

use crate::common::timestamp::get_current_time;
use crate::error::AppResult;
use crate::notifications::{SentNotification, apply_warning_rules};
use crate::snapshots::record_change;

const MUTABLE_COLUMNS: [Column; 7] = [
    Column::MunicipalityIds,
    Column::Level,
    Column::ValidFrom,
    Column::ValidTo,
    Column::IssuedAt,
    Column::WithdrawnAt,
    Column::Version,
];

/// Inserts or replaces `warnings`, records the change and applies the notification rules. Setting
/// `withdrawn_at` withdraws a warning. The caller has locked the municipalities, and writes the
/// audit log.
pub async fn save_warnings(
    transaction: &impl ConnectionTrait,
    warnings: Vec<Model>,
) -> AppResult<Vec<SentNotification>> {
    if warnings.is_empty() {
        return Ok(Vec::new());
    }
    let series_ids: Vec<_> = warnings.iter().map(|warning| warning.series_id).collect();
    let series_query =
        select_unexpired(get_current_time()).filter(Column::SeriesId.eq_any(series_ids));

    let previous_warnings = series_query.clone().all(transaction).await?;
    Entity::insert_many(warnings.into_iter().map(Model::into_active_model))
        .on_conflict(
            OnConflict::column(Column::Id)
                .update_columns(MUTABLE_COLUMNS)
                .to_owned(),
        )
        .exec_without_returning(transaction)
        .await?;
    let current_warnings = series_query.all(transaction).await?;

    let mut municipality_ids = HashSet::new();
    for warning in previous_warnings.iter().chain(&current_warnings) {
        municipality_ids.extend(&warning.municipality_ids);
    }
    record_change(transaction, &Vec::<&String>::from_iter(municipality_ids)).await?;
    apply_warning_rules(transaction, &previous_warnings, &current_warnings).await
}

/// Lists current and upcoming warnings, the highest level first. `None` means all municipalities.
pub async fn list_unexpired_warnings(
    db: &impl ConnectionTrait,
    municipality_ids: Option<&[String]>,
    now: DateTime<Utc>,
) -> AppResult<Vec<Model>> {
    let query = select_unexpired(now).apply_if(municipality_ids, |query, ids| {
        query.filter(Column::MunicipalityIds.array_overlap(ids.to_vec()))
    });
    let mut warnings = query.all(db).await?;
    warnings.sort_by_key(get_sort_key);
    Ok(warnings)
}

/// Maps each series id to its warning of the highest level, the earliest one in a tie.
pub fn find_highest_by_series<'a>(
    warnings: impl IntoIterator<Item = &'a Model>,
) -> BTreeMap<Uuid, &'a Model> {
    let mut highest_by_series = BTreeMap::new();
    for warning in warnings {
        let highest = highest_by_series
            .entry(warning.series_id)
            .or_insert(warning);
        if get_sort_key(warning) < get_sort_key(highest) {
            *highest = warning;
        }
    }
    highest_by_series
}

fn select_unexpired(now: DateTime<Utc>) -> Select<Entity> {
    Entity::find()
        .filter(Column::WithdrawnAt.is_null())
        .filter(Column::ValidTo.gt(now))
}

fn get_sort_key(warning: &Model) -> impl Ord + use<> {
    (
        Reverse(warning.level),
        warning.valid_from,
        warning.hazard,
        warning.id,
    )
}
