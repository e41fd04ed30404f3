//! Events and their updates.

mod audit;
mod queries;
mod routes;
mod service;
mod store;
mod types;
mod validation;

pub use queries::{CLOSED_EVENT_LIFETIME, attach_updates, list_open_events, list_public_events};
pub use routes::routes;
pub use store::{EventChange, save_event_changes};
pub use types::{Event, EventStatus, EventUpdate};
pub use validation::validate_position;
