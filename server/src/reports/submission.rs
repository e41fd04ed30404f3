//! Receives a report. The checks run in this order: replay, fields, boundary, reporting switch,
//! hourly limits, photo.

use std::time::Duration;

use chrono::{DateTime, Utc};
use entity::reports::{report, report_tombstone};
use entity::territory::municipality;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, ConnectionTrait, DatabaseConnection, EntityTrait};
use uuid::Uuid;

use super::device_service::{ReportKey, begin_device_change};
use super::form::{RawReportForm, ReportForm};
use super::photos::StagedPhoto;
use crate::common::rate_limiter::RateLimiter;
use crate::common::timestamp::get_current_time;
use crate::database::build_statement;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::http::client_address::ClientAddress;
use crate::settings::Settings;
use crate::state::AppState;
use crate::territory::{find_municipality, find_municipality_id};

const MAX_REPORTS_PER_DEVICE: i64 = 5;
const LIMIT_WINDOW: Duration = Duration::from_hours(1);

/// Selects the oldest receipt that keeps a device at its limit, if it is. Deleted reports count.
const SELECT_LIMITING_RECEIPT: &str = "
    SELECT received_at FROM report WHERE device_id = $1 AND received_at > $2
    UNION ALL
    SELECT received_at FROM report_tombstone WHERE device_id = $1 AND received_at > $2
    ORDER BY received_at DESC
    OFFSET $3 - 1 LIMIT 1";

pub enum Submission {
    Created(report::Model),
    Replayed(report::Model),
}

enum Precheck {
    New(NewReport),
    Replayed(report::Model),
}

struct NewReport {
    key: ReportKey,
    municipality: municipality::Model,
    form: ReportForm,
}

pub fn build_address_limiter(settings: &Settings) -> RateLimiter {
    RateLimiter::new(settings.report_limit_per_address, LIMIT_WINDOW)
}

/// Returns only once the report and its photo are durable.
pub async fn submit_report(
    state: &AppState,
    key: ReportKey,
    address: ClientAddress,
    form: RawReportForm,
) -> AppResult<Submission> {
    let precheck = precheck_report(&state.db, key, form);
    let new_report = match state.devices.limit_queries(precheck).await? {
        Precheck::New(new_report) => new_report,
        Precheck::Replayed(report) => return Ok(Submission::Replayed(report)),
    };

    state.report_address_limiter.acquire(address)?;
    let result = store_report(state, new_report).await;
    // Retries during an outage must not use up a shared address. An invalid photo did cost CPU time.
    let is_counted = match &result {
        Ok(submission) => matches!(submission, Submission::Created(_)),
        Err(error) => error.code == ErrorCode::InvalidPhoto,
    };
    if !is_counted {
        state.report_address_limiter.release(address);
    }
    result
}

/// Refuses what can be refused before the photo is decoded.
async fn precheck_report(
    db: &DatabaseConnection,
    key: ReportKey,
    form: RawReportForm,
) -> AppResult<Precheck> {
    let transaction = begin_device_change(db, key.device_id).await?;
    if let Some(report) = find_replayed_report(&transaction, key).await? {
        return Ok(Precheck::Replayed(report));
    }
    let form = form.validate()?;
    let municipality = find_reporting_municipality(&transaction, &form).await?;
    check_device_limit(&transaction, key.device_id).await?;
    transaction.rollback().await?;
    Ok(Precheck::New(NewReport {
        key,
        municipality,
        form,
    }))
}

async fn store_report(state: &AppState, mut new_report: NewReport) -> AppResult<Submission> {
    let photo = match new_report.form.photo.take() {
        Some(upload) => Some(StagedPhoto::from_upload(state, upload).await?),
        None => None,
    };
    let insertion = insert_report(&state.db, new_report, photo);
    state.devices.limit_queries(insertion).await
}

/// Repeats the checks that another request of the device may have invalidated since the precheck.
async fn insert_report(
    db: &DatabaseConnection,
    new_report: NewReport,
    photo: Option<StagedPhoto>,
) -> AppResult<Submission> {
    let NewReport { key, form, .. } = new_report;
    let transaction = begin_device_change(db, key.device_id).await?;
    if let Some(report) = find_replayed_report(&transaction, key).await? {
        return Ok(Submission::Replayed(report));
    }
    check_device_limit(&transaction, key.device_id).await?;

    let row = report::ActiveModel {
        id: Set(key.report_id),
        municipality_id: Set(new_report.municipality.id),
        device_id: Set(Some(key.device_id)),
        theme_id: Set(form.theme_id),
        lat: Set(form.lat),
        lng: Set(form.lng),
        note: Set(form.note),
        photo_id: Set(photo.as_ref().map(|photo| photo.id)),
        is_exercise: Set(new_report.municipality.is_exercise),
        created_at: Set(form.created_at),
        received_at: Set(get_current_time()),
        ..Default::default()
    };
    let report = row.insert(&transaction).await?;
    if let Some(photo) = photo {
        photo.persist();
    }
    transaction.commit().await?;
    Ok(Submission::Created(report))
}

async fn find_replayed_report(
    db: &impl ConnectionTrait,
    key: ReportKey,
) -> AppResult<Option<report::Model>> {
    let tombstone = report_tombstone::Entity::find_by_id((key.device_id, key.report_id));
    if tombstone.one(db).await?.is_some() {
        return Err(AppError::new(
            ErrorCode::ReportDeleted,
            "the device has deleted this report",
        ));
    }
    match report::Entity::find_by_id(key.report_id).one(db).await? {
        Some(report) if report.device_id != Some(key.device_id) => Err(AppError::new(
            ErrorCode::IdentifierTaken,
            "reportId belongs to another device's report",
        )),
        report => Ok(report),
    }
}

async fn find_reporting_municipality(
    db: &impl ConnectionTrait,
    form: &ReportForm,
) -> AppResult<municipality::Model> {
    let Some(id) = find_municipality_id(db, form.lat, form.lng).await? else {
        return Err(AppError::new(
            ErrorCode::OutsideCoveredArea,
            "lat and lng are outside every municipality",
        ));
    };
    let municipality = find_municipality(db, &id).await?;
    if !municipality.reporting_enabled {
        return Err(AppError::new(
            ErrorCode::ReportingDisabled,
            format!("reporting is disabled in municipality {id}"),
        ));
    }
    Ok(municipality)
}

async fn check_device_limit(db: &impl ConnectionTrait, device_id: Uuid) -> AppResult<()> {
    let window_start = get_current_time() - LIMIT_WINDOW;
    let values = [
        device_id.into(),
        window_start.into(),
        MAX_REPORTS_PER_DEVICE.into(),
    ];
    let statement = build_statement(SELECT_LIMITING_RECEIPT, values);
    let Some(row) = db.query_one_raw(statement).await? else {
        return Ok(());
    };
    let received_at: DateTime<Utc> = row.try_get("", "received_at")?;
    let retry_after = (received_at - window_start).to_std().unwrap_or_default();
    Err(AppError::rate_limited(retry_after))
}
