use std::ops::RangeInclusive;

use entity::accounts::Role;
use entity::territory::municipality;
use sea_orm::{ConnectionTrait, EntityTrait, PaginatorTrait};

use crate::common::text::{TextRule, validate_optional_text};
use crate::error::{AppError, AppResult};

const IDENTIFIER_LENGTH: RangeInclusive<usize> = 3..=64;
const PASSWORD_LENGTH: RangeInclusive<usize> = 12..=128;
const EMAIL: TextRule = TextRule {
    max_length: 254,
    is_multiline: false,
};

/// Phone keyboards capitalize the first letter and append a space.
pub fn normalize_identifier(identifier: &str) -> String {
    identifier.trim().to_ascii_lowercase()
}

/// Only ASCII is allowed, so that no identifier can imitate another in the audit log.
pub fn validate_identifier(identifier: &str) -> AppResult<String> {
    let identifier = normalize_identifier(identifier);
    validate_length("identifier", &identifier, IDENTIFIER_LENGTH)?;
    let is_allowed = |byte: u8| byte.is_ascii_alphanumeric() || b"._-@+".contains(&byte);
    if !identifier.bytes().all(is_allowed) {
        return Err(AppError::validation(
            "identifier",
            "must contain only a-z, 0-9 and . _ - @ +",
        ));
    }
    Ok(identifier)
}

pub fn validate_password(field: &str, password: &str) -> AppResult<()> {
    validate_length(field, password, PASSWORD_LENGTH)
}

pub fn validate_email(email: Option<&str>) -> AppResult<Option<String>> {
    match validate_optional_text("email", email, EMAIL)? {
        Some(email) if email.parse::<lettre::Address>().is_err() => {
            Err(AppError::validation("email", "must be an email address"))
        }
        email => Ok(email),
    }
}

/// Returns the municipality to store for `role`: none for an admin, an existing one otherwise.
pub async fn validate_municipality(
    db: &impl ConnectionTrait,
    role: Role,
    municipality_id: Option<String>,
) -> AppResult<Option<String>> {
    if role == Role::Admin {
        return Ok(None);
    }
    let Some(id) = municipality_id else {
        return Err(AppError::validation(
            "municipalityId",
            "is required for an agent or an editor",
        ));
    };
    if municipality::Entity::find_by_id(&id).count(db).await? == 0 {
        return Err(AppError::validation(
            "municipalityId",
            format!("municipality {id} does not exist"),
        ));
    }
    Ok(Some(id))
}

fn validate_length(field: &str, text: &str, range: RangeInclusive<usize>) -> AppResult<()> {
    if range.contains(&text.chars().count()) {
        return Ok(());
    }
    let detail = format!("must be {} to {} characters", range.start(), range.end());
    Err(AppError::validation(field, detail))
}
