use axum::extract::State;
use axum::http::StatusCode;
use entity::accounts::Role;
use sea_orm::TransactionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::fetch_event_page;
use super::service::{self, EventOutcome};
use super::types::{
    CloseEventRequest, CreateEventRequest, Event, EventListQuery, EventPage, EventUpdateRequest,
    EventWordingRequest,
};
use crate::accounts::Staff;
use crate::delivery::commit_and_refresh;
use crate::error::AppResult;
use crate::http::extract::{Json, Path, Query};
use crate::notifications::{NotificationPreview, build_preview};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_events, publish_event))
        .routes(routes!(preview_event))
        .routes(routes!(reword_event))
        .routes(routes!(add_event_update))
        .routes(routes!(preview_event_update))
        .routes(routes!(close_event))
        .routes(routes!(preview_event_closing))
}

/// Lists the events of a municipality, newest first.
#[utoipa::path(
    get,
    path = "/staff/municipalities/{id}/events",
    params(("id" = String, Path), EventListQuery),
    responses((status = 200, body = EventPage))
)]
async fn list_events(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(query): Query<EventListQuery>,
) -> AppResult<Json<EventPage>> {
    staff.authorize(Role::Agent, &id)?;
    fetch_event_page(&state.db, &id, query).await.map(Json)
}

/// Publishes an event. A replay of the same `id` answers 200 with the stored event.
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/events",
    params(("id" = String, Path)),
    request_body = CreateEventRequest,
    responses((status = 201, body = Event), (status = 200, body = Event))
)]
async fn publish_event(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CreateEventRequest>,
) -> AppResult<(StatusCode, Json<Event>)> {
    let transaction = state.db.begin().await?;
    let outcome = service::publish_event(&transaction, &staff, &id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    let status = if outcome.is_replay {
        StatusCode::OK
    } else {
        StatusCode::CREATED
    };
    Ok((status, Json(outcome.event)))
}

/// Tells what publishing this event would send.
#[utoipa::path(
    post,
    path = "/staff/municipalities/{id}/events/preview",
    params(("id" = String, Path)),
    request_body = CreateEventRequest,
    responses((status = 200, body = NotificationPreview))
)]
async fn preview_event(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<CreateEventRequest>,
) -> AppResult<Json<NotificationPreview>> {
    let transaction = state.db.begin().await?;
    let outcome = service::publish_event(&transaction, &staff, &id, request).await?;
    transaction.rollback().await?;
    build_event_preview(&state, &outcome).await.map(Json)
}

/// Corrects the title and description of an open event, without a new notification.
#[utoipa::path(
    put,
    path = "/staff/events/{id}",
    params(("id" = Uuid, Path)),
    request_body = EventWordingRequest,
    responses((status = 200, body = Event))
)]
async fn reword_event(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<EventWordingRequest>,
) -> AppResult<Json<Event>> {
    let transaction = state.db.begin().await?;
    let outcome = service::reword_event(&transaction, &staff, id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(outcome.event))
}

/// Adds a dated update. A higher severity or a different instruction notifies.
#[utoipa::path(
    post,
    path = "/staff/events/{id}/updates",
    params(("id" = Uuid, Path)),
    request_body = EventUpdateRequest,
    responses((status = 200, body = Event))
)]
async fn add_event_update(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<EventUpdateRequest>,
) -> AppResult<Json<Event>> {
    let transaction = state.db.begin().await?;
    let outcome = service::add_event_update(&transaction, &staff, id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(outcome.event))
}

/// Tells what this update would send.
#[utoipa::path(
    post,
    path = "/staff/events/{id}/updates/preview",
    params(("id" = Uuid, Path)),
    request_body = EventUpdateRequest,
    responses((status = 200, body = NotificationPreview))
)]
async fn preview_event_update(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<EventUpdateRequest>,
) -> AppResult<Json<NotificationPreview>> {
    let transaction = state.db.begin().await?;
    let outcome = service::add_event_update(&transaction, &staff, id, request).await?;
    transaction.rollback().await?;
    build_event_preview(&state, &outcome).await.map(Json)
}

/// Closes an event, with an all-clear if it was notified.
#[utoipa::path(
    post,
    path = "/staff/events/{id}/close",
    params(("id" = Uuid, Path)),
    request_body = CloseEventRequest,
    responses((status = 200, body = Event))
)]
async fn close_event(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<CloseEventRequest>,
) -> AppResult<Json<Event>> {
    let transaction = state.db.begin().await?;
    let outcome = service::close_event(&transaction, &staff, id, request).await?;
    commit_and_refresh(&state, transaction).await?;
    Ok(Json(outcome.event))
}

/// Tells what closing this event would send.
#[utoipa::path(
    post,
    path = "/staff/events/{id}/close/preview",
    params(("id" = Uuid, Path)),
    request_body = CloseEventRequest,
    responses((status = 200, body = NotificationPreview))
)]
async fn preview_event_closing(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<CloseEventRequest>,
) -> AppResult<Json<NotificationPreview>> {
    let transaction = state.db.begin().await?;
    let outcome = service::close_event(&transaction, &staff, id, request).await?;
    transaction.rollback().await?;
    build_event_preview(&state, &outcome).await.map(Json)
}

async fn build_event_preview(
    state: &AppState,
    outcome: &EventOutcome,
) -> AppResult<NotificationPreview> {
    let snapshots = state.alerts.get_snapshots()?;
    let municipality = &snapshots
        .get_entry(&outcome.event.municipality_id)?
        .municipality;
    let is_mapped = municipality.crisis_active || municipality.has_warning_in_force();
    Ok(NotificationPreview {
        is_replay: outcome.is_replay,
        ..build_preview(state, &outcome.notifications, is_mapped).await?
    })
}
