//! The public alert page.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
