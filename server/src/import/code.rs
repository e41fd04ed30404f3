const INSEE_CODE_LENGTH: usize = 5;

/// Restores a code that a spreadsheet treated as a number: with `width` 2, `1` and `1.0` give `01`.
/// Any other text is returned in upper case without spaces, for the caller to validate.
pub fn normalize_code(text: &str, width: usize) -> String {
    let code = text.split_whitespace().collect::<String>().to_uppercase();
    match code.replace(',', ".").parse::<f64>() {
        Ok(number) if number.fract() == 0.0 => format!("{number:0width$}"),
        _ => code,
    }
}

/// Parses a commune's INSEE code, such as `13103`, `2A004` or `5052` for `05052`.
pub fn parse_insee_code(text: &str) -> Result<String, String> {
    let code = normalize_code(&remove_thousands_separator(text), INSEE_CODE_LENGTH);
    let digits = code
        .strip_prefix("2A")
        .or(code.strip_prefix("2B"))
        .unwrap_or(&code);
    let is_valid = code.len() == INSEE_CODE_LENGTH
        && digits.bytes().all(|byte| byte.is_ascii_digit())
        && !code.starts_with("00")
        && !code.ends_with("000");
    if is_valid {
        Ok(code)
    } else {
        Err(format!("{text:?} is not a five-character INSEE code"))
    }
}

fn remove_thousands_separator(text: &str) -> String {
    match text.split_once(['.', ',']) {
        Some((thousands, units)) if thousands.len() <= 2 && units.len() == 3 => {
            format!("{thousands}{units}")
        }
        _ => text.to_owned(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn restores_codes_saved_as_numbers() {
        for text in [
            "05052",
            "5052",
            "5052.0",
            "5052,0",
            "5\u{a0}052",
            "5.052e3",
            "5.052",
            "5,052",
        ] {
            assert_eq!(parse_insee_code(text).as_deref(), Ok("05052"), "{text}");
        }
    }

    #[test]
    fn accepts_corsican_codes_in_any_case() {
        assert_eq!(parse_insee_code("2a004").as_deref(), Ok("2A004"));
    }

    #[test]
    fn refuses_text_that_is_no_insee_code() {
        for text in [
            "", "13", "131030", "NaN", "inf", "#REF!", "-1310", "1.30E+04", "2C004",
        ] {
            assert!(parse_insee_code(text).is_err(), "{text}");
        }
    }
}
