use chrono::{DateTime, TimeDelta, Utc};
use entity::accounts::{account, session};
use sea_orm::ActiveValue::Set;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect,
    QueryTrait, TransactionTrait,
};
use uuid::Uuid;

use super::device_tokens::{store_device_token, validate_device_token};
use super::team::find_enabled_account;
use super::throttle::FailureBucket;
use super::types::SignInRequest;
use super::validation::normalize_identifier;
use crate::common::timestamp::get_current_time;
use crate::common::token::{generate_token, hash_token};
use crate::error::{AppError, AppResult, ErrorCode};
use crate::http::client_address::ClientAddress;
use crate::state::AppState;

pub const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);

pub struct SessionToken {
    pub token: String,
    pub expires_at: DateTime<Utc>,
}

pub struct SignInOutcome {
    pub session: SessionToken,
    pub device_token: String,
    pub account: account::Model,
}

/// An unknown identifier, a disabled account and a wrong password all fail in the same way.
pub async fn sign_in(
    state: &AppState,
    address: ClientAddress,
    request: SignInRequest,
) -> AppResult<SignInOutcome> {
    let invalid_credentials = || {
        AppError::new(
            ErrorCode::InvalidCredentials,
            "the identifier or the password is incorrect",
        )
    };
    let identifier = normalize_identifier(&request.identifier);
    let account = find_enabled_account(&identifier).one(&state.db).await?;
    let account_id = account.as_ref().map(|account| account.id);
    let device_token = validate_device_token(&state.db, account_id, request.device_token).await?;
    let bucket = match &device_token {
        Some(token) => FailureBucket::TokenHash(hash_token(token)),
        None => FailureBucket::AddressAndIdentifier(address, identifier.clone()),
    };
    let stored_hash = account.and_then(|account| account.password_hash);
    let is_correct = state
        .credential_throttle
        .verify_password(bucket, &request.password, stored_hash.as_deref())
        .await?;
    if !is_correct {
        return Err(invalid_credentials());
    }

    // The account may have been disabled, or its password replaced, during the verification.
    let transaction = state.db.begin().await?;
    let account = find_enabled_account(&identifier)
        .filter(account::Column::PasswordHash.eq(stored_hash))
        .lock_shared()
        .one(&transaction)
        .await?
        .ok_or_else(invalid_credentials)?;
    let session = create_session(&transaction, account.id).await?;
    let device_token = device_token.unwrap_or_else(generate_token);
    store_device_token(&transaction, account.id, &device_token).await?;
    transaction.commit().await?;
    Ok(SignInOutcome {
        session,
        device_token,
        account,
    })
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

/// Ends every session of the account except `retained_session`.
pub async fn revoke_sessions(
    db: &impl ConnectionTrait,
    account_id: Uuid,
    retained_session: Option<&session::Model>,
) -> AppResult<()> {
    session::Entity::delete_many()
        .filter(session::Column::AccountId.eq(account_id))
        .apply_if(retained_session, |query, session| {
            query.filter(session::Column::TokenHash.ne(session.token_hash.clone()))
        })
        .exec(db)
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(db: &impl ConnectionTrait) -> AppResult<()> {
    let is_expired = session::Column::ExpiresAt.lte(get_current_time());
    session::Entity::delete_many()
        .filter(is_expired)
        .exec(db)
        .await?;
    Ok(())
}
