use axum::extract::State;
use axum::http::StatusCode;
use entity::accounts::Role;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::service;
use super::types::{Contact, CreateContactRequest, UpdateContactRequest};
use crate::accounts::Staff;
use crate::content::change::{begin_content_change, begin_municipality_change};
use crate::content::ordering::ReorderRequest;
use crate::error::AppResult;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_contact))
        .routes(routes!(reorder_contacts))
        .routes(routes!(update_contact, delete_contact))
}

/// Add a contact at the end of a municipality's list
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/contacts",
    responses((status = CREATED, body = Contact))
)]
async fn create_contact(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CreateContactRequest>,
) -> AppResult<(StatusCode, Json<Contact>)> {
    staff.authorize(Role::Editor, &id)?;
    let transaction = begin_municipality_change(&state.db, &id).await?;
    let contact = service::create_contact(&transaction, &staff, &id, request).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(contact)))
}

/// Set the order of a municipality's contacts
#[utoipa::path(
    put,
    path = "/staff/municipalities/{id}/contacts/order",
    responses((status = NO_CONTENT))
)]
async fn reorder_contacts(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<ReorderRequest>,
) -> AppResult<StatusCode> {
    staff.authorize(Role::Editor, &id)?;
    let transaction = begin_municipality_change(&state.db, &id).await?;
    service::reorder_contacts(&transaction, &staff, &id, request).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Replace a contact
#[utoipa::path(put, path = "/staff/contacts/{id}", responses((status = OK, body = Contact)))]
async fn update_contact(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateContactRequest>,
) -> AppResult<Json<Contact>> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = service::find_contact(&transaction, id).await?;
    staff.authorize(Role::Editor, &stored.municipality_id)?;
    let contact = service::update_contact(&transaction, &staff, stored, request).await?;
    transaction.commit().await?;
    Ok(Json(contact))
}

/// Delete a contact
#[utoipa::path(delete, path = "/staff/contacts/{id}", responses((status = NO_CONTENT)))]
async fn delete_contact(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = service::find_contact(&transaction, id).await?;
    staff.authorize(Role::Editor, &stored.municipality_id)?;
    service::delete_contact(&transaction, &staff, stored).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
