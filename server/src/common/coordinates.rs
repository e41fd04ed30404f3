use geo::Point;

use crate::error::{AppError, AppResult};

/// Checks the `lat` and `lng` fields of a request. In the returned point, x is the longitude.
pub fn validate_coordinates(lat: f64, lng: f64) -> AppResult<Point> {
    if !(-90.0..=90.0).contains(&lat) {
        return Err(AppError::validation("lat", "must be between -90 and 90"));
    }
    if !(-180.0..=180.0).contains(&lng) {
        return Err(AppError::validation("lng", "must be between -180 and 180"));
    }
    Ok(Point::new(lng, lat))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_nan() {
        let error = validate_coordinates(43.5, f64::NAN).unwrap_err();
        assert_eq!(error.field.as_deref(), Some("lng"));
    }
}
