use entity::accounts::AuditAction;
use entity::content::{FileType, InfoItemType, info_item, stored_file};
use entity::territory::Lang;
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, Iterable, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::types::{CreateInfoItemRequest, InfoItem, UpdateInfoItemRequest};
use crate::accounts::Staff;
use crate::audit_log::format_summary;
use crate::common::localized_text::LocalizedText;
use crate::common::text::{DESCRIPTION, TITLE};
use crate::common::version::get_next_version;
use crate::content::change::record_content_action;
use crate::content::ordering::{ReorderRequest, check_list_capacity, record_reorder, store_order};
use crate::error::{AppError, AppResult};

pub async fn list_info_items(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<Vec<InfoItem>> {
    let rows = info_item::Entity::find()
        .find_also_related(stored_file::Entity)
        .filter(info_item::Column::MunicipalityId.eq(municipality_id))
        .order_by_asc(info_item::Column::SortOrder)
        .all(db)
        .await?;
    Ok(rows.into_iter().map(InfoItem::from).collect())
}

pub async fn find_info_item(db: &impl ConnectionTrait, id: Uuid) -> AppResult<InfoItem> {
    let row = info_item::Entity::find_by_id(id)
        .find_also_related(stored_file::Entity)
        .one(db)
        .await?;
    row.map(InfoItem::from)
        .ok_or_else(|| AppError::not_found("info item"))
}

pub async fn create_info_item(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: CreateInfoItemRequest,
) -> AppResult<InfoItem> {
    let siblings = list_info_items(db, municipality_id).await?;
    check_list_capacity(siblings.len())?;
    let row = info_item::ActiveModel {
        municipality_id: Set(municipality_id.to_owned()),
        item_type: Set(request.r#type),
        file_id: Set(validate_file_id(db, request.r#type, request.file_id).await?),
        sort_order: Set(siblings.last().map_or(0, |last| last.order + 1)),
        ..validate_texts(request.r#type, &request.title, request.text)?
    };
    record_saved_item(db, staff, row.insert(db).await?.id).await
}

pub async fn update_info_item(
    db: &impl ConnectionTrait,
    staff: &Staff,
    stored: InfoItem,
    request: UpdateInfoItemRequest,
) -> AppResult<InfoItem> {
    let file_id = request.file_id.or(stored.file_id);
    let row = info_item::ActiveModel {
        id: Unchanged(stored.id),
        version: Set(get_next_version(stored.version, request.version)?),
        file_id: Set(validate_file_id(db, stored.r#type, file_id).await?),
        ..validate_texts(stored.r#type, &request.title, request.text)?
    };
    record_saved_item(db, staff, row.update(db).await?.id).await
}

pub async fn reorder_info_items(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: ReorderRequest,
) -> AppResult<()> {
    let items = list_info_items(db, municipality_id).await?;
    request.check_ids(items.iter().map(|item| item.id))?;
    store_order(db, info_item::Entity, request.ids).await?;
    record_reorder(db, staff, municipality_id, ("infos", "info items")).await
}

pub async fn delete_info_item(
    db: &impl ConnectionTrait,
    staff: &Staff,
    stored: InfoItem,
) -> AppResult<()> {
    info_item::Entity::delete_by_id(stored.id).exec(db).await?;
    let summary = format_summary("Info supprimée", "Info item deleted", &stored.title);
    record_content_action(
        db,
        staff,
        Some(&stored.municipality_id),
        AuditAction::InfoItemDeleted,
        summary,
    )
    .await
}

fn validate_texts(
    item_type: InfoItemType,
    title: &LocalizedText,
    text: Option<LocalizedText>,
) -> AppResult<info_item::ActiveModel> {
    let title = title.validate("title", TITLE)?;
    let text = text
        .filter(|text| Lang::iter().any(|lang| !text.get(lang).trim().is_empty()))
        .map(|text| text.validate("text", DESCRIPTION))
        .transpose()?;
    if text.is_none() && item_type != InfoItemType::RiskDocument {
        return Err(AppError::validation(
            "text.fr",
            "is required for a notice and for an image",
        ));
    }
    let (text_fr, text_en) = text.map(|text| (text.fr, text.en)).unzip();
    Ok(info_item::ActiveModel {
        title_fr: Set(title.fr),
        title_en: Set(title.en),
        text_fr: Set(text_fr),
        text_en: Set(text_en.flatten()),
        ..Default::default()
    })
}

async fn validate_file_id(
    db: &impl ConnectionTrait,
    item_type: InfoItemType,
    file_id: Option<Uuid>,
) -> AppResult<Option<Uuid>> {
    let (allowed_types, detail): (&[FileType], _) = match item_type {
        InfoItemType::RiskDocument => (&[FileType::Pdf], "must be an uploaded PDF"),
        InfoItemType::Image => (
            &[FileType::Jpeg, FileType::Png],
            "must be an uploaded image",
        ),
        InfoItemType::Notice => (&[], "must be absent for a notice"),
    };
    let is_valid = match file_id {
        Some(file_id) => {
            let file = stored_file::Entity::find_by_id(file_id).one(db).await?;
            file.is_some_and(|file| allowed_types.contains(&file.content_type))
        }
        None => allowed_types.is_empty(),
    };
    if !is_valid {
        return Err(AppError::validation("fileId", detail));
    }
    Ok(file_id)
}

async fn record_saved_item(
    db: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
) -> AppResult<InfoItem> {
    let item = find_info_item(db, id).await?;
    let summary = format_summary("Info enregistrée", "Info item saved", &item.title);
    record_content_action(
        db,
        staff,
        Some(&item.municipality_id),
        AuditAction::InfoItemSaved,
        summary,
    )
    .await?;
    Ok(item)
}
