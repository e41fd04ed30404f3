//! Notification rules and delivery.

use utoipa_axum::router::OpenApiRouter;

use crate::jobs::Job;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn jobs() -> Vec<Job> {
    Vec::new()
}
