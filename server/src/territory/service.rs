use std::collections::HashSet;

use entity::territory::{boundary, municipality};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};

use super::geometry::covers_point;
use super::types::{BoundaryCollection, BoundaryFeature, BoundaryProperties};
use crate::error::{AppError, AppResult};

pub async fn find_municipality(
    db: &impl ConnectionTrait,
    id: &str,
) -> AppResult<municipality::Model> {
    municipality::Entity::find_by_id(id)
        .one(db)
        .await?
        .ok_or_else(|| AppError::not_found("municipality"))
}

pub async fn list_municipality_ids(db: &impl ConnectionTrait) -> AppResult<HashSet<String>> {
    let municipalities = municipality::Entity::find().all(db).await?;
    Ok(municipalities
        .into_iter()
        .map(|municipality| municipality.id)
        .collect())
}

/// Returns the municipality that covers the point. On a shared border, the lowest id wins.
pub async fn find_municipality_id(
    db: &impl ConnectionTrait,
    lat: f64,
    lng: f64,
) -> AppResult<Option<String>> {
    let candidates = boundary::Entity::find()
        .filter(boundary::Column::MinLat.lte(lat))
        .filter(boundary::Column::MaxLat.gte(lat))
        .filter(boundary::Column::MinLng.lte(lng))
        .filter(boundary::Column::MaxLng.gte(lng))
        .all(db)
        .await?;
    Ok(candidates
        .into_iter()
        .filter(|boundary| covers_point(&boundary.geometry, lat, lng))
        .map(|boundary| boundary.municipality_id)
        .min())
}

/// A point on a shared border is in both municipalities.
pub async fn is_in_municipality(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    lat: f64,
    lng: f64,
) -> AppResult<bool> {
    let boundary = boundary::Entity::find_by_id(municipality_id)
        .one(db)
        .await?;
    Ok(boundary.is_some_and(|boundary| covers_point(&boundary.geometry, lat, lng)))
}

pub async fn load_boundaries(db: &impl ConnectionTrait) -> AppResult<BoundaryCollection> {
    let rows = boundary::Entity::find()
        .find_both_related(municipality::Entity)
        .order_by_asc(boundary::Column::MunicipalityId)
        .all(db)
        .await?;
    let features = rows
        .into_iter()
        .map(|(boundary, municipality)| BoundaryFeature {
            r#type: "Feature",
            id: boundary.municipality_id,
            properties: BoundaryProperties {
                code: municipality.id,
                name: municipality.name_fr,
                postal_codes: municipality.postal_codes,
            },
            geometry: boundary.geometry,
        });
    Ok(BoundaryCollection {
        r#type: "FeatureCollection",
        features: features.collect(),
    })
}
