//! The back office's session cookie and its protection against cross-site requests.

use axum::http::{HeaderMap, header};
use cookie::time::Duration;
use cookie::{Cookie, CookieBuilder, SameSite};

use super::sessions::SESSION_LIFETIME;
use crate::error::{AppError, AppResult};

pub const SESSION_COOKIE_NAME: &str = "vigie_session";

/// Returns the `Set-Cookie` value that stores `token`.
pub fn format_session_cookie(token: &str, is_https: bool) -> String {
    let max_age = Duration::seconds(SESSION_LIFETIME.num_seconds());
    build_cookie(token)
        .secure(is_https)
        .max_age(max_age)
        .to_string()
}

/// Returns the `Set-Cookie` value that deletes the cookie.
pub fn format_removal_cookie() -> String {
    build_cookie("").removal().to_string()
}

fn build_cookie(value: &str) -> CookieBuilder<'_> {
    Cookie::build((SESSION_COOKIE_NAME, value))
        .path("/")
        .http_only(true)
        .same_site(SameSite::Strict)
}

pub fn read_session_cookie(headers: &HeaderMap) -> Option<String> {
    headers
        .get_all(header::COOKIE)
        .iter()
        // Another application on the same domain may have set a cookie that is not ASCII.
        .flat_map(|value| Cookie::split_parse(String::from_utf8_lossy(value.as_bytes())))
        .flatten()
        .find(|cookie| cookie.name() == SESSION_COOKIE_NAME)
        .map(|cookie| cookie.value().to_owned())
}

/// `SameSite` does not stop a sibling subdomain. A custom header does: with a cookie it needs a
/// credentialed CORS preflight, which this server never grants.
pub fn require_csrf_header(headers: &HeaderMap) -> AppResult<()> {
    match headers.get("x-requested-with") {
        Some(value) if value == "vigie-admin" => Ok(()),
        _ => Err(AppError::forbidden(
            "the header `X-Requested-With: vigie-admin` is required",
        )),
    }
}
