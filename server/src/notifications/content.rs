use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
use entity::alerts::{NotificationKind, Topic, notification, warning};
use entity::territory::Lang;
use uuid::Uuid;

use super::rules::{select_event_channel, select_warning_channel};
use super::types::{Notification, NotificationChannel};
use super::wording;
use crate::common::localized_text::LocalizedText;
use crate::events::{CLOSED_EVENT_LIFETIME, Event};
use crate::snapshots::Municipality;

pub const TEST_NOTIFICATION_LIFETIME: TimeDelta = TimeDelta::minutes(5);

/// The part of a notification that is the same for every device.
#[derive(PartialEq)]
pub struct NotificationContent {
    pub id: Uuid,
    pub topics: Vec<Topic>,
    pub channel: NotificationChannel,
    expires_at: Option<DateTime<Utc>>,
    kind: NotificationKind,
    event_id: Option<Uuid>,
    warning_id: Option<Uuid>,
    headline: LocalizedText,
    body: LocalizedText,
    is_exercise: bool,
    created_at: DateTime<Utc>,
}

impl NotificationContent {
    pub fn from_event(row: &notification::Model, event: &Event) -> Self {
        Self {
            id: row.id,
            topics: row.topics.clone(),
            channel: select_event_channel(row.kind, event),
            expires_at: event
                .closed_at
                .map(|closed_at| closed_at + CLOSED_EVENT_LIFETIME),
            kind: row.kind,
            event_id: Some(event.id),
            warning_id: None,
            headline: LocalizedText::from_fn(|lang| {
                wording::format_event_headline(lang, row.kind, event)
            }),
            body: LocalizedText::from_fn(|lang| wording::format_event_body(lang, row.kind, event)),
            is_exercise: event.is_exercise,
            created_at: row.created_at,
        }
    }

    pub fn from_warning(
        row: &notification::Model,
        warning: &warning::Model,
        time_zone: Tz,
    ) -> Self {
        Self {
            id: row.id,
            topics: row.topics.clone(),
            channel: select_warning_channel(warning.level),
            expires_at: Some(warning.valid_to),
            kind: row.kind,
            event_id: None,
            warning_id: Some(warning.id),
            headline: LocalizedText::from_fn(|lang| {
                wording::format_warning_headline(lang, warning)
            }),
            body: LocalizedText::from_fn(|lang| {
                wording::format_warning_period(lang, warning, time_zone)
            }),
            is_exercise: false,
            created_at: row.created_at,
        }
    }

    pub fn new_test(id: Uuid, created_at: DateTime<Utc>) -> Self {
        Self {
            id,
            topics: Vec::new(),
            channel: NotificationChannel::Normal,
            expires_at: Some(created_at + TEST_NOTIFICATION_LIFETIME),
            kind: NotificationKind::Test,
            event_id: None,
            warning_id: None,
            headline: LocalizedText::from_fn(wording::format_test_headline),
            body: LocalizedText::from_fn(wording::format_test_body),
            is_exercise: false,
            created_at,
        }
    }

    /// `municipalities` are those of the device that this notification covers.
    pub fn to_notification(&self, lang: Lang, municipalities: &[&Municipality]) -> Notification {
        let (ids, names): (Vec<_>, Vec<_>) = municipalities
            .iter()
            .map(|municipality| (municipality.id.clone(), municipality.name.get(lang)))
            .unzip();
        Notification {
            id: self.id,
            kind: self.kind,
            event_id: self.event_id,
            warning_id: self.warning_id,
            municipality_id: ids.first().cloned(),
            municipality_ids: ids,
            topics: self.topics.clone(),
            channel: self.channel,
            title: wording::format_title(lang, &names, self.headline.get(lang), self.is_exercise),
            body: self.body.get(lang).to_owned(),
            is_exercise: self.is_exercise,
            created_at: self.created_at,
            expires_at: self.expires_at,
        }
    }
}
