use axum::extract::{Request, State};
use axum::response::{IntoResponse, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::types::{Municipality, Snapshot};
use crate::error::AppResult;
use crate::http::extract::Path;
use crate::state::AppState;

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_municipalities))
        .routes(routes!(get_snapshot))
        .routes(routes!(stream_snapshot))
}

/// Lists all municipalities with their status, in id order.
#[utoipa::path(
    get,
    path = "/municipalities",
    responses((status = 200, body = Vec<Municipality>), (status = 304))
)]
async fn list_municipalities(
    State(state): State<AppState>,
    request: Request,
) -> AppResult<Response> {
    let snapshots = state.alerts.get_snapshots()?;
    Ok(snapshots.build_response(&snapshots.municipality_list, request.headers()))
}

/// Returns the snapshot. The `X-Confirmed-At` header, on a 304 too, tells when this replica last
/// checked it against PostgreSQL.
#[utoipa::path(
    get,
    path = "/municipalities/{id}/events",
    params(("id" = String, Path)),
    responses((status = 200, body = Snapshot), (status = 304))
)]
async fn get_snapshot(
    State(state): State<AppState>,
    Path(id): Path<String>,
    request: Request,
) -> AppResult<Response> {
    let snapshots = state.alerts.get_snapshots()?;
    Ok(snapshots.build_response(&snapshots.get_entry(&id)?.body, request.headers()))
}

/// Sends the event `snapshot` on connection and on each change, and the event `heartbeat` at least
/// every 25 seconds.
#[utoipa::path(
    get,
    path = "/municipalities/{id}/events/stream",
    params(("id" = String, Path)),
    responses((status = 200, content_type = "text/event-stream", body = String))
)]
async fn stream_snapshot(
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> AppResult<Response> {
    let subscription = state.alerts.subscribe_municipality(&id)?;
    Ok(subscription.into_response())
}
