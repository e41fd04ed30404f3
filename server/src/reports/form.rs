//! The multipart form of a new report.

use std::collections::HashMap;
use std::fmt::Display;
use std::str::FromStr;

use axum::extract::multipart::Field;
use chrono::{DateTime, TimeDelta, Utc};
use entity::territory::ThemeKey;
use serde::Deserialize;
use serde::de::value::{Error as ValueError, StrDeserializer};
use utoipa::ToSchema;

use crate::common::coordinates::validate_coordinates;
use crate::common::text::{NOTE, validate_optional_text};
use crate::common::timestamp::get_current_time;
use crate::error::{AppError, AppResult};
use crate::files::{FileStorage, SpooledFile, StagedFile, UploadLimit};
use crate::http::extract::Multipart;

pub const PHOTO_LIMIT: UploadLimit = UploadLimit {
    field: "photo",
    max_mebibytes: 2,
};
const TEXT_FIELDS: [&str; 5] = ["themeId", "lat", "lng", "createdAt", "note"];
/// Far above the longest valid note. It bounds the memory of a request before validation.
const MAX_TEXT_BYTES: usize = 16 * 1024;
/// No report waits this long in a phone's queue, so an older `createdAt` means a wrong clock.
const MAX_PLAUSIBLE_AGE: TimeDelta = TimeDelta::days(365);

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct ReportForm {
    pub theme_id: ThemeKey,
    pub lat: f64,
    pub lng: f64,
    /// A time in the future, or more than a year old, is replaced by the time of receipt.
    pub created_at: DateTime<Utc>,
    pub note: Option<String>,
    /// A JPEG file of at most 2 MiB.
    #[schema(value_type = Option<String>, format = Binary)]
    pub photo: Option<StagedFile>,
}

/// The form as received. Validation comes later, because a replay must succeed whatever it holds.
#[derive(Default)]
pub struct RawReportForm {
    texts: HashMap<&'static str, String>,
    photo: Option<StagedFile>,
}

impl RawReportForm {
    pub async fn from_multipart(
        storage: &FileStorage,
        Multipart(mut multipart): Multipart,
    ) -> AppResult<Self> {
        let convert_error = |error| PHOTO_LIMIT.convert_error(error);
        let mut form = Self::default();
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            if field.name() == Some(PHOTO_LIMIT.field) {
                form.photo = read_photo(storage, field).await?;
            } else if let Some(name) = TEXT_FIELDS
                .into_iter()
                .find(|&name| field.name() == Some(name))
            {
                form.texts.insert(name, read_text(name, field).await?);
            }
        }
        Ok(form)
    }

    pub fn validate(self) -> AppResult<ReportForm> {
        let theme_id = ThemeKey::deserialize(StrDeserializer::new(self.get_text("themeId")?))
            .map_err(|error: ValueError| AppError::validation("themeId", error.to_string()))?;
        let (lat, lng) = (self.parse_text("lat")?, self.parse_text("lng")?);
        validate_coordinates(lat, lng)?;
        Ok(ReportForm {
            theme_id,
            lat,
            lng,
            created_at: correct_clock_error(self.parse_text("createdAt")?),
            note: validate_optional_text("note", self.texts.get("note").map(String::as_str), NOTE)?,
            photo: self.photo,
        })
    }

    fn get_text(&self, name: &str) -> AppResult<&str> {
        let text = self.texts.get(name).map(|text| text.trim());
        text.ok_or_else(|| AppError::validation(name, "is required"))
    }

    fn parse_text<T: FromStr<Err: Display>>(&self, name: &str) -> AppResult<T> {
        let text = self.get_text(name)?;
        text.parse()
            .map_err(|error| AppError::validation(name, format!("cannot parse {text:?}: {error}")))
    }
}

/// A wrong clock is no reason to refuse a report.
fn correct_clock_error(created_at: DateTime<Utc>) -> DateTime<Utc> {
    let now = get_current_time();
    if (now - MAX_PLAUSIBLE_AGE..=now).contains(&created_at) {
        created_at
    } else {
        now
    }
}

async fn read_photo(storage: &FileStorage, field: Field<'_>) -> AppResult<Option<StagedFile>> {
    // A form with no file selected sends an empty part that has no file name.
    let has_file_name = field.file_name().is_some_and(|name| !name.is_empty());
    let upload = SpooledFile::from_field(storage, field, PHOTO_LIMIT).await?;
    Ok((has_file_name || upload.size_bytes > 0).then_some(upload.file))
}

async fn read_text(name: &str, mut field: Field<'_>) -> AppResult<String> {
    let convert_error = |error| PHOTO_LIMIT.convert_error(error);
    let mut bytes = Vec::new();
    while let Some(chunk) = field.chunk().await.map_err(convert_error)? {
        if bytes.len() + chunk.len() > MAX_TEXT_BYTES {
            let detail = format!("must be at most {} characters", NOTE.max_length);
            return Err(AppError::validation(name, detail));
        }
        bytes.extend_from_slice(&chunk);
    }
    Ok(String::from_utf8_lossy(&bytes).into_owned())
}
