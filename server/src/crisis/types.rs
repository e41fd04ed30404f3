use std::collections::HashSet;

use entity::territory::{CrisisLevel, municipality};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrisisRequest {
    pub level: CrisisLevel,
    /// An exercise in progress ends if this is false or absent, or if `level` is `none`.
    #[serde(default)]
    pub is_exercise: bool,
    /// The events to close with this change. The others stay open.
    #[serde(default)]
    pub close_event_ids: HashSet<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReportingRequest {
    pub enabled: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrisisStatus {
    crisis_level: CrisisLevel,
    crisis_active: bool,
    is_exercise: bool,
    reporting_enabled: bool,
}

impl From<municipality::Model> for CrisisStatus {
    fn from(row: municipality::Model) -> Self {
        Self {
            crisis_level: row.crisis_level,
            crisis_active: row.crisis_level == CrisisLevel::Active,
            is_exercise: row.is_exercise,
            reporting_enabled: row.reporting_enabled,
        }
    }
}
