use chrono_tz::Tz;
use entity::reports::report;
use entity::territory::Lang;

use super::queue::{fetch_report_page, select_reports};
use super::types::ReportFilter;
use crate::common::csv_export::{CsvExport, EXPORT_PAGE_SIZE, format_csv_decimal, format_csv_time};
use crate::common::pagination::PageRequest;
use crate::common::vocabulary::{Section, get_label};
use crate::error::AppResult;
use crate::state::AppState;

/// In French and in English.
const HEADERS: [(&str, &str); 13] = [
    ("Identifiant", "Id"),
    ("Vu le", "Seen at"),
    ("Reçu le", "Received at"),
    ("Thème", "Theme"),
    ("Latitude", "Latitude"),
    ("Longitude", "Longitude"),
    ("Note", "Note"),
    ("Photo", "Photo"),
    ("Statut", "Status"),
    ("Motif du refus", "Rejection reason"),
    ("Traité le", "Reviewed at"),
    ("Traité par", "Reviewed by"),
    ("Exercice", "Exercise"),
];

pub async fn export_reports(
    state: &AppState,
    municipality_id: &str,
    filter: &ReportFilter,
    lang: Lang,
) -> AppResult<CsvExport> {
    let mut export = CsvExport::new(HEADERS.map(|(french, english)| lang.select(french, english)))?;
    let select = select_reports(municipality_id, filter);
    let mut page_request = PageRequest {
        cursor: None,
        limit: EXPORT_PAGE_SIZE,
    };
    loop {
        let page = fetch_report_page(&state.db, select.clone(), &page_request).await?;
        for report in page.items {
            export.write_row(format_row(report, lang, state.settings.time_zone))?;
        }
        if page.next_cursor.is_none() {
            return Ok(export);
        }
        page_request.cursor = page.next_cursor;
    }
}

fn format_row(report: report::Model, lang: Lang, time_zone: Tz) -> [String; HEADERS.len()] {
    let format_time = |time| format_csv_time(time, time_zone);
    let (yes, no) = (lang.select("Oui", "Yes"), lang.select("Non", "No"));
    let format_boolean = |value| if value { yes } else { no }.to_owned();
    [
        report.id.to_string(),
        format_time(report.created_at),
        format_time(report.received_at),
        get_label(lang, Section::ReportTheme, report.theme_id),
        format_csv_decimal(report.lat),
        format_csv_decimal(report.lng),
        report.note.unwrap_or_default(),
        format_boolean(report.photo_id.is_some()),
        get_label(lang, Section::ReportStatus, report.status),
        report.reject_reason.unwrap_or_default(),
        report.reviewed_at.map(format_time).unwrap_or_default(),
        report.reviewed_by.unwrap_or_default(),
        format_boolean(report.is_exercise),
    ]
}
