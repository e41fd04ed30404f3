//! The one function through which every publication, update and closing of an event is written.

use entity::alerts::event::{self, Column};
use entity::alerts::event_update;
use entity::territory::municipality;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ConnectionTrait, EntityTrait, IntoActiveModel};
use uuid::Uuid;

use super::audit::build_audit_record;
use super::queries::attach_updates;
use super::types::Event;
use crate::accounts::Staff;
use crate::audit_log::record_actions;
use crate::cap::record_cap_messages;
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::get_current_time;
use crate::error::AppResult;
use crate::notifications::{EventTrigger, SentNotification, apply_event_rules};
use crate::snapshots::record_change;

const MUTABLE_COLUMNS: [Column; 9] = [
    Column::Severity,
    Column::TitleFr,
    Column::TitleEn,
    Column::DescriptionFr,
    Column::DescriptionEn,
    Column::Instruction,
    Column::RadiusMeters,
    Column::UpdatedAt,
    Column::ClosedAt,
];

pub struct EventChange {
    /// The event after the change.
    pub event: event::Model,
    /// `None` for a publication.
    pub previous: Option<event::Model>,
    /// The id and text of the entry that the change adds to the event's thread.
    pub update: Option<(Uuid, LocalizedText)>,
}

pub struct SavedEvents {
    /// In the order of the changes.
    pub events: Vec<Event>,
    pub notifications: Vec<SentNotification>,
}

impl EventChange {
    pub fn publish(event: event::Model) -> Self {
        Self {
            event,
            previous: None,
            update: None,
        }
    }

    /// Starts a change whose fields the caller then sets.
    pub fn edit(previous: event::Model) -> Self {
        let event = event::Model {
            updated_at: get_current_time(),
            ..previous.clone()
        };
        Self {
            event,
            previous: Some(previous),
            update: None,
        }
    }

    pub fn close(previous: event::Model, update_text: Option<LocalizedText>) -> Self {
        let mut change = Self::edit(previous);
        change.event.closed_at = Some(change.event.updated_at);
        change.update = update_text.map(|text| (Uuid::new_v4(), text));
        change
    }

    pub fn get_trigger(&self) -> EventTrigger<'_> {
        match (&self.previous, self.event.closed_at) {
            (None, _) => EventTrigger::Published,
            (Some(previous), None) => EventTrigger::Updated { previous },
            (Some(_), Some(_)) => EventTrigger::Closed,
        }
    }

    fn build_update_row(&self) -> Option<event_update::ActiveModel> {
        let (id, text) = self.update.clone()?;
        let row = event_update::Model {
            id,
            event_id: self.event.id,
            text_fr: text.fr,
            text_en: text.en,
            severity: self.event.severity,
            instruction: self.event.instruction,
            created_at: self.event.updated_at,
        };
        Some(row.into_active_model())
    }
}

/// Writes `changes` with their audit entries, CAP messages and notifications, and records the change
/// of the snapshot. `municipality` is locked, and in its state after the change.
pub async fn save_event_changes(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    municipality: &municipality::Model,
    changes: &[EventChange],
) -> AppResult<SavedEvents> {
    let rows: Vec<_> = changes.iter().map(|change| change.event.clone()).collect();
    event::Entity::insert_many(rows.iter().cloned().map(event::Model::into_active_model))
        .on_conflict(
            OnConflict::column(Column::Id)
                .update_columns(MUTABLE_COLUMNS)
                .to_owned(),
        )
        .exec_without_returning(transaction)
        .await?;
    event_update::Entity::insert_many(changes.iter().filter_map(EventChange::build_update_row))
        .exec_without_returning(transaction)
        .await?;
    let audit_records = changes
        .iter()
        .map(|change| build_audit_record(staff, change))
        .collect();
    record_actions(transaction, audit_records).await?;
    record_change(transaction, &[&municipality.id]).await?;

    let events = attach_updates(transaction, rows).await?;
    record_cap_messages(transaction, &events).await?;
    let triggers = changes
        .iter()
        .map(EventChange::get_trigger)
        .zip(events.clone())
        .collect();
    let notifications = apply_event_rules(transaction, municipality, triggers).await?;
    Ok(SavedEvents {
        events,
        notifications,
    })
}
