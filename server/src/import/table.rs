use csv::{ByteRecord, Reader, ReaderBuilder};

use super::{ImportError, input::require_content};

const SEPARATORS: [u8; 4] = *b",;\t|";
const MAX_ROWS_BEFORE_HEADER: usize = 50;

/// Reads a CSV table and calls `parse_row` with the trimmed cells of `columns`, in that order.
///
/// Each entry of `columns` lists the accepted names of one column. The header is the first row
/// that has them all, whatever the separator, case and order. Rows above it, empty rows and other
/// columns are ignored. An error of `parse_row` is reported with its line number.
pub fn read_table<const N: usize, T>(
    bytes: &[u8],
    columns: [&[&str]; N],
    mut parse_row: impl FnMut([&str; N]) -> Result<T, String>,
) -> Result<Vec<T>, ImportError> {
    let bytes = require_content(bytes)?;
    let (mut reader, column_indexes) = SEPARATORS
        .into_iter()
        .find_map(|separator| find_header(bytes, separator, columns))
        .ok_or_else(|| describe_missing_header(&columns))?;

    let mut rows = Vec::new();
    let mut record = ByteRecord::new();
    loop {
        let start = reader.position().byte() as usize;
        let locate_error = |cause: String| {
            ImportError::at(format!("line {}", get_line_number(bytes, start)), cause)
        };
        if !reader
            .read_byte_record(&mut record)
            .map_err(|error| locate_error(error.to_string()))?
        {
            break;
        }
        if has_unclosed_quote(&bytes[start..reader.position().byte() as usize]) {
            return Err(locate_error("a quoted cell is never closed".to_owned()));
        }
        if record.as_slice().trim_ascii().is_empty() {
            continue;
        }
        let cells = column_indexes
            .map(|index| String::from_utf8_lossy(record.get(index).unwrap_or_default()));
        rows.push(parse_row(cells.each_ref().map(|cell| trim_cell(cell))).map_err(locate_error)?);
    }
    if rows.is_empty() {
        return Err(ImportError(
            "the table has a header but no data row".to_owned(),
        ));
    }
    Ok(rows)
}

/// Returns a reader positioned after the header row, and the index of each column.
fn find_header<'a, const N: usize>(
    bytes: &'a [u8],
    separator: u8,
    columns: [&[&str]; N],
) -> Option<(Reader<&'a [u8]>, [usize; N])> {
    let mut reader = ReaderBuilder::new()
        .delimiter(separator)
        .has_headers(false)
        .flexible(true)
        .from_reader(bytes);
    let column_indexes = reader
        .byte_records()
        .take(MAX_ROWS_BEFORE_HEADER + 1)
        .find_map(|record| find_column_indexes(&record.ok()?, columns))?;
    Some((reader, column_indexes))
}

fn find_column_indexes<const N: usize>(
    record: &ByteRecord,
    columns: [&[&str]; N],
) -> Option<[usize; N]> {
    let mut column_indexes = [0; N];
    for (column_index, names) in column_indexes.iter_mut().zip(columns) {
        *column_index = record.iter().position(|cell| {
            names
                .iter()
                .any(|name| normalize_name(name.as_bytes()).eq(normalize_name(cell)))
        })?;
    }
    Some(column_indexes)
}

fn normalize_name(name: &[u8]) -> impl Iterator<Item = u8> {
    name.iter()
        .filter(|byte| byte.is_ascii_alphanumeric())
        .map(u8::to_ascii_lowercase)
}

/// The CSV parser keeps the quotes of a cell that has a space after its separator.
fn trim_cell(cell: &str) -> &str {
    cell.trim_matches(|character: char| character.is_whitespace() || character == '"')
}

/// The CSV parser would silently read the following rows as part of such a cell.
fn has_unclosed_quote(raw_record: &[u8]) -> bool {
    let quote_count = raw_record.iter().filter(|&&byte| byte == b'"').count();
    quote_count % 2 == 1 && raw_record.trim_ascii().iter().any(is_line_break)
}

/// The CSV parser's own count ignores CR line ends and the blank lines before a record.
fn get_line_number(bytes: &[u8], record_offset: usize) -> usize {
    let skipped_length = bytes[record_offset..]
        .iter()
        .take_while(|byte| is_line_break(byte))
        .count();
    let preceding_text = String::from_utf8_lossy(&bytes[..record_offset + skipped_length]);
    preceding_text
        .replace("\r\n", "\n")
        .matches(['\r', '\n'])
        .count()
        + 1
}

fn is_line_break(byte: &u8) -> bool {
    matches!(byte, b'\r' | b'\n')
}

fn describe_missing_header(columns: &[&[&str]]) -> ImportError {
    let names: Vec<String> = columns.iter().map(|names| names.join(" or ")).collect();
    ImportError(format!(
        "no header row found: expected a UTF-8 CSV file with the columns {}",
        names.join("; ")
    ))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_levels(bytes: &[u8]) -> Result<Vec<(String, u8)>, ImportError> {
        read_table(
            bytes,
            [&["zone_code", "zone"], &["level"]],
            |[code, level]| {
                let level = level
                    .parse()
                    .map_err(|_| format!("invalid level {level:?}"))?;
                Ok((code.to_owned(), level))
            },
        )
    }

    #[test]
    fn reads_the_same_rows_however_the_file_was_saved() {
        let files: [&[u8]; 11] = [
            b"zone_code,level\nA,1\nB,2\n",
            b"zone_code;level\r\nA;1\r\nB;2",
            b"zone_code\tlevel\rA\t1\rB\t2\r",
            b"\xef\xbb\xbf\"zone_code\",\"level\"\n\"A\",\"1\"\n\"B\",\"2\"\n",
            b"LEVEL ,Zone Code\n1,A\n2,B\n",
            b"zone,level\nA,1\nB,2\n",
            b"Export, January\n\nzone_code;level\nA;1\nB;2\n",
            b"sep=;\nzone_code;level;\nA;1;\n;;\n  \nB;2;\n;;\n",
            b"zone_code, level\nA, \"1\"\nB, 2\n",
            b"zone_code;name;level\nA;For\xeat;1\nB;;2\n",
            b"zone_code,name,level\nA,\"two\nlines\",1\nB,12\" pipe,2\n",
        ];
        let expected = [("A".to_owned(), 1), ("B".to_owned(), 2)];
        for file in files {
            assert_eq!(
                read_levels(file).unwrap(),
                expected,
                "{}",
                file.escape_ascii()
            );
        }
    }

    #[test]
    fn names_the_line_at_fault_with_any_line_end() {
        for line_end in ["\n", "\r\n", "\r"] {
            let file = ["Title", "zone,level", "A,1", "", "B,high"].join(line_end);
            let error = read_levels(file.as_bytes()).unwrap_err();
            assert_eq!(error.0, "line 5: invalid level \"high\"");
        }
    }

    #[test]
    fn names_the_expected_columns_when_one_is_missing() {
        let error = read_levels(b"zone,name\nA,B\n").unwrap_err();
        assert!(error.0.ends_with("zone_code or zone; level"), "{error}");
    }

    #[test]
    fn refuses_an_unclosed_quote_that_would_hide_rows() {
        let error = read_levels(b"zone,level,name\nA,1,\"open\nB,2,x\n").unwrap_err();
        assert_eq!(error.0, "line 2: a quoted cell is never closed");
    }

    #[test]
    fn refuses_a_table_without_data() {
        assert!(
            read_levels(b"zone,level\n")
                .unwrap_err()
                .0
                .contains("no data row")
        );
    }

    #[test]
    fn refuses_an_empty_file() {
        assert_eq!(read_levels(b"\n").unwrap_err().0, "the file is empty");
    }
}
