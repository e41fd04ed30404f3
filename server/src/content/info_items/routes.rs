use axum::extract::State;
use axum::http::StatusCode;
use entity::accounts::Role;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::service;
use super::types::{CreateInfoItemRequest, InfoItem, UpdateInfoItemRequest};
use crate::accounts::Staff;
use crate::content::change::{begin_content_change, begin_municipality_change};
use crate::content::ordering::ReorderRequest;
use crate::error::AppResult;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_info_item))
        .routes(routes!(reorder_info_items))
        .routes(routes!(update_info_item, delete_info_item))
}

/// Add an info item at the end of a municipality's list
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/info-items",
    responses((status = CREATED, body = InfoItem))
)]
async fn create_info_item(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CreateInfoItemRequest>,
) -> AppResult<(StatusCode, Json<InfoItem>)> {
    staff.authorize(Role::Editor, &id)?;
    let transaction = begin_municipality_change(&state.db, &id).await?;
    let info_item = service::create_info_item(&transaction, &staff, &id, request).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(info_item)))
}

/// Set the order of a municipality's info items
#[utoipa::path(
    put,
    path = "/staff/municipalities/{id}/info-items/order",
    responses((status = NO_CONTENT))
)]
async fn reorder_info_items(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<ReorderRequest>,
) -> AppResult<StatusCode> {
    staff.authorize(Role::Editor, &id)?;
    let transaction = begin_municipality_change(&state.db, &id).await?;
    service::reorder_info_items(&transaction, &staff, &id, request).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Replace an info item
#[utoipa::path(put, path = "/staff/info-items/{id}", responses((status = OK, body = InfoItem)))]
async fn update_info_item(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateInfoItemRequest>,
) -> AppResult<Json<InfoItem>> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = service::find_info_item(&transaction, id).await?;
    staff.authorize(Role::Editor, &stored.municipality_id)?;
    let info_item = service::update_info_item(&transaction, &staff, stored, request).await?;
    transaction.commit().await?;
    Ok(Json(info_item))
}

/// Delete an info item
#[utoipa::path(delete, path = "/staff/info-items/{id}", responses((status = NO_CONTENT)))]
async fn delete_info_item(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = service::find_info_item(&transaction, id).await?;
    staff.authorize(Role::Editor, &stored.municipality_id)?;
    service::delete_info_item(&transaction, &staff, stored).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
