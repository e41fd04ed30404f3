use entity::accounts::Role;
use entity::alerts::{event, event_update};
use entity::territory::municipality;
use sea_orm::{ConnectionTrait, EntityTrait};
use uuid::Uuid;

use super::queries::{attach_updates, find_event};
use super::store::{EventChange, save_event_changes};
use super::types::{
    CloseEventRequest, CreateEventRequest, Event, EventUpdateRequest, EventWordingRequest,
};
use super::validation::{validate_new_event, validate_radius, validate_severity};
use crate::accounts::Staff;
use crate::common::text::{DESCRIPTION, TITLE};
use crate::database::acquire_advisory_lock;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::notifications::{SentNotification, is_in_crisis};
use crate::snapshots::lock_municipality;

pub struct EventOutcome {
    pub event: Event,
    pub notifications: Vec<SentNotification>,
    /// True if an earlier request with the same id made the change.
    pub is_replay: bool,
}

pub async fn publish_event(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: CreateEventRequest,
) -> AppResult<EventOutcome> {
    staff.authorize(Role::Agent, municipality_id)?;
    let municipality = lock_municipality(transaction, municipality_id).await?;
    // That lock does not exclude a concurrent use of the same id in another municipality.
    acquire_advisory_lock(transaction, &format!("event:{}", request.id)).await?;
    if let Some(event) = event::Entity::find_by_id(request.id)
        .one(transaction)
        .await?
    {
        if event.municipality_id != municipality.id {
            return Err(AppError::validation("id", "is already in use"));
        }
        return build_replay_outcome(transaction, event).await;
    }

    require_crisis_for_agent(staff, &municipality, municipality.is_exercise)?;
    let event = validate_new_event(transaction, &municipality, request).await?;
    save_change(
        transaction,
        staff,
        &municipality,
        EventChange::publish(event),
    )
    .await
}

pub async fn add_event_update(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    event_id: Uuid,
    request: EventUpdateRequest,
) -> AppResult<EventOutcome> {
    let (municipality, event) = lock_event(transaction, staff, event_id).await?;
    let update_id = request.id.unwrap_or_else(Uuid::new_v4);
    let stored_update = event_update::Entity::find_by_id((update_id, event_id));
    if stored_update.one(transaction).await?.is_some() {
        return build_replay_outcome(transaction, event).await;
    }
    require_editable(staff, &municipality, &event)?;

    let mut change = EventChange::edit(event);
    change.update = Some((
        update_id,
        request.update_text.validate("updateText", DESCRIPTION)?,
    ));
    change.event.instruction = request.instruction.or(change.event.instruction);
    if let Some(severity) = request.severity {
        change.event.severity = validate_severity(severity)?;
    }
    if let Some(radius_meters) = request.radius_meters {
        change.event.radius_meters = Some(validate_radius(radius_meters)?);
    }
    save_change(transaction, staff, &municipality, change).await
}

pub async fn reword_event(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    event_id: Uuid,
    request: EventWordingRequest,
) -> AppResult<EventOutcome> {
    let (municipality, event) = lock_event(transaction, staff, event_id).await?;
    require_editable(staff, &municipality, &event)?;
    let title = request.title.validate("title", TITLE)?;
    let description = request.description.validate("description", DESCRIPTION)?;
    if request
        .expected_updated_at
        .is_some_and(|expected| expected.0 != event.updated_at)
    {
        let detail = "the event has changed since expectedUpdatedAt";
        return Err(AppError::new(ErrorCode::VersionConflict, detail));
    }

    let mut change = EventChange::edit(event);
    change.event.title_fr = title.fr;
    change.event.title_en = title.en;
    change.event.description_fr = description.fr;
    change.event.description_en = description.en;
    save_change(transaction, staff, &municipality, change).await
}

pub async fn close_event(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    event_id: Uuid,
    request: CloseEventRequest,
) -> AppResult<EventOutcome> {
    let (municipality, event) = lock_event(transaction, staff, event_id).await?;
    require_editable(staff, &municipality, &event)?;
    let update_text = request
        .update_text
        .map(|text| text.validate("updateText", DESCRIPTION))
        .transpose()?;
    let change = EventChange::close(event, update_text);
    save_change(transaction, staff, &municipality, change).await
}

/// Reads the event again under the lock of its municipality, which only the first read names.
async fn lock_event(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    event_id: Uuid,
) -> AppResult<(municipality::Model, event::Model)> {
    let municipality_id = find_event(transaction, event_id).await?.municipality_id;
    staff.authorize(Role::Agent, &municipality_id)?;
    let municipality = lock_municipality(transaction, &municipality_id).await?;
    Ok((municipality, find_event(transaction, event_id).await?))
}

fn require_editable(
    staff: &Staff,
    municipality: &municipality::Model,
    event: &event::Model,
) -> AppResult<()> {
    if event.closed_at.is_some() {
        return Err(AppError::new(ErrorCode::EventClosed, "the event is closed"));
    }
    require_crisis_for_agent(staff, municipality, event.is_exercise)
}

fn require_crisis_for_agent(
    staff: &Staff,
    municipality: &municipality::Model,
    is_exercise_event: bool,
) -> AppResult<()> {
    if staff.account.role == Role::Agent && !is_in_crisis(municipality, is_exercise_event) {
        let detail = "an agent can publish or change an event only while its crisis is active";
        return Err(AppError::new(ErrorCode::CrisisRequired, detail));
    }
    Ok(())
}

async fn save_change(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    municipality: &municipality::Model,
    change: EventChange,
) -> AppResult<EventOutcome> {
    let mut saved = save_event_changes(transaction, staff, municipality, &[change]).await?;
    Ok(EventOutcome {
        event: saved.events.remove(0),
        notifications: saved.notifications,
        is_replay: false,
    })
}

async fn build_replay_outcome(
    db: &impl ConnectionTrait,
    event: event::Model,
) -> AppResult<EventOutcome> {
    Ok(EventOutcome {
        event: attach_updates(db, vec![event]).await?.remove(0),
        notifications: Vec::new(),
        is_replay: true,
    })
}
