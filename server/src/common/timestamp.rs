use std::ops::RangeInclusive;
use std::str::FromStr;

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

/// Far inside the ranges of PostgreSQL and chrono, so that date arithmetic cannot overflow.
const YEAR_RANGE: RangeInclusive<i32> = 1970..=2999;
/// PostgreSQL stores microseconds. Truncating first makes a time equal to its stored value.
const SUBSECOND_DIGITS: u16 = 6;

/// An RFC 3339 time in a request, between the years 1970 and 2999.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, ToSchema)]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(pub DateTime<Utc>);

impl FromStr for Timestamp {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        // Unlike `parse_from_rfc3339`, this also accepts an offset with no colon.
        let time: DateTime<Utc> = text
            .parse()
            .map_err(|_| "must be an RFC 3339 time, such as 2027-07-10T16:00:00Z")?;
        if !YEAR_RANGE.contains(&time.year()) {
            let (first, last) = YEAR_RANGE.into_inner();
            return Err(format!("the year must be between {first} and {last}"));
        }
        Ok(Self(time.trunc_subsecs(SUBSECOND_DIGITS)))
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        String::deserialize(deserializer)?
            .parse()
            .map_err(serde::de::Error::custom)
    }
}

/// Returns the current time at the precision that PostgreSQL stores.
pub fn get_current_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(SUBSECOND_DIGITS)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn converts_an_offset_to_utc() {
        for text in ["2027-07-10T18:00:00+02:00", "2027-07-10T18:00:00+0200"] {
            let timestamp: Timestamp = text.parse().unwrap();
            assert_eq!(timestamp.0.to_rfc3339(), "2027-07-10T16:00:00+00:00");
        }
    }

    #[test]
    fn rejects_extreme_years() {
        for text in ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"] {
            assert!(text.parse::<Timestamp>().is_err(), "{text}");
        }
    }
}
