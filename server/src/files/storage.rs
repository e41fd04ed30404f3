//! The layout of `UPLOAD_DIRECTORY`. Each file is named by a new UUID and never rewritten.

use std::io;
use std::path::{Path, PathBuf};

use axum::body::Body;
use axum::extract::Request;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use entity::content::FileType;
use sea_orm::ActiveEnum;
use tokio::fs;
use tower_http::services::ServeFile;
use uuid::Uuid;

use crate::error::{AppError, AppResult};

#[derive(Clone, Copy)]
pub enum Directory {
    /// Uploads as received, while their request runs.
    Incoming,
    Files,
    Photos,
    Thumbnails,
}

impl Directory {
    pub const ALL: [Self; 4] = [Self::Incoming, Self::Files, Self::Photos, Self::Thumbnails];
}

#[derive(Clone)]
pub struct FileStorage {
    root: PathBuf,
}

impl FileStorage {
    pub fn new(root: PathBuf) -> Self {
        Self { root }
    }

    pub fn get_directory_path(&self, directory: Directory) -> PathBuf {
        self.root.join(match directory {
            Directory::Incoming => "incoming",
            Directory::Files => "files",
            Directory::Photos => "photos",
            Directory::Thumbnails => "thumbnails",
        })
    }

    fn get_file_path(&self, directory: Directory, id: Uuid) -> PathBuf {
        self.get_directory_path(directory).join(id.to_string())
    }

    pub async fn create_directories(&self) -> AppResult<()> {
        for directory in Directory::ALL {
            let path = self.get_directory_path(directory);
            fs::create_dir_all(&path).await.map_err(|error| {
                let path = path.display();
                AppError::validation("UPLOAD_DIRECTORY", format!("cannot create {path}: {error}"))
            })?;
        }
        Ok(sync_path(&self.root).await?)
    }

    /// Reserves the path of a new file, for the caller to write.
    pub fn stage_file(&self, directory: Directory, id: Uuid) -> StagedFile {
        StagedFile {
            path: self.get_file_path(directory, id),
            is_persistent: false,
        }
    }

    /// Never fails: `delete_orphan_files` removes what this leaves.
    pub async fn remove_files(&self, directory: Directory, ids: &[Uuid]) {
        for &id in ids {
            log_removal_failure(fs::remove_file(self.get_file_path(directory, id)).await);
        }
    }

    /// Streams a file, and answers conditional and range requests.
    pub async fn serve_file(
        &self,
        request: Request,
        directory: Directory,
        id: Uuid,
        file_type: FileType,
        cache_control: &'static str,
    ) -> AppResult<Response> {
        let mut service = ServeFile::new(self.get_file_path(directory, id));
        let response = service.try_call(request).await?;
        if response.status() == StatusCode::NOT_FOUND {
            tracing::error!(%id, "a stored file is missing from UPLOAD_DIRECTORY");
            return Err(AppError::not_found("file"));
        }
        let mut response = (
            [(header::CONTENT_TYPE, file_type.to_value())],
            response.map(Body::new),
        )
            .into_response();
        if !response.status().is_client_error() {
            response.headers_mut().insert(
                header::CACHE_CONTROL,
                HeaderValue::from_static(cache_control),
            );
        }
        Ok(response)
    }
}

/// A file that is removed on drop, so that a failed or cancelled request leaves nothing.
pub struct StagedFile {
    pub path: PathBuf,
    is_persistent: bool,
}

impl StagedFile {
    /// Flushes the file and its directory entry, so that both survive a power loss.
    pub async fn sync_to_disk(&self) -> io::Result<()> {
        for path in self.path.ancestors().take(2) {
            sync_path(path).await?;
        }
        Ok(())
    }

    /// Call this before committing the file's row: a commit can succeed and still report an error.
    pub fn persist(mut self) {
        self.is_persistent = true;
    }
}

impl Drop for StagedFile {
    fn drop(&mut self) {
        if !self.is_persistent {
            log_removal_failure(std::fs::remove_file(&self.path));
        }
    }
}

async fn sync_path(path: &Path) -> io::Result<()> {
    fs::File::open(path).await?.sync_all().await
}

fn log_removal_failure(result: io::Result<()>) {
    if let Err(error) = result
        && error.kind() != io::ErrorKind::NotFound
    {
        tracing::warn!(%error, "cannot remove a file from UPLOAD_DIRECTORY");
    }
}
