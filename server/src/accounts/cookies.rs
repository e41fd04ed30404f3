//! The back office's cookies and their protection against cross-site requests.

use axum::http::{HeaderMap, header};
use chrono::TimeDelta;
use cookie::time::Duration;
use cookie::{Cookie, CookieBuilder, SameSite};

use super::device_tokens::DEVICE_TOKEN_LIFETIME;
use super::sessions::SESSION_LIFETIME;
use crate::error::{AppError, AppResult};

pub const SESSION_COOKIE_NAME: &str = "vigie_session";
const DEVICE_COOKIE_NAME: &str = "vigie_device";

pub fn format_session_cookie(token: &str, is_https: bool) -> String {
    format_cookie(SESSION_COOKIE_NAME, token, SESSION_LIFETIME, is_https)
}

pub fn format_device_cookie(token: &str, is_https: bool) -> String {
    format_cookie(DEVICE_COOKIE_NAME, token, DEVICE_TOKEN_LIFETIME, is_https)
}

/// Returns the `Set-Cookie` value that deletes the session cookie.
pub fn format_removal_cookie() -> String {
    build_cookie(SESSION_COOKIE_NAME, "").removal().to_string()
}

/// Returns the `Set-Cookie` value that stores `token`.
fn format_cookie(name: &str, token: &str, lifetime: TimeDelta, is_https: bool) -> String {
    build_cookie(name, token)
        .secure(is_https)
        .max_age(Duration::seconds(lifetime.num_seconds()))
        .to_string()
}

fn build_cookie<'a>(name: &'a str, value: &'a str) -> CookieBuilder<'a> {
    Cookie::build((name, value))
        .path("/")
        .http_only(true)
        .same_site(SameSite::Strict)
}

pub fn read_session_cookie(headers: &HeaderMap) -> Option<String> {
    read_cookie(headers, SESSION_COOKIE_NAME)
}

pub fn read_device_cookie(headers: &HeaderMap) -> Option<String> {
    read_cookie(headers, DEVICE_COOKIE_NAME)
}

fn read_cookie(headers: &HeaderMap, name: &str) -> Option<String> {
    headers
        .get_all(header::COOKIE)
        .iter()
        // Another application on the same domain may have set a cookie that is not ASCII.
        .flat_map(|value| Cookie::split_parse(String::from_utf8_lossy(value.as_bytes())))
        .flatten()
        .find(|cookie| cookie.name() == name)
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
