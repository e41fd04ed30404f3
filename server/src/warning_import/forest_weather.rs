//! The Météo des forêts table: one row per département and daily bulletin.

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use chrono_tz::Europe::Paris;
use entity::alerts::{Hazard, WarningLevel, WarningSource};
use entity::bulletins::department_forecast::{Forecast, Slot};

use super::bulletin::{Bulletin, DEPARTMENT_CODE_LENGTH, parse_level};
use super::issue_time::parse_issue_time;
use crate::import::{ImportError, normalize_code, read_table};

const COLUMNS: [&[&str]; 4] = [
    &["date", "reference_time"],
    &["num_dep", "dep_code"],
    &["niveau_j1"],
    &["niveau_j2"],
];

pub fn parse_forest_weather(bytes: &[u8]) -> Result<Bulletin, ImportError> {
    let mut levels_by_row_key = BTreeMap::new();
    let issue_times = read_table(
        bytes,
        COLUMNS,
        |[date, department, first_level, second_level]| {
            let issued_at = parse_issue_time(date)?;
            let levels = [parse_level(first_level)?, parse_level(second_level)?];
            match levels_by_row_key.insert((parse_department_code(department)?, issued_at), levels)
            {
                Some(earlier_levels) if earlier_levels != levels => Err(format!(
                    "an earlier row gives other levels for département {department} at {date}"
                )),
                _ => Ok(issued_at),
            }
        },
    )?;

    let mut forecasts_by_department: HashMap<_, Vec<_>> = HashMap::new();
    for ((department_code, issued_at), [first_level, second_level]) in levels_by_row_key {
        forecasts_by_department
            .entry(department_code)
            .or_default()
            .extend([
                build_forecast(issued_at, Days::new(1), first_level),
                build_forecast(issued_at, Days::new(2), second_level),
            ]);
    }
    Ok(Bulletin {
        source: WarningSource::ForestWeather,
        issued_at: issue_times.into_iter().max().unwrap_or_default(),
        forecasts_by_department,
    })
}

fn parse_department_code(text: &str) -> Result<String, String> {
    let code = normalize_code(text, DEPARTMENT_CODE_LENGTH);
    let is_number = code
        .parse()
        .is_ok_and(|number: u16| (1..1000).contains(&number));
    if is_number || code == "2A" || code == "2B" {
        Ok(code)
    } else {
        Err(format!("{text:?} is not a département code"))
    }
}

fn build_forecast(issued_at: DateTime<Utc>, day_offset: Days, level: WarningLevel) -> Forecast {
    let date = issued_at.with_timezone(&Paris).date_naive() + day_offset;
    let period = get_paris_midnight(date)..get_paris_midnight(date + Days::new(1));
    Forecast {
        issued_at,
        is_coastal: false,
        period: period.clone(),
        slots: vec![Slot {
            hazard: Hazard::ForestFire,
            level,
            period,
        }],
    }
}

fn get_paris_midnight(date: NaiveDate) -> DateTime<Utc> {
    date.and_time(NaiveTime::MIN)
        .and_local_timezone(Paris)
        .earliest()
        .expect("no clock change in Paris since 1970 skips midnight")
        .to_utc()
}
