//! Articles are shared by the territory or owned by a municipality. An owned article may be a copy,
//! which replaces its shared source in that municipality.

mod markdown;
mod queries;
mod routes;
mod service;
mod types;
mod validation;

pub use queries::{
    ArticleScope, find_available_article, is_article_available, list_articles, list_public_articles,
};
pub use routes::routes;
pub use service::replace_translations;
pub use types::{Article, ArticleTranslation, StaffArticle};
pub use validation::{check_references, validate_slug, validate_translations};
