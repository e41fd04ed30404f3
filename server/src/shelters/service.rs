use entity::accounts::{AuditAction, Role};
use entity::alerts::ShelterStatus;
use entity::alerts::shelter::{Column, Entity, Model};
use entity::territory::municipality;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait,
    QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::types::{CreateShelterRequest, Shelter, UpdateShelterRequest};
use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, format_summary, record_action};
use crate::common::localized_text::LocalizedText;
use crate::common::text::{TITLE, TextRule, validate_text};
use crate::common::version::get_next_version;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::events::validate_position;
use crate::snapshots::{lock_municipality, record_change};

const MAX_SHELTERS: u64 = 500;
const ADDRESS: TextRule = TextRule {
    max_length: 300,
    is_multiline: false,
};

pub async fn list_shelters(
    db: &impl ConnectionTrait,
    municipality_ids: &[String],
) -> AppResult<Vec<Shelter>> {
    let rows = Entity::find()
        .filter(Column::MunicipalityId.eq_any(municipality_ids.to_vec()))
        .order_by_asc(Column::Name)
        .order_by_asc(Column::Id)
        .all(db)
        .await?;
    Ok(rows.into_iter().map(Shelter::from).collect())
}

pub async fn create_shelter(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: CreateShelterRequest,
) -> AppResult<Model> {
    staff.authorize(Role::Editor, municipality_id)?;
    let municipality = lock_municipality(transaction, municipality_id).await?;
    let shelters = Entity::find().filter(Column::MunicipalityId.eq(municipality_id));
    if shelters.count(transaction).await? >= MAX_SHELTERS {
        let detail = format!("a municipality can have at most {MAX_SHELTERS} shelters");
        return Err(AppError::new(ErrorCode::ValidationFailed, detail));
    }

    let shelter = Model {
        id: Uuid::new_v4(),
        municipality_id: municipality.id,
        name: request.name,
        address: request.address,
        lat: request.lat,
        lng: request.lng,
        is_wheelchair_accessible: request.is_wheelchair_accessible,
        status: ShelterStatus::Closed,
        is_exercise: false,
        version: 1,
    };
    let shelter = validate_shelter(transaction, shelter).await?;
    record_shelter_change(transaction, staff, &shelter, AuditAction::ShelterSaved).await?;
    Ok(shelter.into_active_model().insert(transaction).await?)
}

pub async fn update_shelter(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
    request: UpdateShelterRequest,
) -> AppResult<Model> {
    let (_, previous) = lock_shelter(transaction, staff, Role::Editor, id).await?;

    let shelter = Model {
        name: request.name,
        address: request.address,
        lat: request.lat,
        lng: request.lng,
        is_wheelchair_accessible: request.is_wheelchair_accessible,
        version: get_next_version(previous.version, request.version)?,
        ..previous
    };
    let shelter = validate_shelter(transaction, shelter).await?;
    record_shelter_change(transaction, staff, &shelter, AuditAction::ShelterSaved).await?;
    replace_shelter(transaction, shelter).await
}

/// Leaves `version` alone, so that an agent's change does not fail an editor's save.
pub async fn set_shelter_status(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
    status: ShelterStatus,
) -> AppResult<Model> {
    let (municipality, mut shelter) = lock_shelter(transaction, staff, Role::Agent, id).await?;
    if shelter.status == status {
        return Ok(shelter);
    }
    // A shelter that was already open when the exercise started stays real.
    if shelter.status == ShelterStatus::Closed {
        shelter.is_exercise = municipality.is_exercise;
    }
    shelter.status = status;
    record_shelter_change(
        transaction,
        staff,
        &shelter,
        AuditAction::ShelterStatusChanged,
    )
    .await?;

    if status == ShelterStatus::Closed {
        shelter.is_exercise = false;
    }
    replace_shelter(transaction, shelter).await
}

pub async fn delete_shelter(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
) -> AppResult<()> {
    let (_, shelter) = lock_shelter(transaction, staff, Role::Editor, id).await?;
    Entity::delete_by_id(id).exec(transaction).await?;
    record_shelter_change(transaction, staff, &shelter, AuditAction::ShelterDeleted).await
}

pub async fn close_exercise_shelters(
    transaction: &impl ConnectionTrait,
    municipality_id: &str,
) -> AppResult<()> {
    Entity::update_many()
        .col_expr(Column::Status, Expr::val(ShelterStatus::Closed))
        .col_expr(Column::IsExercise, Expr::val(false))
        .filter(Column::MunicipalityId.eq(municipality_id))
        .filter(Column::IsExercise.eq(true))
        .exec(transaction)
        .await?;
    Ok(())
}

async fn validate_shelter(db: &impl ConnectionTrait, mut shelter: Model) -> AppResult<Model> {
    shelter.name = validate_text("name", &shelter.name, TITLE)?;
    shelter.address = validate_text("address", &shelter.address, ADDRESS)?;
    validate_position(db, &shelter.municipality_id, shelter.lat, shelter.lng).await?;
    Ok(shelter)
}

/// Reads the shelter again under the lock of its municipality, which only the first read names.
async fn lock_shelter(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    minimum_role: Role,
    id: Uuid,
) -> AppResult<(municipality::Model, Model)> {
    let municipality_id = find_shelter(transaction, id).await?.municipality_id;
    staff.authorize(minimum_role, &municipality_id)?;
    let municipality = lock_municipality(transaction, &municipality_id).await?;
    Ok((municipality, find_shelter(transaction, id).await?))
}

async fn find_shelter(db: &impl ConnectionTrait, id: Uuid) -> AppResult<Model> {
    let shelter = Entity::find_by_id(id).one(db).await?;
    shelter.ok_or_else(|| AppError::not_found("shelter"))
}

async fn replace_shelter(db: &impl ConnectionTrait, shelter: Model) -> AppResult<Model> {
    Ok(shelter.into_active_model().reset_all().update(db).await?)
}

async fn record_shelter_change(
    transaction: &impl ConnectionTrait,
    staff: &Staff,
    shelter: &Model,
    action: AuditAction,
) -> AppResult<()> {
    let (french_label, english_label) = match (action, shelter.status) {
        (AuditAction::ShelterSaved, _) => ("Lieu d’accueil enregistré", "Shelter saved"),
        (AuditAction::ShelterDeleted, _) => ("Lieu d’accueil supprimé", "Shelter deleted"),
        (_, ShelterStatus::Open) => ("Lieu d’accueil ouvert", "Shelter open"),
        (_, ShelterStatus::Full) => ("Lieu d’accueil complet", "Shelter full"),
        (_, ShelterStatus::Closed) => ("Lieu d’accueil fermé", "Shelter closed"),
    };
    let name = LocalizedText::new(&shelter.name, None);
    let record = AuditRecord {
        actor: Some(staff),
        municipality_id: Some(&shelter.municipality_id),
        action,
        summary: format_summary(french_label, english_label, &name),
        is_exercise: shelter.is_exercise && action == AuditAction::ShelterStatusChanged,
    };
    record_action(transaction, record).await?;
    record_change(transaction, &[&shelter.municipality_id]).await
}
