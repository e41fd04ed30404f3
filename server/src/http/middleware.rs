use std::time::{Duration, Instant};

use axum::Router;
use axum::body::Body;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderName, HeaderValue, Method, header};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::{DefaultPredicate, NotForContentType, Predicate};
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::cors::{AllowHeaders, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use tower_http::trace::TraceLayer;
use tracing::{Instrument, Span};
use uuid::Uuid;

use super::body_drain::enable_body_drain;
use super::extract::MAX_JSON_BYTES;
use crate::error::{AppError, AppResult};
use crate::settings::Settings;
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// Long enough for a 2 MiB photo at 20 kbit/s.
const UPLOAD_TIMEOUT: Duration = Duration::from_mins(15);
const CORS_MAX_AGE: Duration = Duration::from_hours(2);

/// A debug-level span and a latency histogram.
pub fn apply_short_stack(router: Router<AppState>) -> Router<AppState> {
    let histogram = metrics::histogram!("vigie_memory_request_duration_seconds");
    let trace = TraceLayer::new_for_http()
        .make_span_with(|request: &Request| {
            tracing::debug_span!("request", route = get_route_template(request))
        })
        .on_request(())
        .on_response(move |_: &Response, latency: Duration, _: &Span| histogram.record(latency))
        .on_eos(())
        .on_failure(());
    router.route_layer(trace)
}

pub fn apply_full_stack(router: Router<AppState>, settings: &Settings) -> Router<AppState> {
    let is_compressible =
        DefaultPredicate::new().and(NotForContentType::const_new("application/pdf"));
    // At the default level, compression takes two thirds of the CPU time of a CSV export.
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(is_compressible);
    let set_default_header =
        |name, value| SetResponseHeaderLayer::if_not_present(name, HeaderValue::from_static(value));
    router.layer(
        ServiceBuilder::new()
            .layer(from_fn(observe_request))
            .layer(set_default_header(
                header::X_CONTENT_TYPE_OPTIONS,
                "nosniff",
            ))
            .layer(set_default_header(header::CACHE_CONTROL, "no-store"))
            .layer(compression)
            .layer(CatchPanicLayer::custom(|_| {
                AppError::internal("the handler panicked").into_response()
            }))
            .layer(from_fn(enforce_timeout))
            .layer(DefaultBodyLimit::max(MAX_JSON_BYTES))
            .layer(RequestBodyTimeoutLayer::new(settings.client_timeout()))
            .map_request(|request: Request<_>| enable_body_drain(request.map(Body::new))),
    )
}

/// Credentials are never allowed, so an allowed origin cannot use the back office's cookie.
pub fn apply_cors(router: Router<AppState>, settings: &Settings) -> Router<AppState> {
    if settings.cors_allowed_origins.is_empty() {
        return router;
    }
    router.layer(
        CorsLayer::new()
            .allow_origin(settings.cors_allowed_origins.clone())
            .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
            .allow_headers(AllowHeaders::mirror_request())
            .expose_headers([
                header::DATE,
                header::ETAG,
                header::RETRY_AFTER,
                HeaderName::from_static("x-confirmed-at"),
            ])
            .max_age(CORS_MAX_AGE),
    )
}

/// Logs and metrics hold the template instead of the URL, which may contain a device id.
fn get_route_template(request: &Request) -> &str {
    request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str)
}

/// Assigns a request id, then logs and measures the request.
async fn observe_request(request: Request, next: Next) -> impl IntoResponse {
    let request_id = Uuid::new_v4().to_string();
    let route = get_route_template(&request).to_owned();
    let span = tracing::info_span!("request", request_id, method = %request.method(), route);

    let started_at = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;
    let duration = started_at.elapsed();

    let status = response.status().as_u16();
    let duration_ms = duration.as_micros() as f64 / 1000.0;
    span.in_scope(|| tracing::info!(status, duration_ms, "request completed"));
    let labels = [("route", route), ("status", status.to_string())];
    metrics::histogram!("vigie_request_duration_seconds", &labels).record(duration);
    ([("x-request-id", request_id)], response)
}

async fn enforce_timeout(request: Request, next: Next) -> AppResult<Response> {
    let is_upload = request
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value.as_bytes().starts_with(b"multipart/"));
    let timeout = if is_upload {
        UPLOAD_TIMEOUT
    } else {
        REQUEST_TIMEOUT
    };
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| AppError::unavailable(format!("request timed out after {timeout:?}")))
}
