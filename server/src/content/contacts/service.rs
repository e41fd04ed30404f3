use entity::accounts::AuditAction;
use entity::content::{ContactType, contact};
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::link::parse_contact_link;
use super::types::{Contact, CreateContactRequest, UpdateContactRequest};
use crate::accounts::Staff;
use crate::audit_log::format_summary;
use crate::common::localized_text::LocalizedText;
use crate::common::text::{TITLE, TextRule, validate_text};
use crate::common::version::get_next_version;
use crate::content::change::record_content_action;
use crate::content::ordering::{ReorderRequest, check_list_capacity, record_reorder, store_order};
use crate::error::{AppError, AppResult};

const CONTACT_VALUE: TextRule = TextRule {
    max_length: 500,
    is_multiline: false,
};

pub async fn list_contacts(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<Vec<Contact>> {
    let rows = load_rows(db, municipality_id).await?;
    Ok(rows.into_iter().map(Contact::from).collect())
}

pub async fn find_contact(db: &impl ConnectionTrait, id: Uuid) -> AppResult<Contact> {
    let row = contact::Entity::find_by_id(id).one(db).await?;
    row.map(Contact::from)
        .ok_or_else(|| AppError::not_found("contact"))
}

pub async fn create_contact(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: CreateContactRequest,
) -> AppResult<Contact> {
    let siblings = load_rows(db, municipality_id).await?;
    check_list_capacity(siblings.len())?;
    let row = contact::ActiveModel {
        municipality_id: Set(municipality_id.to_owned()),
        sort_order: Set(siblings.last().map_or(0, |last| last.sort_order + 1)),
        ..validate_fields(request.r#type, &request.label, &request.value)?
    };
    record_saved_contact(db, staff, row.insert(db).await?.into()).await
}

pub async fn update_contact(
    db: &impl ConnectionTrait,
    staff: &Staff,
    stored: Contact,
    request: UpdateContactRequest,
) -> AppResult<Contact> {
    let row = contact::ActiveModel {
        id: Unchanged(stored.id),
        version: Set(get_next_version(stored.version, request.version)?),
        ..validate_fields(request.r#type, &request.label, &request.value)?
    };
    record_saved_contact(db, staff, row.update(db).await?.into()).await
}

pub async fn reorder_contacts(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: ReorderRequest,
) -> AppResult<()> {
    let rows = load_rows(db, municipality_id).await?;
    request.check_ids(rows.iter().map(|row| row.id))?;
    store_order(db, contact::Entity, request.ids).await?;
    record_reorder(db, staff, municipality_id, ("contacts", "contacts")).await
}

pub async fn delete_contact(
    db: &impl ConnectionTrait,
    staff: &Staff,
    stored: Contact,
) -> AppResult<()> {
    contact::Entity::delete_by_id(stored.id).exec(db).await?;
    let summary = format_summary("Contact supprimé", "Contact deleted", &stored.label);
    record_content_action(
        db,
        staff,
        Some(&stored.municipality_id),
        AuditAction::ContactDeleted,
        summary,
    )
    .await
}

async fn load_rows(
    db: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<Vec<contact::Model>> {
    Ok(contact::Entity::find()
        .filter(contact::Column::MunicipalityId.eq(municipality_id))
        .order_by_asc(contact::Column::SortOrder)
        .all(db)
        .await?)
}

fn validate_fields(
    contact_type: ContactType,
    label: &LocalizedText,
    value: &str,
) -> AppResult<contact::ActiveModel> {
    let label = label.validate("label", TITLE)?;
    let link = parse_contact_link(contact_type, &validate_text("value", value, CONTACT_VALUE)?)
        .map_err(|cause| AppError::validation("value", cause))?;
    Ok(contact::ActiveModel {
        contact_type: Set(contact_type),
        label_fr: Set(label.fr),
        label_en: Set(label.en),
        value: Set(link.value),
        url: Set(link.url),
        ..Default::default()
    })
}

async fn record_saved_contact(
    db: &impl ConnectionTrait,
    staff: &Staff,
    contact: Contact,
) -> AppResult<Contact> {
    let summary = format_summary("Contact enregistré", "Contact saved", &contact.label);
    record_content_action(
        db,
        staff,
        Some(&contact.municipality_id),
        AuditAction::ContactSaved,
        summary,
    )
    .await?;
    Ok(contact)
}
