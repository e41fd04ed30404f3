//! Themes, articles, risks, files, info items and contacts.

pub mod article;
pub mod article_translation;
pub mod contact;
pub mod content_revision;
pub mod info_item;
pub mod risk;
pub mod risk_theme;
pub mod stored_file;

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ContactType {
    Phone,
    Twitter,
    Facebook,
    Instagram,
    Website,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum InfoItemType {
    RiskDocument,
    Image,
    Notice,
}

/// Stored as its media type.
#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text")]
pub enum FileType {
    #[sea_orm(string_value = "application/pdf")]
    Pdf,
    #[sea_orm(string_value = "image/jpeg")]
    Jpeg,
    #[sea_orm(string_value = "image/png")]
    Png,
}
