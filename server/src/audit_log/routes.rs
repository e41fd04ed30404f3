use axum::extract::State;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::reader::{export_entries, fetch_entries, select_entries};
use super::types::{AuditEntry, AuditExportQuery, AuditFilter, AuditPage, AuditPageQuery};
use crate::accounts::Staff;
use crate::common::pagination::PageRequest;
use crate::error::AppResult;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_audit_entries))
        .routes(routes!(export_audit_log))
}

/// Lists the entries, newest first.
#[utoipa::path(
    get,
    path = "/staff/municipalities/{id}/audit-log",
    params(("id" = String, Path), AuditFilter, AuditPageQuery),
    responses((status = 200, body = AuditPage))
)]
async fn list_audit_entries(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(filter): Query<AuditFilter>,
    Query(query): Query<AuditPageQuery>,
) -> AppResult<Json<AuditPage>> {
    let select = select_entries(&state.db, &staff, &id, filter).await?;
    let request = PageRequest::parse(query.cursor.as_deref(), query.limit)?;
    let page = fetch_entries(&state.db, select, &request).await?;
    Ok(Json(AuditPage {
        items: page.items.into_iter().map(AuditEntry::from).collect(),
        next_cursor: page.next_cursor.map(|cursor| cursor.to_string()),
    }))
}

#[utoipa::path(
    get,
    path = "/staff/municipalities/{id}/audit-log.csv",
    params(("id" = String, Path), AuditFilter, AuditExportQuery),
    responses((status = 200, body = String, content_type = "text/csv"))
)]
async fn export_audit_log(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(filter): Query<AuditFilter>,
    Query(query): Query<AuditExportQuery>,
) -> AppResult<Response> {
    let select = select_entries(&state.db, &staff, &id, filter).await?;
    let lang = query.lang.unwrap_or_default();
    let export = export_entries(&state.db, select, lang, state.settings.time_zone).await?;
    let name = lang.select("main-courante", "log");
    export.into_response(&format!("{name}-{id}.csv"))
}
