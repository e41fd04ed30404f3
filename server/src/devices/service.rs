use chrono::{DateTime, Utc};
use entity::alerts::device::{ActiveModel, Column, Entity, Model};
use entity::territory::municipality;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use super::authentication::{
    DeviceCredentials, build_unknown_device_error, build_wrong_secret_error,
};
use super::types::DeviceRegistration;
use crate::common::text::{TextRule, validate_text};
use crate::delivery::announce_device_change;
use crate::error::{AppError, AppResult};
use crate::reports::delete_pending_device_reports;

const MAX_FOLLOWED_MUNICIPALITIES: usize = 5;
const PUSH_TOKEN: TextRule = TextRule {
    max_length: 1024,
    is_multiline: false,
};
const REGISTRATION_COLUMNS: [Column; 5] = [
    Column::PushToken,
    Column::Lang,
    Column::CurrentMunicipalityId,
    Column::MunicipalityIds,
    Column::Topics,
];

/// The first registration of an id binds its secret. An unchanged one writes nothing.
pub async fn register_device(
    db: &impl ConnectionTrait,
    credentials: &DeviceCredentials,
    request: DeviceRegistration,
) -> AppResult<Model> {
    let stored_device = Entity::find_by_id(credentials.id).one(db).await?;
    if let Some(device) = &stored_device {
        credentials.verify_secret(device)?;
    }
    let push_token = validate_text("pushToken", &request.push_token, PUSH_TOKEN)?;
    let municipality_ids = list_municipality_ids(&request)?;
    let topics: Vec<_> = request.topics.iter().copied().collect();
    if let Some(device) = stored_device
        && device.push_token == push_token
        && device.lang == request.lang
        && device.current_municipality_id == request.current_municipality_id
        && device.municipality_ids == municipality_ids
        && device.topics == topics
    {
        return Ok(device);
    }

    validate_municipality_ids(db, &request, &municipality_ids).await?;
    let row = ActiveModel {
        id: Set(credentials.id),
        secret_hash: Set(credentials.secret_hash.clone()),
        push_token: Set(push_token),
        lang: Set(request.lang),
        current_municipality_id: Set(request.current_municipality_id),
        municipality_ids: Set(municipality_ids),
        topics: Set(topics),
        ..Default::default()
    };
    let device = upsert_device(db, credentials, row).await?;
    announce_device_change(db, device.id).await?;
    Ok(device)
}

/// Replaces the device's previous test notification.
pub async fn save_test_notification(
    db: &impl ConnectionTrait,
    device_id: Uuid,
    notification_id: Uuid,
    created_at: DateTime<Utc>,
) -> AppResult<Model> {
    let mut devices = Entity::update_many()
        .col_expr(Column::TestNotificationId, Expr::val(notification_id))
        .col_expr(Column::TestNotifiedAt, Expr::val(created_at))
        .col_expr(Column::Revision, build_next_revision())
        .filter(Column::Id.eq(device_id))
        .exec_with_returning(db)
        .await?;
    announce_device_change(db, device_id).await?;
    devices.pop().ok_or_else(build_unknown_device_error)
}

/// Deletes the device and its unreviewed reports, and unlinks its other reports. Returns the ids of
/// the photos to remove after the commit.
pub async fn delete_device(
    transaction: &impl ConnectionTrait,
    device_id: Uuid,
) -> AppResult<Vec<Uuid>> {
    // Waits for a submission in progress, whose report would otherwise outlive the device.
    Entity::find_by_id(device_id)
        .lock_exclusive()
        .one(transaction)
        .await?;
    let photo_ids = delete_pending_device_reports(transaction, device_id).await?;
    Entity::delete_by_id(device_id).exec(transaction).await?;
    announce_device_change(transaction, device_id).await?;
    Ok(photo_ids)
}

fn list_municipality_ids(request: &DeviceRegistration) -> AppResult<Vec<String>> {
    if request.followed_municipality_ids.len() > MAX_FOLLOWED_MUNICIPALITIES {
        let detail = format!("must have at most {MAX_FOLLOWED_MUNICIPALITIES} items");
        return Err(AppError::validation("followedMunicipalityIds", detail));
    }
    let current_id = request.current_municipality_id.as_ref();
    let followed_ids = request.followed_municipality_ids.iter();
    let other_ids = followed_ids.filter(|&id| Some(id) != current_id);
    Ok(current_id.into_iter().chain(other_ids).cloned().collect())
}

async fn validate_municipality_ids(
    db: &impl ConnectionTrait,
    request: &DeviceRegistration,
    municipality_ids: &[String],
) -> AppResult<()> {
    let municipalities = municipality::Entity::find()
        .filter(municipality::Column::Id.eq_any(municipality_ids.to_vec()))
        .all(db)
        .await?;
    let unknown_id = municipality_ids
        .iter()
        .find(|&id| municipalities.iter().all(|row| row.id != *id));
    let field = match unknown_id {
        None => return Ok(()),
        Some(_) if unknown_id == request.current_municipality_id.as_ref() => {
            "currentMunicipalityId"
        }
        Some(_) => "followedMunicipalityIds",
    };
    Err(AppError::validation(field, "names an unknown municipality"))
}

/// Checks the secret again, because a concurrent first registration may have bound another one.
async fn upsert_device(
    db: &impl ConnectionTrait,
    credentials: &DeviceCredentials,
    row: ActiveModel,
) -> AppResult<Model> {
    let on_conflict = OnConflict::column(Column::Id)
        .update_columns(REGISTRATION_COLUMNS)
        .value(Column::Revision, build_next_revision())
        .action_and_where(Column::SecretHash.eq(credentials.secret_hash.clone()))
        .to_owned();
    let mut devices = Entity::insert_many([row])
        .on_conflict(on_conflict)
        .exec_with_returning(db)
        .await?;
    devices.pop().ok_or_else(build_wrong_secret_error)
}

/// The column's default is the next value of its sequence.
fn build_next_revision() -> Expr {
    Expr::cust("DEFAULT")
}
