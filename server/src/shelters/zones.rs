//! An event's zone can cross a boundary, while a phone holds only its own municipality's events.

use entity::alerts::event::{Column, Entity};
use geo::{Distance, Haversine, Point};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, QueryFilter, QuerySelect,
};
use uuid::Uuid;

use super::types::Shelter;
use crate::error::AppResult;

#[derive(FromQueryResult)]
pub struct EventZone {
    lat: f64,
    lng: f64,
    radius_meters: i32,
}

impl EventZone {
    fn contains(&self, shelter: &Shelter) -> bool {
        let center = Point::new(self.lng, self.lat);
        Haversine.distance(center, Point::new(shelter.lng, shelter.lat))
            <= f64::from(self.radius_meters)
    }
}

/// Lists the zones of the real open events of every municipality.
pub async fn list_event_zones(db: &impl ConnectionTrait) -> AppResult<Vec<EventZone>> {
    let query = Entity::find()
        .select_only()
        .columns([Column::Lat, Column::Lng, Column::RadiusMeters])
        .filter(Column::ClosedAt.is_null())
        .filter(Column::IsExercise.eq(false))
        .filter(Column::RadiusMeters.is_not_null());
    Ok(query.into_model().all(db).await?)
}

pub fn list_unsafe_shelter_ids(shelters: &[Shelter], zones: &[EventZone]) -> Vec<Uuid> {
    shelters
        .iter()
        .filter(|shelter| zones.iter().any(|zone| zone.contains(shelter)))
        .map(|shelter| shelter.id)
        .collect()
}
