//! The status changes of a report: pending to accepted or rejected, and accepted to rejected.

use entity::accounts::AuditAction;
use entity::reports::{ReportStatus, report};
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveEnum, ColumnTrait, EntityTrait, QueryFilter, TransactionTrait};

use super::queries::find_report;
use super::types::{ReviewDecision, ReviewRequest, WithdrawReportRequest};
use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, format_summary, record_action};
use crate::common::localized_text::LocalizedText;
use crate::common::text::{NOTE, validate_text};
use crate::common::timestamp::get_current_time;
use crate::common::vocabulary::{Section, get_label};
use crate::delivery::refresh_after_commit;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::snapshots::{lock_municipality, record_change};
use crate::state::AppState;

struct Transition {
    from: ReportStatus,
    to: ReportStatus,
    action: AuditAction,
    french_label: &'static str,
    english_label: &'static str,
}

const ACCEPTANCE: Transition = Transition {
    from: ReportStatus::Pending,
    to: ReportStatus::Accepted,
    action: AuditAction::ReportAccepted,
    french_label: "Signalement accepté",
    english_label: "Report accepted",
};
const REJECTION: Transition = Transition {
    from: ReportStatus::Pending,
    to: ReportStatus::Rejected,
    action: AuditAction::ReportRejected,
    french_label: "Signalement refusé",
    english_label: "Report rejected",
};
const WITHDRAWAL: Transition = Transition {
    from: ReportStatus::Accepted,
    to: ReportStatus::Rejected,
    action: AuditAction::ReportWithdrawn,
    french_label: "Signalement retiré",
    english_label: "Report withdrawn",
};

pub async fn review_report(
    state: &AppState,
    staff: &Staff,
    report: &report::Model,
    request: ReviewRequest,
) -> AppResult<report::Model> {
    match request.status {
        ReviewDecision::Accepted => apply_transition(state, staff, report, ACCEPTANCE, None).await,
        ReviewDecision::Rejected => {
            let reason = validate_reason(&request.reject_reason.unwrap_or_default())?;
            apply_transition(state, staff, report, REJECTION, Some(reason)).await
        }
    }
}

pub async fn withdraw_report(
    state: &AppState,
    staff: &Staff,
    report: &report::Model,
    request: WithdrawReportRequest,
) -> AppResult<report::Model> {
    let reason = validate_reason(&request.reject_reason)?;
    apply_transition(state, staff, report, WITHDRAWAL, Some(reason)).await
}

pub fn require_pending(report: &report::Model) -> AppResult<()> {
    match report.status {
        ReportStatus::Pending => Ok(()),
        status => Err(build_status_conflict(status)),
    }
}

fn validate_reason(reason: &str) -> AppResult<String> {
    validate_text("rejectReason", reason, NOTE)
}

async fn apply_transition(
    state: &AppState,
    staff: &Staff,
    report: &report::Model,
    transition: Transition,
    reject_reason: Option<String>,
) -> AppResult<report::Model> {
    let transaction = state.db.begin().await?;
    let municipality = lock_municipality(&transaction, &report.municipality_id).await?;

    // The condition on the status lets only the first of two concurrent reviews match.
    let mut updated_rows = report::Entity::update_many()
        .set(report::ActiveModel {
            status: Set(transition.to),
            reject_reason: Set(reject_reason),
            reviewed_at: Set(Some(get_current_time())),
            reviewed_by: Set(Some(staff.account.identifier.clone())),
            ..Default::default()
        })
        .filter(report::Column::Id.eq(report.id))
        .filter(report::Column::Status.eq(transition.from))
        .exec_with_returning(&transaction)
        .await?;
    let Some(updated_report) = updated_rows.pop() else {
        let current_report = find_report(&transaction, report.id).await?;
        return Err(build_status_conflict(current_report.status));
    };

    let subject = describe_report(&updated_report);
    let record = AuditRecord {
        actor: Some(staff),
        municipality_id: Some(&municipality.id),
        action: transition.action,
        summary: format_summary(transition.french_label, transition.english_label, &subject),
        is_exercise: updated_report.is_exercise,
    };
    record_action(&transaction, record).await?;

    let is_snapshot_changed = [transition.from, transition.to].contains(&ReportStatus::Accepted);
    if is_snapshot_changed {
        record_change(&transaction, &[&municipality.id]).await?;
    }
    transaction.commit().await?;
    if is_snapshot_changed {
        refresh_after_commit(state).await;
    }
    Ok(updated_report)
}

fn build_status_conflict(status: ReportStatus) -> AppError {
    match status {
        ReportStatus::Pending => {
            AppError::new(ErrorCode::VersionConflict, "the report is still pending")
        }
        _ => AppError::new(
            ErrorCode::AlreadyReviewed,
            format!("the report is already {}", status.to_value()),
        ),
    }
}

/// Leaves out the note and the position, because the audit log outlives the retention of reports.
fn describe_report(report: &report::Model) -> LocalizedText {
    LocalizedText::from_fn(|lang| {
        let theme = get_label(lang, Section::ReportTheme, report.theme_id);
        match &report.reject_reason {
            Some(reason) => format!("{theme} ({reason})"),
            None => theme,
        }
    })
}
