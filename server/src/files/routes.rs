use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::response::Response;
use entity::accounts::Role;
use entity::content::stored_file;
use sea_orm::{ActiveEnum, EntityTrait};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use super::service::store_file;
use super::{Directory, FileForm, UploadLimit, format_file_url};
use crate::accounts::Staff;
use crate::error::{AppError, AppResult};
use crate::http::extract::{Json, Multipart, Path};
use crate::state::AppState;

const FILE_LIMIT: UploadLimit = UploadLimit {
    field: "file",
    max_mebibytes: 50,
};
const CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoredFile {
    id: Uuid,
    url: String,
    content_type: String,
    size_bytes: i64,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_file).layer(FILE_LIMIT.to_body_limit()))
        .routes(routes!(get_file))
}

/// Upload a PDF, JPEG or PNG file of at most 50 MiB for an info item or an article
#[utoipa::path(
    post,
    path = "/staff/files",
    request_body(content = inline(FileForm), content_type = "multipart/form-data"),
    responses((status = CREATED, body = StoredFile))
)]
async fn upload_file(
    staff: Staff,
    State(state): State<AppState>,
    multipart: Multipart,
) -> AppResult<(StatusCode, Json<StoredFile>)> {
    staff.require_role(Role::Editor)?;
    let FileForm { file: upload } =
        FileForm::from_multipart(&state.files, multipart, FILE_LIMIT).await?;
    let row = store_file(&state, upload.file).await?;
    let file = StoredFile {
        id: row.id,
        url: format_file_url(row.id),
        content_type: row.content_type.to_value(),
        size_bytes: row.size_bytes,
    };
    Ok((StatusCode::CREATED, Json(file)))
}

/// Download a file
#[utoipa::path(
    get,
    path = "/files/{id}",
    responses((status = OK, content(("application/pdf"), ("image/jpeg"), ("image/png"))))
)]
async fn get_file(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    request: Request,
) -> AppResult<Response> {
    let row = stored_file::Entity::find_by_id(id).one(&state.db).await?;
    let file_type = row.ok_or_else(|| AppError::not_found("file"))?.content_type;
    state
        .files
        .serve_file(request, Directory::Files, id, file_type, CACHE_CONTROL)
        .await
}
