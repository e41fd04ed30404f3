use std::io;

use axum::extract::multipart::MultipartError;
use axum::http::StatusCode;
use sea_orm::{DbErr, RuntimeErr, sqlx};
use tokio::task::JoinError;

use super::{AppError, ErrorCode};

/// SQLSTATE prefixes that a retry can resolve.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 8] = [
    "08",    // connection exception
    "25006", // read-only standby
    "25P03", // idle_in_transaction_session_timeout
    "40",    // transaction rollback
    "53",    // insufficient resources
    "55P03", // lock_timeout
    "57",    // operator intervention
    "58",    // system error
];

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        _ => false,
    }
}

impl AppError {
    /// Converts the status and text of an axum rejection of the request body.
    pub(crate) fn from_body_rejection(status: StatusCode, detail: String) -> Self {
        let code = match status {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            StatusCode::UNSUPPORTED_MEDIA_TYPE => ErrorCode::UnsupportedMediaType,
            // An interrupted upload. The app retries a report after a 5xx, but not after a 4xx.
            StatusCode::INTERNAL_SERVER_ERROR => ErrorCode::ServiceUnavailable,
            _ => ErrorCode::InvalidRequest,
        };
        Self::new(code, detail)
    }
}

impl From<DbErr> for AppError {
    fn from(error: DbErr) -> Self {
        match &error {
            DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => Self::unavailable(error),
            DbErr::Exec(RuntimeErr::SqlxError(cause))
            | DbErr::Query(RuntimeErr::SqlxError(cause))
                if is_transient(cause) =>
            {
                Self::unavailable(error)
            }
            _ => Self::internal(error),
        }
    }
}

impl From<sqlx::Error> for AppError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            Self::unavailable(error)
        } else {
            Self::internal(error)
        }
    }
}

impl From<io::Error> for AppError {
    fn from(error: io::Error) -> Self {
        match error.kind() {
            io::ErrorKind::StorageFull | io::ErrorKind::QuotaExceeded => Self::unavailable(error),
            _ => Self::internal(error),
        }
    }
}

impl From<MultipartError> for AppError {
    fn from(error: MultipartError) -> Self {
        Self::from_body_rejection(error.status(), error.body_text())
    }
}

impl From<JoinError> for AppError {
    fn from(error: JoinError) -> Self {
        Self::internal(error)
    }
}

impl From<serde_json::Error> for AppError {
    fn from(error: serde_json::Error) -> Self {
        Self::internal(error)
    }
}
