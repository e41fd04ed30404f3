//! Import of Météo-France bulletins.

use utoipa_axum::router::OpenApiRouter;

use crate::error::AppResult;
use crate::state::AppState;

#[derive(clap::Args)]
pub struct ImportWarningsArgs {}

pub async fn run_import_warnings(_state: &AppState, _args: ImportWarningsArgs) -> AppResult<()> {
    Ok(())
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
