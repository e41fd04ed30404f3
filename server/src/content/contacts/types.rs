use entity::content::{ContactType, contact};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::common::localized_text::LocalizedText;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Contact {
    pub id: Uuid,
    pub municipality_id: String,
    pub r#type: ContactType,
    pub label: LocalizedText,
    /// The display form.
    pub value: String,
    /// A `tel:`, `http:` or `https:` URL.
    pub url: String,
    pub version: i32,
}

impl From<contact::Model> for Contact {
    fn from(row: contact::Model) -> Self {
        Self {
            id: row.id,
            municipality_id: row.municipality_id,
            r#type: row.contact_type,
            label: LocalizedText::new(row.label_fr, row.label_en),
            value: row.value,
            url: row.url,
            version: row.version,
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct CreateContactRequest {
    pub r#type: ContactType,
    pub label: LocalizedText,
    /// A phone number, a handle or a URL, as people type them.
    pub value: String,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateContactRequest {
    pub version: i32,
    pub r#type: ContactType,
    pub label: LocalizedText,
    pub value: String,
}
