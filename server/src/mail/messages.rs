//! The wording of each mail.

use entity::territory::municipality;
use sea_orm::ConnectionTrait;

use super::outbox::{MailContent, enqueue_staff_mail};
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::get_current_time;
use crate::common::vocabulary::{Section, get_exercise_label, get_label};
use crate::error::AppResult;
use crate::settings::Settings;

const TIME_FORMAT: &str = "%d/%m/%Y %H:%M";

/// Tells the staff of `municipality`, the row after the change, about its new crisis level.
/// Does nothing when `SMTP_URL` is unset.
pub async fn enqueue_crisis_level_mail(
    db: &impl ConnectionTrait,
    settings: &Settings,
    municipality: &municipality::Model,
) -> AppResult<()> {
    if settings.smtp_url.is_none() {
        return Ok(());
    }
    let level = LocalizedText::from_fn(|lang| {
        let label = get_label(lang, Section::CrisisLevel, municipality.crisis_level);
        if municipality.is_exercise {
            format!("{} – {label}", get_exercise_label(lang).to_uppercase())
        } else {
            label
        }
    });
    let name = &municipality.name_fr;
    // A retried mail can arrive after a newer one, so each states the time of its change.
    let time = get_current_time().with_timezone(&settings.time_zone);
    let content = MailContent {
        subject: format!("{} – {name}", level.fr),
        text: LocalizedText::from_fn(|lang| {
            let since = lang.select("depuis le", "since");
            format!(
                "{} – {name}, {since} {}.",
                level.get(lang),
                time.format(TIME_FORMAT)
            )
        }),
        url: format!("{}/admin/", settings.public_url),
    };
    enqueue_staff_mail(db, &municipality.id, content).await
}
