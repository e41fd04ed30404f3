//! The staff's list of reports.

use entity::reports::report::{self, Column};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, QueryTrait, Select,
};
use uuid::Uuid;

use super::nearby::PendingPositions;
use super::types::{ReportFilter, StaffReport, StaffReportPage};
use crate::common::pagination::{Cursor, Page, PageRequest, fetch_page};
use crate::error::AppResult;

pub async fn list_reports(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    filter: &ReportFilter,
    page_request: &PageRequest<Uuid>,
) -> AppResult<StaffReportPage> {
    let select = select_reports(municipality_id, filter);
    let page = fetch_report_page(db, select.clone(), page_request).await?;
    let positions = PendingPositions::load(db, municipality_id).await?;
    let rows = page.items.into_iter();
    Ok(StaffReportPage {
        items: rows.map(|row| StaffReport::new(row, &positions)).collect(),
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
    let positions = PendingPositions::load(db, &row.municipality_id).await?;
    Ok(StaffReport::new(row, &positions))
}
