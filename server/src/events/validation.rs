use std::fmt::Display;
use std::ops::RangeInclusive;

use entity::alerts::event;
use entity::territory::municipality;
use sea_orm::{ConnectionTrait, PaginatorTrait};

use super::queries::select_events;
use super::types::{CreateEventRequest, EventStatus};
use crate::common::coordinates::validate_coordinates;
use crate::common::text::{DESCRIPTION, TITLE};
use crate::common::timestamp::get_current_time;
use crate::content::is_article_available;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::territory::is_in_municipality;

const SEVERITY_RANGE: RangeInclusive<i16> = 1..=4;
const RADIUS_METERS_RANGE: RangeInclusive<i32> = 1..=50_000;
const MAX_OPEN_EVENTS: u64 = 1000;

/// Validates `request` and returns the row to insert.
pub async fn validate_new_event(
    db: &impl ConnectionTrait,
    municipality: &municipality::Model,
    request: CreateEventRequest,
) -> AppResult<event::Model> {
    let title = request.title.validate("title", TITLE)?;
    let description = request.description.validate("description", DESCRIPTION)?;
    let severity = validate_severity(request.severity)?;
    let radius_meters = request.radius_meters.map(validate_radius).transpose()?;
    validate_position(db, &municipality.id, request.lat, request.lng).await?;

    if let Some(article_id) = &request.article_id
        && !is_article_available(db, &municipality.id, article_id).await?
    {
        let detail = "must be a shared article or an article of this municipality";
        return Err(AppError::validation("articleId", detail));
    }
    if request
        .expected_is_exercise
        .is_some_and(|expected| expected != municipality.is_exercise)
    {
        let detail = "an exercise has started or ended since the event was drafted";
        return Err(
            AppError::new(ErrorCode::VersionConflict, detail).with_field("expectedIsExercise")
        );
    }
    let open_events = select_events(&municipality.id, Some(EventStatus::Open));
    if open_events.count(db).await? >= MAX_OPEN_EVENTS {
        let detail = format!("a municipality can have at most {MAX_OPEN_EVENTS} open events");
        return Err(AppError::new(ErrorCode::ValidationFailed, detail));
    }

    let now = get_current_time();
    Ok(event::Model {
        id: request.id,
        municipality_id: municipality.id.clone(),
        category: request.category,
        severity,
        title_fr: title.fr,
        title_en: title.en,
        description_fr: description.fr,
        description_en: description.en,
        instruction: request.instruction,
        lat: request.lat,
        lng: request.lng,
        radius_meters,
        article_id: request.article_id,
        is_exercise: municipality.is_exercise,
        started_at: now,
        updated_at: now,
        closed_at: None,
    })
}

pub fn validate_severity(severity: i16) -> AppResult<i16> {
    validate_range("severity", severity, SEVERITY_RANGE)
}

pub fn validate_radius(radius_meters: i32) -> AppResult<i32> {
    validate_range("radiusMeters", radius_meters, RADIUS_METERS_RANGE)
}

pub async fn validate_position(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    lat: f64,
    lng: f64,
) -> AppResult<()> {
    validate_coordinates(lat, lng)?;
    if !is_in_municipality(db, municipality_id, lat, lng).await? {
        let detail = "the point (lat, lng) is outside the boundary of the municipality";
        return Err(AppError::new(ErrorCode::OutsideMunicipality, detail).with_field("lat"));
    }
    Ok(())
}

fn validate_range<T: PartialOrd + Display>(
    field: &str,
    value: T,
    range: RangeInclusive<T>,
) -> AppResult<T> {
    if !range.contains(&value) {
        let detail = format!("must be between {} and {}", range.start(), range.end());
        return Err(AppError::validation(field, detail));
    }
    Ok(value)
}
