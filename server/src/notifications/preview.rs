//! A preview route runs the real change and rolls it back, so that the two cannot disagree.

use std::collections::HashMap;

use entity::alerts::{Topic, device};
use entity::territory::Lang;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ActiveEnum, ColumnTrait, Condition, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter,
};

use super::content::NotificationContent;
use super::service::SentNotification;
use super::subject::Subject;
use super::types::{NotificationPreview, NotificationText};
use crate::error::AppResult;
use crate::state::AppState;

/// For a change to one event or warning, which sends at most one notification.
pub async fn build_preview(
    state: &AppState,
    notifications: &[SentNotification],
    is_mapped: bool,
) -> AppResult<NotificationPreview> {
    let mut previews = build_previews(state, notifications, is_mapped).await?;
    Ok(previews.pop().unwrap_or(NotificationPreview {
        is_mapped,
        ..Default::default()
    }))
}

pub async fn build_previews(
    state: &AppState,
    notifications: &[SentNotification],
    is_mapped: bool,
) -> AppResult<Vec<NotificationPreview>> {
    let mut device_counts = HashMap::new();
    let mut previews = Vec::new();
    for sent in notifications {
        let recipients = (
            sent.subject.get_municipality_ids(),
            &sent.row.topics,
            &sent.previous_topics,
        );
        let device_count = match device_counts.get(&recipients) {
            Some(&device_count) => device_count,
            None => count_notified_devices(&state.db, std::slice::from_ref(sent)).await?,
        };
        device_counts.insert(recipients, device_count);
        previews.push(render_preview(state, sent, device_count, is_mapped)?);
    }
    Ok(previews)
}

/// Counts the registered devices for which at least one of `notifications` is new.
pub async fn count_notified_devices(
    db: &impl ConnectionTrait,
    notifications: &[SentNotification],
) -> AppResult<u64> {
    let is_recipient = notifications
        .iter()
        .map(build_recipient_filter)
        .fold(Condition::any(), Condition::add);
    Ok(device::Entity::find()
        .filter(is_recipient)
        .count(db)
        .await?)
}

fn build_recipient_filter(sent: &SentNotification) -> Expr {
    let has_any_topic =
        |topics: &[Topic]| device::Column::Topics.array_overlap(topics.iter().map(Topic::to_value));
    let filter = device::Column::MunicipalityIds
        .array_overlap(sent.subject.get_municipality_ids().to_vec())
        .and(has_any_topic(&sent.row.topics));
    if sent.previous_topics.is_empty() {
        filter
    } else {
        filter.and(has_any_topic(&sent.previous_topics).not())
    }
}

/// Renders the notification as a device in its first municipality receives it.
fn render_preview(
    state: &AppState,
    sent: &SentNotification,
    device_count: u64,
    is_mapped: bool,
) -> AppResult<NotificationPreview> {
    let content = match &sent.subject {
        Subject::Event(event) => NotificationContent::from_event(&sent.row, event),
        Subject::Warning(warning) => {
            NotificationContent::from_warning(&sent.row, warning, state.settings.time_zone)
        }
    };
    let snapshots = state.alerts.get_snapshots()?;
    let entry = snapshots.get_entry(&sent.subject.get_municipality_ids()[0])?;
    let render_text = |lang| {
        let notification = content.to_notification(lang, &[&entry.municipality]);
        NotificationText {
            title: notification.title,
            body: notification.body,
        }
    };
    Ok(NotificationPreview {
        will_notify: true,
        is_replay: false,
        is_mapped,
        device_count,
        channel: Some(content.channel),
        fr: Some(render_text(Lang::Fr)),
        en: Some(render_text(Lang::En)),
    })
}
