use chrono::{DateTime, Utc};
use entity::accounts::Role;
use entity::alerts::{Hazard, WarningKind, WarningLevel, WarningSource, warning};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::service::authorize_edit;
use crate::accounts::Staff;
use crate::common::timestamp::Timestamp;
use crate::error::AppResult;

/// A warning in one snapshot. It has the same id in each municipality that it covers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Warning {
    pub id: Uuid,
    pub municipality_id: String,
    pub kind: WarningKind,
    pub hazard: Hazard,
    pub level: WarningLevel,
    pub valid_from: DateTime<Utc>,
    pub valid_to: DateTime<Utc>,
    pub source: WarningSource,
    pub issued_at: DateTime<Utc>,
    /// The shared article about this hazard.
    #[schema(required)]
    pub article_id: Option<&'static str>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffWarning {
    id: Uuid,
    municipality_ids: Vec<String>,
    kind: WarningKind,
    hazard: Hazard,
    level: WarningLevel,
    valid_from: DateTime<Utc>,
    valid_to: DateTime<Utc>,
    source: WarningSource,
    issued_at: DateTime<Utc>,
    /// True if the warning is not imported and the caller manages all its municipalities.
    is_editable: bool,
    version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateWarningRequest {
    /// A client UUID, which makes the request idempotent.
    pub id: Option<Uuid>,
    pub municipality_ids: Vec<String>,
    pub kind: WarningKind,
    pub hazard: Hazard,
    pub level: WarningLevel,
    pub valid_from: Timestamp,
    pub valid_to: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateWarningRequest {
    pub version: i32,
    pub level: WarningLevel,
    pub valid_from: Timestamp,
    pub valid_to: Timestamp,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct WarningListQuery {
    pub municipality_id: Option<String>,
}

impl WarningListQuery {
    /// Returns the requested municipality, or else the caller's own. `None` means all of them.
    pub fn authorize_scope(self, staff: &Staff) -> AppResult<Option<String>> {
        let municipality_id = self
            .municipality_id
            .or_else(|| staff.account.municipality_id.clone());
        if let Some(municipality_id) = &municipality_id {
            staff.authorize(Role::Agent, municipality_id)?;
        }
        Ok(municipality_id)
    }
}

impl Warning {
    pub fn new(row: &warning::Model, municipality_id: &str) -> Self {
        Self {
            id: row.id,
            municipality_id: municipality_id.to_owned(),
            kind: row.kind,
            hazard: row.hazard,
            level: row.level,
            valid_from: row.valid_from,
            valid_to: row.valid_to,
            source: row.source,
            issued_at: row.issued_at,
            article_id: get_article_id(row.hazard),
        }
    }
}

impl StaffWarning {
    pub fn new(row: warning::Model, staff: &Staff) -> Self {
        Self {
            is_editable: authorize_edit(staff, &row).is_ok(),
            id: row.id,
            municipality_ids: row.municipality_ids,
            kind: row.kind,
            hazard: row.hazard,
            level: row.level,
            valid_from: row.valid_from,
            valid_to: row.valid_to,
            source: row.source,
            issued_at: row.issued_at,
            version: row.version,
        }
    }
}

pub fn get_article_id(hazard: Hazard) -> Option<&'static str> {
    match hazard {
        Hazard::Wind | Hazard::Thunderstorm => Some("storm"),
        Hazard::RainFlood | Hazard::RiverFlood | Hazard::CoastalFlood => Some("flood"),
        Hazard::SnowIce | Hazard::ExtremeCold => Some("snow-cold"),
        Hazard::Heatwave => Some("heatwave"),
        Hazard::ForestFire => Some("forest-fire"),
        Hazard::Avalanche | Hazard::Other => None,
    }
}
