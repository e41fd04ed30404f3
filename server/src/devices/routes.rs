use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::TransactionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::authentication::{AuthenticatedDevice, DeviceCredentials};
use super::service;
use super::types::DeviceRegistration;
use crate::error::AppResult;
use crate::http::extract::Json;
use crate::reports::remove_photos;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(register_device, delete_device))
}

/// Creates or replaces a registration, and retargets the device's open stream.
#[utoipa::path(
    put,
    path = "/devices/{deviceId}",
    params(("deviceId" = Uuid, Path)),
    request_body = DeviceRegistration,
    responses((status = 204))
)]
async fn register_device(
    credentials: DeviceCredentials,
    State(state): State<AppState>,
    Json(request): Json<DeviceRegistration>,
) -> AppResult<StatusCode> {
    let queries = service::register_device(&state.db, &credentials, request);
    let device = state.devices.limit_queries(queries).await?;
    state.devices.record_contact(&device);
    state.alerts.retarget_device(&device)?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the registration and its unreviewed reports, and unlinks its other reports.
#[utoipa::path(
    delete,
    path = "/devices/{deviceId}",
    params(("deviceId" = Uuid, Path)),
    responses((status = 204))
)]
async fn delete_device(
    device: AuthenticatedDevice,
    State(state): State<AppState>,
) -> AppResult<StatusCode> {
    let queries = async {
        let transaction = state.db.begin().await?;
        let photo_ids = service::delete_device(&transaction, device.id).await?;
        transaction.commit().await?;
        AppResult::Ok(photo_ids)
    };
    let photo_ids = state.devices.limit_queries(queries).await?;
    state.alerts.disconnect_device(device.id);
    remove_photos(&state, &photo_ids).await;
    Ok(StatusCode::NO_CONTENT)
}
