//! The wording of each mail.

use chrono::{DateTime, Utc};
use entity::accounts::account;
use entity::territory::municipality;
use sea_orm::ConnectionTrait;

use super::outbox::{MailContent, enqueue_mail, enqueue_staff_mail};
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::get_current_time;
use crate::common::vocabulary::{Section, get_exercise_label, get_label};
use crate::error::AppResult;
use crate::settings::Settings;

const TIME_FORMAT: &str = "%d/%m/%Y %H:%M";

/// Tells the staff of `municipality`, the row after the change, about its new crisis level.
/// `is_exercise` is also true for the end of an exercise. Does nothing when `SMTP_URL` is unset.
pub async fn enqueue_crisis_level_mail(
    db: &impl ConnectionTrait,
    settings: &Settings,
    municipality: &municipality::Model,
    is_exercise: bool,
) -> AppResult<()> {
    if settings.smtp_url.is_none() {
        return Ok(());
    }
    let level = LocalizedText::from_fn(|lang| {
        let label = get_label(lang, Section::CrisisLevel, municipality.crisis_level);
        if is_exercise {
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

pub async fn enqueue_report_digest_mail(
    db: &impl ConnectionTrait,
    settings: &Settings,
    municipality: &municipality::Model,
    pending_count: i64,
) -> AppResult<()> {
    let text = LocalizedText::from_fn(|lang| {
        let label = match pending_count {
            1 => lang.select("signalement à valider", "report to review"),
            _ => lang.select("signalements à valider", "reports to review"),
        };
        format!("{pending_count} {label} – {}", municipality.name_fr)
    });
    let content = MailContent {
        subject: text.fr.clone(),
        text,
        url: format!("{}/admin/", settings.public_url),
    };
    enqueue_staff_mail(db, &municipality.id, content).await
}

/// Mails the password link `url` to `account`. Returns false if there is no way to mail it.
pub async fn enqueue_password_link_mail(
    db: &impl ConnectionTrait,
    settings: &Settings,
    account: &account::Model,
    url: &str,
    expires_at: DateTime<Utc>,
) -> AppResult<bool> {
    let (Some(_), Some(email)) = (&settings.smtp_url, &account.email) else {
        return Ok(false);
    };
    let identifier = &account.identifier;
    let expiry = expires_at
        .with_timezone(&settings.time_zone)
        .format(TIME_FORMAT)
        .to_string();
    let subject = match account.password_hash {
        Some(_) => "Choisissez un nouveau mot de passe",
        None => "Activez votre compte",
    };
    let french = format!(
        "Votre identifiant Vigie est «\u{A0}{identifier}\u{A0}». Ouvrez le lien ci-dessous pour \
         choisir votre mot de passe. Il ne sert qu’une fois et expire le {expiry}. Si vous \
         n’attendiez pas ce message, ignorez-le."
    );
    let english = format!(
        "Your Vigie identifier is “{identifier}”. Open the link below to choose your password. \
         It works once and expires on {expiry}. If you did not expect this message, ignore it."
    );
    let content = MailContent {
        subject: subject.to_owned(),
        text: LocalizedText::new(french, Some(english)),
        url: url.to_owned(),
    };
    enqueue_mail(db, vec![email.clone()], content).await?;
    Ok(true)
}
