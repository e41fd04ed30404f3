//! The order that editors give to a municipality's risks, info items and contacts.

use std::collections::HashSet;

use entity::accounts::AuditAction;
use sea_orm::{ConnectionTrait, EntityName};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::record_content_action;
use crate::accounts::Staff;
use crate::audit_log::format_summary;
use crate::common::localized_text::LocalizedText;
use crate::database::build_statement;
use crate::error::{AppError, AppResult, ErrorCode};

/// For each of a municipality's lists, and for the shared articles. Every phone stores them all.
const MAX_LIST_LENGTH: usize = 100;

#[derive(Deserialize, ToSchema)]
pub struct ReorderRequest {
    /// Every id of the list, once, in the new order.
    pub ids: Vec<Uuid>,
}

impl ReorderRequest {
    /// Fails if someone added or removed an item since the editor loaded the list.
    pub fn check_ids(&self, stored_ids: impl Iterator<Item = Uuid>) -> AppResult<()> {
        let requested_ids: HashSet<Uuid> = self.ids.iter().copied().collect();
        if requested_ids.len() != self.ids.len() {
            return Err(AppError::validation("ids", "must not repeat an id"));
        }
        if requested_ids != stored_ids.collect() {
            let detail = "ids must hold exactly the current items of the list";
            return Err(AppError::new(ErrorCode::VersionConflict, detail));
        }
        Ok(())
    }
}

pub fn check_list_capacity(item_count: usize) -> AppResult<()> {
    if item_count >= MAX_LIST_LENGTH {
        let detail = format!("a list holds at most {MAX_LIST_LENGTH} items");
        return Err(AppError::new(ErrorCode::ValidationFailed, detail));
    }
    Ok(())
}

/// Sets the `sort_order` of each row of `entity` to its index in `ids`.
pub async fn store_order(
    db: &impl ConnectionTrait,
    entity: impl EntityName,
    ids: Vec<Uuid>,
) -> AppResult<()> {
    let sql = format!(
        "UPDATE {} SET sort_order = array_position($1, id) - 1 WHERE id = ANY($1)",
        entity.table_name()
    );
    db.execute_raw(build_statement(&sql, [ids.into()])).await?;
    Ok(())
}

pub async fn record_reorder(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    (french_list_name, english_list_name): (&str, &str),
) -> AppResult<()> {
    let list_name = LocalizedText::new(french_list_name, Some(english_list_name.to_owned()));
    let summary = format_summary("Ordre modifié", "Order changed", &list_name);
    record_content_action(
        db,
        staff,
        Some(municipality_id),
        AuditAction::ContentReordered,
        summary,
    )
    .await
}
