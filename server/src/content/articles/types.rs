use chrono::{DateTime, Utc};
use entity::content::{article, article_translation};
use entity::territory::{Lang, ThemeKey};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::common::localized_text::LocalizedText;
use crate::files::format_file_url;

/// An article in one language.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Article {
    id: String,
    lang: Lang,
    theme_id: ThemeKey,
    icon: String,
    title: String,
    summary: String,
    body_markdown: String,
    reflex_before: Vec<String>,
    reflex_during: Vec<String>,
    reflex_after: Vec<String>,
    image_urls: Vec<String>,
    /// The shared article that this one replaces wherever it is linked.
    #[schema(required)]
    source_article_id: Option<String>,
    updated_at: DateTime<Utc>,
}

impl From<(article_translation::Model, article::Model)> for Article {
    fn from((translation, article): (article_translation::Model, article::Model)) -> Self {
        Self {
            id: article.id,
            lang: translation.lang,
            theme_id: article.theme_id,
            icon: article.icon,
            title: translation.title,
            summary: translation.summary,
            body_markdown: translation.body_markdown,
            reflex_before: translation.reflex_before,
            reflex_during: translation.reflex_during,
            reflex_after: translation.reflex_after,
            image_urls: translation
                .image_file_ids
                .into_iter()
                .map(format_file_url)
                .collect(),
            source_article_id: article.source_article_id,
            updated_at: article.updated_at,
        }
    }
}

#[derive(Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ReflexSheet {
    pub before: Vec<String>,
    pub during: Vec<String>,
    pub after: Vec<String>,
}

#[derive(Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArticleTranslation {
    pub title: String,
    pub summary: String,
    pub body_markdown: String,
    pub reflex_sheet: ReflexSheet,
}

impl From<article_translation::Model> for ArticleTranslation {
    fn from(row: article_translation::Model) -> Self {
        Self {
            title: row.title,
            summary: row.summary,
            body_markdown: row.body_markdown,
            reflex_sheet: ReflexSheet {
                before: row.reflex_before,
                during: row.reflex_during,
                after: row.reflex_after,
            },
        }
    }
}

/// An article with all its translations.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffArticle {
    pub id: String,
    #[schema(required)]
    pub municipality_id: Option<String>,
    #[schema(required)]
    pub source_article_id: Option<String>,
    pub theme_id: ThemeKey,
    pub icon: String,
    pub fr: ArticleTranslation,
    #[schema(required)]
    pub en: Option<ArticleTranslation>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
}

impl StaffArticle {
    pub fn get_title(&self) -> LocalizedText {
        LocalizedText::new(&self.fr.title, self.en.as_ref().map(|en| en.title.clone()))
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ArticleQuery {
    /// Adds that municipality's articles to the shared ones.
    pub municipality_id: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateArticleRequest {
    /// Absent for a shared article.
    pub municipality_id: Option<String>,
    /// Makes the article the municipality's copy of this shared one.
    pub source_article_id: Option<String>,
    pub theme_id: ThemeKey,
    pub icon: String,
    pub fr: ArticleTranslation,
    pub en: Option<ArticleTranslation>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateArticleRequest {
    pub version: i32,
    pub theme_id: ThemeKey,
    pub icon: String,
    pub fr: ArticleTranslation,
    pub en: Option<ArticleTranslation>,
}
