//! The append-only log of who did what, and when.

mod reader;
mod routes;
mod types;
mod writer;

pub use routes::routes;
pub use writer::{AuditRecord, format_summary, record_action, record_actions};
