//! Replacements for axum's extractors. They reject with `AppError`, name the field at fault, and
//! never yield a NUL character, which PostgreSQL refuses.

use std::error::Error;
use std::fmt::Display;

use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::error::{AppError, AppResult, ErrorCode};

pub const MAX_JSON_BYTES: usize = 1024 * 1024;

/// A JSON request or response body.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = AppError;

    async fn from_request(request: Request, _: &S) -> AppResult<Self> {
        let mut value = read_json_body(request).await?;
        remove_nul_characters(&mut value);
        serde_path_to_error::deserialize(value)
            .map(Self)
            .map_err(|error| to_validation_error(&error))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// Path parameters. A malformed one identifies no resource, so the rejection is a 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> AppResult<Self> {
        if parts.uri.path().contains("%00") {
            return Err(AppError::new(
                ErrorCode::NotFound,
                "the path contains a NUL character",
            ));
        }
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(rejection) if rejection.status().is_server_error() => {
                Err(AppError::internal(rejection))
            }
            Err(rejection) => Err(AppError::new(ErrorCode::NotFound, rejection.body_text())),
        }
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> AppResult<Self> {
        let query = parts.uri.query().unwrap_or_default();
        let mut parameters = url::form_urlencoded::parse(query.as_bytes());
        if let Some((name, _)) = parameters.find(|(_, value)| value.contains('\0')) {
            return Err(AppError::validation(
                name,
                "must not contain a NUL character",
            ));
        }
        match axum::extract::Query::try_from_uri(&parts.uri) {
            Ok(query) => Ok(Self(query.0)),
            Err(rejection) => Err(convert_query_rejection(&rejection)),
        }
    }
}

/// A multipart body. Its route sets its own `DefaultBodyLimit`, and normalizes its text fields.
pub struct Multipart(pub axum::extract::Multipart);

impl<S: Send + Sync> FromRequest<S> for Multipart {
    type Rejection = AppError;

    async fn from_request(request: Request, state: &S) -> AppResult<Self> {
        let detail = "Content-Type must be multipart/form-data with a boundary";
        axum::extract::Multipart::from_request(request, state)
            .await
            .map(Self)
            .map_err(|_| AppError::new(ErrorCode::UnsupportedMediaType, detail))
    }
}

pub fn read_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let authorization = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = authorization.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then(|| token.trim())
}

async fn read_json_body(request: Request) -> AppResult<Value> {
    match axum::Json::from_request(request, &()).await {
        Ok(axum::Json(value)) => Ok(value),
        Err(rejection) if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE => {
            Err(AppError::new(
                ErrorCode::PayloadTooLarge,
                format!("a JSON body must be at most {MAX_JSON_BYTES} bytes"),
            ))
        }
        Err(rejection) => Err(AppError::from_body_rejection(
            rejection.status(),
            rejection.body_text(),
        )),
    }
}

fn remove_nul_characters(value: &mut Value) {
    match value {
        Value::String(text) => text.retain(|character| character != '\0'),
        Value::Array(items) => items.iter_mut().for_each(remove_nul_characters),
        Value::Object(fields) => fields.values_mut().for_each(remove_nul_characters),
        Value::Null | Value::Bool(_) | Value::Number(_) => {}
    }
}

fn convert_query_rejection(rejection: &dyn Error) -> AppError {
    std::iter::successors(rejection.source(), |&error| error.source())
        .find_map(|error| error.downcast_ref())
        .map(to_validation_error::<serde::de::value::Error>)
        .unwrap_or_else(|| AppError::new(ErrorCode::InvalidRequest, rejection.to_string()))
}

fn to_validation_error<E: Display>(error: &serde_path_to_error::Error<E>) -> AppError {
    let detail = error.inner().to_string();
    let path = error.path();
    let is_root = path.iter().len() == 0;
    // serde reports a missing field at the path of its parent, and names it only in the message.
    let missing_field = detail
        .strip_prefix("missing field `")
        .and_then(|rest| rest.strip_suffix('`'));
    match missing_field {
        Some(name) if is_root => AppError::validation(name, "is required"),
        Some(name) => AppError::validation(format!("{path}.{name}"), "is required"),
        None if is_root => AppError::new(ErrorCode::InvalidRequest, detail),
        None => AppError::validation(path.to_string(), detail),
    }
}
