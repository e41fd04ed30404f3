//! Combines overlapping forecasts into successive slots: the newest forecast decides each instant.

use std::collections::{BTreeMap, BTreeSet, BinaryHeap};
use std::ops::Range;

use chrono::{DateTime, Utc};
use entity::alerts::{Hazard, WarningLevel};
use entity::bulletins::department_forecast::{Forecast, Slot};

pub fn has_overlap(first: &Range<DateTime<Utc>>, second: &Range<DateTime<Utc>>) -> bool {
    first.start.max(second.start) < first.end.min(second.end)
}

/// An unbroken period of one hazard at one level, which becomes one warning.
pub struct TimelineEntry {
    pub slot: Slot,
    /// The newest issue time among the forecasts that it comes from.
    pub issued_at: DateTime<Utc>,
}

/// Returns the entries of one département, by hazard and then by time.
pub fn build_timeline(forecasts: &[Forecast]) -> Vec<TimelineEntry> {
    let (coastal, inland) = forecasts.iter().partition(|forecast| forecast.is_coastal);
    [inland, coastal]
        .into_iter()
        .flat_map(build_area_timeline)
        .collect()
}

fn build_area_timeline(mut forecasts: Vec<&Forecast>) -> Vec<TimelineEntry> {
    forecasts.sort_by_key(|forecast| forecast.period.start);
    let mut unstarted = forecasts.iter().enumerate().peekable();
    let mut started_by_issue_time = BinaryHeap::new();
    let mut entries_by_hazard: BTreeMap<Hazard, Vec<TimelineEntry>> = BTreeMap::new();

    for period in split_into_constant_periods(&forecasts) {
        while let Some((index, forecast)) =
            unstarted.next_if(|(_, forecast)| forecast.period.start <= period.start)
        {
            started_by_issue_time.push((forecast.issued_at, index));
        }
        while let Some(&(_, index)) = started_by_issue_time.peek()
            && forecasts[index].period.end <= period.start
        {
            started_by_issue_time.pop();
        }
        let Some(&(issued_at, newest_index)) = started_by_issue_time.peek() else {
            continue;
        };
        for (hazard, level) in get_levels_at(forecasts[newest_index], period.start) {
            let slot = Slot {
                hazard,
                level,
                period: period.clone(),
            };
            append_entry(
                entries_by_hazard.entry(hazard).or_default(),
                TimelineEntry { slot, issued_at },
            );
        }
    }
    entries_by_hazard.into_values().flatten().collect()
}

/// Returns the successive periods inside which no forecast or slot starts or ends.
fn split_into_constant_periods(forecasts: &[&Forecast]) -> Vec<Range<DateTime<Utc>>> {
    let mut times = BTreeSet::new();
    for forecast in forecasts {
        let slot_periods = forecast.slots.iter().map(|slot| &slot.period);
        for period in slot_periods.chain([&forecast.period]) {
            times.extend([period.start, period.end]);
        }
    }
    times
        .iter()
        .zip(times.iter().skip(1))
        .map(|(&start, &end)| start..end)
        .collect()
}

/// Several unknown phenomena share `Hazard::Other`, which takes the highest of their levels.
fn get_levels_at(forecast: &Forecast, time: DateTime<Utc>) -> BTreeMap<Hazard, WarningLevel> {
    let mut levels = BTreeMap::new();
    for slot in forecast
        .slots
        .iter()
        .filter(|slot| slot.period.contains(&time))
    {
        let level = levels.entry(slot.hazard).or_insert(slot.level);
        *level = slot.level.max(*level);
    }
    levels
}

fn append_entry(entries: &mut Vec<TimelineEntry>, entry: TimelineEntry) {
    match entries.last_mut() {
        Some(last)
            if last.slot.level == entry.slot.level
                && last.slot.period.end == entry.slot.period.start =>
        {
            last.slot.period.end = entry.slot.period.end;
            last.issued_at = last.issued_at.max(entry.issued_at);
        }
        _ => entries.push(entry),
    }
}
