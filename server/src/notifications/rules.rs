//! The notification rules, as pure functions. `docs/alerts.md` has the same rules as a table.

use entity::alerts::{
    EventCategory, NotificationKind, Topic, WarningKind, WarningLevel, event, warning,
};
use entity::territory::{CrisisLevel, municipality};

use super::types::NotificationChannel;
use crate::events::Event;

const MIN_NOTIFIED_SEVERITY: i16 = 2;
const MIN_URGENT_SEVERITY: i16 = 3;

/// What a change does to the active notification of its event or warning.
pub enum Action {
    /// Keeps it, if there is one. Its text follows the change, under the same id.
    Keep,
    End,
    /// Replaces it with an alert that has a new id, for these topics and the inherited ones.
    Alert(Vec<Topic>),
    /// Adds topics to it under the same id, or sends an alert if there is none.
    Widen(Vec<Topic>),
    /// Replaces it with an all-clear, for every topic that the event has reached.
    AllClear,
}

#[derive(Clone, Copy)]
pub enum EventTrigger<'a> {
    Published,
    Updated { previous: &'a event::Model },
    CrisisStarted,
    Closed,
}

/// `previous` and `current` are the highest unexpired warnings of a series, around a change.
pub fn select_warning_action(
    previous: Option<&warning::Model>,
    current: Option<&warning::Model>,
) -> Action {
    let previous_level = previous.map_or(WarningLevel::Green, |warning| warning.level);
    match current {
        None => Action::End,
        Some(warning) if warning.level == WarningLevel::Green => Action::End,
        Some(warning) if warning.level <= previous_level => Action::Keep,
        Some(warning) => Action::Alert(match warning.kind {
            WarningKind::Weather => vec![Topic::Weather],
            WarningKind::ForestFire => vec![Topic::ForestFire],
        }),
    }
}

/// `event` and `municipality` are in their state after the change.
pub fn select_event_action(
    trigger: EventTrigger,
    event: &Event,
    municipality: &municipality::Model,
) -> Action {
    let is_crisis = is_in_crisis(municipality, event.is_exercise);
    let topics = select_event_topics(event.category, is_crisis);
    match trigger {
        EventTrigger::Closed => Action::AllClear,
        _ if event.severity < MIN_NOTIFIED_SEVERITY => Action::End,
        _ if topics.is_empty() => Action::Keep,
        EventTrigger::Published => Action::Alert(topics),
        EventTrigger::CrisisStarted if is_crisis => Action::Widen(topics),
        EventTrigger::Updated { previous }
            if event.severity > previous.severity || event.instruction != previous.instruction =>
        {
            Action::Alert(topics)
        }
        EventTrigger::CrisisStarted | EventTrigger::Updated { .. } => Action::Keep,
    }
}

fn select_event_topics(category: EventCategory, is_crisis: bool) -> Vec<Topic> {
    match (is_crisis, category) {
        (true, EventCategory::Technological) => vec![Topic::Crisis, Topic::Technological],
        (true, _) => vec![Topic::Crisis],
        (false, EventCategory::Technological) => vec![Topic::Technological],
        (false, EventCategory::Weather) => vec![Topic::Weather],
        (false, EventCategory::Natural | EventCategory::Health) => Vec::new(),
    }
}

/// Whether an alert passes `topic` on to the alert that replaces it. Otherwise, a device with only
/// that topic would cancel an alert that is still in force. `crisis` notifies only during a crisis.
pub fn is_inherited_topic(topic: Topic) -> bool {
    topic != Topic::Crisis
}

/// An exercise is a crisis for its own events only.
pub fn is_in_crisis(municipality: &municipality::Model, is_exercise_event: bool) -> bool {
    municipality.crisis_level == CrisisLevel::Active
        && municipality.is_exercise == is_exercise_event
}

pub fn select_warning_channel(level: WarningLevel) -> NotificationChannel {
    match level {
        WarningLevel::Green | WarningLevel::Yellow => NotificationChannel::Quiet,
        WarningLevel::Orange => NotificationChannel::Normal,
        WarningLevel::Red => NotificationChannel::Urgent,
    }
}

pub fn select_event_channel(kind: NotificationKind, event: &Event) -> NotificationChannel {
    let is_real_alert = kind == NotificationKind::Alert && !event.is_exercise;
    if is_real_alert && event.severity >= MIN_URGENT_SEVERITY {
        NotificationChannel::Urgent
    } else {
        NotificationChannel::Normal
    }
}
