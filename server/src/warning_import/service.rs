use std::collections::{BTreeMap, HashSet};

use entity::accounts::AuditAction;
use entity::alerts::{WarningSource, warning};
use entity::territory::municipality;
use sea_orm::{ConnectionTrait, EntityTrait, QueryOrder};

use super::bulletin::{Bulletin, get_department_code};
use super::reconcile::{WarningChange, reconcile_warnings};
use super::sources::merge_forecasts;
use super::timeline::build_timeline;
use super::types::{ImportedWarning, WarningImportResult};
use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, format_summary, record_actions};
use crate::common::collections::group_by_key;
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::get_current_time;
use crate::common::vocabulary::{Section, get_label};
use crate::error::{AppError, AppResult, ErrorCode};
use crate::notifications::{SentNotification, Subject, count_notified_devices};
use crate::snapshots::lock_municipalities;
use crate::warnings::{list_unexpired_warnings, save_warnings};

/// Ten seasons of forest bulletins, at a change of level every day.
const MAX_WARNINGS_PER_DEPARTMENT: usize = 1500;

/// For a dry run, the caller rolls `transaction` back. `actor` is `None` for the command line.
pub async fn import_bulletin(
    transaction: &impl ConnectionTrait,
    actor: Option<&Staff>,
    bulletin: Bulletin,
) -> AppResult<WarningImportResult> {
    let Bulletin {
        source, issued_at, ..
    } = bulletin;
    let changes = list_changes(transaction, bulletin).await?;

    let rows: Vec<_> = changes
        .iter()
        .filter(|change| change.must_save)
        .map(|change| change.warning.clone())
        .collect();
    record_import(transaction, actor, source, &rows).await?;
    let notifications = save_warnings(transaction, rows).await?;

    Ok(WarningImportResult {
        source,
        issued_at,
        warnings: list_imported_warnings(&changes, &notifications),
        notified_device_count: count_notified_devices(transaction, &notifications).await?,
    })
}

async fn list_changes(
    transaction: &impl ConnectionTrait,
    bulletin: Bulletin,
) -> AppResult<Vec<WarningChange>> {
    let ids_by_department = lock_covered_municipalities(transaction, &bulletin).await?;
    let now = get_current_time();

    let mut new_forecasts = bulletin.forecasts_by_department;
    new_forecasts.retain(|department_code, _| ids_by_department.contains_key(department_code));
    let start_times = new_forecasts
        .values()
        .flatten()
        .map(|forecast| forecast.period.start);
    let report_start = start_times.fold(now, Ord::min);
    let forecasts = merge_forecasts(transaction, bulletin.source, new_forecasts, now).await?;

    let mut stored_warnings = list_unexpired_warnings(transaction, None, now).await?;
    stored_warnings.retain(|warning| warning.source == bulletin.source);
    let mut warnings_by_department = group_by_key(stored_warnings, |warning| {
        get_department_code(&warning.municipality_ids[0])
    });

    let mut changes = Vec::new();
    for (department_code, municipality_ids) in &ids_by_department {
        let mut timeline = build_timeline(&forecasts[department_code]);
        // What ended before this bulletin begins comes from earlier imports.
        timeline.retain(|entry| entry.slot.period.end > report_start);
        if timeline.len() > MAX_WARNINGS_PER_DEPARTMENT {
            let detail = format!(
                "département {department_code} must have at most {MAX_WARNINGS_PER_DEPARTMENT} warnings"
            );
            return Err(AppError::new(ErrorCode::InvalidBulletin, detail));
        }
        let warnings = warnings_by_department
            .remove(department_code)
            .unwrap_or_default();
        changes.extend(reconcile_warnings(
            bulletin.source,
            municipality_ids,
            timeline,
            warnings,
            now,
        ));
    }
    Ok(changes)
}

/// Returns the ids of the municipalities that `bulletin` covers, by département code.
async fn lock_covered_municipalities(
    transaction: &impl ConnectionTrait,
    bulletin: &Bulletin,
) -> AppResult<BTreeMap<String, Vec<String>>> {
    let municipalities = municipality::Entity::find()
        .order_by_asc(municipality::Column::Id)
        .all(transaction)
        .await?;
    let covered_ids: Vec<_> = municipalities
        .into_iter()
        .map(|municipality| municipality.id)
        .filter(|id| {
            bulletin
                .forecasts_by_department
                .contains_key(&get_department_code(id))
        })
        .collect();
    lock_municipalities(transaction, &covered_ids).await?;
    Ok(BTreeMap::from_iter(group_by_key(covered_ids, |id| {
        get_department_code(id)
    })))
}

async fn record_import(
    transaction: &impl ConnectionTrait,
    actor: Option<&Staff>,
    source: WarningSource,
    saved_warnings: &[warning::Model],
) -> AppResult<()> {
    let source_label =
        LocalizedText::from_fn(|lang| get_label(lang, Section::WarningSource, source));
    let municipality_ids: HashSet<_> = saved_warnings
        .iter()
        .flat_map(|warning| &warning.municipality_ids)
        .collect();
    let mut records = Vec::new();
    for municipality_id in municipality_ids {
        records.push(AuditRecord {
            actor,
            municipality_id: Some(municipality_id),
            action: AuditAction::WarningsImported,
            summary: format_summary("Bulletin importé", "Bulletin imported", &source_label),
            is_exercise: false,
        });
    }
    record_actions(transaction, records).await
}

fn list_imported_warnings(
    changes: &[WarningChange],
    notifications: &[SentNotification],
) -> Vec<ImportedWarning> {
    let mut imported_warnings = Vec::new();
    for WarningChange {
        warning, status, ..
    } in changes
    {
        let will_notify = notifications.iter().any(
            |sent| matches!(&sent.subject, Subject::Warning(subject) if subject.id == warning.id),
        );
        for municipality_id in &warning.municipality_ids {
            imported_warnings.push(ImportedWarning {
                municipality_id: municipality_id.clone(),
                kind: warning.kind,
                hazard: warning.hazard,
                level: warning.level,
                valid_from: warning.valid_from,
                valid_to: warning.valid_to,
                import_status: *status,
                will_notify,
            });
        }
    }
    imported_warnings
}
