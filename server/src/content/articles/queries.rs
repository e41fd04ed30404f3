use std::collections::HashMap;

use entity::content::{article, article_translation};
use entity::territory::Lang;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};

use super::types::{Article, StaffArticle};
use crate::error::{AppError, AppResult};

#[derive(Clone, Copy)]
pub enum ArticleScope<'a> {
    Shared,
    OwnedBy(&'a str),
    /// Shared, or owned by this municipality.
    AvailableTo(&'a str),
    /// The articles with these ids, and every municipality's copy of them.
    WithCopies(&'a [&'a str]),
}

impl ArticleScope<'_> {
    pub(crate) fn to_condition(self) -> Expr {
        let owner = article::Column::MunicipalityId;
        match self {
            Self::Shared => owner.is_null(),
            Self::OwnedBy(municipality_id) => owner.eq(municipality_id),
            Self::AvailableTo(municipality_id) => owner.is_null().or(owner.eq(municipality_id)),
            Self::WithCopies(ids) => article::Column::Id
                .is_in(ids.to_vec())
                .or(article::Column::SourceArticleId.is_in(ids.to_vec())),
        }
    }
}

pub async fn list_public_articles(
    db: &impl ConnectionTrait,
    scope: ArticleScope<'_>,
) -> AppResult<Vec<Article>> {
    let rows = load_translations(db, scope.to_condition()).await?;
    Ok(rows.into_iter().map(Article::from).collect())
}

pub async fn list_articles(
    db: &impl ConnectionTrait,
    scope: ArticleScope<'_>,
) -> AppResult<Vec<StaffArticle>> {
    load_articles(db, scope.to_condition()).await
}

pub async fn find_article(db: &impl ConnectionTrait, id: &str) -> AppResult<StaffArticle> {
    let mut articles = load_articles(db, article::Column::Id.eq(id)).await?;
    articles.pop().ok_or_else(|| AppError::not_found("article"))
}

pub async fn find_available_article(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    article_id: &str,
) -> AppResult<Option<article::Model>> {
    let is_available = ArticleScope::AvailableTo(municipality_id).to_condition();
    Ok(article::Entity::find_by_id(article_id)
        .filter(is_available)
        .one(db)
        .await?)
}

pub async fn is_article_available(
    db: &impl ConnectionTrait,
    municipality_id: &str,
    article_id: &str,
) -> AppResult<bool> {
    let article = find_available_article(db, municipality_id, article_id).await?;
    Ok(article.is_some())
}

/// Returns one row per article and language, in display order.
async fn load_translations(
    db: &impl ConnectionTrait,
    condition: Expr,
) -> AppResult<Vec<(article_translation::Model, article::Model)>> {
    Ok(article_translation::Entity::find()
        .find_both_related(article::Entity)
        .filter(condition)
        .order_by_asc(article::Column::SortOrder)
        .order_by_asc(article::Column::CreatedAt)
        .order_by_asc(article::Column::Id)
        .order_by_desc(article_translation::Column::Lang)
        .all(db)
        .await?)
}

async fn load_articles(db: &impl ConnectionTrait, condition: Expr) -> AppResult<Vec<StaffArticle>> {
    let (french_rows, english_rows): (Vec<_>, Vec<_>) = load_translations(db, condition)
        .await?
        .into_iter()
        .partition(|(translation, _)| translation.lang == Lang::Fr);
    let mut english_by_id: HashMap<_, _> = english_rows
        .into_iter()
        .map(|(english, article)| (article.id, english.into()))
        .collect();
    let articles = french_rows
        .into_iter()
        .map(|(french, article)| StaffArticle {
            fr: french.into(),
            en: english_by_id.remove(&article.id),
            id: article.id,
            municipality_id: article.municipality_id,
            source_article_id: article.source_article_id,
            theme_id: article.theme_id,
            icon: article.icon,
            version: article.version,
            updated_at: article.updated_at,
        });
    Ok(articles.collect())
}
