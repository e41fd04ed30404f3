//! Shelters.

mod routes;
mod service;
mod types;

pub use routes::routes;
pub use service::{close_exercise_shelters, list_shelters};
pub use types::Shelter;
