use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{AppError, AppResult};
use crate::state::AppState;

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_liveness))
        .routes(routes!(check_readiness))
}

/// Succeeds while the process answers requests.
#[utoipa::path(get, path = "/health/live", responses((status = 204)))]
async fn check_liveness() -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Succeeds while this replica can confirm its snapshots against PostgreSQL.
#[utoipa::path(get, path = "/health/ready", responses((status = 204)))]
async fn check_readiness(State(state): State<AppState>) -> AppResult<StatusCode> {
    if state.alerts.is_confirmed() {
        Ok(StatusCode::NO_CONTENT)
    } else {
        Err(AppError::unavailable("the snapshots are not confirmed"))
    }
}
