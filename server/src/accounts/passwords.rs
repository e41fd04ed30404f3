//! Password changes, and the single-use links that set a password.

use chrono::TimeDelta;
use entity::accounts::{account, password_token, session};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, LockType};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, ModelTrait, PaginatorTrait,
    QueryFilter, QuerySelect, Select, TransactionTrait,
};
use uuid::Uuid;

use super::audit::{AccountChange, record_account_change};
use super::device_tokens::revoke_device_tokens;
use super::password_hashing::hash_password;
use super::sessions::revoke_sessions;
use super::staff::{Staff, StaffSession};
use super::team::{find_enabled_account, lock_account};
use super::throttle::FailureBucket;
use super::types::{ChangePasswordRequest, PasswordLink, SetPasswordRequest};
use super::validation::{normalize_identifier, validate_password};
use crate::common::timestamp::get_current_time;
use crate::common::token::{generate_token, hash_token};
use crate::error::{AppError, AppResult, ErrorCode};
use crate::mail::enqueue_password_link_mail;
use crate::settings::Settings;
use crate::state::AppState;

const ISSUED_LINK_LIFETIME: TimeDelta = TimeDelta::days(3);
const RESET_LINK_LIFETIME: TimeDelta = TimeDelta::hours(1);
/// Limits the reset mails that a stranger can trigger for one account.
const MAX_RESET_LINK_COUNT: u64 = 3;

/// Creates a link, and mails it if possible. `issuer` is `None` for a self-service reset.
pub async fn issue_password_link(
    db: &impl ConnectionTrait,
    settings: &Settings,
    account: account::Model,
    issuer: Option<&Staff>,
) -> AppResult<PasswordLink> {
    let token = generate_token();
    let lifetime = issuer.map_or(RESET_LINK_LIFETIME, |_| ISSUED_LINK_LIFETIME);
    let expires_at = get_current_time() + lifetime;
    let row = password_token::ActiveModel {
        token_hash: Set(hash_token(&token)),
        account_id: Set(account.id),
        issuer_id: Set(issuer.map(|staff| staff.account.id)),
        expires_at: Set(expires_at),
    };
    row.insert(db).await?;

    // Browsers do not send the fragment, so the token stays out of access logs.
    let url = format!("{}/admin/set-password#{token}", settings.public_url);
    let is_mailed = enqueue_password_link_mail(db, settings, &account, &url, expires_at).await?;
    Ok(PasswordLink {
        account: account.into(),
        url: (!is_mailed).then_some(url),
        expires_at,
    })
}

/// Mails a reset link to the account called `identifier`, if it can receive one. Earlier links
/// stay valid, so that a stranger cannot cancel them.
pub async fn enqueue_password_reset(state: &AppState, identifier: &str) -> AppResult<()> {
    if state.settings.smtp_url.is_none() {
        return Ok(());
    }
    let transaction = state.db.begin().await?;
    let account = find_enabled_account(&normalize_identifier(identifier))
        .filter(account::Column::Email.is_not_null())
        .lock(LockType::NoKeyUpdate)
        .one(&transaction)
        .await?;
    if let Some(account) = account {
        let links = find_valid_tokens()
            .filter(password_token::Column::AccountId.eq(account.id))
            .filter(password_token::Column::IssuerId.is_null());
        if links.count(&transaction).await? < MAX_RESET_LINK_COUNT {
            issue_password_link(&transaction, &state.settings, account, None).await?;
        }
    }
    Ok(transaction.commit().await?)
}

pub async fn set_password(state: &AppState, request: SetPasswordRequest) -> AppResult<()> {
    let invalid_token = || {
        AppError::new(ErrorCode::InvalidToken, "is unknown, used or expired").with_field("token")
    };
    validate_password("password", &request.password)?;
    let token = find_valid_tokens()
        .filter(password_token::Column::TokenHash.eq(hash_token(&request.token)))
        .one(&state.db)
        .await?
        .ok_or_else(invalid_token)?;
    let password_hash = hash_password(&request.password).await?;

    let transaction = state.db.begin().await?;
    let account = lock_account(&transaction, token.account_id).await?;
    if token.delete(&transaction).await?.rows_affected == 0 {
        return Err(invalid_token());
    }
    replace_password(&transaction, account, password_hash, None).await?;
    Ok(transaction.commit().await?)
}

pub async fn change_password(
    state: &AppState,
    caller: StaffSession,
    request: ChangePasswordRequest,
) -> AppResult<()> {
    let incorrect_password = || AppError::validation("currentPassword", "is incorrect");
    validate_password("newPassword", &request.new_password)?;
    let account::Model {
        id,
        password_hash: current_hash,
        ..
    } = caller.staff.account;
    let is_correct = state
        .credential_throttle
        .verify_password(
            FailureBucket::TokenHash(caller.session.token_hash.clone()),
            &request.current_password,
            current_hash.as_deref(),
        )
        .await?;
    if !is_correct {
        return Err(incorrect_password());
    }
    let new_hash = hash_password(&request.new_password).await?;

    let transaction = state.db.begin().await?;
    let account = lock_account(&transaction, id).await?;
    if account.password_hash != current_hash {
        return Err(incorrect_password());
    }
    replace_password(&transaction, account, new_hash, Some(&caller.session)).await?;
    Ok(transaction.commit().await?)
}

/// Revokes the links that set the password of `account_id`.
pub async fn revoke_password_tokens(db: &impl ConnectionTrait, account_id: Uuid) -> AppResult<()> {
    delete_tokens(db, password_token::Column::AccountId.eq(account_id)).await
}

/// Revokes the links that `issuer_id` created for others, and may have kept.
pub async fn revoke_issued_password_tokens(
    db: &impl ConnectionTrait,
    issuer_id: Uuid,
) -> AppResult<()> {
    delete_tokens(db, password_token::Column::IssuerId.eq(issuer_id)).await
}

pub async fn delete_expired_password_tokens(db: &impl ConnectionTrait) -> AppResult<()> {
    delete_tokens(
        db,
        password_token::Column::ExpiresAt.lte(get_current_time()),
    )
    .await
}

async fn delete_tokens(db: &impl ConnectionTrait, condition: Expr) -> AppResult<()> {
    password_token::Entity::delete_many()
        .filter(condition)
        .exec(db)
        .await?;
    Ok(())
}

fn find_valid_tokens() -> Select<password_token::Entity> {
    password_token::Entity::find().filter(password_token::Column::ExpiresAt.gt(get_current_time()))
}

/// Stores `password_hash`, and revokes the account's links, device tokens and other sessions.
async fn replace_password(
    db: &impl ConnectionTrait,
    account: account::Model,
    password_hash: String,
    retained_session: Option<&session::Model>,
) -> AppResult<()> {
    revoke_password_tokens(db, account.id).await?;
    // Whoever knew the old password could have collected tokens, each with its own attempts.
    revoke_device_tokens(db, account.id).await?;
    revoke_sessions(db, account.id, retained_session).await?;
    let mut changes = account::ActiveModel::from(account);
    changes.password_hash = Set(Some(password_hash));
    let owner = Staff {
        account: changes.update(db).await?,
    };
    record_account_change(db, &owner, &owner.account, AccountChange::PasswordChanged).await
}
