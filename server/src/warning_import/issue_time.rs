//! The issue time of a forest bulletin, as Météo-France writes it or as a spreadsheet saves it.

use chrono::{DateTime, NaiveDate, Utc};

use crate::common::timestamp::Timestamp;

const YEAR_LENGTH: usize = 4;

/// A time with no offset is in UTC, and a date with no time is at midnight.
pub fn parse_issue_time(text: &str) -> Result<DateTime<Utc>, String> {
    let describe_error =
        |cause: &str| format!("the issue time {text:?} {cause}: write it as 2027-07-10T14:50:00Z");
    let (date_text, time_text) = text.split_once(['T', 't', ' ']).unwrap_or((text, "00:00"));
    let date = match list_possible_dates(date_text)[..] {
        [date] => date,
        [] => return Err(describe_error("has no valid date")),
        _ => return Err(describe_error("could start with the day or with the month")),
    };
    let time_text = time_text.replace(' ', "");
    ["", "Z", ":00Z"]
        .iter()
        .find_map(|omitted_suffix| format!("{date}T{time_text}{omitted_suffix}").parse().ok())
        .map(|Timestamp(time)| time)
        .ok_or_else(|| describe_error("has no valid time"))
}

fn list_possible_dates(text: &str) -> Vec<NaiveDate> {
    let parts: Vec<_> = text.split(['-', '/', '.']).collect();
    let formats: &[&str] = match parts[..] {
        [year, _, _] if year.len() == YEAR_LENGTH => &["%Y-%m-%d"],
        [_, _, year] if year.len() == YEAR_LENGTH => &["%d-%m-%Y", "%m-%d-%Y"],
        _ => &[],
    };
    let mut dates: Vec<_> = formats
        .iter()
        .filter_map(|format| NaiveDate::parse_from_str(&parts.join("-"), format).ok())
        .collect();
    dates.dedup();
    dates
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_the_spellings_of_a_spreadsheet() {
        let expected_time = parse_issue_time("2027-07-20T14:50:00Z").unwrap();
        for text in [
            "2027-07-20 14:50:00",
            "2027/07/20 14:50",
            "20/07/2027 14:50",
            "2027-07-20 16:50:00+02:00",
        ] {
            assert_eq!(parse_issue_time(text), Ok(expected_time), "{text}");
        }
    }

    #[test]
    fn refuses_a_date_whose_day_and_month_can_be_swapped() {
        let message = parse_issue_time("06/07/2027 14:50").unwrap_err();
        assert!(message.contains("the day or with the month"), "{message}");
    }
}
