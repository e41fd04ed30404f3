use chrono::{DateTime, Utc};
use entity::accounts::{Role, account};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub identifier: String,
    #[schema(required)]
    pub email: Option<String>,
    pub role: Role,
    /// Null for an admin.
    #[schema(required)]
    pub municipality_id: Option<String>,
    pub is_disabled: bool,
    /// False until the invitation is accepted.
    pub has_password: bool,
}

impl From<account::Model> for Account {
    fn from(account: account::Model) -> Self {
        Self {
            id: account.id,
            identifier: account.identifier,
            email: account.email,
            role: account.role,
            municipality_id: account.municipality_id,
            is_disabled: account.is_disabled,
            has_password: account.password_hash.is_some(),
        }
    }
}

/// An account, as its managers see it.
#[derive(Serialize, ToSchema)]
pub struct ManagedAccount {
    #[serde(flatten)]
    account: Account,
    version: i32,
}

impl From<account::Model> for ManagedAccount {
    fn from(account: account::Model) -> Self {
        Self {
            version: account.version,
            account: account.into(),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    pub identifier: String,
    pub password: String,
    /// From an earlier `Session`. Ignored if invalid. `/sessions/cookie` reads a cookie instead.
    pub device_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub token: String,
    pub expires_at: DateTime<Utc>,
    /// Not a credential. It exempts the next sign-in from the failures of other clients.
    pub device_token: String,
    pub account: Account,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrentSession {
    pub expires_at: DateTime<Utc>,
    pub account: Account,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AccountFilter {
    pub municipality_id: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteRequest {
    pub identifier: String,
    pub email: Option<String>,
    pub role: Role,
    /// Defaults to the caller's municipality. Ignored when `role` is `admin`.
    pub municipality_id: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAccountRequest {
    pub version: i32,
    /// Absent, null or blank removes the address.
    pub email: Option<String>,
    pub role: Role,
    /// Absent or null keeps the municipality. Ignored when `role` is `admin`.
    pub municipality_id: Option<String>,
    pub is_disabled: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordLink {
    pub account: Account,
    /// Null when the link was mailed.
    #[schema(required)]
    pub url: Option<String>,
    pub expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    pub current_password: String,
    /// 12 to 128 characters.
    pub new_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    pub identifier: String,
}

#[derive(Deserialize, ToSchema)]
pub struct SetPasswordRequest {
    /// The fragment of a password link's URL.
    pub token: String,
    /// 12 to 128 characters.
    pub password: String,
}
