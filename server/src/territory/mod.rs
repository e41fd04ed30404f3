//! Municipalities and their boundaries.

use utoipa_axum::router::OpenApiRouter;

use crate::error::{AppError, AppResult};
use crate::state::AppState;
use entity::territory::municipality;
use sea_orm::{ConnectionTrait, EntityTrait};

#[derive(clap::Args)]
pub struct ImportMunicipalitiesArgs {}

pub async fn run_import_municipalities(
    _state: &AppState,
    _args: ImportMunicipalitiesArgs,
) -> AppResult<()> {
    Ok(())
}

pub async fn find_municipality(
    db: &impl ConnectionTrait,
    id: &str,
) -> AppResult<municipality::Model> {
    municipality::Entity::find_by_id(id)
        .one(db)
        .await?
        .ok_or_else(|| AppError::not_found("municipality"))
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
