use chrono::{DateTime, TimeDelta, Utc};
use entity::alerts::event::{Column, Entity, Model};
use entity::alerts::event_update;
use sea_orm::sea_query::{ExprTrait, NullOrdering};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, Order, QueryFilter, QueryOrder, Select};
use uuid::Uuid;

use super::types::{Event, EventListQuery, EventPage, EventStatus};
use crate::common::collections::group_by_key;
use crate::common::pagination::{Cursor, PageRequest, fetch_page};
use crate::database::build_statement;
use crate::error::{AppError, AppResult};

/// How long a closed event stays in the snapshot, and its all-clear stays active.
pub const CLOSED_EVENT_LIFETIME: TimeDelta = TimeDelta::hours(6);
const MAX_LISTED_UPDATES: i64 = 100;

const SELECT_LATEST_UPDATES: &str = "
    SELECT latest.* FROM unnest($1::uuid[]) AS parent (id), LATERAL (
        SELECT * FROM event_update WHERE event_id = parent.id ORDER BY created_at DESC LIMIT $2
    ) AS latest
    ORDER BY latest.created_at DESC, latest.id";

pub async fn find_event(db: &impl ConnectionTrait, id: Uuid) -> AppResult<Model> {
    let event = Entity::find_by_id(id).one(db).await?;
    event.ok_or_else(|| AppError::not_found("event"))
}

/// Lists the open events, the most severe first, then the recently closed ones.
pub async fn list_public_events(
    db: &impl ConnectionTrait,
    municipality_ids: &[String],
    now: DateTime<Utc>,
) -> AppResult<Vec<Event>> {
    let is_recently_closed = Column::ClosedAt.gt(now - CLOSED_EVENT_LIFETIME);
    let query = Entity::find()
        .filter(Column::MunicipalityId.eq_any(municipality_ids.to_vec()))
        .filter(Column::ClosedAt.is_null().or(is_recently_closed))
        .order_by_with_nulls(Column::ClosedAt, Order::Desc, NullOrdering::First)
        .order_by_desc(Column::Severity)
        .order_by_desc(Column::StartedAt);
    attach_updates(db, query.all(db).await?).await
}

pub async fn list_open_events(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<Vec<Model>> {
    let query = select_events(municipality_id, Some(EventStatus::Open));
    Ok(query.order_by_asc(Column::StartedAt).all(db).await?)
}

pub async fn fetch_event_page(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    query: EventListQuery,
) -> AppResult<EventPage> {
    let page = fetch_page(
        db,
        select_events(municipality_id, query.status),
        (Column::StartedAt, Column::Id),
        &PageRequest::parse(query.cursor.as_deref(), None)?,
        |event| Cursor {
            time: event.started_at,
            id: event.id,
        },
    )
    .await?;
    Ok(EventPage {
        items: attach_updates(db, page.items).await?,
        next_cursor: page.next_cursor.map(|cursor| cursor.to_string()),
    })
}

pub fn select_events(municipality_id: &str, status: Option<EventStatus>) -> Select<Entity> {
    let query = Entity::find().filter(Column::MunicipalityId.eq(municipality_id));
    match status {
        Some(EventStatus::Open) => query.filter(Column::ClosedAt.is_null()),
        Some(EventStatus::Closed) => query.filter(Column::ClosedAt.is_not_null()),
        None => query,
    }
}

/// Loads the updates of all `rows` in one query, and keeps the order of `rows`.
pub async fn attach_updates(db: &impl ConnectionTrait, rows: Vec<Model>) -> AppResult<Vec<Event>> {
    let event_ids: Vec<_> = rows.iter().map(|row| row.id).collect();
    let values = [event_ids.into(), MAX_LISTED_UPDATES.into()];
    let updates = event_update::Entity::find()
        .from_raw_sql(build_statement(SELECT_LATEST_UPDATES, values))
        .all(db)
        .await?;

    let mut updates_by_event = group_by_key(updates, |update| update.event_id);
    let events = rows.into_iter().map(|row| {
        let updates = updates_by_event.remove(&row.id).unwrap_or_default();
        Event::new(row, updates)
    });
    Ok(events.collect())
}
