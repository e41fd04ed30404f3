use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use super::device_service::{self, ReportKey};
use super::form::{PHOTO_LIMIT, RawReportForm, ReportForm};
use super::submission::{self, Submission};
use super::types::DeviceReport;
use crate::devices::AuthenticatedDevice;
use crate::error::AppResult;
use crate::http::client_address::ClientAddress;
use crate::http::extract::{Json, Multipart, Path};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_device_reports))
        .routes(routes!(submit_report, delete_report).layer(PHOTO_LIMIT.to_body_limit()))
}

/// List the device's newest 200 reports
#[utoipa::path(
    get,
    path = "/devices/{deviceId}/reports",
    params(("deviceId" = uuid::Uuid, Path)),
    responses((status = OK, body = Vec<DeviceReport>))
)]
async fn list_device_reports(
    device: AuthenticatedDevice,
    State(state): State<AppState>,
) -> AppResult<Json<Vec<DeviceReport>>> {
    let query = device_service::list_device_reports(&state.db, device.id);
    Ok(Json(state.devices.limit_queries(query).await?))
}

/// Send a report
#[utoipa::path(
    put,
    path = "/devices/{deviceId}/reports/{reportId}",
    params(ReportKey),
    request_body(content = inline(ReportForm), content_type = "multipart/form-data"),
    responses(
        (status = CREATED, body = DeviceReport),
        (status = OK, body = DeviceReport, description = "The report was already stored"),
    )
)]
async fn submit_report(
    _device: AuthenticatedDevice,
    State(state): State<AppState>,
    Path(key): Path<ReportKey>,
    address: ClientAddress,
    multipart: Multipart,
) -> AppResult<(StatusCode, Json<DeviceReport>)> {
    // The whole body is read first: a phone that is still sending would miss an early answer.
    let form = RawReportForm::from_multipart(&state.files, multipart).await?;
    match submission::submit_report(&state, key, address, form).await? {
        Submission::Created(report) => Ok((StatusCode::CREATED, Json(report.into()))),
        Submission::Replayed(report) => Ok((StatusCode::OK, Json(report.into()))),
    }
}

/// Delete a report that is pending or not yet received
#[utoipa::path(
    delete,
    path = "/devices/{deviceId}/reports/{reportId}",
    params(ReportKey),
    responses((status = NO_CONTENT))
)]
async fn delete_report(
    _device: AuthenticatedDevice,
    State(state): State<AppState>,
    Path(key): Path<ReportKey>,
) -> AppResult<StatusCode> {
    let deletion = device_service::delete_report(&state, key);
    state.devices.limit_queries(deletion).await?;
    Ok(StatusCode::NO_CONTENT)
}
