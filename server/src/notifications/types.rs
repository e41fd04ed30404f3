use chrono::{DateTime, Utc};
use entity::alerts::{NotificationKind, Topic};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// Ordered by increasing urgency.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NotificationChannel {
    Quiet,
    Normal,
    Urgent,
}

/// An active notification, in the language of the device.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    #[schema(required)]
    pub event_id: Option<Uuid>,
    #[schema(required)]
    pub warning_id: Option<Uuid>,
    /// The first of `municipalityIds`.
    #[schema(required)]
    pub municipality_id: Option<String>,
    /// The municipalities of the device that the notification covers, the current one first.
    pub municipality_ids: Vec<String>,
    pub topics: Vec<Topic>,
    pub channel: NotificationChannel,
    pub title: String,
    pub body: String,
    pub is_exercise: bool,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub expires_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct NotificationText {
    pub title: String,
    pub body: String,
}

/// What a change would send, if it were made now.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreview {
    pub will_notify: bool,
    /// An earlier request with the same `id` made this change, and sent any notification.
    pub is_replay: bool,
    /// Whether the Map would show events: a crisis is active or a warning is in force.
    pub is_mapped: bool,
    pub device_count: u64,
    #[schema(required)]
    pub channel: Option<NotificationChannel>,
    #[schema(required)]
    pub fr: Option<NotificationText>,
    #[schema(required)]
    pub en: Option<NotificationText>,
}
