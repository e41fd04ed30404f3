use axum::extract::State;
use entity::accounts::Role;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::service::{count_connected_devices, count_registered_devices};
use crate::accounts::Staff;
use crate::error::AppResult;
use crate::http::extract::{Json, Path};
use crate::reports::count_pending_reports;
use crate::state::AppState;
use crate::territory::find_municipality;

/// The device counts include the devices that follow the municipality.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SituationStatistics {
    registered_device_count: u64,
    /// Devices with an open notification stream, over all replicas.
    connected_device_count: i64,
    pending_report_count: u64,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_statistics))
}

/// Returns the figures of the back office's situation page.
#[utoipa::path(
    get,
    path = "/staff/municipalities/{id}/statistics",
    params(("id" = String, Path)),
    responses((status = 200, body = SituationStatistics))
)]
async fn get_statistics(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> AppResult<Json<SituationStatistics>> {
    staff.authorize(Role::Agent, &id)?;
    find_municipality(&state.db, &id).await?;
    Ok(Json(SituationStatistics {
        registered_device_count: count_registered_devices(&state.db, &id).await?,
        connected_device_count: count_connected_devices(&state, &id).await?,
        pending_report_count: count_pending_reports(&state.db, &id).await?,
    }))
}
