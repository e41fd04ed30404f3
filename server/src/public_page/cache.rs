use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::sync::{Mutex, PoisonError};

use entity::territory::Lang;

use super::reflex_sheet::select_article;
use crate::content::StaffArticle;
use crate::error::AppResult;
use crate::http::cached_body::CachedBody;
use crate::snapshots::Snapshot;

const HTML_CONTENT_TYPE: &str = "text/html; charset=utf-8";

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct PageVariant {
    pub lang: Lang,
    /// False while this replica cannot check its snapshots against PostgreSQL.
    pub is_confirmed: bool,
}

/// The page of one snapshot. Each variant is rendered by its first request, so that rendering never
/// delays the delivery of an alert.
pub struct PublicPage {
    pub(super) article: Option<StaffArticle>,
    bodies: Mutex<HashMap<PageVariant, CachedBody>>,
}

impl PublicPage {
    pub fn new(snapshot: &Snapshot, linked_articles: &[StaffArticle]) -> Self {
        Self {
            article: select_article(snapshot, linked_articles).cloned(),
            bodies: Mutex::default(),
        }
    }

    pub(super) fn get_or_render(
        &self,
        variant: PageVariant,
        render_html: impl FnOnce() -> AppResult<String>,
    ) -> AppResult<CachedBody> {
        let mut bodies = self.bodies.lock().unwrap_or_else(PoisonError::into_inner);
        let body = match bodies.entry(variant) {
            Entry::Occupied(entry) => entry.into_mut(),
            Entry::Vacant(entry) => entry.insert(CachedBody::from_bytes(
                HTML_CONTENT_TYPE,
                render_html()?.into(),
            )?),
        };
        Ok(body.clone())
    }
}
