use std::collections::BTreeSet;

use entity::alerts::Topic;
use entity::territory::Lang;
use serde::Deserialize;
use utoipa::ToSchema;

// The sets are sorted, so that equivalent registrations have equal audiences.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceRegistration {
    pub push_token: String,
    pub lang: Lang,
    pub current_municipality_id: Option<String>,
    pub topics: BTreeSet<Topic>,
    /// At most 5.
    #[serde(default)]
    pub followed_municipality_ids: BTreeSet<String>,
}
