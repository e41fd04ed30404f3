use entity::accounts::{AuditAction, account};
use sea_orm::ConnectionTrait;

use super::staff::Staff;
use crate::audit_log::{AuditRecord, format_summary, record_action};
use crate::common::localized_text::LocalizedText;
use crate::common::vocabulary::{Section, get_label};
use crate::error::AppResult;

pub enum AccountChange {
    Invited,
    Updated,
    PasswordLinkCreated,
    PasswordChanged,
}

/// Logs that `actor` made `change`, with `account` as it is afterwards.
pub async fn record_account_change(
    db: &impl ConnectionTrait,
    actor: &Staff,
    account: &account::Model,
    change: AccountChange,
) -> AppResult<()> {
    let (action, french_label, english_label) = match change {
        AccountChange::Invited => (
            AuditAction::AccountInvited,
            "Compte invité",
            "Account invited",
        ),
        AccountChange::Updated if account.is_disabled => (
            AuditAction::AccountUpdated,
            "Compte désactivé",
            "Account disabled",
        ),
        AccountChange::Updated => (
            AuditAction::AccountUpdated,
            "Compte modifié",
            "Account updated",
        ),
        AccountChange::PasswordLinkCreated => (
            AuditAction::PasswordLinkCreated,
            "Lien de mot de passe créé",
            "Password link created",
        ),
        AccountChange::PasswordChanged => (
            AuditAction::PasswordChanged,
            "Mot de passe modifié",
            "Password changed",
        ),
    };
    let subject = LocalizedText::from_fn(|lang| {
        let role = get_label(lang, Section::Role, account.role);
        format!("{} ({})", account.identifier, role.to_lowercase())
    });
    let record = AuditRecord {
        actor: Some(actor),
        municipality_id: account.municipality_id.as_deref(),
        action,
        summary: format_summary(french_label, english_label, &subject),
        is_exercise: false,
    };
    record_action(db, record).await
}
