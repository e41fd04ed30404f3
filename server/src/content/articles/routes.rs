use axum::extract::State;
use axum::http::StatusCode;
use entity::accounts::Role;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::queries::{self, ArticleScope, find_article};
use super::service;
use super::types::{ArticleQuery, CreateArticleRequest, StaffArticle, UpdateArticleRequest};
use crate::accounts::Staff;
use crate::content::change::begin_content_change;
use crate::error::AppResult;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_articles, create_article))
        .routes(routes!(update_article, delete_article))
}

/// List the shared articles, and those of one municipality
#[utoipa::path(
    get,
    path = "/staff/articles",
    params(ArticleQuery),
    responses((status = OK, body = Vec<StaffArticle>))
)]
async fn list_articles(
    staff: Staff,
    State(state): State<AppState>,
    Query(query): Query<ArticleQuery>,
) -> AppResult<Json<Vec<StaffArticle>>> {
    let municipality_id = query.municipality_id.as_deref();
    if let Some(municipality_id) = municipality_id {
        staff.authorize(Role::Agent, municipality_id)?;
    }
    let scope = municipality_id.map_or(ArticleScope::Shared, ArticleScope::AvailableTo);
    Ok(Json(queries::list_articles(&state.db, scope).await?))
}

/// Create an article, or a municipality's copy of a shared one
#[utoipa::path(post, path = "/staff/articles", responses((status = CREATED, body = StaffArticle)))]
async fn create_article(
    staff: Staff,
    State(state): State<AppState>,
    Json(request): Json<CreateArticleRequest>,
) -> AppResult<(StatusCode, Json<StaffArticle>)> {
    authorize_write(&staff, request.municipality_id.as_deref())?;
    let transaction = begin_content_change(&state.db).await?;
    let article = service::create_article(&transaction, &staff, request).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(article)))
}

/// Replace an article
#[utoipa::path(put, path = "/staff/articles/{id}", responses((status = OK, body = StaffArticle)))]
async fn update_article(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
    Json(request): Json<UpdateArticleRequest>,
) -> AppResult<Json<StaffArticle>> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = find_article(&transaction, &id).await?;
    authorize_write(&staff, stored.municipality_id.as_deref())?;
    let article = service::update_article(&transaction, &staff, stored, request).await?;
    transaction.commit().await?;
    Ok(Json(article))
}

/// Delete a municipality's article
#[utoipa::path(delete, path = "/staff/articles/{id}", responses((status = NO_CONTENT)))]
async fn delete_article(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> AppResult<StatusCode> {
    let transaction = begin_content_change(&state.db).await?;
    let stored = find_article(&transaction, &id).await?;
    authorize_write(&staff, stored.municipality_id.as_deref())?;
    service::delete_article(&transaction, &staff, stored).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn authorize_write(staff: &Staff, owner_id: Option<&str>) -> AppResult<()> {
    match owner_id {
        Some(municipality_id) => staff.authorize(Role::Editor, municipality_id),
        None => staff.require_role(Role::Admin),
    }
}
