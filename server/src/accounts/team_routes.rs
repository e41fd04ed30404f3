use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::TransactionTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::staff::Staff;
use super::team;
use super::types::{
    AccountFilter, InviteRequest, ManagedAccount, PasswordLink, UpdateAccountRequest,
};
use crate::error::AppResult;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_accounts, invite_account))
        .routes(routes!(update_account))
        .routes(routes!(create_password_link))
}

#[utoipa::path(
    get,
    path = "/staff/accounts",
    params(AccountFilter),
    responses((status = 200, body = Vec<ManagedAccount>))
)]
async fn list_accounts(
    staff: Staff,
    State(state): State<AppState>,
    Query(filter): Query<AccountFilter>,
) -> AppResult<Json<Vec<ManagedAccount>>> {
    let accounts =
        team::list_accounts(&state.db, &staff, filter.municipality_id.as_deref()).await?;
    Ok(Json(
        accounts.into_iter().map(ManagedAccount::from).collect(),
    ))
}

/// Creates an account with no password, and the link that sets it.
#[utoipa::path(
    post,
    path = "/staff/accounts",
    request_body = InviteRequest,
    responses((status = 201, body = PasswordLink))
)]
async fn invite_account(
    staff: Staff,
    State(state): State<AppState>,
    Json(request): Json<InviteRequest>,
) -> AppResult<(StatusCode, Json<PasswordLink>)> {
    let transaction = state.db.begin().await?;
    let link = team::invite_account(&transaction, &state.settings, &staff, request).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(link)))
}

/// Disabling an account or changing its municipality ends its sessions.
#[utoipa::path(
    put,
    path = "/staff/accounts/{id}",
    params(("id" = Uuid, Path)),
    request_body = UpdateAccountRequest,
    responses((status = 200, body = ManagedAccount))
)]
async fn update_account(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateAccountRequest>,
) -> AppResult<Json<ManagedAccount>> {
    let transaction = state.db.begin().await?;
    let account = team::update_account(&transaction, &staff, id, request).await?;
    transaction.commit().await?;
    Ok(Json(account.into()))
}

/// Replaces the account's password links with a new one.
#[utoipa::path(
    post,
    path = "/staff/accounts/{id}/password-link",
    params(("id" = Uuid, Path)),
    responses((status = 201, body = PasswordLink))
)]
async fn create_password_link(
    staff: Staff,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> AppResult<(StatusCode, Json<PasswordLink>)> {
    let transaction = state.db.begin().await?;
    let link = team::create_password_link(&transaction, &state.settings, &staff, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(link)))
}
