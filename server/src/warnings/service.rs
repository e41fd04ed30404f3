//! The warnings that staff publish themselves.

use entity::accounts::{AuditAction, Role};
use entity::alerts::{Hazard, WarningKind, WarningSource, warning};
use sea_orm::{ConnectionTrait, EntityTrait};
use uuid::Uuid;

use super::store::{list_unexpired_warnings, save_warnings};
use super::types::{CreateWarningRequest, UpdateWarningRequest};
use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, format_summary, record_actions};
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::{Timestamp, get_current_time};
use crate::common::version::get_next_version;
use crate::error::{AppError, AppResult};
use crate::notifications::{SentNotification, format_warning_headline};
use crate::snapshots::lock_municipalities;

const MAX_UNEXPIRED_WARNINGS: usize = 1000;

pub struct WarningOutcome {
    pub warning: warning::Model,
    pub notifications: Vec<SentNotification>,
    /// True if an earlier request with the same id published the warning.
    pub is_replay: bool,
}

pub async fn publish_warning(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    request: CreateWarningRequest,
) -> AppResult<WarningOutcome> {
    authorize_editor(staff, &request.municipality_ids)?;
    validate_period(request.valid_from, request.valid_to)?;
    if (request.kind == WarningKind::ForestFire) != (request.hazard == Hazard::ForestFire) {
        let detail = "must be forestFire if and only if kind is forestFire";
        return Err(AppError::validation("hazard", detail));
    }

    let municipality_ids =
        lock_requested_municipalities(transaction, request.municipality_ids).await?;
    let id = request.id.unwrap_or_else(Uuid::new_v4);
    if let Some(warning) = warning::Entity::find_by_id(id).one(transaction).await? {
        authorize_edit(staff, &warning)?;
        return Ok(WarningOutcome {
            warning,
            notifications: Vec::new(),
            is_replay: true,
        });
    }

    let warning = warning::Model {
        id,
        series_id: id,
        municipality_ids,
        kind: request.kind,
        hazard: request.hazard,
        level: request.level,
        valid_from: request.valid_from.0,
        valid_to: request.valid_to.0,
        source: WarningSource::Municipality,
        issued_at: get_current_time(),
        withdrawn_at: None,
        version: 1,
    };
    let labels = ("Vigilance publiée", "Warning published");
    save_and_audit(
        transaction,
        staff,
        warning,
        AuditAction::WarningPublished,
        labels,
    )
    .await
}

pub async fn update_warning(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
    request: UpdateWarningRequest,
) -> AppResult<WarningOutcome> {
    let previous = lock_warning(transaction, staff, id).await?;
    validate_period(request.valid_from, request.valid_to)?;

    let warning = warning::Model {
        level: request.level,
        valid_from: request.valid_from.0,
        valid_to: request.valid_to.0,
        issued_at: get_current_time(),
        version: get_next_version(previous.version, request.version)?,
        ..previous
    };
    let labels = ("Vigilance modifiée", "Warning updated");
    save_and_audit(
        transaction,
        staff,
        warning,
        AuditAction::WarningUpdated,
        labels,
    )
    .await
}

pub async fn withdraw_warning(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
) -> AppResult<()> {
    let mut warning = lock_warning(transaction, staff, id).await?;
    warning.withdrawn_at = Some(get_current_time());
    let labels = ("Vigilance retirée", "Warning withdrawn");
    save_and_audit(
        transaction,
        staff,
        warning,
        AuditAction::WarningWithdrawn,
        labels,
    )
    .await?;
    Ok(())
}

pub fn authorize_edit(staff: &Staff, warning: &warning::Model) -> AppResult<()> {
    authorize_editor(staff, &warning.municipality_ids)?;
    if warning.source != WarningSource::Municipality {
        return Err(AppError::forbidden(
            "only a newer bulletin changes an imported warning",
        ));
    }
    Ok(())
}

fn authorize_editor(staff: &Staff, municipality_ids: &[String]) -> AppResult<()> {
    staff.require_role(Role::Editor)?;
    municipality_ids
        .iter()
        .try_for_each(|id| staff.authorize(Role::Editor, id))
}

fn validate_period(valid_from: Timestamp, valid_to: Timestamp) -> AppResult<()> {
    if valid_to <= valid_from {
        return Err(AppError::validation("validTo", "must be after validFrom"));
    }
    if valid_to.0 <= get_current_time() {
        return Err(AppError::validation("validTo", "must be in the future"));
    }
    Ok(())
}

/// Returns `ids` sorted and without duplicates.
async fn lock_requested_municipalities(
    transaction: &impl ConnectionTrait,
    mut ids: Vec<String>,
) -> AppResult<Vec<String>> {
    ids.sort();
    ids.dedup();
    if ids.is_empty() || lock_municipalities(transaction, &ids).await?.len() != ids.len() {
        let detail = "must list one or more existing municipalities";
        return Err(AppError::validation("municipalityIds", detail));
    }
    let warnings = list_unexpired_warnings(transaction, Some(&ids), get_current_time()).await?;
    if warnings.len() >= MAX_UNEXPIRED_WARNINGS {
        let detail = format!("must have fewer than {MAX_UNEXPIRED_WARNINGS} unexpired warnings");
        return Err(AppError::validation("municipalityIds", detail));
    }
    Ok(ids)
}

/// Reads the warning again under the lock of its municipalities, which only the first read names.
async fn lock_warning(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
) -> AppResult<warning::Model> {
    let warning = find_warning(transaction, id).await?;
    authorize_edit(staff, &warning)?;
    lock_municipalities(transaction, &warning.municipality_ids).await?;
    find_warning(transaction, id).await
}

async fn find_warning(db: &impl ConnectionTrait, id: Uuid) -> AppResult<warning::Model> {
    warning::Entity::find_by_id(id)
        .one(db)
        .await?
        .filter(|warning| warning.withdrawn_at.is_none())
        .ok_or_else(|| AppError::not_found("warning"))
}

async fn save_and_audit(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    warning: warning::Model,
    action: AuditAction,
    (french_label, english_label): (&str, &str),
) -> AppResult<WarningOutcome> {
    let notifications = save_warnings(transaction, vec![warning.clone()]).await?;

    let headline = LocalizedText::from_fn(|lang| format_warning_headline(lang, &warning));
    let mut records = Vec::new();
    for municipality_id in &warning.municipality_ids {
        records.push(AuditRecord {
            actor: Some(staff),
            municipality_id: Some(municipality_id),
            action,
            summary: format_summary(french_label, english_label, &headline),
            is_exercise: false,
        });
    }
    record_actions(transaction, records).await?;
    Ok(WarningOutcome {
        warning,
        notifications,
        is_replay: false,
    })
}
