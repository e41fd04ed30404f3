//! Weather and forest-fire warnings.

mod routes;
mod service;
mod store;
mod types;

pub use routes::routes;
pub use store::{find_highest_by_series, list_unexpired_warnings, save_warnings};
pub use types::{Warning, WarningListQuery, get_article_id};
