//! Device registrations.

mod authentication;
mod retention;
mod state;

use utoipa_axum::router::OpenApiRouter;

use crate::jobs::Job;
use crate::state::AppState;

pub use authentication::{
    AuthenticatedDevice, DeviceCredentials, build_unknown_device_error, is_device_secret,
};
pub use state::DeviceState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn jobs() -> Vec<Job> {
    vec![
        Job::new(
            "save_device_contacts",
            "40 * * * * *",
            retention::save_device_contacts,
        ),
        Job::new(
            "delete_inactive_devices",
            "10 20 2 * * *",
            retention::delete_inactive_devices,
        ),
    ]
}
