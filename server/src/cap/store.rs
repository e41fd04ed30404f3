use std::cmp::Reverse;
use std::collections::HashMap;

use chrono::TimeDelta;
use entity::alerts::event;
use entity::bulletins::cap_message::{Column, Entity, Model};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter, QueryOrder,
    QuerySelect,
};
use uuid::Uuid;

use crate::common::timestamp::get_current_time;
use crate::error::{AppError, AppResult};
use crate::events::{Event, list_open_events};

const FEED_HISTORY: TimeDelta = TimeDelta::days(7);
const MAX_RECENT_MESSAGES: u64 = 200;
const MAX_REFERENCES: u64 = 200;

pub struct EventMessage {
    pub message: Model,
    pub event: event::Model,
}

/// Writes one message for each of `events`, which are in their state after a change.
pub async fn record_cap_messages(
    transaction: &impl ConnectionTrait,
    events: &[Event],
) -> AppResult<()> {
    let rows: Vec<_> = events
        .iter()
        .map(|event| build_row(event).into_active_model())
        .collect();
    Entity::insert_many(rows)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}

fn build_row(event: &Event) -> Model {
    // An all-clear must not repeat an update that was written while the danger lasted.
    let latest_update = event.updates.first().filter(|update| {
        event
            .closed_at
            .is_none_or(|closed_at| update.created_at == closed_at)
    });
    Model {
        id: Uuid::new_v4(),
        event_id: event.id,
        municipality_id: event.municipality_id.clone(),
        sent_at: event.updated_at,
        is_all_clear: event.closed_at.is_some(),
        severity: event.severity,
        title_fr: event.title.fr.clone(),
        title_en: event.title.en.clone(),
        description_fr: event.description.fr.clone(),
        description_en: event.description.en.clone(),
        update_text_fr: latest_update.map(|update| update.text.fr.clone()),
        update_text_en: latest_update.and_then(|update| update.text.en.clone()),
        instruction: event.instruction,
        radius_meters: event.radius_meters,
    }
}

pub async fn find_message(db: &impl ConnectionTrait, id: Uuid) -> AppResult<EventMessage> {
    let messages = Entity::find_by_id(id).all(db).await?;
    attach_events(db, messages)
        .await?
        .pop()
        .ok_or_else(|| AppError::not_found("CAP message"))
}

/// Lists the messages that `message` supersedes, the oldest first.
pub async fn list_earlier_messages(
    db: &impl ConnectionTrait,
    message: &Model,
) -> AppResult<Vec<Model>> {
    let mut messages = Entity::find()
        .filter(Column::EventId.eq(message.event_id))
        .filter(Column::SentAt.lt(message.sent_at))
        .order_by_desc(Column::SentAt)
        .limit(MAX_REFERENCES)
        .all(db)
        .await?;
    messages.reverse();
    Ok(messages)
}

/// Lists the recent messages and the latest one of each open event, the newest first.
pub async fn list_feed_messages(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<Vec<EventMessage>> {
    let open_event_ids: Vec<_> = list_open_events(db, municipality_id)
        .await?
        .iter()
        .map(|event| event.id)
        .collect();
    let latest_messages = Entity::find()
        .filter(Column::EventId.eq_any(open_event_ids))
        .distinct_on([Column::EventId])
        .order_by_asc(Column::EventId)
        .order_by_desc(Column::SentAt)
        .all(db)
        .await?;
    let recent_messages = Entity::find()
        .filter(Column::MunicipalityId.eq(municipality_id))
        .filter(Column::SentAt.gt(get_current_time() - FEED_HISTORY))
        .order_by_desc(Column::SentAt)
        .limit(MAX_RECENT_MESSAGES)
        .all(db)
        .await?;

    let mut messages = [latest_messages, recent_messages].concat();
    messages.sort_by_key(|message| Reverse((message.sent_at, message.id)));
    messages.dedup_by_key(|message| message.id);
    attach_events(db, messages).await
}

async fn attach_events(
    db: &impl ConnectionTrait,
    messages: Vec<Model>,
) -> AppResult<Vec<EventMessage>> {
    let event_ids: Vec<_> = messages.iter().map(|message| message.event_id).collect();
    let events = event::Entity::find()
        .filter(event::Column::Id.eq_any(event_ids))
        .all(db)
        .await?;
    let events_by_id: HashMap<_, _> = events.into_iter().map(|event| (event.id, event)).collect();
    let event_messages = messages.into_iter().filter_map(|message| {
        let event = events_by_id.get(&message.event_id)?.clone();
        Some(EventMessage { message, event })
    });
    Ok(event_messages.collect())
}
