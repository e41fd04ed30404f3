use chrono::{DateTime, Utc};
use entity::accounts::{AuditAction, audit_entry};
use entity::territory::Lang;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::common::localized_text::LocalizedText;
use crate::common::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: i64,
    pub created_at: DateTime<Utc>,
    /// The account's identifier, or null for the command line.
    #[schema(required)]
    pub actor: Option<String>,
    pub action: AuditAction,
    pub summary: LocalizedText,
    pub is_exercise: bool,
}

impl From<audit_entry::Model> for AuditEntry {
    fn from(entry: audit_entry::Model) -> Self {
        Self {
            id: entry.id,
            created_at: entry.created_at,
            actor: entry.actor,
            action: entry.action,
            summary: LocalizedText::new(entry.summary_fr, entry.summary_en),
            is_exercise: entry.is_exercise,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditPage {
    pub items: Vec<AuditEntry>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AuditFilter {
    pub action: Option<AuditAction>,
    /// Any part of an identifier, case-insensitive.
    pub actor: Option<String>,
    /// Inclusive.
    pub from: Option<Timestamp>,
    /// Exclusive.
    pub to: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AuditPageQuery {
    pub cursor: Option<String>,
    /// 50 by default, at most 200.
    pub limit: Option<u64>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AuditExportQuery {
    pub lang: Option<Lang>,
}
