//! The two documents that the app stores for offline use.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use sea_orm::ConnectionTrait;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::articles::{Article, ArticleScope, list_public_articles};
use super::cache::{CacheKey, serve_cached_content};
use super::contacts::{Contact, list_contacts};
use super::info_items::{InfoItem, list_info_items};
use super::risks::{Risk, list_risks};
use super::themes::{RiskTheme, list_themes};
use crate::error::AppResult;
use crate::http::extract::Path;
use crate::state::AppState;
use crate::territory::find_municipality;

#[derive(Serialize, ToSchema)]
struct SharedContent {
    themes: Vec<RiskTheme>,
    articles: Vec<Article>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MunicipalityContent {
    risks: Vec<Risk>,
    /// The municipality's own articles, and its copies of shared ones.
    articles: Vec<Article>,
    info_items: Vec<InfoItem>,
    contacts: Vec<Contact>,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_shared_content))
        .routes(routes!(get_municipality_content))
}

/// Get the themes and the shared articles
#[utoipa::path(get, path = "/content", responses((status = OK, body = SharedContent)))]
async fn get_shared_content(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> AppResult<Response> {
    let load_content = load_shared_content(&state.db);
    serve_cached_content(&state, &headers, CacheKey::SharedContent, load_content).await
}

/// Get the risks, articles, info items and contacts of a municipality
#[utoipa::path(
    get,
    path = "/municipalities/{id}/content",
    responses((status = OK, body = MunicipalityContent))
)]
async fn get_municipality_content(
    State(state): State<AppState>,
    Path(id): Path<String>,
    headers: HeaderMap,
) -> AppResult<Response> {
    let key = CacheKey::MunicipalityContent(id.clone());
    let load_content = load_municipality_content(&state.db, &id);
    serve_cached_content(&state, &headers, key, load_content).await
}

async fn load_shared_content(db: &impl ConnectionTrait) -> AppResult<SharedContent> {
    Ok(SharedContent {
        themes: list_themes(db).await?,
        articles: list_public_articles(db, ArticleScope::Shared).await?,
    })
}

async fn load_municipality_content(
    db: &impl ConnectionTrait,
    id: &str,
) -> AppResult<MunicipalityContent> {
    find_municipality(db, id).await?;
    Ok(MunicipalityContent {
        risks: list_risks(db, id).await?,
        articles: list_public_articles(db, ArticleScope::OwnedBy(id)).await?,
        info_items: list_info_items(db, id).await?,
        contacts: list_contacts(db, id).await?,
    })
}
