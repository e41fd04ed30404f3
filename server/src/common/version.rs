use crate::error::{AppError, AppResult, ErrorCode};

/// Returns the version to store, unless someone saved since the editor loaded `request_version`.
pub fn get_next_version(stored_version: i32, request_version: i32) -> AppResult<i32> {
    if request_version != stored_version {
        let detail = format!("the stored version is {stored_version}, not {request_version}");
        return Err(AppError::new(ErrorCode::VersionConflict, detail));
    }
    Ok(stored_version + 1)
}
