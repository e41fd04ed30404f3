//! Themes, articles, risks, info items and contacts.

mod articles;
mod cache;
mod change;
mod contacts;
mod import;
mod info_items;
mod ordering;
mod public;
mod risks;
mod themes;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub use articles::{
    ArticleScope, ArticleTranslation, StaffArticle, is_article_available, list_articles,
};
pub use cache::{CacheKey, ContentCache, serve_cached_content};
pub use change::begin_content_change;
pub use import::{ImportContentArgs, ImportRisksArgs, run_import_content, run_import_risks};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(public::routes())
        .merge(articles::routes())
        .merge(contacts::routes())
        .merge(info_items::routes())
        .merge(risks::routes())
}
