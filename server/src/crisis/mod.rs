//! Crisis levels, exercises and the reporting switch.

mod routes;
mod service;
mod types;

pub use routes::routes;
