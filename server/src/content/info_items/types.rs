use entity::content::{InfoItemType, info_item, stored_file};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::common::localized_text::LocalizedText;
use crate::files::format_file_url;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InfoItem {
    pub id: Uuid,
    pub municipality_id: String,
    pub r#type: InfoItemType,
    pub title: LocalizedText,
    /// The notice, or the description of the image for screen readers.
    #[schema(required)]
    pub text: Option<LocalizedText>,
    #[schema(required)]
    pub url: Option<String>,
    #[schema(required)]
    pub file_id: Option<Uuid>,
    #[schema(required)]
    pub size_bytes: Option<i64>,
    pub order: i32,
    pub version: i32,
}

impl From<(info_item::Model, Option<stored_file::Model>)> for InfoItem {
    fn from((row, file): (info_item::Model, Option<stored_file::Model>)) -> Self {
        Self {
            id: row.id,
            municipality_id: row.municipality_id,
            r#type: row.item_type,
            title: LocalizedText::new(row.title_fr, row.title_en),
            text: row
                .text_fr
                .map(|text_fr| LocalizedText::new(text_fr, row.text_en)),
            url: row.file_id.map(format_file_url),
            file_id: row.file_id,
            size_bytes: file.map(|file| file.size_bytes),
            order: row.sort_order,
            version: row.version,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateInfoItemRequest {
    pub r#type: InfoItemType,
    pub title: LocalizedText,
    /// Required for a notice and for an image.
    pub text: Option<LocalizedText>,
    /// Required for a risk document and for an image.
    pub file_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateInfoItemRequest {
    pub version: i32,
    pub title: LocalizedText,
    pub text: Option<LocalizedText>,
    /// When absent, the item keeps its file.
    pub file_id: Option<Uuid>,
}
