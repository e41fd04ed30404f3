//! Normalization and limits of all free text on the way in.

use crate::error::{AppError, AppResult};

#[derive(Clone, Copy)]
pub struct TextRule {
    /// In Unicode scalar values, counted after normalization.
    pub max_length: usize,
    /// When false, line feeds and tabs become spaces.
    pub is_multiline: bool,
}

pub const TITLE: TextRule = TextRule {
    max_length: 120,
    is_multiline: false,
};
pub const DESCRIPTION: TextRule = TextRule {
    max_length: 4000,
    is_multiline: true,
};
pub const NOTE: TextRule = TextRule {
    max_length: 500,
    is_multiline: true,
};

/// Converts CRLF, CR and U+000B (Word's line break) to a line feed, and removes the other
/// characters that XML 1.0 forbids.
pub fn normalize_text(text: &str) -> String {
    text.replace("\r\n", "\n")
        .chars()
        .filter_map(|character| match character {
            '\n' | '\r' | '\u{B}' => Some('\n'),
            '\t' => Some('\t'),
            '\0'..='\u{1F}' | '\u{FFFE}' | '\u{FFFF}' => None,
            _ => Some(character),
        })
        .collect()
}

/// Returns `text` normalized and trimmed. Fails on `field` if it is blank or too long.
pub fn validate_text(field: &str, text: &str, rule: TextRule) -> AppResult<String> {
    validate_optional_text(field, Some(text), rule)?
        .ok_or_else(|| AppError::validation(field, "must not be blank"))
}

/// Like [`validate_text`], but a blank `text` becomes `None`.
pub fn validate_optional_text(
    field: &str,
    text: Option<&str>,
    rule: TextRule,
) -> AppResult<Option<String>> {
    let mut normalized = normalize_text(text.unwrap_or_default());
    if !rule.is_multiline {
        normalized = normalized.replace(['\n', '\t'], " ");
    }
    let trimmed = normalized.trim();
    if trimmed.chars().count() > rule.max_length {
        let detail = format!("must be at most {} characters", rule.max_length);
        return Err(AppError::validation(field, detail));
    }
    Ok((!trimmed.is_empty()).then(|| trimmed.to_owned()))
}

/// Keeps `max_length` characters, and marks a cut with an ellipsis.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    match text.char_indices().nth(max_length) {
        Some((byte_index, _)) => format!("{}…", text[..byte_index].trim_end()),
        None => text.to_owned(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn converts_pasted_line_breaks_to_line_feeds() {
        assert_eq!(normalize_text("a\r\nb\u{B}c\rd"), "a\nb\nc\nd");
    }

    #[test]
    fn removes_characters_that_xml_forbids() {
        assert_eq!(normalize_text("a\0\u{8}\u{FFFF}\té🔥"), "a\té🔥");
    }

    #[test]
    fn counts_length_in_unicode_scalar_values() {
        assert!(validate_text("note", &"🔥".repeat(500), NOTE).is_ok());
        assert!(validate_text("note", &"🔥".repeat(501), NOTE).is_err());
    }

    #[test]
    fn keeps_a_title_on_one_line() {
        assert_eq!(validate_text("title", " a\r\nb ", TITLE).unwrap(), "a b");
    }

    #[test]
    fn rejects_text_that_is_blank_after_normalization() {
        assert!(validate_text("title", " \u{1}\n", TITLE).is_err());
    }
}
