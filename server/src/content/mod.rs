//! Themes, articles, risks, info items and contacts.

use utoipa_axum::router::OpenApiRouter;

use crate::error::AppResult;
use crate::settings::Settings;
use crate::state::AppState;

pub struct ContentState;

impl ContentState {
    pub fn new(_settings: &Settings) -> Self {
        Self
    }
}

#[derive(clap::Args)]
pub struct ImportContentArgs {}

pub async fn run_import_content(_state: &AppState, _args: ImportContentArgs) -> AppResult<()> {
    Ok(())
}

#[derive(clap::Args)]
pub struct ImportRisksArgs {}

pub async fn run_import_risks(_state: &AppState, _args: ImportRisksArgs) -> AppResult<()> {
    Ok(())
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
