use entity::alerts::{ShelterStatus, shelter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shelter {
    pub id: Uuid,
    pub municipality_id: String,
    pub name: String,
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    pub is_wheelchair_accessible: bool,
    pub status: ShelterStatus,
    /// True if opened during an exercise, whose end closes it.
    pub is_exercise: bool,
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateShelterRequest {
    pub name: String,
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    pub is_wheelchair_accessible: bool,
}

// Not `#[serde(flatten)]`, which drops the field's name from a deserialization error.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateShelterRequest {
    pub version: i32,
    pub name: String,
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    pub is_wheelchair_accessible: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct ShelterStatusRequest {
    pub status: ShelterStatus,
}

impl From<shelter::Model> for Shelter {
    fn from(row: shelter::Model) -> Self {
        Self {
            id: row.id,
            municipality_id: row.municipality_id,
            name: row.name,
            address: row.address,
            lat: row.lat,
            lng: row.lng,
            is_wheelchair_accessible: row.is_wheelchair_accessible,
            status: row.status,
            is_exercise: row.is_exercise,
            version: row.version,
        }
    }
}
