use chrono::{DateTime, Utc};
use entity::alerts::{Hazard, WarningKind, WarningLevel, WarningSource};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportStatus {
    Created,
    Updated,
    Unchanged,
    Withdrawn,
    /// Ended before the import, and not stored.
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportedWarning {
    pub municipality_id: String,
    pub kind: WarningKind,
    pub hazard: Hazard,
    pub level: WarningLevel,
    pub valid_from: DateTime<Utc>,
    pub valid_to: DateTime<Utc>,
    pub import_status: ImportStatus,
    pub will_notify: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WarningImportResult {
    pub source: WarningSource,
    pub issued_at: DateTime<Utc>,
    pub warnings: Vec<ImportedWarning>,
    pub notified_device_count: u64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulletinSourceStatus {
    pub source: WarningSource,
    /// Null if no bulletin of this source was ever imported.
    #[schema(required)]
    pub issued_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub covered_until: Option<DateTime<Utc>>,
    /// True once `coveredUntil` has passed.
    pub is_lapsed: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct WarningImportQuery {
    /// Returns the same result and changes nothing.
    #[serde(default)]
    pub dry_run: bool,
}
