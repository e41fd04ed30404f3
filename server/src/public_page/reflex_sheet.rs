use std::collections::HashSet;

use entity::alerts::{WarningLevel, warning};
use sea_orm::ConnectionTrait;

use crate::content::{ArticleScope, StaffArticle, list_articles};
use crate::error::AppResult;
use crate::events::Event;
use crate::snapshots::Snapshot;
use crate::warnings::{Warning, get_article_id};

/// Loads the articles that `events` and `warnings` link to, with the municipalities' copies.
pub async fn load_linked_articles(
    db: &impl ConnectionTrait,
    events: &[Event],
    warnings: &[warning::Model],
) -> AppResult<Vec<StaffArticle>> {
    let mut ids: HashSet<_> = events
        .iter()
        .filter_map(|event| event.article_id.as_deref())
        .collect();
    ids.extend(
        warnings
            .iter()
            .filter_map(|warning| get_article_id(warning.hazard)),
    );
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    list_articles(db, ArticleScope::WithCopies(&Vec::from_iter(ids))).await
}

/// Lists the warnings above green: those in force, then the upcoming ones, each by level.
pub fn list_displayed_warnings(snapshot: &Snapshot) -> Vec<&Warning> {
    let mut warnings: Vec<_> = snapshot
        .warnings
        .iter()
        .filter(|warning| warning.level > WarningLevel::Green)
        .collect();
    warnings.sort_by_key(|warning| warning.valid_from > snapshot.confirmed_at);
    warnings
}

/// Selects the article of the most important real alert: an event, or else the first warning.
pub fn select_article<'a>(
    snapshot: &Snapshot,
    articles: &'a [StaffArticle],
) -> Option<&'a StaffArticle> {
    let real_event = snapshot
        .events
        .iter()
        .find(|event| event.closed_at.is_none() && !event.is_exercise);
    // An event with no article gets none: the sheet of a lesser alert could contradict it.
    let article_id = match real_event {
        Some(event) => event.article_id.as_deref()?,
        None => list_displayed_warnings(snapshot).first()?.article_id?,
    };

    let is_own_copy = |article: &&StaffArticle| {
        article.municipality_id.as_ref() == Some(&snapshot.municipality_id)
            && article.source_article_id.as_deref() == Some(article_id)
    };
    articles
        .iter()
        .find(is_own_copy)
        .or_else(|| articles.iter().find(|article| article.id == article_id))
}
