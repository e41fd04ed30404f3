use axum::extract::State;
use entity::territory::CrisisLevel;
use sea_orm::TransactionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::service;
use super::types::{CrisisRequest, CrisisStatus, ReportingRequest};
use crate::accounts::Staff;
use crate::delivery::commit_and_refresh;
use crate::error::AppResult;
use crate::http::extract::{Json, Path};
use crate::notifications::{NotificationPreview, build_previews};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(set_crisis_level))
        .routes(routes!(preview_crisis_level))
        .routes(routes!(set_reporting))
}

/// Sets the crisis level, and starts or ends an exercise.
#[utoipa::path(
    put,
    path = "/staff/municipalities/{id}/crisis",
    params(("id" = String, Path)),
    request_body = CrisisRequest,
    responses((status = 200, body = CrisisStatus))
)]
async fn set_crisis_level(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CrisisRequest>,
) -> AppResult<Json<CrisisStatus>> {
    let transaction = state.db.begin().await?;
    let outcome =
        service::set_crisis_level(&transaction, &state.settings, &staff, &id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(outcome.municipality.into()))
}

/// Returns one preview for each notification that this change would send.
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/crisis/preview",
    params(("id" = String, Path)),
    request_body = CrisisRequest,
    responses((status = 200, body = Vec<NotificationPreview>))
)]
async fn preview_crisis_level(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CrisisRequest>,
) -> AppResult<Json<Vec<NotificationPreview>>> {
    let transaction = state.db.begin().await?;
    let outcome =
        service::set_crisis_level(&transaction, &state.settings, &staff, &id, request).await?;
    transaction.rollback().await?;

    let snapshots = state.alerts.get_snapshots()?;
    let is_mapped = outcome.municipality.crisis_level == CrisisLevel::Active
        || snapshots
            .get_entry(&id)?
            .municipality
            .has_warning_in_force();
    build_previews(&state, &outcome.notifications, is_mapped)
        .await
        .map(Json)
}

/// Enables or disables reports from residents.
#[utoipa::path(
    put,
    path = "/staff/municipalities/{id}/reporting",
    params(("id" = String, Path)),
    request_body = ReportingRequest,
    responses((status = 200, body = CrisisStatus))
)]
async fn set_reporting(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<ReportingRequest>,
) -> AppResult<Json<CrisisStatus>> {
    let transaction = state.db.begin().await?;
    let municipality = service::set_reporting(&transaction, &staff, &id, request.enabled).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(municipality.into()))
}
