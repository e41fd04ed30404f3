//! Shelters.

mod routes;
mod service;
mod types;
mod zones;

pub use routes::routes;
pub use service::{close_exercise_shelters, list_shelters};
pub use types::Shelter;
pub use zones::{EventZone, list_event_zones, list_unsafe_shelter_ids};
