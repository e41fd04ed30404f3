use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use entity::alerts::device;
use sea_orm::{ConnectionTrait, EntityTrait, FromQueryResult};
use serde::Deserialize;
use uuid::Uuid;

use crate::common::token::hash_token;
use crate::database::build_statement;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::http::extract::{Path, read_bearer_token};
use crate::state::AppState;

const MIN_SECRET_LENGTH: usize = 32;

const SELECT_DEVICE: &str = "
    SELECT device.*, (
        SELECT coalesce(sum(municipality.revision), 0)::bigint FROM municipality
        WHERE municipality.id = ANY (device.municipality_ids)
    ) AS snapshot_revision_sum
    FROM device WHERE device.id = $1";

/// The `{deviceId}` of the path and the bearer secret, not yet verified.
pub struct DeviceCredentials {
    pub id: Uuid,
    pub secret_hash: Vec<u8>,
}

/// A registered device whose secret matches the request's.
pub struct AuthenticatedDevice {
    pub id: Uuid,
    pub registration: device::Model,
    /// The sum of the revisions of its municipalities. A cache whose sum is lower is out of date.
    pub snapshot_revision_sum: i64,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DevicePath {
    device_id: Uuid,
}

impl DeviceCredentials {
    /// Runs one indexed query.
    pub async fn authenticate(&self, state: &AppState) -> AppResult<AuthenticatedDevice> {
        let statement = build_statement(SELECT_DEVICE, [self.id.into()]);
        let query = state.db.query_one_raw(statement);
        let row = state.devices.limit_queries(query).await?;
        let row = row.ok_or_else(build_unknown_device_error)?;

        let registration = device::Model::from_query_result(&row, "")?;
        self.verify_secret(&registration)?;
        state.devices.record_contact(&registration);
        Ok(AuthenticatedDevice {
            id: self.id,
            registration,
            snapshot_revision_sum: row.try_get("", "snapshot_revision_sum")?,
        })
    }

    pub fn verify_secret(&self, device: &device::Model) -> AppResult<()> {
        if device.secret_hash != self.secret_hash {
            return Err(build_wrong_secret_error());
        }
        Ok(())
    }
}

pub fn build_wrong_secret_error() -> AppError {
    let detail = "the bearer token is not the secret of this device";
    AppError::new(ErrorCode::Unauthorized, detail)
}

pub fn build_unknown_device_error() -> AppError {
    AppError::new(ErrorCode::UnknownDevice, "the device is not registered")
}

/// For a route that has no `{deviceId}` in its path.
pub async fn is_device_secret(
    db: &impl ConnectionTrait,
    device_id: Uuid,
    secret: &str,
) -> AppResult<bool> {
    let device = device::Entity::find_by_id(device_id).one(db).await?;
    Ok(device.is_some_and(|device| device.secret_hash == hash_token(secret)))
}

impl FromRequestParts<AppState> for DeviceCredentials {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let secret_hash = read_bearer_token(&parts.headers)
            .filter(|secret| secret.len() >= MIN_SECRET_LENGTH)
            .map(hash_token)
            .ok_or_else(|| {
                let detail = format!(
                    "the bearer token must be a device secret of at least {MIN_SECRET_LENGTH} characters"
                );
                AppError::new(ErrorCode::Unauthorized, detail)
            })?;
        let Path(path) = Path::<DevicePath>::from_request_parts(parts, state).await?;
        Ok(Self {
            id: path.device_id,
            secret_hash,
        })
    }
}

impl FromRequestParts<AppState> for AuthenticatedDevice {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let credentials = DeviceCredentials::from_request_parts(parts, state).await?;
        credentials.authenticate(state).await
    }
}
