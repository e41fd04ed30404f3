use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::audience::Audience;
use super::content::NotificationContent;
use super::types::Notification;
use crate::common::timestamp::get_current_time;
use crate::delivery::confirm_device_snapshots;
use crate::devices::{AuthenticatedDevice, DeviceCredentials, save_test_notification};
use crate::error::{AppError, AppResult};
use crate::http::extract::Json;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(send_test_notification))
}

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(stream_notifications))
}

/// Lists the active notifications of a device, the most urgent first.
#[utoipa::path(
    get,
    path = "/devices/{deviceId}/notifications",
    params(("deviceId" = Uuid, Path)),
    responses((status = 200, body = Vec<Notification>))
)]
async fn list_notifications(
    device: AuthenticatedDevice,
    State(state): State<AppState>,
) -> AppResult<impl IntoResponse> {
    let snapshots = confirm_device_snapshots(&state, &device).await?;
    let notifications = Audience::from(&device.registration)
        .list_notifications(&snapshots)
        .ok_or_else(|| AppError::unavailable("a municipality of the device has no snapshot"))?;
    Ok(([(header::CACHE_CONTROL, "no-store")], Json(notifications)))
}

/// Sends the event `notifications`, with the whole active list, on connection and on each change,
/// and the event `heartbeat` at least every 25 seconds.
#[utoipa::path(
    get,
    path = "/devices/{deviceId}/notifications/stream",
    params(("deviceId" = Uuid, Path)),
    responses((status = 200, content_type = "text/event-stream", body = String))
)]
async fn stream_notifications(
    credentials: DeviceCredentials,
    State(state): State<AppState>,
) -> AppResult<Response> {
    // Subscribes before the query, so that a registration committed just after it is not missed.
    let subscription = state.alerts.subscribe_device(credentials.id);
    let device = credentials.authenticate(&state).await?;
    confirm_device_snapshots(&state, &device).await?;
    state.alerts.retarget_device(&device.registration)?;
    Ok(subscription.into_response())
}

/// Sends a notification to this device only. It replaces the previous test notification.
#[utoipa::path(
    post,
    path = "/devices/{deviceId}/notifications/test",
    params(("deviceId" = Uuid, Path)),
    responses((status = 201, body = Notification))
)]
async fn send_test_notification(
    device: AuthenticatedDevice,
    State(state): State<AppState>,
) -> AppResult<(StatusCode, Json<Notification>)> {
    let (id, created_at) = (Uuid::new_v4(), get_current_time());
    let queries = save_test_notification(&state.db, device.id, id, created_at);
    let registration = state.devices.limit_queries(queries).await?;
    state.alerts.retarget_device(&registration)?;

    let content = NotificationContent::new_test(id, created_at);
    let notification = content.to_notification(registration.lang, &[]);
    Ok((StatusCode::CREATED, Json(notification)))
}
