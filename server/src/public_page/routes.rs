use axum::extract::{Request, State};
use axum::http::{HeaderMap, HeaderName, header};
use axum::response::{IntoResponse, Response};
use entity::territory::Lang;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::cache::PageVariant;
use super::view::render_page;
use crate::error::AppResult;
use crate::http::extract::{Path, Query};
use crate::state::AppState;

static PAGE_HEADERS: [(HeaderName, &str); 4] = [
    // A page left open must not go on saying that there is no alert.
    (header::REFRESH, "120"),
    (
        header::CONTENT_SECURITY_POLICY,
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    ),
    (header::VARY, "accept-encoding, accept-language"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
];

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageQuery {
    /// Overrides `Accept-Language`.
    lang: Option<Lang>,
}

pub fn memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_public_page))
}

/// Shows the alerts of a municipality as a page with no script.
#[utoipa::path(
    get,
    path = "/alerts/{municipalityId}",
    params(("municipalityId" = String, Path), PageQuery),
    responses((status = 200, content_type = "text/html", body = String), (status = 304))
)]
async fn get_public_page(
    State(state): State<AppState>,
    Path(municipality_id): Path<String>,
    Query(query): Query<PageQuery>,
    request: Request,
) -> AppResult<Response> {
    let snapshots = state.alerts.get_snapshots()?;
    let entry = snapshots.get_entry(&municipality_id)?;
    let variant = PageVariant {
        lang: query
            .lang
            .unwrap_or_else(|| select_language(request.headers())),
        is_confirmed: state.alerts.is_confirmed(),
    };
    let body = entry
        .public_page
        .get_or_render(variant, || render_page(entry, variant, &state.settings))?;
    Ok((
        PAGE_HEADERS.clone(),
        snapshots.build_response(&body, request.headers()),
    )
        .into_response())
}

/// French unless the browser prefers another language. Link-preview robots send no preference.
fn select_language(headers: &HeaderMap) -> Lang {
    let preferences = headers
        .get(header::ACCEPT_LANGUAGE)
        .and_then(|value| value.to_str().ok());
    match preferences.map(str::to_ascii_lowercase) {
        Some(list) if !list.starts_with("fr") && !list.starts_with('*') => Lang::En,
        _ => Lang::Fr,
    }
}
