use entity::alerts::{NotificationKind, Topic, notification, warning};
use uuid::Uuid;

use crate::common::timestamp::get_current_time;
use crate::events::Event;

/// What a notification is about.
pub enum Subject {
    Event(Box<Event>),
    /// The highest unexpired warning of its series.
    Warning(warning::Model),
}

/// Clients choose event ids, so an event id can equal the id of a warning series.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum SubjectId {
    Event(Uuid),
    WarningSeries(Uuid),
}

impl SubjectId {
    pub(super) fn from_row(row: &notification::Model) -> Option<Self> {
        row.event_id
            .map(Self::Event)
            .or(row.warning_series_id.map(Self::WarningSeries))
    }

    pub(super) fn as_event_id(&self) -> Option<Uuid> {
        match self {
            Self::Event(id) => Some(*id),
            Self::WarningSeries(_) => None,
        }
    }

    pub(super) fn as_series_id(&self) -> Option<Uuid> {
        match self {
            Self::Event(_) => None,
            Self::WarningSeries(id) => Some(*id),
        }
    }
}

impl Subject {
    pub fn get_municipality_ids(&self) -> &[String] {
        match self {
            Self::Event(event) => std::slice::from_ref(&event.municipality_id),
            Self::Warning(warning) => &warning.municipality_ids,
        }
    }

    pub(super) fn get_id(&self) -> SubjectId {
        match self {
            Self::Event(event) => SubjectId::Event(event.id),
            Self::Warning(warning) => SubjectId::WarningSeries(warning.series_id),
        }
    }

    pub(super) fn build_row(
        &self,
        kind: NotificationKind,
        topics: Vec<Topic>,
    ) -> notification::Model {
        notification::Model {
            id: Uuid::new_v4(),
            kind,
            event_id: self.get_id().as_event_id(),
            warning_series_id: self.get_id().as_series_id(),
            topics,
            created_at: get_current_time(),
            ended_at: None,
        }
    }
}
