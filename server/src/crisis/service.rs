use std::collections::HashSet;

use entity::accounts::{AuditAction, Role};
use entity::alerts::event;
use entity::territory::{CrisisLevel, municipality};
use sea_orm::ActiveValue::Set;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait,
    QueryFilter,
};
use uuid::Uuid;

use super::types::CrisisRequest;
use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, format_summary, record_action};
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::get_current_time;
use crate::common::vocabulary::{Section, get_label};
use crate::error::{AppError, AppResult, ErrorCode};
use crate::events::{EventChange, attach_updates, list_open_events, save_event_changes};
use crate::mail::enqueue_crisis_level_mail;
use crate::notifications::{EventTrigger, SentNotification, apply_event_rules};
use crate::settings::Settings;
use crate::shelters::close_exercise_shelters;
use crate::snapshots::{lock_municipality, record_change};

pub struct CrisisOutcome {
    pub municipality: municipality::Model,
    pub notifications: Vec<SentNotification>,
}

pub async fn set_crisis_level(
    transaction: &impl ConnectionTrait,
    settings: &Settings,
    staff: &Staff,
    municipality_id: &str,
    request: CrisisRequest,
) -> AppResult<CrisisOutcome> {
    staff.authorize(Role::Editor, municipality_id)?;
    let mut municipality = lock_municipality(transaction, municipality_id).await?;
    // Also for the level `none`: a late "end the exercise" must not end a real crisis.
    if request.is_exercise
        && municipality.crisis_level == CrisisLevel::Active
        && !municipality.is_exercise
    {
        let detail = "isExercise cannot be true during a real crisis";
        return Err(AppError::new(ErrorCode::RealCrisisActive, detail));
    }
    validate_event_ids(transaction, municipality_id, &request.close_event_ids).await?;

    let is_exercise = request.is_exercise && request.level != CrisisLevel::None;
    let is_changed =
        (request.level, is_exercise) != (municipality.crisis_level, municipality.is_exercise);
    if is_changed {
        municipality = save_level(
            transaction,
            settings,
            staff,
            municipality,
            request.level,
            is_exercise,
        )
        .await?;
    }

    let mut notifications =
        close_events(transaction, staff, &municipality, &request.close_event_ids).await?;
    if is_changed && request.level == CrisisLevel::Active {
        notifications.extend(notify_open_events(transaction, &municipality).await?);
    }
    Ok(CrisisOutcome {
        municipality,
        notifications,
    })
}

pub async fn set_reporting(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    is_enabled: bool,
) -> AppResult<municipality::Model> {
    staff.authorize(Role::Editor, municipality_id)?;
    let municipality = lock_municipality(transaction, municipality_id).await?;
    if municipality.reporting_enabled == is_enabled {
        return Ok(municipality);
    }

    let (french_summary, english_summary) = if is_enabled {
        ("Signalements ouverts", "Reporting opened")
    } else {
        ("Signalements fermés", "Reporting closed")
    };
    let record = AuditRecord {
        actor: Some(staff),
        municipality_id: Some(municipality_id),
        action: AuditAction::ReportingChanged,
        summary: LocalizedText::new(french_summary, Some(english_summary.to_owned())),
        is_exercise: false,
    };
    record_action(transaction, record).await?;
    record_change(transaction, &[municipality_id]).await?;

    let mut row = municipality.into_active_model();
    row.reporting_enabled = Set(is_enabled);
    Ok(row.update(transaction).await?)
}

/// An event that is already closed is accepted, because a colleague may just have closed it.
async fn validate_event_ids(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    event_ids: &HashSet<Uuid>,
) -> AppResult<()> {
    let query = event::Entity::find()
        .filter(event::Column::MunicipalityId.eq(municipality_id))
        .filter(event::Column::Id.eq_any(event_ids.clone()));
    if query.count(db).await? != event_ids.len() as u64 {
        return Err(AppError::validation(
            "closeEventIds",
            "must list events of this municipality",
        ));
    }
    Ok(())
}

async fn save_level(
    transaction: &impl ConnectionTrait,
    settings: &Settings,
    staff: &Staff,
    previous: municipality::Model,
    level: CrisisLevel,
    is_exercise: bool,
) -> AppResult<municipality::Model> {
    let is_exercise_end = previous.is_exercise && !is_exercise;
    if is_exercise_end {
        close_exercise_shelters(transaction, &previous.id).await?;
    }
    let is_exercise_change = is_exercise || (is_exercise_end && level == CrisisLevel::None);
    let label = LocalizedText::from_fn(|lang| get_label(lang, Section::CrisisLevel, level));
    let record = AuditRecord {
        actor: Some(staff),
        municipality_id: Some(&previous.id),
        action: AuditAction::CrisisLevelChanged,
        summary: format_summary("Niveau de crise", "Crisis level", &label),
        is_exercise: is_exercise_change,
    };
    record_action(transaction, record).await?;
    record_change(transaction, &[&previous.id]).await?;

    let mut row = previous.into_active_model();
    row.crisis_level = Set(level);
    row.is_exercise = Set(is_exercise);
    row.crisis_changed_at = Set(Some(get_current_time()));
    let municipality = row.update(transaction).await?;
    enqueue_crisis_level_mail(transaction, settings, &municipality, is_exercise_change).await?;
    Ok(municipality)
}

/// Closes the events in `event_ids`, and those of an exercise that has ended.
async fn close_events(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    municipality: &municipality::Model,
    event_ids: &HashSet<Uuid>,
) -> AppResult<Vec<SentNotification>> {
    let changes: Vec<_> = list_open_events(transaction, &municipality.id)
        .await?
        .into_iter()
        .filter(|event| {
            event_ids.contains(&event.id) || (event.is_exercise && !municipality.is_exercise)
        })
        .map(|event| EventChange::close(event, None))
        .collect();
    if changes.is_empty() {
        return Ok(Vec::new());
    }
    let saved = save_event_changes(transaction, staff, municipality, &changes).await?;
    Ok(saved.notifications)
}

async fn notify_open_events(
    transaction: &impl ConnectionTrait,
    municipality: &municipality::Model,
) -> AppResult<Vec<SentNotification>> {
    let rows = list_open_events(transaction, &municipality.id).await?;
    let events = attach_updates(transaction, rows).await?;
    let triggers = events
        .into_iter()
        .map(|event| (EventTrigger::CrisisStarted, event))
        .collect();
    apply_event_rules(transaction, municipality, triggers).await
}
