//! Serialized content, kept until the content revision changes.

use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::time::Instant;

use axum::http::HeaderMap;
use axum::response::Response;
use entity::content::content_revision;
use sea_orm::{ConnectionTrait, EntityTrait};
use serde::Serialize;
use tokio::sync::Mutex;

use crate::error::{AppError, AppResult};
use crate::http::cached_body::CachedBody;
use crate::state::AppState;

#[derive(PartialEq, Eq, Hash)]
pub enum CacheKey {
    Boundaries,
    SharedContent,
    MunicipalityContent(String),
}

/// The lock is held across queries, so that all the phones that sync at once share one connection
/// and leave the pool to the staff.
#[derive(Default)]
pub struct ContentCache(Mutex<CacheState>);

#[derive(Default)]
struct CacheState {
    revision: Option<i64>,
    /// When the last revision check started.
    checked_at: Option<Instant>,
    is_database_reachable: bool,
    bodies: HashMap<CacheKey, CachedBody>,
}

/// Answers with the JSON of `load_content`, which is awaited only on a cache miss. The response
/// reflects every change committed before the request, unless PostgreSQL is unreachable.
pub async fn serve_cached_content<T: Serialize + Send + 'static>(
    state: &AppState,
    request_headers: &HeaderMap,
    key: CacheKey,
    load_content: impl Future<Output = AppResult<T>>,
) -> AppResult<Response> {
    let requested_at = Instant::now();
    let mut cache = state.content_cache.0.lock().await;
    // Requests that were already waiting when a check started share its result.
    if cache
        .checked_at
        .is_none_or(|checked_at| checked_at <= requested_at)
    {
        cache.check_revision(&state.db).await;
    }
    let is_database_reachable = cache.is_database_reachable;
    let body = match cache.bodies.entry(key) {
        Entry::Occupied(entry) => entry.into_mut(),
        Entry::Vacant(entry) if is_database_reachable => {
            let content = load_content.await?;
            // Compressing the boundaries of a large territory would stall an async thread.
            let body = tokio::task::spawn_blocking(move || CachedBody::from_json(&content));
            entry.insert(body.await??)
        }
        Entry::Vacant(_) => return Err(AppError::unavailable("the content is not cached")),
    };
    Ok(body.to_response(request_headers))
}

impl CacheState {
    async fn check_revision(&mut self, db: &impl ConnectionTrait) {
        let started_at = Instant::now();
        let result = content_revision::Entity::find().one(db).await;
        self.checked_at = Some(started_at);
        self.is_database_reachable = result.is_ok();
        match result.map(|row| row.map(|row| row.revision)) {
            Ok(revision) if revision == self.revision => {}
            Ok(revision) => {
                self.revision = revision;
                self.bodies.clear();
            }
            Err(error) => tracing::warn!(%error, "cannot read the content revision"),
        }
    }
}
