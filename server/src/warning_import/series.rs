//! Selects the series of each imported warning, which decides whether it notifies: a series has one
//! notification, renewed only when its highest level rises.

use chrono::{DateTime, TimeDelta, Utc};
use entity::alerts::{WarningLevel, warning};
use uuid::Uuid;

use super::timeline::has_overlap;

/// Successive bulletins adjust the hours of a warning, which must not notify again.
const MAX_SILENT_SHIFT: TimeDelta = TimeDelta::hours(3);

pub struct SeriesSelector {
    stored_warnings: Vec<warning::Model>,
    /// The warnings of the new timeline that already have a series.
    assigned_warnings: Vec<warning::Model>,
    now: DateTime<Utc>,
}

impl SeriesSelector {
    pub fn new(stored_warnings: Vec<warning::Model>, now: DateTime<Utc>) -> Self {
        Self {
            stored_warnings,
            assigned_warnings: Vec::new(),
            now,
        }
    }

    /// False if `warning` must notify and the series already reaches its level.
    pub fn can_join_series(&self, warning: &warning::Model, series_id: Uuid) -> bool {
        let known_warnings = self.stored_warnings.iter().chain(&self.assigned_warnings);
        !self.must_notify(warning)
            || known_warnings
                .filter(|member| member.series_id == series_id)
                .all(|member| member.level < warning.level)
    }

    /// For a warning that continues no stored one. Its own id starts a new series.
    pub fn select_series_id(&self, warning: &warning::Model) -> Uuid {
        self.find_announcing_warning(warning)
            .or_else(|| self.find_adjacent_warning(warning))
            .map(|related| related.series_id)
            .filter(|&series_id| self.can_join_series(warning, series_id))
            .unwrap_or(warning.id)
    }

    /// The warnings of one hazard must be recorded in chronological order.
    pub fn record_assignment(&mut self, warning: warning::Model) {
        self.assigned_warnings.push(warning);
    }

    /// Whether the level rises at the start of `warning`, and no stored warning announced it.
    fn must_notify(&self, warning: &warning::Model) -> bool {
        let previous_level = self
            .find_adjacent_warning(warning)
            .map_or(WarningLevel::Green, |adjacent| adjacent.level);
        warning.level > previous_level && self.find_announcing_warning(warning).is_none()
    }

    /// Finds a stored warning with at least the level of `warning`, around its start.
    fn find_announcing_warning(&self, warning: &warning::Model) -> Option<&warning::Model> {
        let start = warning.valid_from.max(self.now);
        let window = start - MAX_SILENT_SHIFT..start + MAX_SILENT_SHIFT;
        self.stored_warnings.iter().find(|stored| {
            stored.hazard == warning.hazard
                && stored.level >= warning.level
                && has_overlap(&(stored.valid_from..stored.valid_to), &window)
        })
    }

    /// Finds the warning above green that ends when `warning` starts, in the new timeline.
    fn find_adjacent_warning(&self, warning: &warning::Model) -> Option<&warning::Model> {
        self.assigned_warnings.iter().find(|assigned| {
            assigned.hazard == warning.hazard
                && assigned.level > WarningLevel::Green
                && assigned.valid_to == warning.valid_from
        })
    }
}
