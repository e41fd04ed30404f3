//! Device registrations.

mod authentication;
mod retention;
mod routes;
mod service;
mod state;
mod types;

use crate::jobs::Job;

pub use authentication::{
    AuthenticatedDevice, DeviceCredentials, build_unknown_device_error, is_device_secret,
};
pub use routes::routes;
pub use service::save_test_notification;
pub use state::DeviceState;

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
