use super::link::ContactLink;

/// Service and overseas numbers, which `+33` does not reach.
const NATIONAL_ONLY_PREFIXES: [&str; 16] = [
    "08", "0262", "0263", "0269", "0508", "0590", "0594", "0596", "0639", "0690", "0691", "0692",
    "0693", "0694", "0696", "0697",
];

/// Accepts a French number in national or international form, a short number, or a foreign one.
pub fn parse_phone_number(text: &str) -> Option<ContactLink> {
    let is_separator = |character: char| character.is_whitespace() || "./-‑–".contains(character);
    let compact = text.trim_start_matches("tel:").replace(is_separator, "");
    let compact = compact.trim_start_matches('(');
    let Some(international) = compact.strip_prefix('+').or(compact.strip_prefix("00")) else {
        let digits = extract_digits(compact)?;
        return parse_national_number(&digits).or_else(|| parse_short_number(&digits));
    };
    let digits = extract_digits(&international.replace("(0)", ""))?;
    match digits.strip_prefix("33") {
        Some(rest) => {
            parse_national_number(&format!("0{}", rest.strip_prefix('0').unwrap_or(rest)))
        }
        None => {
            ((8..=15).contains(&digits.len()) && !digits.starts_with('0')).then(|| ContactLink {
                value: format!("+{digits}"),
                url: format!("tel:+{digits}"),
            })
        }
    }
}

fn extract_digits(text: &str) -> Option<String> {
    let digits = text.replace(['(', ')'], "");
    digits
        .bytes()
        .all(|byte| byte.is_ascii_digit())
        .then_some(digits)
}

fn parse_national_number(digits: &str) -> Option<ContactLink> {
    let subscriber_number = digits.strip_prefix('0').filter(|rest| rest.len() == 9)?;
    let pairs: Vec<&str> = (0..digits.len())
        .step_by(2)
        .map(|index| &digits[index..index + 2])
        .collect();
    let url = if NATIONAL_ONLY_PREFIXES
        .iter()
        .any(|prefix| digits.starts_with(prefix))
    {
        format!("tel:{digits}")
    } else {
        format!("tel:+33{subscriber_number}")
    };
    Some(ContactLink {
        value: pairs.join(" "),
        url,
    })
}

fn parse_short_number(digits: &str) -> Option<ContactLink> {
    ((2..=6).contains(&digits.len()) && digits.starts_with(['1', '3'])).then(|| ContactLink {
        value: digits.to_owned(),
        url: format!("tel:{digits}"),
    })
}
