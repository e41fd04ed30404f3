//! Import of Météo-France bulletins.
//!
//! A file is parsed into forecasts (`bulletin`), which are combined with the stored ones into one
//! timeline per hazard (`timeline`). The stored warnings are then made to match it (`reconcile`),
//! and grouped for their notifications (`series`).

mod bulletin;
mod command;
mod forest_weather;
mod issue_time;
mod reconcile;
mod routes;
mod series;
mod service;
mod sources;
mod timeline;
mod types;
mod vigilance;

pub use command::{ImportWarningsArgs, run_import_warnings};
pub use routes::routes;
