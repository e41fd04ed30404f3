//! The rules of an article, for the staff routes and for `import-content`.

use entity::content::{FileType, article_translation, risk_theme, stored_file};
use entity::territory::{Lang, ThemeKey};
use sea_orm::{ActiveEnum, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::markdown::check_markdown;
use super::types::ArticleTranslation;
use crate::common::text::{TITLE, TextRule, normalize_text, validate_optional_text, validate_text};
use crate::error::{AppError, AppResult};
use crate::files::format_file_url;

/// A summary, or one action of a reflex sheet.
const SENTENCE: TextRule = TextRule {
    max_length: 300,
    is_multiline: false,
};
const MAX_BODY_BYTES: usize = 100_000;
const MAX_ACTION_COUNT: usize = 20;

/// Checks an icon name or an article id.
pub fn validate_slug(field: &str, text: &str) -> AppResult<String> {
    let slug = validate_text(field, text, TITLE)?;
    if !slug
        .bytes()
        .all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-'))
    {
        return Err(AppError::validation(
            field,
            "must hold only lowercase letters, digits and hyphens",
        ));
    }
    Ok(slug)
}

/// Returns the normalized rows to store, French first. An entirely blank `english` has no row.
pub fn validate_translations(
    article_id: &str,
    french: &ArticleTranslation,
    english: Option<&ArticleTranslation>,
) -> AppResult<Vec<article_translation::Model>> {
    let mut rows = vec![validate_translation(article_id, Lang::Fr, french)?];
    if let Some(english) = english.filter(|english| !is_blank(english)) {
        rows.push(validate_translation(article_id, Lang::En, english)?);
    }
    Ok(rows)
}

/// Checks that the theme and the images of an article exist.
pub async fn check_references(
    db: &impl ConnectionTrait,
    theme_id: ThemeKey,
    translations: &[article_translation::Model],
) -> AppResult<()> {
    if risk_theme::Entity::find_by_id(theme_id)
        .one(db)
        .await?
        .is_none()
    {
        return Err(AppError::validation(
            "themeId",
            "is not a theme imported by import-content",
        ));
    }
    for translation in translations {
        if let Some(file_id) = find_missing_image(db, &translation.image_file_ids).await? {
            let detail = format!("{} is not an uploaded image", format_file_url(file_id));
            return Err(AppError::validation(
                format_field(translation.lang, "bodyMarkdown"),
                detail,
            ));
        }
    }
    Ok(())
}

async fn find_missing_image(
    db: &impl ConnectionTrait,
    file_ids: &[Uuid],
) -> AppResult<Option<Uuid>> {
    let images = stored_file::Entity::find()
        .filter(stored_file::Column::Id.is_in(file_ids.to_vec()))
        .filter(stored_file::Column::ContentType.ne(FileType::Pdf))
        .all(db)
        .await?;
    Ok(file_ids
        .iter()
        .copied()
        .find(|&file_id| images.iter().all(|image| image.id != file_id)))
}

fn validate_translation(
    article_id: &str,
    lang: Lang,
    translation: &ArticleTranslation,
) -> AppResult<article_translation::Model> {
    let field = |name| format_field(lang, name);
    let title = validate_text(&field("title"), &translation.title, TITLE)?;
    let summary = validate_text(&field("summary"), &translation.summary, SENTENCE)?;
    let body_markdown = normalize_text(&translation.body_markdown).trim().to_owned();
    let image_file_ids = check_body(&body_markdown)
        .map_err(|cause| AppError::validation(field("bodyMarkdown"), cause))?;
    let actions = &translation.reflex_sheet;
    Ok(article_translation::Model {
        article_id: article_id.to_owned(),
        lang,
        title,
        summary,
        body_markdown,
        reflex_before: validate_actions(&field("reflexSheet.before"), &actions.before)?,
        reflex_during: validate_actions(&field("reflexSheet.during"), &actions.during)?,
        reflex_after: validate_actions(&field("reflexSheet.after"), &actions.after)?,
        image_file_ids,
    })
}

fn check_body(markdown: &str) -> Result<Vec<Uuid>, String> {
    if markdown.len() > MAX_BODY_BYTES {
        return Err(format!("must be at most {} kB", MAX_BODY_BYTES / 1000));
    }
    check_markdown(markdown)
}

/// Drops blank actions, which are the unused rows of a form.
fn validate_actions(field: &str, texts: &[String]) -> AppResult<Vec<String>> {
    let mut actions = Vec::new();
    for text in texts {
        actions.extend(validate_optional_text(field, Some(text), SENTENCE)?);
    }
    if actions.len() > MAX_ACTION_COUNT {
        return Err(AppError::validation(
            field,
            format!("must hold at most {MAX_ACTION_COUNT} actions"),
        ));
    }
    Ok(actions)
}

fn is_blank(translation: &ArticleTranslation) -> bool {
    let actions = &translation.reflex_sheet;
    [
        &translation.title,
        &translation.summary,
        &translation.body_markdown,
    ]
    .into_iter()
    .chain(&actions.before)
    .chain(&actions.during)
    .chain(&actions.after)
    .all(|text| text.trim().is_empty())
}

fn format_field(lang: Lang, name: &str) -> String {
    format!("{}.{name}", lang.to_value())
}
