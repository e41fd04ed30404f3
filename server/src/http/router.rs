use axum::Router;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use super::{admin_site, health, middleware, openapi};
use crate::error::{AppError, ErrorCode};
use crate::state::AppState;
use crate::{
    accounts, audit_log, cap, content, crisis, devices, events, files, notifications, public_page,
    reports, shelters, snapshots, statistics, territory, warning_import, warnings,
};

/// Streams and routes served from memory. The full middleware stack would halve their throughput.
fn collect_memory_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(health::memory_routes())
        .merge(notifications::memory_routes())
        .merge(public_page::memory_routes())
        .merge(snapshots::memory_routes())
}

fn collect_standard_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(accounts::routes())
        .merge(admin_site::routes())
        .merge(audit_log::routes())
        .merge(cap::routes())
        .merge(content::routes())
        .merge(crisis::routes())
        .merge(devices::routes())
        .merge(events::routes())
        .merge(files::routes())
        .merge(notifications::routes())
        .merge(reports::routes())
        .merge(shelters::routes())
        .merge(statistics::routes())
        .merge(territory::routes())
        .merge(warning_import::routes())
        .merge(warnings::routes())
}

pub fn build_router(state: &AppState) -> Router {
    let memory_router =
        Router::from(collect_memory_routes()).method_not_allowed_fallback(reject_method);
    let standard_router = Router::from(collect_standard_routes())
        .method_not_allowed_fallback(reject_method)
        .fallback(async || AppError::not_found("route"));

    let router = middleware::apply_short_stack(memory_router).merge(middleware::apply_full_stack(
        standard_router,
        &state.settings,
    ));
    middleware::apply_cors(router, &state.settings).with_state(state.clone())
}

pub fn build_openapi() -> OpenApi {
    let routes = collect_memory_routes().merge(collect_standard_routes());
    openapi::complete_document(routes.into_openapi())
}

async fn reject_method() -> AppError {
    AppError::new(
        ErrorCode::MethodNotAllowed,
        "this route does not support the request method",
    )
}
