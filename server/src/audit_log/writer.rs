use entity::accounts::{AuditAction, audit_entry};
use entity::territory::Lang;
use sea_orm::ActiveValue::{NotSet, Set};
use sea_orm::{ConnectionTrait, EntityTrait};

use crate::accounts::Staff;
use crate::common::localized_text::LocalizedText;
use crate::error::AppResult;

pub struct AuditRecord<'a> {
    /// `None` for the command line.
    pub actor: Option<&'a Staff>,
    /// `None` for a change that belongs to no municipality, such as a shared article.
    pub municipality_id: Option<&'a str>,
    pub action: AuditAction,
    /// A whole line, usually from [`format_summary`].
    pub summary: LocalizedText,
    pub is_exercise: bool,
}

/// Builds a line such as "Event published: gas leak" in both languages.
pub fn format_summary(
    french_label: &str,
    english_label: &str,
    subject: &LocalizedText,
) -> LocalizedText {
    LocalizedText::new(
        format!("{french_label}\u{A0}: {}", subject.get(Lang::Fr)),
        Some(format!("{english_label}: {}", subject.get(Lang::En))),
    )
}

/// Appends `record` to the log. Pass the transaction of the change that it describes.
pub async fn record_action(db: &impl ConnectionTrait, record: AuditRecord<'_>) -> AppResult<()> {
    record_actions(db, vec![record]).await
}

/// Appends `records`, which may be empty, in one statement.
pub async fn record_actions(
    db: &impl ConnectionTrait,
    records: Vec<AuditRecord<'_>>,
) -> AppResult<()> {
    let entries: Vec<_> = records.into_iter().map(build_entry).collect();
    audit_entry::Entity::insert_many(entries)
        .exec_without_returning(db)
        .await?;
    Ok(())
}

fn build_entry(record: AuditRecord<'_>) -> audit_entry::ActiveModel {
    audit_entry::ActiveModel {
        id: NotSet,
        municipality_id: Set(record.municipality_id.map(str::to_owned)),
        actor: Set(record.actor.map(|staff| staff.account.identifier.clone())),
        action: Set(record.action),
        summary_fr: Set(record.summary.fr),
        summary_en: Set(record.summary.en),
        is_exercise: Set(record.is_exercise),
        created_at: NotSet,
    }
}
