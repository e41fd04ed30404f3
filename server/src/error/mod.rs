//! The error type of handlers, services, jobs and commands.

mod code;
mod conversions;

use std::fmt::{self, Display};
use std::time::Duration;

use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub use code::ErrorCode;

const UNAVAILABLE_RETRY_AFTER: Duration = Duration::from_secs(5);

pub type AppResult<T> = Result<T, AppError>;

#[derive(Debug, thiserror::Error)]
pub struct AppError {
    pub code: ErrorCode,
    /// Sent to the client for a 4xx status. For a 5xx status it is only logged.
    pub detail: String,
    /// Path of the request field at fault, such as `title.fr`.
    pub field: Option<String>,
    retry_after: Option<Duration>,
}

impl AppError {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        Self {
            code,
            detail: detail.into(),
            field: None,
            retry_after: (code == ErrorCode::ServiceUnavailable).then_some(UNAVAILABLE_RETRY_AFTER),
        }
    }

    pub fn validation(field: impl Into<String>, detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::ValidationFailed, detail).with_field(field)
    }

    pub fn not_found(resource: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} not found"))
    }

    pub fn forbidden(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::Forbidden, detail)
    }

    pub fn rate_limited(retry_after: Duration) -> Self {
        Self {
            retry_after: Some(retry_after),
            ..Self::new(ErrorCode::RateLimited, "rate limit exceeded")
        }
    }

    pub fn unavailable(cause: impl Display) -> Self {
        Self::new(ErrorCode::ServiceUnavailable, cause.to_string())
    }

    pub fn internal(cause: impl Display) -> Self {
        Self::new(ErrorCode::InternalError, cause.to_string())
    }

    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.field = Some(field.into());
        self
    }
}

impl Display for AppError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.field {
            Some(field) => write!(formatter, "{field}: {}", self.detail),
            None => formatter.write_str(&self.detail),
        }
    }
}

/// The body of every error response (RFC 9457).
#[derive(Serialize, ToSchema)]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    #[schema(value_type = String)]
    code: ErrorCode,
    detail: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    field: Option<String>,
}

impl Problem {
    pub const CONTENT_TYPE: &str = "application/problem+json";
}

impl IntoResponse for AppError {
    fn into_response(self) -> Response {
        let status = self.code.to_status();
        let detail = if status.is_server_error() {
            tracing::error!(cause = self.detail, "request failed");
            "the server could not complete the request; retry later".to_owned()
        } else {
            self.detail
        };
        let problem = Problem {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code: self.code,
            detail,
            field: self.field,
        };

        let content_type = [(header::CONTENT_TYPE, Problem::CONTENT_TYPE)];
        let mut response = (status, content_type, axum::Json(problem)).into_response();
        let headers = response.headers_mut();
        if let Some(delay) = self.retry_after {
            let seconds = delay.as_secs_f64().ceil().max(1.0) as u64;
            headers.insert(header::RETRY_AFTER, seconds.into());
        }
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}
