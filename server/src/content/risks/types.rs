use entity::territory::ThemeKey;
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::common::localized_text::LocalizedText;

/// Its theme, icon and texts are those of its article.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Risk {
    pub id: Uuid,
    pub municipality_id: String,
    pub theme_id: ThemeKey,
    pub icon: String,
    pub title: LocalizedText,
    pub summary: LocalizedText,
    pub article_id: String,
}

#[derive(FromQueryResult)]
pub struct RiskRow {
    id: Uuid,
    municipality_id: String,
    article_id: String,
    theme_id: ThemeKey,
    icon: String,
    title_fr: String,
    title_en: Option<String>,
    summary_fr: String,
    summary_en: Option<String>,
}

impl From<RiskRow> for Risk {
    fn from(row: RiskRow) -> Self {
        Self {
            id: row.id,
            municipality_id: row.municipality_id,
            theme_id: row.theme_id,
            icon: row.icon,
            title: LocalizedText::new(row.title_fr, row.title_en),
            summary: LocalizedText::new(row.summary_fr, row.summary_en),
            article_id: row.article_id,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateRiskRequest {
    pub article_id: String,
}
