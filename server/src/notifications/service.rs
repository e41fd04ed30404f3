//! Applies the rules to the `notification` table, in the transaction of the change.

use std::collections::{BTreeSet, HashMap};

use entity::alerts::notification::{self, Column, Entity};
use entity::alerts::{NotificationKind, Topic, warning};
use entity::territory::municipality;
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter};

use super::rules::{
    Action, EventTrigger, is_inherited_topic, select_event_action, select_warning_action,
};
use super::subject::{Subject, SubjectId};
use crate::common::collections::group_by_key;
use crate::common::timestamp::get_current_time;
use crate::error::AppResult;
use crate::events::Event;
use crate::warnings::find_highest_by_series;

/// A notification that a change created, or extended to more topics.
pub struct SentNotification {
    pub row: notification::Model,
    pub subject: Subject,
    /// The topics that had already received this id.
    pub previous_topics: Vec<Topic>,
}

/// `municipality` is locked, and in its state after the change.
pub async fn apply_event_rules(
    transaction: &impl ConnectionTrait,
    municipality: &municipality::Model,
    triggers: Vec<(EventTrigger<'_>, Event)>,
) -> AppResult<Vec<SentNotification>> {
    let mut actions = Vec::new();
    for (trigger, event) in triggers {
        let action = select_event_action(trigger, &event, municipality);
        actions.push((Subject::Event(Box::new(event)), action));
    }
    apply_actions(transaction, actions).await
}

/// The two lists hold the unexpired warnings of the changed series, before and after the change.
pub async fn apply_warning_rules(
    transaction: &impl ConnectionTrait,
    previous_warnings: &[warning::Model],
    current_warnings: &[warning::Model],
) -> AppResult<Vec<SentNotification>> {
    let mut previous_by_series = find_highest_by_series(previous_warnings);
    let mut actions = Vec::new();
    for (series_id, current) in find_highest_by_series(current_warnings) {
        let action = select_warning_action(previous_by_series.remove(&series_id), Some(current));
        actions.push((Subject::Warning(current.clone()), action));
    }
    for previous in previous_by_series.into_values() {
        let action = select_warning_action(Some(previous), None);
        actions.push((Subject::Warning(previous.clone()), action));
    }
    apply_actions(transaction, actions).await
}

/// Returns the notifications of `subject_ids` that no change has ended.
pub async fn list_current_notifications(
    db: &impl ConnectionTrait,
    subject_ids: &[SubjectId],
) -> AppResult<HashMap<SubjectId, notification::Model>> {
    let rows = Entity::find()
        .filter(build_current_filter(subject_ids))
        .all(db)
        .await?;
    Ok(rows
        .into_iter()
        .filter_map(|row| Some((SubjectId::from_row(&row)?, row)))
        .collect())
}

async fn apply_actions(
    transaction: &impl ConnectionTrait,
    actions: Vec<(Subject, Action)>,
) -> AppResult<Vec<SentNotification>> {
    let event_ids: Vec<_> = actions
        .iter()
        .filter_map(|(subject, _)| subject.get_id().as_event_id())
        .collect();
    let event_rows = Entity::find()
        .filter(Column::EventId.eq_any(event_ids))
        .all(transaction)
        .await?;
    let mut event_histories = group_by_key(event_rows, SubjectId::from_row);

    let mut ended_subject_ids = Vec::new();
    let mut notifications = Vec::new();
    for (subject, action) in actions {
        if matches!(action, Action::End | Action::Alert(_) | Action::AllClear) {
            ended_subject_ids.push(subject.get_id());
        }
        let history = event_histories
            .remove(&Some(subject.get_id()))
            .unwrap_or_default();
        notifications.extend(build_notification(subject, action, &history));
    }

    Entity::update_many()
        .col_expr(Column::EndedAt, Expr::val(get_current_time()))
        .filter(build_current_filter(&ended_subject_ids))
        .exec(transaction)
        .await?;
    let rows: Vec<_> = notifications
        .iter()
        .map(|sent| sent.row.clone().into_active_model())
        .collect();
    Entity::insert_many(rows)
        .on_conflict(
            OnConflict::column(Column::Id)
                .update_column(Column::Topics)
                .to_owned(),
        )
        .exec_without_returning(transaction)
        .await?;
    Ok(notifications)
}

/// `history` holds the earlier notifications of an event, ended ones included.
fn build_notification(
    subject: Subject,
    action: Action,
    history: &[notification::Model],
) -> Option<SentNotification> {
    let active_row = history.iter().find(|row| row.ended_at.is_none());
    let (row, previous_topics) = match (action, active_row) {
        (Action::Keep | Action::End, _) => return None,
        (Action::Alert(topics), _) | (Action::Widen(topics), None) => {
            let inherited_topics = active_row
                .into_iter()
                .flat_map(|row| &row.topics)
                .filter(|&&topic| is_inherited_topic(topic));
            let topics = merge_topics(inherited_topics.chain(&topics));
            (
                subject.build_row(NotificationKind::Alert, topics),
                Vec::new(),
            )
        }
        (Action::Widen(topics), Some(active_row)) => {
            let mut row = active_row.clone();
            row.topics = merge_topics(active_row.topics.iter().chain(&topics));
            (row, active_row.topics.clone())
        }
        (Action::AllClear, _) => {
            let topics = merge_topics(history.iter().flat_map(|row| &row.topics));
            (
                subject.build_row(NotificationKind::AllClear, topics),
                Vec::new(),
            )
        }
    };
    // False for the all-clear of an event that never notified, and for a redundant widening.
    let has_new_topic = row.topics.len() > previous_topics.len();
    has_new_topic.then_some(SentNotification {
        row,
        subject,
        previous_topics,
    })
}

fn merge_topics<'a>(topics: impl Iterator<Item = &'a Topic>) -> Vec<Topic> {
    BTreeSet::from_iter(topics).into_iter().copied().collect()
}

fn build_current_filter(subject_ids: &[SubjectId]) -> Expr {
    let matches_event =
        Column::EventId.eq_any(subject_ids.iter().filter_map(SubjectId::as_event_id));
    let matches_warning =
        Column::WarningSeriesId.eq_any(subject_ids.iter().filter_map(SubjectId::as_series_id));
    matches_event
        .or(matches_warning)
        .and(Column::EndedAt.is_null())
}
