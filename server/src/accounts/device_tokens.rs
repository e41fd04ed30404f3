//! OWASP's "device cookies". A device token shows that a client has signed in to an account
//! before. It only selects a bucket of the sign-in throttle, and is never a credential.

use chrono::TimeDelta;
use entity::accounts::device_token;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::common::timestamp::get_current_time;
use crate::common::token::hash_token;
use crate::error::AppResult;

pub const DEVICE_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(365);

/// Returns `token` if it belongs to `account_id` and has not expired. The query also runs when
/// `account_id` is `None`, so that timing reveals no identifier.
pub async fn validate_device_token(
    db: &impl ConnectionTrait,
    account_id: Option<Uuid>,
    token: Option<String>,
) -> AppResult<Option<String>> {
    let Some(token) = token else {
        return Ok(None);
    };
    let is_valid = device_token::Entity::find_by_id(hash_token(&token))
        .filter(device_token::Column::ExpiresAt.gt(get_current_time()))
        .one(db)
        .await?
        .is_some_and(|row| Some(row.account_id) == account_id);
    Ok(is_valid.then_some(token))
}

/// Inserts `token`, or restarts its lifetime if it is already stored.
pub async fn store_device_token(
    db: &impl ConnectionTrait,
    account_id: Uuid,
    token: &str,
) -> AppResult<()> {
    let row = device_token::ActiveModel {
        token_hash: Set(hash_token(token)),
        account_id: Set(account_id),
        expires_at: Set(get_current_time() + DEVICE_TOKEN_LIFETIME),
    };
    device_token::Entity::insert(row)
        .on_conflict(
            OnConflict::column(device_token::Column::TokenHash)
                .update_column(device_token::Column::ExpiresAt)
                .to_owned(),
        )
        .exec_without_returning(db)
        .await?;
    Ok(())
}

pub async fn revoke_device_tokens(db: &impl ConnectionTrait, account_id: Uuid) -> AppResult<()> {
    device_token::Entity::delete_many()
        .filter(device_token::Column::AccountId.eq(account_id))
        .exec(db)
        .await?;
    Ok(())
}

pub async fn delete_expired_device_tokens(db: &impl ConnectionTrait) -> AppResult<()> {
    device_token::Entity::delete_many()
        .filter(device_token::Column::ExpiresAt.lte(get_current_time()))
        .exec(db)
        .await?;
    Ok(())
}
