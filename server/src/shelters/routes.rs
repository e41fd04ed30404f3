use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::TransactionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::service;
use super::types::{CreateShelterRequest, Shelter, ShelterStatusRequest, UpdateShelterRequest};
use crate::accounts::Staff;
use crate::delivery::commit_and_refresh;
use crate::error::AppResult;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_shelter))
        .routes(routes!(update_shelter, delete_shelter))
        .routes(routes!(set_shelter_status))
}

/// Creates a closed shelter. The snapshot lists all shelters.
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/shelters",
    params(("id" = String, Path)),
    request_body = CreateShelterRequest,
    responses((status = 201, body = Shelter))
)]
async fn create_shelter(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CreateShelterRequest>,
) -> AppResult<(StatusCode, Json<Shelter>)> {
    let transaction = state.db.begin().await?;
    let shelter = service::create_shelter(&transaction, &staff, &id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok((StatusCode::CREATED, Json(shelter.into())))
}

/// Changes the details of a shelter, and keeps its status.
#[utoipa::path(
    put,
    path = "/staff/shelters/{id}",
    params(("id" = Uuid, Path)),
    request_body = UpdateShelterRequest,
    responses((status = 200, body = Shelter))
)]
async fn update_shelter(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateShelterRequest>,
) -> AppResult<Json<Shelter>> {
    let transaction = state.db.begin().await?;
    let shelter = service::update_shelter(&transaction, &staff, id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(shelter.into()))
}

/// Marks a shelter as open, full or closed.
#[utoipa::path(
    put,
    path = "/staff/shelters/{id}/status",
    params(("id" = Uuid, Path)),
    request_body = ShelterStatusRequest,
    responses((status = 200, body = Shelter))
)]
async fn set_shelter_status(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<ShelterStatusRequest>,
) -> AppResult<Json<Shelter>> {
    let transaction = state.db.begin().await?;
    let shelter = service::set_shelter_status(&transaction, &staff, id, request.status).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(shelter.into()))
}

/// Deletes a shelter.
#[utoipa::path(
    delete,
    path = "/staff/shelters/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
async fn delete_shelter(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    let transaction = state.db.begin().await?;
    service::delete_shelter(&transaction, &staff, id).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}
