use entity::content::risk_theme;
use entity::territory::ThemeKey;
use sea_orm::{ConnectionTrait, EntityTrait, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;

use crate::common::localized_text::LocalizedText;
use crate::error::AppResult;

#[derive(Serialize, ToSchema)]
pub struct RiskTheme {
    id: ThemeKey,
    key: ThemeKey,
    label: LocalizedText,
    /// A Material Design Icons name.
    icon: String,
}

pub async fn list_themes(db: &impl ConnectionTrait) -> AppResult<Vec<RiskTheme>> {
    let rows = risk_theme::Entity::find()
        .order_by_asc(risk_theme::Column::SortOrder)
        .all(db)
        .await?;
    let themes = rows.into_iter().map(|row| RiskTheme {
        id: row.id,
        key: row.id,
        label: LocalizedText::new(row.label_fr, row.label_en),
        icon: row.icon,
    });
    Ok(themes.collect())
}
