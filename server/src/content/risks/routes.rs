use axum::extract::State;
use axum::http::StatusCode;
use entity::accounts::Role;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::service;
use super::types::{CreateRiskRequest, Risk};
use crate::accounts::Staff;
use crate::content::change::{begin_content_change, begin_municipality_change};
use crate::content::ordering::ReorderRequest;
use crate::error::AppResult;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_risk))
        .routes(routes!(reorder_risks))
        .routes(routes!(delete_risk))
}

/// Add a risk at the end of a municipality's list
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/risks",
    responses((status = CREATED, body = Risk))
)]
async fn create_risk(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CreateRiskRequest>,
) -> AppResult<(StatusCode, Json<Risk>)> {
    staff.authorize(Role::Editor, &id)?;
    let transaction = begin_municipality_change(&state.db, &id).await?;
    let risk = service::create_risk(&transaction, &staff, &id, request).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(risk)))
}

/// Set the order of a municipality's risks
#[utoipa::path(
    put,
    path = "/staff/municipalities/{id}/risks/order",
    responses((status = NO_CONTENT))
)]
async fn reorder_risks(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<ReorderRequest>,
) -> AppResult<StatusCode> {
    staff.authorize(Role::Editor, &id)?;
    let transaction = begin_municipality_change(&state.db, &id).await?;
    service::reorder_risks(&transaction, &staff, &id, request).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a risk, which later imports do not add again
#[utoipa::path(delete, path = "/staff/risks/{id}", responses((status = NO_CONTENT)))]
async fn delete_risk(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = service::find_risk(&transaction, id).await?;
    staff.authorize(Role::Editor, &stored.municipality_id)?;
    service::delete_risk(&transaction, &staff, stored).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
