//! Serves the built back office, a single-page application, at `/admin`.

use std::io::ErrorKind;

use axum::body::Body;
use axum::extract::{Request, State};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use serde::Serialize;
use tower_http::services::{ServeDir, ServeFile};
use url::Url;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::Json;
use crate::error::{AppError, AppResult};
use crate::settings::Settings;
use crate::state::AppState;

const BASE_PATH: &str = "/admin";
const MISSING_FILE_ERRORS: [ErrorKind; 4] = [
    ErrorKind::NotFound,
    ErrorKind::NotADirectory,
    ErrorKind::InvalidFilename,
    ErrorKind::InvalidInput,
];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AdminSettings {
    #[schema(required)]
    map_tile_url: Option<String>,
    #[schema(required)]
    map_tile_attribution: Option<String>,
    is_mail_enabled: bool,
    time_zone: &'static str,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_admin_settings))
        .route("/admin", get(serve_file))
        .route("/admin/", get(serve_file))
        .route("/admin/{*path}", get(serve_file))
}

/// Returns the public settings that the back office needs before sign-in.
#[utoipa::path(get, path = "/admin-settings", responses((status = 200, body = AdminSettings)))]
async fn get_admin_settings(State(state): State<AppState>) -> Json<AdminSettings> {
    let settings = &state.settings;
    Json(AdminSettings {
        map_tile_url: settings.map_tile_url.clone(),
        map_tile_attribution: settings.map_tile_attribution.clone(),
        is_mail_enabled: settings.smtp_url.is_some(),
        time_zone: settings.time_zone.name(),
    })
}

async fn serve_file(State(state): State<AppState>, mut request: Request) -> AppResult<Response> {
    let relative_path = request
        .uri()
        .path()
        .strip_prefix(BASE_PATH)
        .unwrap_or_default();
    *request.uri_mut() = relative_path.parse().unwrap_or_default();

    let directory = &state.settings.admin_directory;
    let mut files = ServeDir::new(directory).append_index_html_on_directories(false);
    // The name of an asset contains the hash of its content. Any other path may be a page.
    let (result, cache_control) = if request.uri().path().starts_with("/assets/") {
        (
            files.try_call(request).await,
            "public, max-age=31536000, immutable",
        )
    } else {
        let index = ServeFile::new(directory.join("index.html"));
        (files.fallback(index).try_call(request).await, "no-cache")
    };
    let response = match result {
        Ok(response) if response.status() != StatusCode::NOT_FOUND => response,
        Err(error) if !MISSING_FILE_ERRORS.contains(&error.kind()) => {
            return Err(error.into());
        }
        _ => return Err(AppError::not_found("file in ADMIN_DIRECTORY")),
    };

    let policy = build_content_security_policy(&state.settings);
    let headers = [
        (header::CACHE_CONTROL, cache_control),
        (header::CONTENT_SECURITY_POLICY, &policy),
        (header::REFERRER_POLICY, "strict-origin"),
    ];
    Ok((headers, response.map(Body::new)).into_response())
}

/// Inline styles are allowed because Radix and sonner insert `<style>` elements at run time.
fn build_content_security_policy(settings: &Settings) -> String {
    let mut policy = "default-src 'none'; base-uri 'none'; form-action 'self'; \
         frame-ancestors 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; \
         font-src 'self'; connect-src 'self'; img-src 'self' data:"
        .to_owned();
    if let Some(Ok(tile_url)) = settings.map_tile_url.as_deref().map(Url::parse) {
        policy.push(' ');
        policy.push_str(&format_tile_source(&tile_url));
    }
    policy
}

/// Replaces the host label that holds Leaflet's `{s}` placeholder with a wildcard.
fn format_tile_source(tile_url: &Url) -> String {
    let origin = tile_url.origin().ascii_serialization();
    match origin
        .split_once("{s}")
        .and_then(|(_, rest)| rest.split_once('.'))
    {
        Some((_, domain)) => format!("{}://*.{domain}", tile_url.scheme()),
        None => origin,
    }
}
