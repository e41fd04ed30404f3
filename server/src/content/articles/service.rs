use entity::accounts::AuditAction;
use entity::alerts::event;
use entity::content::{article, article_translation};
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::queries::{ArticleScope, find_article};
use super::types::{CreateArticleRequest, StaffArticle, UpdateArticleRequest};
use super::validation::{check_references, validate_slug, validate_translations};
use crate::accounts::Staff;
use crate::audit_log::format_summary;
use crate::common::timestamp::get_current_time;
use crate::common::version::get_next_version;
use crate::content::change::record_content_action;
use crate::content::ordering::check_list_capacity;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::snapshots::record_change;
use crate::territory::find_municipality;

pub async fn create_article(
    db: &impl ConnectionTrait,
    staff: &Staff,
    request: CreateArticleRequest,
) -> AppResult<StaffArticle> {
    let id = Uuid::new_v4().to_string();
    let translations = validate_translations(&id, &request.fr, request.en.as_ref())?;
    check_references(db, request.theme_id, &translations).await?;

    let siblings = list_articles_of_owner(db, request.municipality_id.as_deref()).await?;
    check_list_capacity(siblings.len())?;
    if let Some(source_id) = &request.source_article_id {
        if request.municipality_id.is_none() {
            return Err(AppError::validation(
                "municipalityId",
                "is required with sourceArticleId",
            ));
        }
        check_copy_source(db, source_id, &siblings).await?;
    }

    let row = article::ActiveModel {
        id: Set(id.clone()),
        municipality_id: Set(request.municipality_id),
        source_article_id: Set(request.source_article_id),
        theme_id: Set(request.theme_id),
        icon: Set(validate_slug("icon", &request.icon)?),
        is_edited: Set(true),
        updated_at: Set(get_current_time()),
        ..Default::default()
    };
    row.insert(db).await?;
    replace_translations(db, translations).await?;
    record_saved_article(db, staff, &id).await
}

pub async fn update_article(
    db: &impl ConnectionTrait,
    staff: &Staff,
    stored: StaffArticle,
    request: UpdateArticleRequest,
) -> AppResult<StaffArticle> {
    let version = get_next_version(stored.version, request.version)?;
    let translations = validate_translations(&stored.id, &request.fr, request.en.as_ref())?;
    check_references(db, request.theme_id, &translations).await?;

    let row = article::ActiveModel {
        id: Unchanged(stored.id.clone()),
        theme_id: Set(request.theme_id),
        icon: Set(validate_slug("icon", &request.icon)?),
        is_edited: Set(true),
        version: Set(version),
        updated_at: Set(get_current_time()),
        ..Default::default()
    };
    row.update(db).await?;
    replace_translations(db, translations).await?;
    record_saved_article(db, staff, &stored.id).await
}

/// Deleting an article deletes its risk. The risk and the events of a copy return to its source.
pub async fn delete_article(
    db: &impl ConnectionTrait,
    staff: &Staff,
    stored: StaffArticle,
) -> AppResult<()> {
    let Some(owner_id) = stored.municipality_id.as_deref() else {
        return Err(AppError::forbidden("a shared article cannot be deleted"));
    };
    record_change(db, &[owner_id]).await?;
    event::Entity::update_many()
        .col_expr(
            event::Column::ArticleId,
            stored.source_article_id.clone().into(),
        )
        .filter(event::Column::ArticleId.eq(&stored.id))
        .exec(db)
        .await?;
    article::Entity::delete_by_id(&stored.id).exec(db).await?;
    let summary = format_summary("Fiche supprimée", "Sheet deleted", &stored.get_title());
    record_content_action(
        db,
        staff,
        Some(owner_id),
        AuditAction::ArticleDeleted,
        summary,
    )
    .await
}

/// Replaces all the translations of the articles that `translations` belong to.
pub async fn replace_translations(
    db: &impl ConnectionTrait,
    translations: Vec<article_translation::Model>,
) -> AppResult<()> {
    let article_ids: Vec<_> = translations
        .iter()
        .map(|row| row.article_id.clone())
        .collect();
    article_translation::Entity::delete_many()
        .filter(article_translation::Column::ArticleId.is_in(article_ids))
        .exec(db)
        .await?;
    let rows = translations
        .into_iter()
        .map(article_translation::ActiveModel::from);
    article_translation::Entity::insert_many(rows)
        .exec_without_returning(db)
        .await?;
    Ok(())
}

async fn list_articles_of_owner(
    db: &impl ConnectionTrait,
    municipality_id: Option<&str>,
) -> AppResult<Vec<article::Model>> {
    if let Some(municipality_id) = municipality_id {
        find_municipality(db, municipality_id).await?;
    }
    let scope = municipality_id.map_or(ArticleScope::Shared, ArticleScope::OwnedBy);
    Ok(article::Entity::find()
        .filter(scope.to_condition())
        .all(db)
        .await?)
}

async fn check_copy_source(
    db: &impl ConnectionTrait,
    source_id: &str,
    siblings: &[article::Model],
) -> AppResult<()> {
    let source = article::Entity::find_by_id(source_id).one(db).await?;
    if source.is_none_or(|source| source.municipality_id.is_some()) {
        return Err(AppError::validation(
            "sourceArticleId",
            "must be the id of a shared article",
        ));
    }
    if siblings
        .iter()
        .any(|sibling| sibling.source_article_id.as_deref() == Some(source_id))
    {
        let detail = format!("the municipality already has a copy of {source_id}");
        return Err(AppError::new(ErrorCode::VersionConflict, detail));
    }
    Ok(())
}

async fn record_saved_article(
    db: &impl ConnectionTrait,
    staff: &Staff,
    id: &str,
) -> AppResult<StaffArticle> {
    let article = find_article(db, id).await?;
    let owner_id = article.municipality_id.as_deref();
    let summary = format_summary("Fiche enregistrée", "Sheet saved", &article.get_title());
    record_content_action(db, staff, owner_id, AuditAction::ArticleSaved, summary).await?;
    Ok(article)
}
