use axum::extract::State;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::IntoResponse;
use sea_orm::ModelTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::session_cookie::{format_removal_cookie, format_session_cookie, require_csrf_header};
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
    let (session, account) = sessions::sign_in(&state, address, request).await?;
    let body = Session {
        token: session.token,
        expires_at: session.expires_at,
        account: account.into(),
    };
    Ok((StatusCode::CREATED, Json(body)))
}

/// Stores the token in an HttpOnly cookie. Requires `X-Requested-With: vigie-admin`.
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
    Json(request): Json<SignInRequest>,
) -> AppResult<impl IntoResponse> {
    require_csrf_header(&headers)?;
    let (session, account) = sessions::sign_in(&state, address, request).await?;
    let is_https = state.settings.public_url.starts_with("https:")
        || headers
            .get(header::ORIGIN)
            .is_some_and(|origin| origin.as_bytes().starts_with(b"https:"));
    let cookie = [(
        header::SET_COOKIE,
        format_session_cookie(&session.token, is_https),
    )];
    let body = CurrentSession {
        expires_at: session.expires_at,
        account: account.into(),
    };
    Ok((StatusCode::CREATED, cookie, Json(body)))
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
