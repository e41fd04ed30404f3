//! The back office's session cookie and its protection against cross-site requests.

use axum::http::{HeaderMap, header};
use cookie::Cookie;

use crate::error::{AppError, AppResult};

pub const SESSION_COOKIE_NAME: &str = "vigie_session";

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
