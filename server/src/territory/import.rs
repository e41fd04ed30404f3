use std::path::PathBuf;

use entity::territory::{boundary, municipality};
use geo::BoundingRect;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{ConnectionTrait, EntityTrait, Iterable};

use super::geojson_file::{MunicipalityFeature, parse_municipalities};
use super::geometry::to_multi_polygon;
use super::service::list_municipality_ids;
use crate::content::begin_content_change;
use crate::error::{AppError, AppResult};
use crate::import::read_input;
use crate::snapshots::{lock_municipalities, record_change};
use crate::state::AppState;

/// Keeps each statement far below PostgreSQL's limit of 65,535 parameters.
const UPSERT_BATCH_SIZE: usize = 200;

#[derive(clap::Args)]
pub struct ImportMunicipalitiesArgs {
    /// FeatureCollection with the properties code, nom and codesPostaux, or - for standard input
    file: PathBuf,
}

pub async fn run_import_municipalities(
    state: &AppState,
    args: ImportMunicipalitiesArgs,
) -> AppResult<()> {
    let features = parse_municipalities(&read_input(&args.file).await?)?;
    let ids: Vec<&str> = features.iter().map(|feature| feature.id.as_str()).collect();

    let transaction = begin_content_change(&state.db).await?;
    let known_ids = list_municipality_ids(&transaction).await?;
    // The upserts would lock in file order, which can deadlock with a publication.
    lock_municipalities(&transaction, &ids).await?;
    import_municipalities(&transaction, &features).await?;
    record_change(&transaction, &ids).await?;
    transaction.commit().await?;

    let known_count = ids.iter().filter(|&&id| known_ids.contains(id)).count();
    let created_count = features.len() - known_count;
    println!("Municipalities: {created_count} created, {known_count} refreshed.");
    if created_count > 0 {
        println!("A new municipality has no risk until import-content and import-risks have run.");
    }
    Ok(())
}

/// Creates the municipalities, or replaces their name, postal codes and boundary. Removes none.
pub async fn import_municipalities(
    db: &impl ConnectionTrait,
    features: &[MunicipalityFeature],
) -> AppResult<()> {
    for batch in features.chunks(UPSERT_BATCH_SIZE) {
        upsert_municipalities(db, batch).await?;
        upsert_boundaries(db, batch).await?;
    }
    Ok(())
}

async fn upsert_municipalities(
    db: &impl ConnectionTrait,
    features: &[MunicipalityFeature],
) -> AppResult<()> {
    let rows = features.iter().map(|feature| municipality::ActiveModel {
        id: Set(feature.id.clone()),
        name_fr: Set(feature.name.clone()),
        postal_codes: Set(feature.postal_codes.clone()),
        ..Default::default()
    });
    let postal_codes = "coalesce(nullif(excluded.postal_codes, '{}'), municipality.postal_codes)";
    let on_conflict = OnConflict::column(municipality::Column::Id)
        .update_column(municipality::Column::NameFr)
        .value(municipality::Column::PostalCodes, Expr::cust(postal_codes))
        .to_owned();
    municipality::Entity::insert_many(rows)
        .on_conflict(on_conflict)
        .exec_without_returning(db)
        .await?;
    Ok(())
}

async fn upsert_boundaries(
    db: &impl ConnectionTrait,
    features: &[MunicipalityFeature],
) -> AppResult<()> {
    let rows: Vec<_> = features
        .iter()
        .map(build_boundary)
        .collect::<AppResult<_>>()?;
    let on_conflict = OnConflict::column(boundary::Column::MunicipalityId)
        .update_columns(boundary::Column::iter())
        .to_owned();
    boundary::Entity::insert_many(rows)
        .on_conflict(on_conflict)
        .exec_without_returning(db)
        .await?;
    Ok(())
}

fn build_boundary(feature: &MunicipalityFeature) -> AppResult<boundary::ActiveModel> {
    let bounding_box = to_multi_polygon(&feature.geometry)
        .bounding_rect()
        .ok_or_else(|| AppError::validation("geometry", "must not be empty"))?;
    Ok(boundary::ActiveModel {
        municipality_id: Set(feature.id.clone()),
        geometry: Set(feature.geometry.clone()),
        min_lat: Set(bounding_box.min().y),
        max_lat: Set(bounding_box.max().y),
        min_lng: Set(bounding_box.min().x),
        max_lng: Set(bounding_box.max().x),
    })
}
