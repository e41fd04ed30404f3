use std::collections::HashSet;
use std::fmt::{self, Display};

use entity::content::{article, article_translation};
use entity::territory::ThemeKey;
use sea_orm::ActiveValue::Set;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder,
};
use serde::Deserialize;

use crate::common::timestamp::Timestamp;
use crate::content::articles::{
    ArticleTranslation, check_references, replace_translations, validate_slug,
    validate_translations,
};
use crate::content::ordering::check_list_capacity;
use crate::error::{AppError, AppResult};
use crate::import::{ImportError, parse_json};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ArticleEntry {
    id: String,
    theme_id: ThemeKey,
    icon: String,
    gaspar_codes: Vec<String>,
    updated_at: Timestamp,
    fr: ArticleTranslation,
    en: Option<ArticleTranslation>,
}

#[derive(Clone, Copy, PartialEq)]
enum Outcome {
    Created,
    Updated,
    Unchanged,
    KeptAsEdited,
}

pub struct ArticleSummary(Vec<Outcome>);

impl Display for ArticleSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let count = |outcome| self.0.iter().filter(|&&other| other == outcome).count();
        write!(
            formatter,
            "Articles: {} created, {} updated, {} unchanged, {} kept as edited.",
            count(Outcome::Created),
            count(Outcome::Updated),
            count(Outcome::Unchanged),
            count(Outcome::KeptAsEdited),
        )
    }
}

/// Creates the shared articles of `articles.json`, and updates those that staff never saved.
pub async fn import_articles(db: &impl ConnectionTrait, bytes: &[u8]) -> AppResult<ArticleSummary> {
    let mut seen_ids = HashSet::new();
    let mut outcomes = Vec::new();
    for (sort_order, entry) in (0..).zip(parse_json::<Vec<ArticleEntry>>(bytes)?) {
        check_list_capacity(outcomes.len())?;
        let location = format!("article {:?}", entry.id);
        if !seen_ids.insert(entry.id.trim().to_owned()) {
            return Err(ImportError::at(location, "the id is used twice").into());
        }
        let outcome = import_article(db, entry, sort_order).await;
        outcomes.push(outcome.map_err(|error| ImportError::at(location, error))?);
    }
    Ok(ArticleSummary(outcomes))
}

async fn import_article(
    db: &impl ConnectionTrait,
    entry: ArticleEntry,
    sort_order: i32,
) -> AppResult<Outcome> {
    let id = validate_slug("id", &entry.id)?;
    let icon = validate_slug("icon", &entry.icon)?;
    let translations = validate_translations(&id, &entry.fr, entry.en.as_ref())?;
    check_references(db, entry.theme_id, &translations).await?;

    // Staff cannot change these columns, so the file decides them for an edited article too.
    let metadata = article::ActiveModel {
        id: Set(id.clone()),
        gaspar_codes: Set(validate_gaspar_codes(entry.gaspar_codes)?),
        sort_order: Set(Some(sort_order)),
        ..Default::default()
    };
    let mut row = article::ActiveModel {
        theme_id: Set(entry.theme_id),
        icon: Set(icon.clone()),
        is_edited: Set(false),
        updated_at: Set(entry.updated_at.0),
        ..metadata.clone()
    };

    let Some(stored) = article::Entity::find_by_id(&id).one(db).await? else {
        row.insert(db).await?;
        replace_translations(db, translations).await?;
        return Ok(Outcome::Created);
    };
    metadata.update(db).await?;
    if stored.is_edited {
        return Ok(Outcome::KeptAsEdited);
    }
    if (stored.theme_id, stored.icon, stored.updated_at)
        == (entry.theme_id, icon, entry.updated_at.0)
        && load_translations(db, &id).await? == translations
    {
        return Ok(Outcome::Unchanged);
    }
    row.version = Set(stored.version + 1);
    row.update(db).await?;
    replace_translations(db, translations).await?;
    Ok(Outcome::Updated)
}

/// Returns French first.
async fn load_translations(
    db: &impl ConnectionTrait,
    article_id: &str,
) -> AppResult<Vec<article_translation::Model>> {
    Ok(article_translation::Entity::find()
        .filter(article_translation::Column::ArticleId.eq(article_id))
        .order_by_desc(article_translation::Column::Lang)
        .all(db)
        .await?)
}

fn validate_gaspar_codes(codes: Vec<String>) -> AppResult<Vec<String>> {
    let is_valid =
        |code: &String| code.len() == 2 && code.bytes().all(|byte| byte.is_ascii_digit());
    if !codes.iter().all(is_valid) {
        return Err(AppError::validation(
            "gasparCodes",
            "must hold two-digit codes",
        ));
    }
    Ok(codes)
}
