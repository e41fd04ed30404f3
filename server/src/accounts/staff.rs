use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::request::Parts;
use entity::accounts::{Role, account, session};
use sea_orm::ActiveEnum;

use super::cookies::{read_session_cookie, require_csrf_header};
use super::sessions::find_session;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::http::extract::read_bearer_token;
use crate::state::AppState;

/// The authenticated caller. Extraction checks no permission: handlers call [`Staff::authorize`].
pub struct Staff {
    pub account: account::Model,
}

impl Staff {
    /// Requires `minimum_role` or a higher one, in the municipality `municipality_id`.
    pub fn authorize(&self, minimum_role: Role, municipality_id: &str) -> AppResult<()> {
        if !self.can_access(municipality_id) {
            return Err(AppError::forbidden(
                "the account belongs to another municipality",
            ));
        }
        self.require_role(minimum_role)
    }

    /// Checks the role alone, for a resource that belongs to no municipality.
    pub fn require_role(&self, minimum_role: Role) -> AppResult<()> {
        if self.account.role < minimum_role {
            let role = minimum_role.to_value();
            return Err(AppError::forbidden(format!("the {role} role is required")));
        }
        Ok(())
    }

    pub fn can_access(&self, municipality_id: &str) -> bool {
        self.account.role == Role::Admin
            || self.account.municipality_id.as_deref() == Some(municipality_id)
    }
}

/// The caller and the session that authenticated the request.
pub struct StaffSession {
    pub staff: Staff,
    pub session: session::Model,
}

async fn authenticate_request(parts: &Parts, state: &AppState) -> AppResult<StaffSession> {
    let unauthorized = || {
        AppError::new(
            ErrorCode::Unauthorized,
            "the session token is missing, invalid or expired",
        )
    };
    let token = match read_bearer_token(&parts.headers) {
        Some(token) => token.to_owned(),
        None => {
            let token = read_session_cookie(&parts.headers).ok_or_else(unauthorized)?;
            if !parts.method.is_safe() {
                require_csrf_header(&parts.headers)?;
            }
            token
        }
    };
    let (session, account) = find_session(&state.db, &token)
        .await?
        .ok_or_else(unauthorized)?;
    Ok(StaffSession {
        staff: Staff { account },
        session,
    })
}

impl FromRequestParts<AppState> for StaffSession {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        authenticate_request(parts, state).await
    }
}

impl FromRequestParts<AppState> for Staff {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        Ok(authenticate_request(parts, state).await?.staff)
    }
}

impl OptionalFromRequestParts<AppState> for Staff {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Option<Self>> {
        match authenticate_request(parts, state).await {
            Ok(caller) => Ok(Some(caller.staff)),
            Err(error) if error.code == ErrorCode::Unauthorized => Ok(None),
            Err(error) => Err(error),
        }
    }
}
