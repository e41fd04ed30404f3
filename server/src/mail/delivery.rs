//! Sends the outbox. A replica leases a row before sending it, so that no other replica does.

use std::time::Duration;

use chrono::TimeDelta;
use entity::accounts::outgoing_mail::{Column, Entity, Model};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, ModelTrait, QueryFilter};
use url::Url;

use crate::common::timestamp::get_current_time;
use crate::database::build_statement;
use crate::error::{AppError, AppResult};
use crate::settings::Settings;
use crate::state::AppState;

/// Must be shorter than the lease in `LEASE_SQL`.
const SEND_TIMEOUT: Duration = Duration::from_mins(1);
const MAX_MAIL_AGE: TimeDelta = TimeDelta::days(3);

const LEASE_SQL: &str = "
    UPDATE outgoing_mail
    SET attempt_count = attempt_count + 1, next_attempt_at = now() + interval '2 minutes'
    WHERE id = (
        SELECT id FROM outgoing_mail WHERE next_attempt_at <= now()
        ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
    )
    RETURNING *";

/// Exponential backoff, from 10 seconds to about 10 minutes.
const RESCHEDULE_SQL: &str = "
    UPDATE outgoing_mail
    SET next_attempt_at = now() + interval '5 seconds' * power(2, least(attempt_count, 7))
    WHERE id = $1";

/// Reports an invalid `SMTP_URL` or `MAIL_FROM` at startup instead of at the first mail.
pub fn validate_settings(settings: &Settings) -> AppResult<()> {
    Mailer::from_settings(settings).map(drop)
}

pub async fn send_mails(state: AppState) -> AppResult<()> {
    let Some(mailer) = Mailer::from_settings(&state.settings)? else {
        return Ok(());
    };
    let db = &state.db;
    let failure_counter = metrics::counter!("vigie_mail_failures_total");
    discard_expired_mails(db).await?;
    while !state.shutdown.is_cancelled()
        && let Some(mail) = lease_next_mail(db).await?
    {
        if let Err(error) = mailer.send(&mail).await {
            failure_counter.increment(1);
            tracing::warn!(mail_id = %mail.id, attempt_count = mail.attempt_count, %error, "cannot send a mail");
            db.execute_raw(build_statement(RESCHEDULE_SQL, [mail.id.into()]))
                .await?;
        } else {
            mail.delete(db).await?;
        }
    }
    Ok(())
}

async fn lease_next_mail(db: &impl ConnectionTrait) -> AppResult<Option<Model>> {
    let statement = build_statement(LEASE_SQL, []);
    Ok(Entity::find().from_raw_sql(statement).one(db).await?)
}

async fn discard_expired_mails(db: &impl ConnectionTrait) -> AppResult<()> {
    let is_expired = Column::CreatedAt.lt(get_current_time() - MAX_MAIL_AGE);
    let result = Entity::delete_many().filter(is_expired).exec(db).await?;
    if result.rows_affected > 0 {
        tracing::error!(
            mail_count = result.rows_affected,
            "discarded undeliverable mails"
        );
    }
    Ok(())
}

struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    fn from_settings(settings: &Settings) -> AppResult<Option<Self>> {
        let Some(smtp_url) = &settings.smtp_url else {
            return Ok(None);
        };
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .map_err(|error| AppError::validation("SMTP_URL", error.to_string()))?
            .build();
        let sender = settings
            .mail_from
            .clone()
            .or_else(|| build_default_sender(&settings.public_url))
            .ok_or_else(|| AppError::validation("MAIL_FROM", "is required with this PUBLIC_URL"))?;
        Ok(Some(Self { transport, sender }))
    }

    async fn send(&self, mail: &Model) -> AppResult<()> {
        let message = Message::builder()
            // Stable across attempts, so that mailboxes can drop a copy sent again after a crash.
            .message_id(Some(format!(
                "<{}@{}>",
                mail.id,
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .to(Mailbox::new(
                None,
                mail.recipient.parse().map_err(AppError::internal)?,
            ))
            .subject(&mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body.clone())
            .map_err(AppError::internal)?;
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(AppError::unavailable)?;
        // The text of an SMTP reply may quote the recipient, which must not be logged.
        result.map(drop).map_err(|error| match error.status() {
            Some(code) => AppError::unavailable(format!("SMTP reply {code}")),
            None => AppError::unavailable(error),
        })
    }
}

fn build_default_sender(public_url: &str) -> Option<Mailbox> {
    let url = Url::parse(public_url).ok()?;
    format!("Vigie <vigie@{}>", url.host_str()?).parse().ok()
}
