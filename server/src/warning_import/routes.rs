use axum::extract::State;
use entity::accounts::Role;
use sea_orm::TransactionTrait;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use super::bulletin::parse_bulletin;
use super::service::import_bulletin;
use super::sources::list_source_statuses;
use super::types::{BulletinSourceStatus, WarningImportQuery, WarningImportResult};
use crate::accounts::Staff;
use crate::delivery::commit_and_refresh;
use crate::error::AppResult;
use crate::files::{FileForm, UploadLimit};
use crate::http::extract::{Json, Multipart, Query};
use crate::import::MAX_IMPORT_BYTES;
use crate::state::AppState;
use crate::warnings::WarningListQuery;

const BULLETIN_LIMIT: UploadLimit = UploadLimit {
    field: "file",
    max_mebibytes: MAX_IMPORT_BYTES / (1024 * 1024),
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(import_warnings).layer(BULLETIN_LIMIT.to_body_limit()))
        .routes(routes!(list_warning_sources))
}

/// Imports a vigilance map or a Météo des forêts file of at most 32 MiB. Only an admin may, because
/// a bulletin changes every municipality of its départements.
#[utoipa::path(
    post,
    path = "/staff/warning-imports",
    params(WarningImportQuery),
    request_body(content = inline(FileForm), content_type = "multipart/form-data"),
    responses((status = 200, body = WarningImportResult))
)]
async fn import_warnings(
    staff: Staff,
    State(state): State<AppState>,
    Query(query): Query<WarningImportQuery>,
    multipart: Multipart,
) -> AppResult<Json<WarningImportResult>> {
    staff.require_role(Role::Admin)?;
    let FileForm { file: upload } =
        FileForm::from_multipart(&state.files, multipart, BULLETIN_LIMIT).await?;
    let bytes = tokio::fs::read(&upload.file.path).await?;
    let bulletin = tokio::task::spawn_blocking(move || parse_bulletin(&bytes)).await??;

    let transaction = state.db.begin().await?;
    let result = import_bulletin(&transaction, Some(&staff), bulletin).await?;
    if query.dry_run {
        transaction.rollback().await?;
    } else {
        commit_and_refresh(&state, transaction).await?;
    }
    Ok(Json(result))
}

/// Tells how recent the last bulletin of each source is.
#[utoipa::path(
    get,
    path = "/staff/warning-sources",
    params(WarningListQuery),
    responses((status = 200, body = Vec<BulletinSourceStatus>))
)]
async fn list_warning_sources(
    staff: Staff,
    State(state): State<AppState>,
    Query(query): Query<WarningListQuery>,
) -> AppResult<Json<Vec<BulletinSourceStatus>>> {
    let municipality_id = query.authorize_scope(&staff)?;
    Ok(Json(
        list_source_statuses(&state.db, municipality_id.as_deref()).await?,
    ))
}
