use axum::extract::State;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{AppendHeaders, IntoResponse};
use sea_orm::ModelTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::cookies::{
    format_device_cookie, format_removal_cookie, format_session_cookie, read_device_cookie,
    require_csrf_header,
};
use super::sessions;
use super::staff::StaffSession;
use super::types::{CurrentSession, Session, SignInRequest};
use crate::error::AppResult;
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in))
        .routes(routes!(sign_in_with_cookie))
        .routes(routes!(get_current_session, sign_out))
}

/// Returns a bearer token that is valid for 12 hours.
#[utoipa::path(
    post,
    path = "/sessions",
    request_body = SignInRequest,
    responses((status = 201, body = Session))
)]
async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> AppResult<(StatusCode, Json<Session>)> {
    let outcome = sessions::sign_in(&state, address, request).await?;
    let body = Session {
        token: outcome.session.token,
        expires_at: outcome.session.expires_at,
        device_token: outcome.device_token,
        account: outcome.account.into(),
    };
    Ok((StatusCode::CREATED, Json(body)))
}

/// Stores both tokens in HttpOnly cookies. Requires `X-Requested-With: vigie-admin`.
#[utoipa::path(
    post,
    path = "/sessions/cookie",
    request_body = SignInRequest,
    responses((status = 201, body = CurrentSession))
)]
async fn sign_in_with_cookie(
    State(state): State<AppState>,
    address: ClientAddress,
    headers: HeaderMap,
    Json(mut request): Json<SignInRequest>,
) -> AppResult<impl IntoResponse> {
    require_csrf_header(&headers)?;
    request.device_token = read_device_cookie(&headers);
    let outcome = sessions::sign_in(&state, address, request).await?;
    let is_https = state.settings.public_url.starts_with("https:")
        || headers
            .get(header::ORIGIN)
            .is_some_and(|origin| origin.as_bytes().starts_with(b"https:"));
    let session_cookie = format_session_cookie(&outcome.session.token, is_https);
    let device_cookie = format_device_cookie(&outcome.device_token, is_https);
    let cookies = AppendHeaders([
        (header::SET_COOKIE, session_cookie),
        (header::SET_COOKIE, device_cookie),
    ]);
    let body = CurrentSession {
        expires_at: outcome.session.expires_at,
        account: outcome.account.into(),
    };
    Ok((StatusCode::CREATED, cookies, Json(body)))
}

#[utoipa::path(get, path = "/sessions/current", responses((status = 200, body = CurrentSession)))]
async fn get_current_session(caller: StaffSession) -> Json<CurrentSession> {
    Json(CurrentSession {
        expires_at: caller.session.expires_at,
        account: caller.staff.account.into(),
    })
}

#[utoipa::path(delete, path = "/sessions/current", responses((status = 204)))]
async fn sign_out(
    caller: StaffSession,
    State(state): State<AppState>,
) -> AppResult<impl IntoResponse> {
    caller.session.delete(&state.db).await?;
    let cookie = [(header::SET_COOKIE, format_removal_cookie())];
    Ok((StatusCode::NO_CONTENT, cookie))
}
