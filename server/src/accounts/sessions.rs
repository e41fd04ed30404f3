use chrono::{DateTime, TimeDelta, Utc};
use entity::accounts::{account, session};
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::common::timestamp::get_current_time;
use crate::common::token::{generate_token, hash_token};
use crate::error::AppResult;

const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);

pub struct SessionToken {
    pub token: String,
    pub expires_at: DateTime<Utc>,
}

pub async fn create_session(
    db: &impl ConnectionTrait,
    account_id: Uuid,
) -> AppResult<SessionToken> {
    let token = generate_token();
    let expires_at = get_current_time() + SESSION_LIFETIME;
    let session = session::ActiveModel {
        token_hash: Set(hash_token(&token)),
        account_id: Set(account_id),
        expires_at: Set(expires_at),
    };
    session.insert(db).await?;
    Ok(SessionToken { token, expires_at })
}

/// Returns the session of `token`, unless it has expired or its account is disabled.
pub async fn find_session(
    db: &impl ConnectionTrait,
    token: &str,
) -> AppResult<Option<(session::Model, account::Model)>> {
    let row = session::Entity::find_by_id(hash_token(token))
        .find_also_related(account::Entity)
        .filter(session::Column::ExpiresAt.gt(get_current_time()))
        .filter(account::Column::IsDisabled.eq(false))
        .one(db)
        .await?;
    Ok(row.and_then(|(session, account)| Some((session, account?))))
}
