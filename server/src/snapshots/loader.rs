//! Builds snapshots with a fixed number of queries, however many municipalities changed.

use std::collections::{BTreeMap, HashMap};
use std::sync::Arc;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use entity::alerts::{WarningLevel, notification, warning};
use entity::territory::{CrisisLevel, municipality};
use sea_orm::{ConnectionTrait, EntityTrait, IsolationLevel, TransactionTrait};

use super::cache::{SnapshotEntry, SnapshotSet};
use super::types::{Municipality, Snapshot};
use crate::common::collections::group_by_key;
use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::get_current_time;
use crate::content::StaffArticle;
use crate::error::AppResult;
use crate::events::{Event, list_public_events};
use crate::notifications::{NotificationContent, SubjectId, list_current_notifications};
use crate::public_page::{PublicPage, load_linked_articles};
use crate::reports::{PublicReport, list_public_reports};
use crate::shelters::{
    EventZone, Shelter, list_event_zones, list_shelters, list_unsafe_shelter_ids,
};
use crate::state::AppState;
use crate::warnings::{Warning, find_highest_by_series, list_unexpired_warnings};

/// The rows of the municipalities to rebuild. Maps of lists are keyed by municipality id.
#[derive(Default)]
struct SnapshotRows {
    warnings: Vec<warning::Model>,
    events: HashMap<String, Vec<Event>>,
    reports: HashMap<String, Vec<PublicReport>>,
    shelters: HashMap<String, Vec<Shelter>>,
    event_zones: Vec<EventZone>,
    notifications: HashMap<SubjectId, notification::Model>,
    linked_articles: Vec<StaffArticle>,
}

/// Confirms the entries of `previous` that are still current, and builds all the others.
pub async fn load_snapshots(
    state: &AppState,
    previous: Option<&SnapshotSet>,
) -> AppResult<SnapshotSet> {
    let now = get_current_time();
    // At a lower isolation level, a new notification id could be paired with an old instruction.
    let isolation_level = Some(IsolationLevel::RepeatableRead);
    let transaction = state.db.begin_with_config(isolation_level, None).await?;

    let mut entries = BTreeMap::new();
    let mut changed_municipalities = Vec::new();
    for municipality in municipality::Entity::find().all(&transaction).await? {
        match previous.and_then(|snapshots| snapshots.entries.get(&municipality.id)) {
            Some(entry)
                if entry.snapshot.revision == municipality.revision
                    && !entry.has_warning_transition(now) =>
            {
                entries.insert(municipality.id, entry.clone());
            }
            _ => changed_municipalities.push(municipality),
        }
    }
    let mut rows = load_rows(&transaction, &changed_municipalities, now).await?;
    transaction.commit().await?;

    let time_zone = state.settings.time_zone;
    tokio::task::spawn_blocking(move || {
        for municipality in changed_municipalities {
            let entry = build_entry(municipality, &mut rows, now, time_zone)?;
            entries.insert(entry.municipality.id.clone(), Arc::new(entry));
        }
        SnapshotSet::new(entries, now)
    })
    .await?
}

async fn load_rows(
    db: &impl ConnectionTrait,
    municipalities: &[municipality::Model],
    now: DateTime<Utc>,
) -> AppResult<SnapshotRows> {
    if municipalities.is_empty() {
        return Ok(SnapshotRows::default());
    }
    let ids: Vec<_> = municipalities.iter().map(|row| row.id.clone()).collect();
    let warnings = list_unexpired_warnings(db, Some(&ids), now).await?;
    let events = list_public_events(db, &ids, now).await?;
    let shelters = list_shelters(db, &ids).await?;

    let mut subject_ids: Vec<_> = events
        .iter()
        .map(|event| SubjectId::Event(event.id))
        .collect();
    subject_ids.extend(
        warnings
            .iter()
            .map(|warning| SubjectId::WarningSeries(warning.series_id)),
    );
    Ok(SnapshotRows {
        linked_articles: load_linked_articles(db, &events, &warnings).await?,
        warnings,
        events: group_by_key(events, |event| event.municipality_id.clone()),
        reports: list_public_reports(db, &ids, now).await?,
        shelters: group_by_key(shelters, |shelter| shelter.municipality_id.clone()),
        event_zones: list_event_zones(db).await?,
        notifications: list_current_notifications(db, &subject_ids).await?,
    })
}

fn build_entry(
    row: municipality::Model,
    rows: &mut SnapshotRows,
    now: DateTime<Utc>,
    time_zone: Tz,
) -> AppResult<SnapshotEntry> {
    let warnings: Vec<_> = rows
        .warnings
        .iter()
        .filter(|warning| warning.municipality_ids.contains(&row.id))
        .collect();
    let events = rows.events.remove(&row.id).unwrap_or_default();
    let notifications = build_notifications(rows, &warnings, &events, time_zone);
    let shelters = rows.shelters.remove(&row.id).unwrap_or_default();

    let snapshot = Snapshot {
        municipality_id: row.id.clone(),
        revision: row.revision,
        confirmed_at: now,
        crisis_active: row.crisis_level == CrisisLevel::Active,
        crisis_level: row.crisis_level,
        crisis_changed_at: row.crisis_changed_at,
        is_exercise: row.is_exercise,
        reporting_enabled: row.reporting_enabled,
        warnings: warnings
            .iter()
            .map(|warning| Warning::new(warning, &row.id))
            .collect(),
        events,
        reports: rows.reports.remove(&row.id).unwrap_or_default(),
        unsafe_shelter_ids: list_unsafe_shelter_ids(&shelters, &rows.event_zones),
        shelters,
    };
    let started_warnings = warnings.iter().filter(|warning| warning.valid_from <= now);
    let municipality = Municipality {
        id: row.id,
        name: LocalizedText::new(row.name_fr, row.name_en),
        postal_codes: row.postal_codes,
        time_zone: time_zone.name().to_owned(),
        reporting_enabled: row.reporting_enabled,
        crisis_active: snapshot.crisis_active,
        crisis_level: row.crisis_level,
        is_exercise: row.is_exercise,
        highest_warning_level: started_warnings.map(|warning| warning.level).max(),
    };
    let public_page = PublicPage::new(&snapshot, &rows.linked_articles);
    SnapshotEntry::new(municipality, snapshot, notifications, public_page)
}

/// A notification is active while it has not ended and its subject is in the snapshot.
fn build_notifications(
    rows: &SnapshotRows,
    warnings: &[&warning::Model],
    events: &[Event],
    time_zone: Tz,
) -> Vec<NotificationContent> {
    let mut notifications = Vec::new();
    for event in events {
        if let Some(row) = rows.notifications.get(&SubjectId::Event(event.id)) {
            notifications.push(NotificationContent::from_event(row, event));
        }
    }
    for (series_id, warning) in find_highest_by_series(warnings.iter().copied()) {
        // A series can outlive its notification, when only green periods remain.
        if warning.level > WarningLevel::Green
            && let Some(row) = rows.notifications.get(&SubjectId::WarningSeries(series_id))
        {
            notifications.push(NotificationContent::from_warning(row, warning, time_zone));
        }
    }
    notifications
}
