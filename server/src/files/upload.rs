//! Receives an uploaded file on disk, so that memory does not grow with concurrent uploads.

use axum::extract::DefaultBodyLimit;
use axum::extract::multipart::{Field, MultipartError};
use axum::http::StatusCode;
use tokio::fs::File;
use tokio::io::AsyncWriteExt;
use utoipa::ToSchema;
use uuid::Uuid;

use super::storage::{Directory, FileStorage, StagedFile};
use crate::error::{AppError, AppResult, ErrorCode};
use crate::http::extract::Multipart;

const MEBIBYTE: usize = 1024 * 1024;
const WRITE_BUFFER_BYTES: usize = 64 * 1024;

/// The size limit of the file field of a multipart form.
#[derive(Clone, Copy)]
pub struct UploadLimit {
    pub field: &'static str,
    pub max_mebibytes: usize,
}

impl UploadLimit {
    /// Leaves room for the other fields, so that a file of exactly the limit is accepted.
    pub fn to_body_limit(self) -> DefaultBodyLimit {
        DefaultBodyLimit::max((self.max_mebibytes + 1) * MEBIBYTE)
    }

    /// Names this limit when the whole body is too large.
    pub fn convert_error(self, error: MultipartError) -> AppError {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => self.to_error(),
            _ => error.into(),
        }
    }

    fn to_error(self) -> AppError {
        let detail = format!("must be at most {} MiB", self.max_mebibytes);
        AppError::new(ErrorCode::PayloadTooLarge, detail).with_field(self.field)
    }
}

pub struct SpooledFile {
    pub file: StagedFile,
    pub size_bytes: usize,
}

impl SpooledFile {
    pub async fn from_field(
        storage: &FileStorage,
        mut field: Field<'_>,
        limit: UploadLimit,
    ) -> AppResult<Self> {
        let result = write_field(storage, &mut field, limit).await;
        if result.is_err() {
            // A client that is still sending would get a connection reset instead of the error.
            while let Ok(Some(_)) = field.chunk().await {}
        }
        result
    }
}

/// A multipart form with a single file.
#[derive(ToSchema)]
pub struct FileForm {
    #[schema(value_type = String, format = Binary)]
    pub file: SpooledFile,
}

impl FileForm {
    pub async fn from_multipart(
        storage: &FileStorage,
        Multipart(mut multipart): Multipart,
        limit: UploadLimit,
    ) -> AppResult<Self> {
        let convert_error = |error| limit.convert_error(error);
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            if field.name() == Some(limit.field) {
                let file = SpooledFile::from_field(storage, field, limit).await?;
                return Ok(Self { file });
            }
        }
        Err(AppError::validation(limit.field, "is required"))
    }
}

async fn write_field(
    storage: &FileStorage,
    field: &mut Field<'_>,
    limit: UploadLimit,
) -> AppResult<SpooledFile> {
    let file = storage.stage_file(Directory::Incoming, Uuid::new_v4());
    let mut writer = File::create_new(&file.path).await?;
    writer.set_max_buf_size(WRITE_BUFFER_BYTES);
    let mut size_bytes = 0;
    while let Some(chunk) = field
        .chunk()
        .await
        .map_err(|error| limit.convert_error(error))?
    {
        size_bytes += chunk.len();
        if size_bytes > limit.max_mebibytes * MEBIBYTE {
            return Err(limit.to_error());
        }
        writer.write_all(&chunk).await?;
    }
    writer.flush().await?;
    Ok(SpooledFile { file, size_bytes })
}
