//! The in-memory snapshot of each municipality.

mod revision;

use utoipa_axum::router::OpenApiRouter;

use crate::error::AppResult;
use crate::jobs::Job;
use crate::settings::Settings;
use crate::state::AppState;

pub use revision::{lock_municipalities, lock_municipality, record_change};

pub struct AlertState;

impl AlertState {
    pub fn new(_settings: &Settings) -> Self {
        Self
    }
}

/// Runs once, before the server listens.
pub async fn start(_state: &AppState) -> AppResult<()> {
    Ok(())
}

/// Decides `/health/ready`.
pub fn is_ready(_state: &AppState) -> bool {
    true
}

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn jobs() -> Vec<Job> {
    Vec::new()
}
