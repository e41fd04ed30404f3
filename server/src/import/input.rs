use std::io;
use std::path::Path;

use serde::Deserialize;
use tokio::io::{AsyncRead, AsyncReadExt};

use super::ImportError;

pub const MAX_IMPORT_BYTES: usize = 32 * 1024 * 1024;

/// Reads the file at `path`, or standard input for `-`, up to `MAX_IMPORT_BYTES`.
pub async fn read_input(path: &Path) -> Result<Vec<u8>, ImportError> {
    if path == Path::new("-") {
        return read_bounded(tokio::io::stdin())
            .await
            .map_err(|error| ImportError::at("standard input", error));
    }
    async { read_bounded(tokio::fs::File::open(path).await?).await }
        .await
        .map_err(|error| ImportError::at(path.display(), error))
}

async fn read_bounded(reader: impl AsyncRead + Unpin) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    reader
        .take(MAX_IMPORT_BYTES as u64 + 1)
        .read_to_end(&mut bytes)
        .await?;
    if bytes.len() > MAX_IMPORT_BYTES {
        return Err(io::Error::other(
            "the input exceeds the import limit of 32 MiB",
        ));
    }
    Ok(bytes)
}

pub fn strip_byte_order_mark(bytes: &[u8]) -> &[u8] {
    bytes.strip_prefix("\u{feff}".as_bytes()).unwrap_or(bytes)
}

/// Parses one JSON document. An error names the path of the value at fault, and its line.
pub fn parse_json<'a, T: Deserialize<'a>>(bytes: &'a [u8]) -> Result<T, ImportError> {
    let mut deserializer = serde_json::Deserializer::from_slice(require_content(bytes)?);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        let is_truncated = error.inner().is_eof();
        ImportError::at(
            if is_truncated {
                "truncated JSON"
            } else {
                "invalid JSON"
            },
            error,
        )
    })?;
    deserializer
        .end()
        .map_err(|error| ImportError::at("invalid JSON", error))?;
    Ok(value)
}

pub(super) fn require_content(bytes: &[u8]) -> Result<&[u8], ImportError> {
    let content = strip_byte_order_mark(bytes);
    if content.trim_ascii().is_empty() {
        return Err(ImportError("the file is empty".to_owned()));
    }
    Ok(content)
}

#[cfg(test)]
mod tests {
    use std::collections::HashMap;

    use super::*;

    #[tokio::test]
    async fn reads_an_input_of_exactly_the_limit() {
        let input = vec![b' '; MAX_IMPORT_BYTES];
        assert_eq!(
            read_bounded(input.as_slice()).await.unwrap().len(),
            MAX_IMPORT_BYTES
        );
    }

    #[tokio::test]
    async fn stops_reading_an_endless_input() {
        let error = read_bounded(tokio::io::repeat(b' ')).await.unwrap_err();
        assert!(error.to_string().contains("32 MiB"), "{error}");
    }

    #[test]
    fn parses_json_after_a_byte_order_mark() {
        assert_eq!(
            parse_json::<Vec<u8>>("\u{feff}[1]".as_bytes()).unwrap(),
            [1]
        );
    }

    #[test]
    fn names_the_json_value_at_fault() {
        let error = parse_json::<HashMap<String, Vec<u8>>>(br#"{"a":[1,"x"]}"#).unwrap_err();
        assert!(error.0.contains("a[1]"), "{error}");
    }

    #[test]
    fn refuses_a_second_json_document() {
        assert!(parse_json::<Vec<u8>>(b"[1]\n[2]").is_err());
    }
}
