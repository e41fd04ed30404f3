use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use entity::reports::{ReportStatus, report};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, PaginatorTrait, QueryFilter,
};
use uuid::Uuid;

use super::types::PublicReport;
use crate::database::build_statement;
use crate::error::{AppError, AppResult};

/// Counted from the acceptance, so that a late review still puts the report on the map.
const PUBLIC_DURATION: TimeDelta = TimeDelta::hours(24);
const MAX_PUBLIC_REPORTS: i64 = 200;

/// An exercise's reports leave the snapshot when it ends, as its events and shelters close.
const SELECT_PUBLIC_REPORTS: &str = "
    SELECT newest.* FROM municipality
    CROSS JOIN LATERAL (
        SELECT * FROM report
        WHERE municipality_id = municipality.id AND status = 'accepted' AND reviewed_at > $2
            AND (municipality.is_exercise OR NOT report.is_exercise)
        ORDER BY received_at DESC, id DESC
        LIMIT $3
    ) AS newest
    WHERE municipality.id = ANY($1::text[])
    ORDER BY newest.received_at DESC, newest.id DESC";

const SELECT_PENDING_SUMMARIES: &str = "
    SELECT municipality_id, count(*) AS pending_count, max(received_at) AS last_received_at
    FROM report WHERE status = 'pending'
    GROUP BY municipality_id";

#[derive(FromQueryResult)]
pub struct PendingSummary {
    pub municipality_id: String,
    pub pending_count: i64,
    pub last_received_at: DateTime<Utc>,
}

pub async fn find_report(db: &impl ConnectionTrait, id: Uuid) -> AppResult<report::Model> {
    let report = report::Entity::find_by_id(id).one(db).await?;
    report.ok_or_else(|| AppError::not_found("report"))
}

/// Returns the reports of each municipality's snapshot, newest first.
pub async fn list_public_reports(
    db: &impl ConnectionTrait,
    municipality_ids: &[String],
    now: DateTime<Utc>,
) -> AppResult<HashMap<String, Vec<PublicReport>>> {
    let values = [
        municipality_ids.to_vec().into(),
        (now - PUBLIC_DURATION).into(),
        MAX_PUBLIC_REPORTS.into(),
    ];
    let statement = build_statement(SELECT_PUBLIC_REPORTS, values);
    let mut reports_by_municipality = HashMap::<_, Vec<_>>::new();
    for row in report::Model::find_by_statement(statement).all(db).await? {
        let reports = reports_by_municipality.entry(row.municipality_id.clone());
        reports.or_default().push(row.into());
    }
    Ok(reports_by_municipality)
}

pub async fn count_pending_reports(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<u64> {
    Ok(report::Entity::find()
        .filter(report::Column::MunicipalityId.eq(municipality_id))
        .filter(report::Column::Status.eq(ReportStatus::Pending))
        .count(db)
        .await?)
}

/// Returns one summary for each municipality that has a pending report.
pub async fn list_pending_summaries(db: &impl ConnectionTrait) -> AppResult<Vec<PendingSummary>> {
    let statement = build_statement(SELECT_PENDING_SUMMARIES, []);
    Ok(PendingSummary::find_by_statement(statement).all(db).await?)
}
