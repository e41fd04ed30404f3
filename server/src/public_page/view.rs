use askama::Template;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use entity::alerts::{WarningKind, WarningLevel};
use entity::territory::{CrisisLevel, Lang};
use sea_orm::ActiveEnum;
use serde::Serialize;

use super::cache::PageVariant;
use super::format_page_url;
use super::labels::{ENGLISH_LABELS, FRENCH_LABELS, Labels};
use super::reflex_sheet::list_displayed_warnings;
use crate::common::text::truncate_text;
use crate::common::vocabulary::{Section, get_exercise_label, get_label};
use crate::content::ArticleTranslation;
use crate::error::{AppError, AppResult};
use crate::events::Event;
use crate::notifications::{format_local_time, format_title, format_warning_level};
use crate::settings::Settings;
use crate::snapshots::{Snapshot, SnapshotEntry};
use crate::warnings::Warning;

/// Small enough to load over a saturated mobile network.
const MAX_PAGE_BYTES: usize = 30_000;

/// From the most detailed. The page uses the first that fits, and the last always fits.
const DETAIL_LIMITS: [DetailLimit; 4] = [
    DetailLimit {
        alert_count: 20,
        update_count: 20,
        text_length: 4000,
    },
    DetailLimit {
        alert_count: 12,
        update_count: 3,
        text_length: 1000,
    },
    DetailLimit {
        alert_count: 8,
        update_count: 1,
        text_length: 300,
    },
    DetailLimit {
        alert_count: 2,
        update_count: 0,
        text_length: 100,
    },
];

struct DetailLimit {
    /// For each list: open events, warnings and ended events.
    alert_count: usize,
    update_count: usize,
    text_length: usize,
}

#[derive(Template)]
#[template(path = "public_page.html", whitespace = "minimize")]
struct PageView<'a> {
    lang: Lang,
    labels: &'static Labels,
    limit: &'a DetailLimit,
    is_confirmed: bool,
    page_url: String,
    time_zone: Tz,
    municipality_name: &'a str,
    snapshot: &'a Snapshot,
    open_events: Vec<&'a Event>,
    ended_events: Vec<&'a Event>,
    warnings: Vec<&'a Warning>,
    article: Option<(Lang, &'a ArticleTranslation)>,
}

pub fn render_page(
    entry: &SnapshotEntry,
    variant: PageVariant,
    settings: &Settings,
) -> AppResult<String> {
    let mut view = PageView::new(entry, variant, settings);
    let mut html = String::new();
    for limit in &DETAIL_LIMITS {
        view.limit = limit;
        html = view.render().map_err(AppError::internal)?;
        if html.len() < MAX_PAGE_BYTES {
            break;
        }
    }
    Ok(html)
}

impl<'a> PageView<'a> {
    fn new(
        entry: &'a SnapshotEntry,
        PageVariant { lang, is_confirmed }: PageVariant,
        settings: &Settings,
    ) -> Self {
        let snapshot = &entry.snapshot;
        let (mut open_events, ended_events): (Vec<_>, _) = snapshot
            .events
            .iter()
            .partition(|event| event.closed_at.is_none());
        open_events.sort_by_key(|event| event.is_exercise);
        let article = entry
            .public_page
            .article
            .as_ref()
            .map(|article| match (lang, &article.en) {
                (Lang::En, Some(english)) => (Lang::En, english),
                _ => (Lang::Fr, &article.fr),
            });
        Self {
            lang,
            labels: lang.select(&FRENCH_LABELS, &ENGLISH_LABELS),
            limit: &DETAIL_LIMITS[0],
            is_confirmed,
            page_url: format_page_url(&settings.public_url, &snapshot.municipality_id),
            time_zone: settings.time_zone,
            municipality_name: entry.municipality.name.get(lang),
            snapshot,
            open_events,
            ended_events,
            warnings: list_displayed_warnings(snapshot),
            article,
        }
    }

    fn is_upcoming(&self, warning: &Warning) -> bool {
        warning.valid_from > self.snapshot.confirmed_at
    }

    /// `None` means no bulletin, which is not green.
    fn get_current_level(&self, kind: WarningKind) -> Option<WarningLevel> {
        let warnings = self.snapshot.warnings.iter();
        warnings
            .filter(|warning| warning.kind == kind && !self.is_upcoming(warning))
            .map(|warning| warning.level)
            .max()
    }

    fn has_forest_fire_level(&self) -> bool {
        self.snapshot
            .warnings
            .iter()
            .any(|warning| warning.kind == WarningKind::ForestFire)
    }

    /// The sheet of an upcoming warning says how to prepare, as it does in the app.
    fn select_actions<'b>(&self, translation: &'b ArticleTranslation) -> &'b [String] {
        let has_real_event = self.open_events.iter().any(|event| !event.is_exercise);
        if has_real_event || self.find_warning_in_force().is_some() {
            &translation.reflex_sheet.during
        } else {
            &translation.reflex_sheet.before
        }
    }

    fn find_warning_in_force(&self) -> Option<&Warning> {
        let first_warning = self.warnings.first().copied();
        first_warning.filter(|warning| !self.is_upcoming(warning))
    }

    /// Describes the most important alert in force. A real one comes before an exercise.
    fn describe_main_alert(&self) -> Option<String> {
        let event = self.open_events.first();
        let warning = self.find_warning_in_force();
        let (headline, is_exercise) = match (event, warning) {
            (Some(event), _) if !event.is_exercise || warning.is_none() => {
                (self.describe_event(event), event.is_exercise)
            }
            (_, Some(warning)) => (self.describe_warning(warning), false),
            _ if self.snapshot.crisis_active => (
                self.get_label(Section::CrisisLevel, CrisisLevel::Active),
                self.snapshot.is_exercise,
            ),
            _ => return None,
        };
        Some(format_title(
            self.lang,
            &[self.municipality_name],
            &headline,
            is_exercise,
        ))
    }

    fn describe_event(&self, event: &Event) -> String {
        let title = event.title.get(self.lang);
        match event.instruction {
            Some(instruction) => format!(
                "{} – {title}",
                self.get_label(Section::Instruction, instruction)
            ),
            None => title.to_owned(),
        }
    }

    fn describe_warning(&self, warning: &Warning) -> String {
        let level = self.format_level(warning.kind, &warning.level);
        format!(
            "{level} – {}",
            self.get_label(Section::Hazard, warning.hazard)
        )
    }

    /// Link previews are cached for days, so this never says that there is no alert.
    fn format_page_title(&self) -> String {
        self.describe_main_alert().unwrap_or_else(|| {
            format_title(
                self.lang,
                &[self.municipality_name],
                self.labels.page_subject,
                false,
            )
        })
    }

    fn get_label(&self, section: Section, value: impl Serialize) -> String {
        get_label(self.lang, section, value)
    }

    fn get_exercise_label(&self) -> &'static str {
        get_exercise_label(self.lang)
    }

    fn format_level(&self, kind: WarningKind, level: &WarningLevel) -> String {
        format_warning_level(self.lang, kind, *level)
    }

    fn format_time(&self, time: &DateTime<Utc>) -> String {
        format_local_time(self.lang, *time, self.time_zone)
    }

    fn truncate_text(&self, text: &str) -> String {
        truncate_text(text, self.limit.text_length)
    }

    fn limit_alerts<'b, T>(&self, alerts: &'b [T]) -> &'b [T] {
        &alerts[..alerts.len().min(self.limit.alert_count)]
    }

    fn count_omitted_alerts(&self) -> usize {
        [self.open_events.len(), self.warnings.len()]
            .iter()
            .map(|count| count.saturating_sub(self.limit.alert_count))
            .sum()
    }
}
