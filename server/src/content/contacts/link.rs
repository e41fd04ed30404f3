//! Turns a contact, as an editor types or pastes it, into a display value and a safe link.

use entity::content::ContactType;
use url::Url;

use super::phone::parse_phone_number;

#[derive(Debug, PartialEq)]
pub struct ContactLink {
    /// Display form. Parsing it again gives the same link, so a form can send it back unchanged.
    pub value: String,
    /// A `tel:`, `http:` or `https:` URL.
    pub url: String,
}

struct SocialNetwork {
    profile_host: &'static str,
    domains: &'static [&'static str],
    handle_punctuation: &'static str,
}

const TWITTER: SocialNetwork = SocialNetwork {
    profile_host: "x.com",
    domains: &["x.com", "twitter.com"],
    handle_punctuation: "_",
};
const FACEBOOK: SocialNetwork = SocialNetwork {
    profile_host: "www.facebook.com",
    domains: &["facebook.com", "fb.com", "fb.me"],
    handle_punctuation: "_.-",
};
const INSTAGRAM: SocialNetwork = SocialNetwork {
    profile_host: "www.instagram.com",
    domains: &["instagram.com"],
    handle_punctuation: "_.",
};

pub fn parse_contact_link(
    contact_type: ContactType,
    text: &str,
) -> Result<ContactLink, &'static str> {
    const PROFILE_ERROR: &str = "must be a handle such as @ville, or the http(s) URL of a profile";
    let text = text.replace(is_invisible, "");
    let text = text.trim();
    match contact_type {
        ContactType::Phone => parse_phone_number(text)
            .ok_or("must be one phone number, such as 04 65 71 10 00, +33 4 65 71 10 00 or 3114"),
        ContactType::Twitter => parse_profile(text, &TWITTER).ok_or(PROFILE_ERROR),
        ContactType::Facebook => parse_profile(text, &FACEBOOK).ok_or(PROFILE_ERROR),
        ContactType::Instagram => parse_profile(text, &INSTAGRAM).ok_or(PROFILE_ERROR),
        ContactType::Website => parse_website(text)
            .ok_or("must be an http(s) URL or a host name such as www.ville.example"),
    }
}

/// Zero-width and direction marks come along when a number is copied from an address book.
fn is_invisible(character: char) -> bool {
    matches!(character, '\u{200b}'..='\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{2060}'..='\u{2069}' | '\u{feff}')
}

/// A URL that is more than a handle (a group, a numeric page, a short link) is kept whole.
fn parse_profile(text: &str, network: &SocialNetwork) -> Option<ContactLink> {
    let is_url = text.contains('/') || text.starts_with("www.") || network.domains.contains(&text);
    if !is_url {
        return parse_handle(text, network);
    }
    let url = parse_web_url(text)?;
    let dotted_host = format!(".{}", url.domain()?);
    if !network
        .domains
        .iter()
        .any(|domain| dotted_host.ends_with(&format!(".{domain}")))
    {
        return parse_website(text);
    }
    match url.path().trim_matches('/') {
        "" => None,
        path if path.ends_with(".php") => parse_website(text),
        path => parse_handle(path, network).or_else(|| parse_website(text)),
    }
}

fn parse_handle(text: &str, network: &SocialNetwork) -> Option<ContactLink> {
    let handle = text.strip_prefix('@').unwrap_or(text);
    let is_valid = handle
        .chars()
        .any(|character| character.is_ascii_alphanumeric())
        && handle.chars().all(|character| {
            character.is_ascii_alphanumeric() || network.handle_punctuation.contains(character)
        });
    is_valid.then(|| ContactLink {
        value: format!("@{handle}"),
        url: format!("https://{}/{handle}", network.profile_host),
    })
}

fn parse_website(text: &str) -> Option<ContactLink> {
    let url = parse_web_url(text)?;
    let address = text.strip_prefix("https://").unwrap_or(text);
    let value = address
        .strip_suffix('/')
        .filter(|host| !host.contains('/'))
        .unwrap_or(address);
    Some(ContactLink {
        value: value.to_owned(),
        url: url.into(),
    })
}

fn parse_web_url(text: &str) -> Option<Url> {
    let lowercase = text.to_ascii_lowercase();
    let has_scheme = lowercase.starts_with("http://") || lowercase.starts_with("https://");
    let default_scheme = if has_scheme { "" } else { "https://" };
    let url = Url::parse(&format!("{default_scheme}{text}")).ok()?;
    // A mail address would otherwise parse as a user name and a host.
    let has_credentials = !url.username().is_empty() || url.password().is_some();
    let domain = url.domain()?;
    let is_host_name = domain.trim_matches('.').contains('.')
        && domain
            .chars()
            .all(|character| character.is_ascii_alphanumeric() || ".-".contains(character));
    (is_host_name && !has_credentials && !text.contains(char::is_whitespace)).then_some(url)
}

#[cfg(test)]
mod tests {
    use ContactType::{Facebook, Instagram, Phone, Twitter, Website};

    use super::*;

    const EXAMPLES: [(ContactType, &str, &str); 14] = [
        (Phone, "112", "tel:112"),
        (Phone, "0 800 71 10 00", "tel:0800711000"),
        (Phone, "0262 71 10 00", "tel:0262711000"),
        (Phone, "+44 (0)20 7946 0000", "tel:+442079460000"),
        (Twitter, "@ville_13", "https://x.com/ville_13"),
        (
            Twitter,
            "https://mobile.twitter.com/ville?lang=fr",
            "https://x.com/ville",
        ),
        (
            Instagram,
            "ville.officiel",
            "https://www.instagram.com/ville.officiel",
        ),
        (
            Facebook,
            "fr-fr.facebook.com/Ville/",
            "https://www.facebook.com/Ville",
        ),
        (
            Facebook,
            "facebook.com/profile.php?id=12",
            "https://facebook.com/profile.php?id=12",
        ),
        (
            Facebook,
            "https://facebook.com/groups/12/",
            "https://facebook.com/groups/12/",
        ),
        (Website, "www.ville.example", "https://www.ville.example/"),
        (Website, "https://ville.example/", "https://ville.example/"),
        (
            Website,
            "HTTP://Ville.example/Risques",
            "http://ville.example/Risques",
        ),
        (
            Website,
            "ville.example:8443/a?b=c",
            "https://ville.example:8443/a?b=c",
        ),
    ];

    #[test]
    fn gives_one_result_for_every_spelling_of_a_number() {
        let spellings = [
            "0465711000",
            "04.65.71.10.00",
            "04-65-71-10-00",
            "04\u{a0}65\u{202f}71 10 00",
            "+33 (0)4 65 71 10 00",
            "(+33) 4 65 71 10 00",
            "+33 04 65 71 10 00",
            "0033465711000",
            "tel:+33465711000",
            "\u{202d}04 65 71 10 00\u{202c}",
        ];
        let expected = ContactLink {
            value: "04 65 71 10 00".into(),
            url: "tel:+33465711000".into(),
        };
        for text in spellings {
            assert_eq!(
                parse_contact_link(Phone, text).as_ref(),
                Ok(&expected),
                "{text}"
            );
        }
    }

    #[test]
    fn builds_the_link_of_each_contact_type() {
        for (contact_type, text, expected_url) in EXAMPLES {
            assert_eq!(
                parse_contact_link(contact_type, text).unwrap().url,
                expected_url
            );
        }
    }

    #[test]
    fn parses_a_display_value_back_to_the_same_link() {
        for (contact_type, text, _) in EXAMPLES {
            let link = parse_contact_link(contact_type, text).unwrap();
            assert_eq!(parse_contact_link(contact_type, &link.value).unwrap(), link);
        }
    }

    #[test]
    fn refuses_values_that_give_no_usable_link() {
        let examples = [
            (Phone, "04 65 71 10"),
            (Phone, "04 65 71 10 00 poste 12"),
            (Phone, "04 65 71 10 00 / 04 65 71 10 01"),
            (Phone, "*21*0465711000#"),
            (Twitter, "@"),
            (Twitter, "https://x.com/"),
            (Facebook, "Ma ville"),
            (Instagram, "javascript://instagram.com/%0Aalert(1)"),
            (Website, "javascript:alert(1)"),
            (Website, "ftp://ville.example"),
            (Website, "mairie@ville.example"),
            (Website, "www,ville.example"),
            (Website, "ville"),
        ];
        for (contact_type, text) in examples {
            assert!(parse_contact_link(contact_type, text).is_err(), "{text}");
        }
    }
}
