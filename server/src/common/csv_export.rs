//! CSV as French Excel opens it: UTF-8 with a byte order mark, semicolons and CRLF.

use axum::http::header;
use axum::response::{IntoResponse, Response};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;

use crate::error::{AppError, AppResult};

/// The number of rows to fetch per query while exporting.
pub const EXPORT_PAGE_SIZE: u64 = 2000;
const MAX_ROW_COUNT: usize = 200_000;
const BYTE_ORDER_MARK: &str = "\u{FEFF}";
const FORMULA_PREFIXES: [char; 4] = ['=', '+', '-', '@'];

pub struct CsvExport {
    writer: csv::Writer<Vec<u8>>,
    row_count: usize,
}

impl CsvExport {
    pub fn new(headers: impl IntoIterator<Item = impl AsRef<[u8]>>) -> AppResult<Self> {
        let mut writer = csv::WriterBuilder::new()
            .delimiter(b';')
            .terminator(csv::Terminator::CRLF)
            .from_writer(Vec::from(BYTE_ORDER_MARK));
        writer.write_record(headers).map_err(AppError::internal)?;
        Ok(Self {
            writer,
            row_count: 0,
        })
    }

    pub fn write_row(&mut self, cells: impl IntoIterator<Item = impl AsRef<str>>) -> AppResult<()> {
        self.row_count += 1;
        if self.row_count > MAX_ROW_COUNT {
            let detail = format!("an export has at most {MAX_ROW_COUNT} rows: shorten the period");
            return Err(AppError::validation("from", detail));
        }
        let cells = cells
            .into_iter()
            .map(|cell| escape_formula(&escape_inner_formulas(cell.as_ref())));
        self.writer.write_record(cells).map_err(AppError::internal)
    }

    /// `file_name` must be ASCII without quotes.
    pub fn into_response(self, file_name: &str) -> AppResult<Response> {
        let body = self.writer.into_inner().map_err(AppError::internal)?;
        let disposition = format!("attachment; filename=\"{file_name}\"");
        let headers = [
            (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
            (header::CONTENT_DISPOSITION, &disposition),
        ];
        Ok((headers, body).into_response())
    }
}

pub fn format_csv_time(time: DateTime<Utc>, time_zone: Tz) -> String {
    time.with_timezone(&time_zone)
        .format("%Y-%m-%d %H:%M:%S")
        .to_string()
}

pub fn format_csv_decimal(number: f64) -> String {
    number.to_string().replace('.', ",")
}

/// Prefixes an apostrophe to a cell that a spreadsheet would evaluate.
fn escape_formula(cell: &str) -> String {
    let is_negative_number = cell.strip_prefix('-').is_some_and(|rest| {
        rest.bytes()
            .all(|byte| byte.is_ascii_digit() || byte == b',')
    });
    if cell.trim_start().starts_with(FORMULA_PREFIXES) && !is_negative_number {
        format!("'{cell}")
    } else {
        cell.to_owned()
    }
}

/// A spreadsheet that expects another delimiter splits a cell at a comma, a tab or a line break.
/// A leading space makes it read each such fragment as text.
fn escape_inner_formulas(cell: &str) -> String {
    let mut escaped = String::with_capacity(cell.len());
    for character in cell.chars() {
        let may_start_formula = character == '"' || FORMULA_PREFIXES.contains(&character);
        if may_start_formula && escaped.ends_with([',', '\t', '\r', '\n']) {
            escaped.push(' ');
        }
        escaped.push(character);
    }
    escaped
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escapes_every_formula_prefix() {
        for cell in ["=1+1", "+1", "-1+A1", "@SUM(A1)", "\t=1", " =1"] {
            assert_eq!(escape_formula(cell), format!("'{cell}"));
        }
    }

    #[test]
    fn escapes_a_formula_after_another_delimiter() {
        assert_eq!(
            escape_inner_formulas("a,=1\t+2\n@3,\"=4,5"),
            "a, =1\t +2\n @3, \"=4,5"
        );
    }

    #[test]
    fn keeps_a_negative_decimal_as_a_number() {
        assert_eq!(escape_formula(&format_csv_decimal(-1.55)), "-1,55");
    }
}
