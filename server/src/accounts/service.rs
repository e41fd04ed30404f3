use entity::accounts::{Role, account};
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, ConnectionTrait, SqlErr};
use uuid::Uuid;

use super::validation::{validate_email, validate_identifier, validate_municipality};
use crate::error::{AppError, AppResult, ErrorCode};

pub struct NewAccount {
    pub identifier: String,
    pub email: Option<String>,
    pub role: Role,
    pub municipality_id: Option<String>,
    pub password_hash: Option<String>,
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
