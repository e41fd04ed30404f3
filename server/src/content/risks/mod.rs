//! A risk links a municipality to the article that describes it.

mod routes;
mod service;
mod types;

pub use routes::routes;
pub use service::{add_missing_risks, list_risks};
pub use types::Risk;
