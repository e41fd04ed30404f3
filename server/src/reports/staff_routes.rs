use axum::extract::State;
use axum::response::Response;
use entity::accounts::Role;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::find_report;
use super::queue::{self, build_staff_report};
use super::types::{
    ExportQuery, PageQuery, ReportFilter, ReviewRequest, StaffReport, StaffReportPage,
    WithdrawReportRequest,
};
use super::{export, review};
use crate::accounts::Staff;
use crate::common::pagination::PageRequest;
use crate::error::AppResult;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::territory::find_municipality;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_reports))
        .routes(routes!(export_reports))
        .routes(routes!(get_report))
        .routes(routes!(review_report))
        .routes(routes!(withdraw_report))
}

/// List a municipality's reports, newest received first
#[utoipa::path(
    get,
    path = "/staff/municipalities/{id}/reports",
    params(("id" = String, Path), ReportFilter, PageQuery),
    responses((status = OK, body = StaffReportPage))
)]
async fn list_reports(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(filter): Query<ReportFilter>,
    Query(page_query): Query<PageQuery>,
) -> AppResult<Json<StaffReportPage>> {
    staff.authorize(Role::Agent, &id)?;
    find_municipality(&state.db, &id).await?;
    let page_request = PageRequest::parse(page_query.cursor.as_deref(), page_query.limit)?;
    let page = queue::list_reports(&state.db, &id, &filter, &page_request).await?;
    Ok(Json(page))
}

/// Export a municipality's reports as CSV
#[utoipa::path(
    get,
    path = "/staff/municipalities/{id}/reports.csv",
    params(("id" = String, Path), ReportFilter, ExportQuery),
    responses((status = OK, content(("text/csv"))))
)]
async fn export_reports(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(filter): Query<ReportFilter>,
    Query(ExportQuery { lang }): Query<ExportQuery>,
) -> AppResult<Response> {
    staff.authorize(Role::Agent, &id)?;
    find_municipality(&state.db, &id).await?;
    let lang = lang.unwrap_or_default();
    let file_name = format!("{}-{id}.csv", lang.select("signalements", "reports"));
    export::export_reports(&state, &id, &filter, lang)
        .await?
        .into_response(&file_name)
}

/// Get a report
#[utoipa::path(get, path = "/staff/reports/{id}", responses((status = OK, body = StaffReport)))]
async fn get_report(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<Json<StaffReport>> {
    let report = find_report(&state.db, id).await?;
    staff.authorize(Role::Agent, &report.municipality_id)?;
    Ok(Json(build_staff_report(&state.db, report).await?))
}

/// Accept or reject a pending report
///
/// The first review wins. A later one gets `alreadyReviewed`, whose detail names the decision.
#[utoipa::path(
    post,
    path = "/staff/reports/{id}/review",
    responses((status = OK, body = StaffReport))
)]
async fn review_report(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<ReviewRequest>,
) -> AppResult<Json<StaffReport>> {
    let report = find_report(&state.db, id).await?;
    staff.authorize(Role::Agent, &report.municipality_id)?;
    let report = review::review_report(&state, &staff, &report, request).await?;
    Ok(Json(build_staff_report(&state.db, report).await?))
}

/// Withdraw an accepted report, which makes it rejected and its photo private
#[utoipa::path(
    post,
    path = "/staff/reports/{id}/withdraw",
    responses((status = OK, body = StaffReport))
)]
async fn withdraw_report(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<WithdrawReportRequest>,
) -> AppResult<Json<StaffReport>> {
    let report = find_report(&state.db, id).await?;
    staff.authorize(Role::Editor, &report.municipality_id)?;
    let report = review::withdraw_report(&state, &staff, &report, request).await?;
    Ok(Json(build_staff_report(&state.db, report).await?))
}
