use entity::accounts::{account, outgoing_mail};
use entity::territory::Lang;
use sea_orm::ActiveValue::Set;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::common::localized_text::LocalizedText;
use crate::error::AppResult;

/// Accounts have no language, so the body holds `text` in French, then in English, then `url`.
pub struct MailContent {
    pub subject: String,
    pub text: LocalizedText,
    pub url: String,
}

/// Inserts one row per recipient, so that a rejected address does not delay the others.
pub async fn enqueue_mail(
    db: &impl ConnectionTrait,
    recipients: Vec<String>,
    content: MailContent,
) -> AppResult<()> {
    let subject = format!("[Vigie] {}", content.subject);
    let body = [
        content.text.get(Lang::Fr),
        content.text.get(Lang::En),
        &content.url,
    ]
    .join("\n\n");
    let mails = recipients
        .into_iter()
        .map(|recipient| outgoing_mail::ActiveModel {
            id: Set(Uuid::new_v4()),
            recipient: Set(recipient),
            subject: Set(subject.clone()),
            body: Set(body.clone()),
            ..Default::default()
        });
    outgoing_mail::Entity::insert_many(mails)
        .exec_without_returning(db)
        .await?;
    Ok(())
}

/// Addresses `content` to the enabled agents and editors of a municipality.
pub async fn enqueue_staff_mail(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    content: MailContent,
) -> AppResult<()> {
    let recipients = account::Entity::find()
        .select_only()
        .column(account::Column::Email)
        .distinct()
        .filter(account::Column::MunicipalityId.eq(municipality_id))
        .filter(account::Column::IsDisabled.eq(false))
        .filter(account::Column::Email.is_not_null())
        .into_tuple()
        .all(db)
        .await?;
    enqueue_mail(db, recipients, content).await
}
