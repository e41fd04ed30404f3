use chrono::{DateTime, Utc};
use entity::alerts::WarningLevel;
use entity::territory::CrisisLevel;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::common::localized_text::LocalizedText;
use crate::events::Event;
use crate::reports::PublicReport;
use crate::shelters::Shelter;
use crate::warnings::Warning;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Municipality {
    /// The INSEE code.
    pub id: String,
    pub name: LocalizedText,
    pub postal_codes: Vec<String>,
    pub time_zone: String,
    pub reporting_enabled: bool,
    pub crisis_active: bool,
    pub crisis_level: CrisisLevel,
    pub is_exercise: bool,
    /// Among the warnings that are valid now. Null means no data, not green.
    #[schema(required)]
    pub highest_warning_level: Option<WarningLevel>,
}

impl Municipality {
    pub fn has_warning_in_force(&self) -> bool {
        self.highest_warning_level > Some(WarningLevel::Green)
    }
}

/// The live public state of one municipality.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Snapshot {
    pub municipality_id: String,
    pub revision: i64,
    /// When this body was read from PostgreSQL. `X-Confirmed-At` and heartbeats can be later.
    pub confirmed_at: DateTime<Utc>,
    pub crisis_active: bool,
    pub crisis_level: CrisisLevel,
    #[schema(required)]
    pub crisis_changed_at: Option<DateTime<Utc>>,
    pub is_exercise: bool,
    pub reporting_enabled: bool,
    /// Current and upcoming, the highest level first.
    pub warnings: Vec<Warning>,
    /// Open events, the most severe first, then those closed in the last 6 hours.
    pub events: Vec<Event>,
    pub reports: Vec<PublicReport>,
    pub shelters: Vec<Shelter>,
    /// The shelters inside the zone of a real open event. An event of another municipality counts
    /// within a minute.
    pub unsafe_shelter_ids: Vec<Uuid>,
}
