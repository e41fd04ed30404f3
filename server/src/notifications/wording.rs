//! The French and English text of notifications.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use entity::alerts::{NotificationKind, WarningKind, WarningLevel, warning};
use entity::territory::Lang;

use crate::common::localized_text::LocalizedText;
use crate::common::text::truncate_text;
use crate::common::vocabulary::{Section, get_exercise_label, get_label};
use crate::events::Event;

/// In characters. The app shows the whole text when the notification is opened.
const MAX_EXCERPT_LENGTH: usize = 200;

pub fn format_title(
    lang: Lang,
    municipality_names: &[&str],
    headline: &str,
    is_exercise: bool,
) -> String {
    let mut title = String::new();
    if is_exercise {
        title += &get_exercise_label(lang).to_uppercase();
        title += " – ";
    }
    if !municipality_names.is_empty() {
        title += &municipality_names.join(", ");
        title += lang.select("\u{A0}: ", ": ");
    }
    title + headline
}

pub fn format_warning_level(lang: Lang, kind: WarningKind, level: WarningLevel) -> String {
    let section = match kind {
        WarningKind::Weather => Section::WeatherLevel,
        WarningKind::ForestFire => Section::ForestFireLevel,
    };
    get_label(lang, section, level)
}

pub fn format_warning_headline(lang: Lang, warning: &warning::Model) -> String {
    let level = format_warning_level(lang, warning.kind, warning.level);
    let hazard = get_label(lang, Section::Hazard, warning.hazard);
    format!("{level} – {hazard}")
}

/// Gives dates instead of "today", because a notification stays on screen past midnight.
pub fn format_local_time(lang: Lang, time: DateTime<Utc>, time_zone: Tz) -> String {
    let time_format = lang.select("%d/%m à %H:%M", "%-d %b at %H:%M");
    time.with_timezone(&time_zone)
        .format(time_format)
        .to_string()
}

pub fn format_warning_period(lang: Lang, warning: &warning::Model, time_zone: Tz) -> String {
    let start = format_local_time(lang, warning.valid_from, time_zone);
    let end = format_local_time(lang, warning.valid_to, time_zone);
    match lang {
        Lang::Fr => format!("Du {start} au {end} (heure locale)"),
        Lang::En => format!("From {start} to {end} (local time)"),
    }
}

pub fn format_event_headline(lang: Lang, kind: NotificationKind, event: &Event) -> String {
    if kind == NotificationKind::AllClear {
        lang.select("Fin d’alerte", "All clear").to_owned()
    } else if event.title.has_translation(lang) {
        event.title.get(lang).to_owned()
    } else {
        format!(
            "{} alert",
            get_label(lang, Section::Category, event.category)
        )
    }
}

/// The instruction comes first, because it is translated even when the agent wrote only French.
pub fn format_event_body(lang: Lang, kind: NotificationKind, event: &Event) -> String {
    let mut lines = Vec::new();
    if let (NotificationKind::Alert, Some(instruction)) = (kind, event.instruction) {
        lines.push(get_label(lang, Section::Instruction, instruction));
    }
    if event.is_exercise {
        lines.push(
            lang.select("Ceci est un exercice.", "This is an exercise.")
                .to_owned(),
        );
    }

    let mut french_excerpts = Vec::new();
    for text in list_body_texts(lang, kind, event) {
        let excerpt = truncate_text(text.get(lang), MAX_EXCERPT_LENGTH);
        if text.has_translation(lang) {
            lines.push(excerpt);
        } else {
            french_excerpts.push(excerpt);
        }
    }
    if !french_excerpts.is_empty() {
        lines.push(format!("In French: {}", french_excerpts.join(" – ")));
    }
    lines.join("\n")
}

pub fn format_test_headline(lang: Lang) -> String {
    lang.select("Notification de test", "Test notification")
        .to_owned()
}

pub fn format_test_body(lang: Lang) -> String {
    lang.select(
        "Ce téléphone reçoit bien les notifications de Vigie.",
        "This phone receives Vigie notifications.",
    )
    .to_owned()
}

/// Returns the staff's texts that belong in the body, with the title unless it is the headline.
fn list_body_texts(lang: Lang, kind: NotificationKind, event: &Event) -> Vec<&LocalizedText> {
    let latest_update = event.updates.first();
    let mut texts = Vec::new();
    if kind == NotificationKind::AllClear {
        let closing_update =
            latest_update.filter(|update| Some(update.created_at) == event.closed_at);
        texts.push(&event.title);
        texts.extend(closing_update.map(|update| &update.text));
    } else {
        if !event.title.has_translation(lang) {
            texts.push(&event.title);
        }
        texts.push(latest_update.map_or(&event.description, |update| &update.text));
    }
    texts
}
