//! Audit log.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;
mod writer;
pub use writer::{AuditRecord, format_summary, record_action, record_actions};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
