use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::passwords;
use super::staff::StaffSession;
use super::types::{ChangePasswordRequest, PasswordResetRequest, SetPasswordRequest};
use crate::error::AppResult;
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(change_password))
        .routes(routes!(request_password_reset))
        .routes(routes!(set_password))
}

/// Changes the caller's password and ends their other sessions.
#[utoipa::path(
    put,
    path = "/staff/password",
    request_body = ChangePasswordRequest,
    responses((status = 204))
)]
async fn change_password(
    caller: StaffSession,
    State(state): State<AppState>,
    Json(request): Json<ChangePasswordRequest>,
) -> AppResult<StatusCode> {
    passwords::change_password(&state, caller, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mails a reset link. The response is the same for every identifier.
#[utoipa::path(
    post,
    path = "/password-resets",
    request_body = PasswordResetRequest,
    responses((status = 204))
)]
async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<PasswordResetRequest>,
) -> StatusCode {
    if state.credential_throttle.try_acquire_reset(address) {
        // In the background, so that the response time does not reveal that the account exists.
        tokio::spawn(async move {
            if let Err(error) = passwords::enqueue_password_reset(&state, &request.identifier).await
            {
                tracing::error!(%error, "cannot enqueue a password reset");
            }
        });
    }
    StatusCode::NO_CONTENT
}

/// Uses a password link, and ends the account's sessions.
#[utoipa::path(
    post,
    path = "/password-resets/confirm",
    request_body = SetPasswordRequest,
    responses((status = 204))
)]
async fn set_password(
    State(state): State<AppState>,
    Json(request): Json<SetPasswordRequest>,
) -> AppResult<StatusCode> {
    passwords::set_password(&state, request).await?;
    Ok(StatusCode::NO_CONTENT)
}
