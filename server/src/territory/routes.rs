use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::service::load_boundaries;
use super::types::BoundaryCollection;
use crate::content::{CacheKey, serve_cached_content};
use crate::error::AppResult;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_boundaries))
}

/// Get the boundaries of all municipalities
#[utoipa::path(get, path = "/boundaries", responses((status = OK, body = BoundaryCollection)))]
async fn get_boundaries(State(state): State<AppState>, headers: HeaderMap) -> AppResult<Response> {
    serve_cached_content(
        &state,
        &headers,
        CacheKey::Boundaries,
        load_boundaries(&state.db),
    )
    .await
}
