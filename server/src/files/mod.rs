//! Uploaded files.

use utoipa_axum::router::OpenApiRouter;

use crate::error::AppResult;
use crate::jobs::Job;
use crate::state::AppState;

/// Runs once, before the server listens.
pub async fn prepare_storage(state: &AppState) -> AppResult<()> {
    Ok(tokio::fs::create_dir_all(&state.settings.upload_directory).await?)
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn jobs() -> Vec<Job> {
    Vec::new()
}
