use chrono::{DateTime, Utc};
use entity::alerts::{EventCategory, Instruction, event, event_update};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::Timestamp;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum EventStatus {
    Open,
    Closed,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Event {
    pub id: Uuid,
    pub municipality_id: String,
    pub category: EventCategory,
    /// From 1 (minor) to 4 (extreme).
    pub severity: i16,
    pub title: LocalizedText,
    pub description: LocalizedText,
    #[schema(required)]
    pub instruction: Option<Instruction>,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub radius_meters: Option<i32>,
    #[schema(required)]
    pub article_id: Option<String>,
    pub status: EventStatus,
    pub is_exercise: bool,
    pub started_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
    /// The latest 100, newest first.
    pub updates: Vec<EventUpdate>,
}

/// `severity` and `instruction` are those of the event after the update.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventUpdate {
    pub id: Uuid,
    pub text: LocalizedText,
    pub severity: i16,
    #[schema(required)]
    pub instruction: Option<Instruction>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventPage {
    pub items: Vec<Event>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateEventRequest {
    /// Chosen by the client. Sending it again returns the stored event.
    pub id: Uuid,
    pub category: EventCategory,
    pub severity: i16,
    pub title: LocalizedText,
    pub description: LocalizedText,
    pub lat: f64,
    pub lng: f64,
    pub instruction: Option<Instruction>,
    pub radius_meters: Option<i32>,
    pub article_id: Option<String>,
    /// Whether the author saw an exercise in progress. A mismatch gives `versionConflict`, so that
    /// a draft written for an exercise is never published as real, or the reverse.
    pub expected_is_exercise: Option<bool>,
}

/// An optional field that is absent or null is unchanged.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventUpdateRequest {
    /// An idempotency key.
    pub id: Option<Uuid>,
    pub update_text: LocalizedText,
    pub severity: Option<i16>,
    pub instruction: Option<Instruction>,
    pub radius_meters: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventWordingRequest {
    pub title: LocalizedText,
    pub description: LocalizedText,
    /// The `updatedAt` of the event that was edited. A stale one gives `versionConflict`.
    pub expected_updated_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseEventRequest {
    pub update_text: Option<LocalizedText>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct EventListQuery {
    pub status: Option<EventStatus>,
    pub cursor: Option<String>,
}

impl Event {
    pub fn new(row: event::Model, updates: Vec<event_update::Model>) -> Self {
        Self {
            id: row.id,
            municipality_id: row.municipality_id,
            category: row.category,
            severity: row.severity,
            title: LocalizedText::new(row.title_fr, row.title_en),
            description: LocalizedText::new(row.description_fr, row.description_en),
            instruction: row.instruction,
            lat: row.lat,
            lng: row.lng,
            radius_meters: row.radius_meters,
            article_id: row.article_id,
            status: match row.closed_at {
                Some(_) => EventStatus::Closed,
                None => EventStatus::Open,
            },
            is_exercise: row.is_exercise,
            started_at: row.started_at,
            updated_at: row.updated_at,
            closed_at: row.closed_at,
            updates: updates.into_iter().map(EventUpdate::from).collect(),
        }
    }
}

impl From<event_update::Model> for EventUpdate {
    fn from(row: event_update::Model) -> Self {
        Self {
            id: row.id,
            text: LocalizedText::new(row.text_fr, row.text_en),
            severity: row.severity,
            instruction: row.instruction,
            created_at: row.created_at,
        }
    }
}
