use std::collections::HashMap;

use chrono::{DateTime, Utc};
use entity::alerts::{WarningLevel, WarningSource};
use entity::bulletins::department_forecast::Forecast;

use super::forest_weather::parse_forest_weather;
use super::vigilance::parse_vigilance_map;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::import::{normalize_code, strip_byte_order_mark};

pub const DEPARTMENT_CODE_LENGTH: usize = 2;
const OVERSEAS_DEPARTMENT_CODE_LENGTH: usize = 3;

pub struct Bulletin {
    pub source: WarningSource,
    /// The newest issue time in the file.
    pub issued_at: DateTime<Utc>,
    pub forecasts_by_department: HashMap<String, Vec<Forecast>>,
}

/// Reads JSON as a vigilance map, and anything else as a Météo des forêts table.
pub fn parse_bulletin(bytes: &[u8]) -> AppResult<Bulletin> {
    let bulletin = match strip_byte_order_mark(bytes).trim_ascii_start().first() {
        Some(b'{' | b'[') => parse_vigilance_map(bytes),
        _ => parse_forest_weather(bytes),
    };
    bulletin.map_err(|error| AppError::new(ErrorCode::InvalidBulletin, error.0))
}

pub fn parse_level(text: &str) -> Result<WarningLevel, String> {
    match normalize_code(text, 1).as_str() {
        "1" => Ok(WarningLevel::Green),
        "2" => Ok(WarningLevel::Yellow),
        "3" => Ok(WarningLevel::Orange),
        "4" => Ok(WarningLevel::Red),
        "" => Err("a level is missing: the file may be truncated".to_owned()),
        _ => Err(format!("unknown level {text:?}, expected 1, 2, 3 or 4")),
    }
}

pub fn get_department_code(insee_code: &str) -> String {
    let length = if insee_code.starts_with("97") {
        OVERSEAS_DEPARTMENT_CODE_LENGTH
    } else {
        DEPARTMENT_CODE_LENGTH
    };
    insee_code.chars().take(length).collect()
}
