//! A response body that is hashed and compressed once, then served many times.

use std::io::Write;

use axum::body::Body;
use axum::http::{HeaderMap, HeaderName, HeaderValue, StatusCode, header};
use axum::response::Response;
use bytes::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use serde::Serialize;
use sha2::{Digest, Sha256};

use crate::error::{AppError, AppResult};

pub const JSON_CONTENT_TYPE: &str = "application/json";
const ETAG_HASH_BYTES: usize = 16;

#[derive(Clone)]
pub struct CachedBody {
    pub etag: HeaderValue,
    content_type: HeaderValue,
    identity: Bytes,
    gzip: Bytes,
}

impl CachedBody {
    pub fn from_json(value: &impl Serialize) -> AppResult<Self> {
        Self::from_bytes(JSON_CONTENT_TYPE, serde_json::to_vec(value)?)
    }

    pub fn from_bytes(content_type: &'static str, body: Vec<u8>) -> AppResult<Self> {
        let etag = compute_etag(&body)?;
        Self::new(content_type, body.into(), etag)
    }

    pub fn new(content_type: &'static str, body: Bytes, etag: HeaderValue) -> AppResult<Self> {
        let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
        encoder.write_all(&body)?;
        Ok(Self {
            etag,
            content_type: HeaderValue::from_static(content_type),
            identity: body,
            gzip: encoder.finish()?.into(),
        })
    }

    /// Answers 304, gzip or identity, according to `request_headers`.
    pub fn to_response(&self, request_headers: &HeaderMap) -> Response {
        let mut response = Response::new(Body::empty());
        let headers = response.headers_mut();
        headers.insert(header::ETAG, self.etag.clone());
        headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-cache"));
        headers.insert(header::VARY, HeaderValue::from_static("accept-encoding"));

        if self.matches_etag(request_headers) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
            return response;
        }
        headers.insert(header::CONTENT_TYPE, self.content_type.clone());
        let body = if accepts_gzip(request_headers) {
            headers.insert(header::CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            &self.gzip
        } else {
            &self.identity
        };
        *response.body_mut() = body.clone().into();
        response
    }

    /// Uses the weak comparison, which RFC 9110 requires for `If-None-Match`.
    fn matches_etag(&self, request_headers: &HeaderMap) -> bool {
        let opaque_tag = strip_weak_prefix(self.etag.as_bytes());
        split_header_list(request_headers, header::IF_NONE_MATCH)
            .any(|tag| tag == "*" || strip_weak_prefix(tag.as_bytes()) == opaque_tag)
    }
}

/// Returns a weak ETag, because the gzip and identity encodings share it.
pub fn compute_etag(content: &[u8]) -> AppResult<HeaderValue> {
    let hash = hex::encode(&Sha256::digest(content)[..ETAG_HASH_BYTES]);
    HeaderValue::try_from(format!("W/\"{hash}\"")).map_err(AppError::internal)
}

fn strip_weak_prefix(etag: &[u8]) -> &[u8] {
    etag.strip_prefix(b"W/").unwrap_or(etag)
}

fn accepts_gzip(request_headers: &HeaderMap) -> bool {
    split_header_list(request_headers, header::ACCEPT_ENCODING).any(|item| {
        let (coding, parameter) = item.split_once(';').unwrap_or((item, ""));
        let quality = parameter.trim().strip_prefix("q=");
        coding.trim().eq_ignore_ascii_case("gzip")
            && quality.is_none_or(|quality| quality.parse() != Ok(0.0))
    })
}

fn split_header_list(headers: &HeaderMap, name: HeaderName) -> impl Iterator<Item = &str> {
    headers
        .get_all(name)
        .into_iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|list| list.split(',').map(str::trim))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_body() -> CachedBody {
        CachedBody::from_json(&["content"]).unwrap()
    }

    fn respond_with_header(name: HeaderName, value: &str) -> Response {
        build_body().to_response(&HeaderMap::from_iter([(name, value.parse().unwrap())]))
    }

    #[test]
    fn matches_an_etag_in_a_list_without_its_weak_prefix() {
        let etag = build_body().etag.to_str().unwrap().replace("W/", "");
        let response = respond_with_header(header::IF_NONE_MATCH, &format!("\"old\", {etag}"));
        assert_eq!(response.status(), StatusCode::NOT_MODIFIED);
    }

    #[test]
    fn selects_gzip_among_other_encodings() {
        let response = respond_with_header(header::ACCEPT_ENCODING, "br, GZIP;q=0.5");
        assert_eq!(response.headers()[header::CONTENT_ENCODING], "gzip");
    }

    #[test]
    fn does_not_select_gzip_at_quality_zero() {
        let response = respond_with_header(header::ACCEPT_ENCODING, "gzip; q=0");
        assert!(!response.headers().contains_key(header::CONTENT_ENCODING));
    }
}
