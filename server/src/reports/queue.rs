//! The staff's list of reports.

use std::collections::HashMap;

use entity::reports::report::{self, Column};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, PaginatorTrait, QueryFilter,
    QueryTrait, Select,
};
use uuid::Uuid;

use super::types::{ReportFilter, StaffReport, StaffReportPage};
use crate::common::pagination::{Cursor, Page, PageRequest, fetch_page};
use crate::database::build_statement;
use crate::error::AppResult;

const NEARBY_RADIUS_METERS: f64 = 200.0;
const METERS_PER_DEGREE_OF_LATITUDE: f64 = 111_195.0;

/// `$2` is the radius in degrees of latitude. The range on `lat` uses `report_nearby_index`, and at
/// this distance a flat projection is accurate to a centimetre.
const SELECT_NEARBY_COUNTS: &str = "
    SELECT origin.id, (
        SELECT count(*) FROM report AS other
        WHERE other.status = 'pending'
            AND other.municipality_id = origin.municipality_id
            AND other.theme_id = origin.theme_id
            AND other.lat BETWEEN origin.lat - $2 AND origin.lat + $2
            AND point(other.lat - origin.lat, (other.lng - origin.lng) * cos(radians(origin.lat)))
                <-> point(0, 0) <= $2
            AND other.id <> origin.id
    ) AS nearby_count
    FROM report AS origin WHERE origin.id = ANY($1)";

#[derive(FromQueryResult)]
struct NearbyCount {
    id: Uuid,
    nearby_count: i64,
}

pub async fn list_reports(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    filter: &ReportFilter,
    page_request: &PageRequest<Uuid>,
) -> AppResult<StaffReportPage> {
    let select = select_reports(municipality_id, filter);
    let page = fetch_report_page(db, select.clone(), page_request).await?;
    Ok(StaffReportPage {
        items: build_staff_reports(db, page.items).await?,
        next_cursor: page.next_cursor.map(|cursor| cursor.to_string()),
        total_count: select.count(db).await?,
    })
}

pub fn select_reports(municipality_id: &str, filter: &ReportFilter) -> Select<report::Entity> {
    report::Entity::find()
        .filter(Column::MunicipalityId.eq(municipality_id))
        .apply_if(filter.status, |select, status| {
            select.filter(Column::Status.eq(status))
        })
        .apply_if(filter.theme_id, |select, theme_id| {
            select.filter(Column::ThemeId.eq(theme_id))
        })
        .apply_if(filter.from, |select, from| {
            select.filter(Column::ReceivedAt.gte(from.0))
        })
        .apply_if(filter.to, |select, to| {
            select.filter(Column::ReceivedAt.lt(to.0))
        })
}

pub async fn fetch_report_page(
    db: &impl ConnectionTrait,
    select: Select<report::Entity>,
    page_request: &PageRequest<Uuid>,
) -> AppResult<Page<report::Model, Uuid>> {
    let sort_columns = (Column::ReceivedAt, Column::Id);
    fetch_page(db, select, sort_columns, page_request, |row| Cursor {
        time: row.received_at,
        id: row.id,
    })
    .await
}

pub async fn build_staff_report(
    db: &impl ConnectionTrait,
    row: report::Model,
) -> AppResult<StaffReport> {
    Ok(build_staff_reports(db, vec![row]).await?.remove(0))
}

async fn build_staff_reports(
    db: &impl ConnectionTrait,
    rows: Vec<report::Model>,
) -> AppResult<Vec<StaffReport>> {
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let radius = NEARBY_RADIUS_METERS / METERS_PER_DEGREE_OF_LATITUDE;
    let statement = build_statement(SELECT_NEARBY_COUNTS, [ids.into(), radius.into()]);
    let counts = NearbyCount::find_by_statement(statement).all(db).await?;
    let counts: HashMap<_, _> = counts
        .into_iter()
        .map(|row| (row.id, row.nearby_count))
        .collect();
    let reports = rows.into_iter().map(|row| {
        let nearby_count = counts.get(&row.id).copied().unwrap_or_default();
        StaffReport::new(row, nearby_count)
    });
    Ok(reports.collect())
}
