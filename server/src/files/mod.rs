//! Uploaded files: their storage, which report photos share, and the routes of public files.

mod cleanup;
mod images;
mod routes;
mod service;
mod storage;
mod upload;

use uuid::Uuid;

use crate::error::AppResult;
use crate::jobs::Job;
use crate::state::AppState;

pub use images::{decode_image, encode_image, run_image_task, scale_down};
pub use routes::routes;
pub use storage::{Directory, FileStorage, StagedFile};
pub use upload::{FileForm, SpooledFile, UploadLimit};

/// Runs once, before the server listens.
pub async fn prepare_storage(state: &AppState) -> AppResult<()> {
    state.files.create_directories().await
}

pub fn format_file_url(id: Uuid) -> String {
    format!("/files/{id}")
}

/// Accepts only the exact output of [`format_file_url`], which the app uses as a cache key.
pub fn parse_file_url(url: &str) -> Option<Uuid> {
    let id = url.rsplit('/').next()?.parse().ok()?;
    (format_file_url(id) == url).then_some(id)
}

pub fn jobs() -> Vec<Job> {
    vec![
        Job::new(
            "delete_unused_files",
            "20 40 2 * * *",
            cleanup::delete_unused_files,
        ),
        Job::new(
            "delete_orphan_files",
            "20 50 * * * *",
            cleanup::delete_orphan_files,
        ),
    ]
}
