//! The stored forecasts of each source.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use entity::alerts::WarningSource;
use entity::bulletins::department_forecast::{Column, Entity, Forecast, ForecastList, Model};
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter, QueryTrait,
};

use super::bulletin::get_department_code;
use super::types::BulletinSourceStatus;
use crate::common::timestamp::get_current_time;
use crate::error::AppResult;

const IMPORTED_SOURCES: [WarningSource; 2] =
    [WarningSource::Vigilance, WarningSource::ForestWeather];

/// Adds `new_forecasts` to the stored ones, and returns both together, by département code. A
/// forecast replaces the stored ones that have its issue time.
pub async fn merge_forecasts(
    transaction: &impl ConnectionTrait,
    source: WarningSource,
    new_forecasts: HashMap<String, Vec<Forecast>>,
    now: DateTime<Utc>,
) -> AppResult<HashMap<String, Vec<Forecast>>> {
    let mut merged_forecasts = new_forecasts;
    for row in Entity::find()
        .filter(Column::Source.eq(source))
        .all(transaction)
        .await?
    {
        if let Some(forecasts) = merged_forecasts.get_mut(&row.department_code) {
            let issue_times: HashSet<_> = forecasts
                .iter()
                .map(|forecast| forecast.issued_at)
                .collect();
            let stored_forecasts = row.forecasts.0.into_iter();
            forecasts.extend(stored_forecasts.filter(|stored| {
                stored.period.end > now && !issue_times.contains(&stored.issued_at)
            }));
        }
    }

    let rows: Vec<_> = merged_forecasts
        .iter()
        .filter_map(|(department_code, forecasts)| {
            build_row(source, department_code, forecasts, now)
        })
        .map(Model::into_active_model)
        .collect();
    let is_not_older = Expr::col(("excluded", Column::IssuedAt)).gte(Column::IssuedAt.into_expr());
    Entity::insert_many(rows)
        .on_conflict(
            OnConflict::columns([Column::Source, Column::DepartmentCode])
                .update_columns([Column::IssuedAt, Column::CoveredUntil, Column::Forecasts])
                .action_and_where(is_not_older)
                .to_owned(),
        )
        .exec_without_returning(transaction)
        .await?;
    Ok(merged_forecasts)
}

fn build_row(
    source: WarningSource,
    department_code: &str,
    forecasts: &[Forecast],
    now: DateTime<Utc>,
) -> Option<Model> {
    let unexpired_forecasts = forecasts
        .iter()
        .filter(|forecast| forecast.period.end > now);
    Some(Model {
        source,
        department_code: department_code.to_owned(),
        issued_at: forecasts.iter().map(|forecast| forecast.issued_at).max()?,
        covered_until: forecasts.iter().map(|forecast| forecast.period.end).max()?,
        forecasts: ForecastList(unexpired_forecasts.cloned().collect()),
    })
}

/// With no `municipality_id`, a source has the status of its least recently updated département.
pub async fn list_source_statuses(
    db: &impl ConnectionTrait,
    municipality_id: Option<&str>,
) -> AppResult<Vec<BulletinSourceStatus>> {
    let rows = Entity::find()
        .apply_if(municipality_id, |query, id| {
            query.filter(Column::DepartmentCode.eq(get_department_code(id)))
        })
        .all(db)
        .await?;
    let statuses = IMPORTED_SOURCES.map(|source| {
        let oldest_row = rows
            .iter()
            .filter(|row| row.source == source)
            .min_by_key(|row| row.issued_at);
        BulletinSourceStatus {
            source,
            issued_at: oldest_row.map(|row| row.issued_at),
            covered_until: oldest_row.map(|row| row.covered_until),
            is_lapsed: oldest_row.is_some_and(|row| row.covered_until <= get_current_time()),
        }
    });
    Ok(statuses.into())
}
