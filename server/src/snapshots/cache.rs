use std::collections::BTreeMap;
use std::sync::Arc;

use axum::http::{HeaderMap, HeaderName, HeaderValue};
use axum::response::Response;
use chrono::{DateTime, SecondsFormat, Utc};

use super::types::{Municipality, Snapshot};
use crate::delivery::StreamMessage;
use crate::error::{AppError, AppResult};
use crate::http::cached_body::{CachedBody, JSON_CONTENT_TYPE, compute_etag};
use crate::notifications::NotificationContent;
use crate::public_page::PublicPage;

const CONFIRMED_AT_HEADER: HeaderName = HeaderName::from_static("x-confirmed-at");

/// Everything that is served about one municipality, encoded once.
pub struct SnapshotEntry {
    pub municipality: Municipality,
    pub snapshot: Snapshot,
    pub notifications: Vec<NotificationContent>,
    pub body: CachedBody,
    pub stream_message: Arc<StreamMessage>,
    pub public_page: PublicPage,
}

/// The entries of all municipalities. Immutable: each refresh builds a new set.
pub struct SnapshotSet {
    pub entries: BTreeMap<String, Arc<SnapshotEntry>>,
    pub municipality_list: CachedBody,
    /// Every change committed before this time is in `entries`.
    pub confirmed_at: DateTime<Utc>,
    confirmed_at_header: HeaderValue,
}

impl SnapshotEntry {
    pub fn new(
        municipality: Municipality,
        mut snapshot: Snapshot,
        notifications: Vec<NotificationContent>,
        public_page: PublicPage,
    ) -> AppResult<Self> {
        // The ETag leaves `confirmed_at` out, so that it is equal across rebuilds and replicas.
        let confirmed_at = std::mem::take(&mut snapshot.confirmed_at);
        let etag = compute_etag(&serde_json::to_vec(&snapshot)?)?;
        snapshot.confirmed_at = confirmed_at;

        let json = serde_json::to_string(&snapshot)?;
        Ok(Self {
            municipality,
            snapshot,
            notifications,
            public_page,
            stream_message: Arc::new(StreamMessage::new("snapshot", &json, etag.clone())),
            body: CachedBody::new(JSON_CONTENT_TYPE, json.into(), etag)?,
        })
    }

    /// Whether a warning has started or expired since this entry was built.
    pub fn has_warning_transition(&self, now: DateTime<Utc>) -> bool {
        let warnings = self.snapshot.warnings.iter();
        warnings
            .flat_map(|warning| [warning.valid_from, warning.valid_to])
            .any(|time| self.snapshot.confirmed_at < time && time <= now)
    }
}

impl SnapshotSet {
    pub fn new(
        entries: BTreeMap<String, Arc<SnapshotEntry>>,
        confirmed_at: DateTime<Utc>,
    ) -> AppResult<Self> {
        let municipalities: Vec<_> = entries.values().map(|entry| &entry.municipality).collect();
        let header = confirmed_at.to_rfc3339_opts(SecondsFormat::AutoSi, true);
        Ok(Self {
            municipality_list: CachedBody::from_json(&municipalities)?,
            entries,
            confirmed_at,
            confirmed_at_header: header.try_into().map_err(AppError::internal)?,
        })
    }

    /// Serves `body`, which was built from this set, with the `X-Confirmed-At` header.
    pub fn build_response(&self, body: &CachedBody, request_headers: &HeaderMap) -> Response {
        let mut response = body.to_response(request_headers);
        response
            .headers_mut()
            .insert(CONFIRMED_AT_HEADER, self.confirmed_at_header.clone());
        response
    }

    pub fn get_entry(&self, municipality_id: &str) -> AppResult<&Arc<SnapshotEntry>> {
        self.entries
            .get(municipality_id)
            .ok_or_else(|| AppError::not_found("municipality"))
    }
}
