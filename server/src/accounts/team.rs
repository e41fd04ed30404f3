use entity::accounts::{Role, account};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::LockType;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter,
    QueryOrder, QuerySelect, QueryTrait, Select, SqlErr,
};
use uuid::Uuid;

use super::audit::{AccountChange, record_account_change};
use super::passwords::{
    issue_password_link, revoke_issued_password_tokens, revoke_password_tokens,
};
use super::sessions::revoke_sessions;
use super::staff::Staff;
use super::types::{InviteRequest, PasswordLink, UpdateAccountRequest};
use super::validation::{validate_email, validate_identifier, validate_municipality};
use crate::common::version::get_next_version;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::settings::Settings;

/// Bounds the team list and the recipients of a mail.
const MAX_ACCOUNTS_PER_MUNICIPALITY: u64 = 1000;

pub struct NewAccount {
    pub identifier: String,
    pub email: Option<String>,
    pub role: Role,
    pub municipality_id: Option<String>,
    pub password_hash: Option<String>,
}

pub fn find_enabled_account(identifier: &str) -> Select<account::Entity> {
    account::Entity::find()
        .filter(account::Column::Identifier.eq(identifier))
        .filter(account::Column::IsDisabled.eq(false))
}

/// Without `municipality_id`, lists every account that `staff` manages.
pub async fn list_accounts(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: Option<&str>,
) -> AppResult<Vec<account::Model>> {
    let municipality_id = municipality_id.or(staff.account.municipality_id.as_deref());
    if let Some(id) = municipality_id {
        staff.authorize(Role::Editor, id)?;
    }
    let select = account::Entity::find()
        .apply_if(municipality_id, |select, id| {
            select.filter(account::Column::MunicipalityId.eq(id))
        })
        .order_by_asc(account::Column::Identifier);
    Ok(select.all(db).await?)
}

pub async fn create_account(
    db: &impl ConnectionTrait,
    new_account: NewAccount,
) -> AppResult<account::Model> {
    let NewAccount {
        identifier,
        email,
        role,
        municipality_id,
        password_hash,
    } = new_account;
    let account = account::ActiveModel {
        id: Set(Uuid::new_v4()),
        identifier: Set(validate_identifier(&identifier)?),
        email: Set(validate_email(email.as_deref())?),
        role: Set(role),
        municipality_id: Set(validate_municipality(db, role, municipality_id).await?),
        password_hash: Set(password_hash),
        is_disabled: Set(false),
        version: Set(1),
    };
    account
        .insert(db)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => {
                AppError::new(ErrorCode::IdentifierTaken, "is already in use")
                    .with_field("identifier")
            }
            _ => error.into(),
        })
}

pub async fn invite_account(
    db: &impl ConnectionTrait,
    settings: &Settings,
    staff: &Staff,
    request: InviteRequest,
) -> AppResult<PasswordLink> {
    let municipality_id = request
        .municipality_id
        .or(staff.account.municipality_id.clone());
    authorize_management(staff, request.role, municipality_id.as_deref())?;
    let team =
        account::Entity::find().filter(account::Column::MunicipalityId.eq(municipality_id.clone()));
    if team.count(db).await? >= MAX_ACCOUNTS_PER_MUNICIPALITY {
        let detail = format!("a municipality has at most {MAX_ACCOUNTS_PER_MUNICIPALITY} accounts");
        return Err(AppError::validation("municipalityId", detail));
    }

    let new_account = NewAccount {
        identifier: request.identifier,
        email: request.email,
        role: request.role,
        municipality_id,
        password_hash: None,
    };
    let account = create_account(db, new_account).await?;
    record_account_change(db, staff, &account, AccountChange::Invited).await?;
    issue_password_link(db, settings, account, Some(staff)).await
}

pub async fn update_account(
    db: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
    request: UpdateAccountRequest,
) -> AppResult<account::Model> {
    let current = lock_managed_account(db, staff, id).await?;
    let municipality_id = request.municipality_id.or(current.municipality_id.clone());
    authorize_management(staff, request.role, municipality_id.as_deref())?;
    let version = get_next_version(current.version, request.version)?;
    let updated = account::Model {
        email: validate_email(request.email.as_deref())?,
        role: request.role,
        municipality_id: validate_municipality(db, request.role, municipality_id).await?,
        is_disabled: request.is_disabled,
        ..current.clone()
    };
    if updated == current {
        return Ok(current);
    }
    let ends_sessions = updated.is_disabled || updated.municipality_id != current.municipality_id;
    // This rule also keeps the last admin from removing their own access.
    if id == staff.account.id && (ends_sessions || updated.role != current.role) {
        return Err(AppError::forbidden(
            "an account cannot disable itself, or change its own role or municipality",
        ));
    }

    let updated = account::ActiveModel::from(account::Model { version, ..updated })
        .reset_all()
        .update(db)
        .await?;
    // A link that was created before a promotion must not open the promoted account.
    revoke_password_tokens(db, id).await?;
    if ends_sessions || updated.role < current.role {
        revoke_issued_password_tokens(db, id).await?;
    }
    if ends_sessions {
        revoke_sessions(db, id, None).await?;
    }
    record_account_change(db, staff, &updated, AccountChange::Updated).await?;
    Ok(updated)
}

pub async fn create_password_link(
    db: &impl ConnectionTrait,
    settings: &Settings,
    staff: &Staff,
    id: Uuid,
) -> AppResult<PasswordLink> {
    let account = lock_managed_account(db, staff, id).await?;
    if id == staff.account.id {
        return Err(AppError::forbidden(
            "changing one's own password requires the current password",
        ));
    }
    if account.is_disabled {
        return Err(AppError::forbidden("the account is disabled"));
    }
    revoke_password_tokens(db, id).await?;
    record_account_change(db, staff, &account, AccountChange::PasswordLinkCreated).await?;
    issue_password_link(db, settings, account, Some(staff)).await
}

/// Nobody manages or grants a role above their own, or an account of another municipality.
fn authorize_management(staff: &Staff, role: Role, municipality_id: Option<&str>) -> AppResult<()> {
    let minimum_role = role.max(Role::Editor);
    match municipality_id {
        Some(id) => staff.authorize(minimum_role, id),
        None => staff.require_role(minimum_role),
    }
}

async fn lock_managed_account(
    db: &impl ConnectionTrait,
    staff: &Staff,
    id: Uuid,
) -> AppResult<account::Model> {
    let account = lock_account(db, id).await?;
    authorize_management(staff, account.role, account.municipality_id.as_deref())?;
    Ok(account)
}

/// Every change to an account, its tokens or its sessions takes this lock first.
pub async fn lock_account(db: &impl ConnectionTrait, id: Uuid) -> AppResult<account::Model> {
    let select = account::Entity::find_by_id(id).lock(LockType::NoKeyUpdate);
    select
        .one(db)
        .await?
        .ok_or_else(|| AppError::not_found("account"))
}
