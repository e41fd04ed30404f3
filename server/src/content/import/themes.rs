use std::collections::HashSet;

use entity::content::risk_theme;
use entity::territory::ThemeKey;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ActiveEnum, ConnectionTrait, EntityTrait, Iterable};
use serde::Deserialize;

use crate::common::localized_text::LocalizedText;
use crate::common::text::TITLE;
use crate::content::articles::validate_slug;
use crate::error::AppResult;
use crate::import::{ImportError, parse_json};

#[derive(Deserialize)]
struct ThemeEntry {
    key: ThemeKey,
    icon: String,
    label: LocalizedText,
}

/// Creates or replaces the themes of `themes.json`, and returns their number.
pub async fn import_themes(db: &impl ConnectionTrait, bytes: &[u8]) -> AppResult<u64> {
    let mut seen_keys = HashSet::new();
    let mut rows = Vec::new();
    for (sort_order, entry) in (0..).zip(parse_json::<Vec<ThemeEntry>>(bytes)?) {
        let location = format!("theme {}", entry.key.to_value());
        if !seen_keys.insert(entry.key) {
            return Err(ImportError::at(location, "the key is used twice").into());
        }
        rows.push(
            validate_entry(&entry, sort_order).map_err(|error| ImportError::at(location, error))?,
        );
    }
    let on_conflict = OnConflict::column(risk_theme::Column::Id)
        .update_columns(risk_theme::Column::iter())
        .to_owned();
    Ok(risk_theme::Entity::insert_many(rows)
        .on_conflict(on_conflict)
        .exec_without_returning(db)
        .await?)
}

fn validate_entry(entry: &ThemeEntry, sort_order: i32) -> AppResult<risk_theme::ActiveModel> {
    let label = entry.label.validate("label", TITLE)?;
    Ok(risk_theme::ActiveModel {
        id: Set(entry.key),
        label_fr: Set(label.fr),
        label_en: Set(label.en),
        icon: Set(validate_slug("icon", &entry.icon)?),
        sort_order: Set(sort_order),
    })
}
