use axum::extract::State;
use axum::http::StatusCode;
use entity::alerts::WarningLevel;
use sea_orm::TransactionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::service::{self, WarningOutcome};
use super::store::list_unexpired_warnings;
use super::types::{CreateWarningRequest, StaffWarning, UpdateWarningRequest, WarningListQuery};
use crate::accounts::Staff;
use crate::common::timestamp::get_current_time;
use crate::delivery::commit_and_refresh;
use crate::error::AppResult;
use crate::http::extract::{Json, Path, Query};
use crate::notifications::{NotificationPreview, build_preview};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_warnings, publish_warning))
        .routes(routes!(preview_warning))
        .routes(routes!(update_warning, withdraw_warning))
        .routes(routes!(preview_warning_update))
}

/// Lists the current and upcoming warnings within the caller's scope, the highest level first.
#[utoipa::path(
    get,
    path = "/staff/warnings",
    params(WarningListQuery),
    responses((status = 200, body = Vec<StaffWarning>))
)]
async fn list_warnings(
    staff: Staff,
    State(state): State<AppState>,
    Query(query): Query<WarningListQuery>,
) -> AppResult<Json<Vec<StaffWarning>>> {
    let municipality_id = query.authorize_scope(&staff)?;
    let scope = municipality_id.as_ref().map(std::slice::from_ref);
    let rows = list_unexpired_warnings(&state.db, scope, get_current_time()).await?;
    let warnings = rows.into_iter().map(|row| StaffWarning::new(row, &staff));
    Ok(Json(warnings.collect()))
}

/// Publishes a warning. A replay of the same `id` answers 200 with the stored warning.
#[utoipa::path(
    post,
    path = "/staff/warnings",
    request_body = CreateWarningRequest,
    responses((status = 201, body = StaffWarning), (status = 200, body = StaffWarning))
)]
async fn publish_warning(
    staff: Staff,
    State(state): State<AppState>,
    Json(request): Json<CreateWarningRequest>,
) -> AppResult<(StatusCode, Json<StaffWarning>)> {
    let transaction = state.db.begin().await?;
    let outcome = service::publish_warning(&transaction, &staff, request).await?;
    commit_and_refresh(&state, transaction).await?;
    let status = if outcome.is_replay {
        StatusCode::OK
    } else {
        StatusCode::CREATED
    };
    Ok((status, Json(StaffWarning::new(outcome.warning, &staff))))
}

/// Tells what publishing this warning would send.
#[utoipa::path(
    post,
    path = "/staff/warnings/preview",
    request_body = CreateWarningRequest,
    responses((status = 200, body = NotificationPreview))
)]
async fn preview_warning(
    staff: Staff,
    State(state): State<AppState>,
    Json(request): Json<CreateWarningRequest>,
) -> AppResult<Json<NotificationPreview>> {
    let transaction = state.db.begin().await?;
    let outcome = service::publish_warning(&transaction, &staff, request).await?;
    transaction.rollback().await?;
    build_warning_preview(&state, &outcome).await.map(Json)
}

/// Changes the level or the period of a warning. Only a higher level notifies.
#[utoipa::path(
    put,
    path = "/staff/warnings/{id}",
    params(("id" = Uuid, Path)),
    request_body = UpdateWarningRequest,
    responses((status = 200, body = StaffWarning))
)]
async fn update_warning(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateWarningRequest>,
) -> AppResult<Json<StaffWarning>> {
    let transaction = state.db.begin().await?;
    let outcome = service::update_warning(&transaction, &staff, id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(StaffWarning::new(outcome.warning, &staff)))
}

/// Tells what this change to a warning would send.
#[utoipa::path(
    post,
    path = "/staff/warnings/{id}/preview",
    params(("id" = Uuid, Path)),
    request_body = UpdateWarningRequest,
    responses((status = 200, body = NotificationPreview))
)]
async fn preview_warning_update(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateWarningRequest>,
) -> AppResult<Json<NotificationPreview>> {
    let transaction = state.db.begin().await?;
    let outcome = service::update_warning(&transaction, &staff, id, request).await?;
    transaction.rollback().await?;
    build_warning_preview(&state, &outcome).await.map(Json)
}

/// Withdraws a warning from all its municipalities.
#[utoipa::path(
    delete,
    path = "/staff/warnings/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
async fn withdraw_warning(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    let transaction = state.db.begin().await?;
    service::withdraw_warning(&transaction, &staff, id).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn build_warning_preview(
    state: &AppState,
    outcome: &WarningOutcome,
) -> AppResult<NotificationPreview> {
    let warning = &outcome.warning;
    let is_in_force =
        warning.level > WarningLevel::Green && warning.valid_from <= get_current_time();
    Ok(NotificationPreview {
        is_replay: outcome.is_replay,
        ..build_preview(state, &outcome.notifications, is_in_force).await?
    })
}
