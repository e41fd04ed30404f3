use axum::extract::{Request, State};
use axum::response::Response;
use entity::content::FileType;
use entity::reports::{ReportStatus, report};
use sea_orm::ConnectionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::find_report;
use crate::accounts::Staff;
use crate::devices::is_device_secret;
use crate::error::{AppError, AppResult};
use crate::files::Directory;
use crate::http::extract::{Path, read_bearer_token};
use crate::state::AppState;

/// Each use is revalidated, because a withdrawal makes a public photo private again.
const CACHE_CONTROL: &str = "private, no-cache";

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_report_photo))
        .routes(routes!(get_report_thumbnail))
}

/// Get the photo of a report
///
/// Public once the report is accepted. Otherwise it needs the author's device secret, or a session
/// of the municipality's staff.
#[utoipa::path(
    get,
    path = "/reports/{id}/photo",
    responses((status = OK, content(("image/jpeg"))))
)]
async fn get_report_photo(
    staff: Option<Staff>,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    request: Request,
) -> AppResult<Response> {
    serve_photo(&state, staff, id, Directory::Photos, request).await
}

/// Get the thumbnail of a report, under the same conditions as its photo
#[utoipa::path(
    get,
    path = "/reports/{id}/thumbnail",
    responses((status = OK, content(("image/jpeg"))))
)]
async fn get_report_thumbnail(
    staff: Option<Staff>,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    request: Request,
) -> AppResult<Response> {
    serve_photo(&state, staff, id, Directory::Thumbnails, request).await
}

async fn serve_photo(
    state: &AppState,
    staff: Option<Staff>,
    report_id: Uuid,
    directory: Directory,
    request: Request,
) -> AppResult<Response> {
    let token = read_bearer_token(request.headers());
    let lookup = find_readable_photo_id(&state.db, report_id, staff, token);
    let photo_id = state.devices.limit_queries(lookup).await?;
    state
        .files
        .serve_file(request, directory, photo_id, FileType::Jpeg, CACHE_CONTROL)
        .await
}

/// A report that the caller may not read gives the same error as an unknown one.
async fn find_readable_photo_id(
    db: &impl ConnectionTrait,
    report_id: Uuid,
    staff: Option<Staff>,
    token: Option<&str>,
) -> AppResult<Uuid> {
    let report = find_report(db, report_id).await?;
    let is_readable = report.status == ReportStatus::Accepted
        || staff.is_some_and(|staff| staff.can_access(&report.municipality_id))
        || is_author(db, &report, token).await?;
    if !is_readable {
        return Err(AppError::not_found("report"));
    }
    report.photo_id.ok_or_else(|| AppError::not_found("photo"))
}

async fn is_author(
    db: &impl ConnectionTrait,
    report: &report::Model,
    token: Option<&str>,
) -> AppResult<bool> {
    match report.device_id.zip(token) {
        Some((device_id, token)) => is_device_secret(db, device_id, token).await,
        None => Ok(false),
    }
}
