//! Reports sent by residents, and their review.

mod device_routes;
mod device_service;
mod export;
mod form;
mod nearby;
mod photo_routes;
mod photos;
mod queries;
mod queue;
mod retention;
mod review;
mod staff_routes;
mod submission;
mod types;

use utoipa_axum::router::OpenApiRouter;

use crate::jobs::Job;
use crate::state::AppState;

pub use device_service::delete_pending_device_reports;
pub use photos::remove_photos;
pub use queries::{count_pending_reports, list_pending_summaries, list_public_reports};
pub use submission::build_address_limiter;
pub use types::PublicReport;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(device_routes::routes())
        .merge(photo_routes::routes())
        .merge(staff_routes::routes())
}

pub fn jobs() -> Vec<Job> {
    vec![Job::new(
        "delete_expired_reports",
        "30 30 2 * * *",
        retention::delete_expired_reports,
    )]
}
