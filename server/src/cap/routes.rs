use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use entity::territory::boundary;
use sea_orm::EntityTrait;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::feed::{ATOM_MEDIA_TYPE, render_feed};
use super::message::{CAP_MEDIA_TYPE, CapDocument};
use super::store::{EventMessage, find_message, list_earlier_messages, list_feed_messages};
use crate::error::{AppError, AppResult};
use crate::http::cached_body::CachedBody;
use crate::http::extract::Path;
use crate::state::AppState;
use crate::territory::find_municipality;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_cap_feed))
        .routes(routes!(get_cap_message))
}

/// Lists the CAP messages of the last 7 days, and the latest one of each open event.
#[utoipa::path(
    get,
    path = "/municipalities/{id}/feed.atom",
    params(("id" = String, Path)),
    responses((status = 200, content_type = "application/atom+xml", body = String), (status = 304))
)]
async fn get_cap_feed(
    State(state): State<AppState>,
    Path(id): Path<String>,
    headers: HeaderMap,
) -> AppResult<Response> {
    let xml = state.devices.limit_queries(load_feed(&state, &id)).await?;
    Ok(CachedBody::from_bytes(ATOM_MEDIA_TYPE, xml)?.to_response(&headers))
}

/// Returns one CAP 1.2 message, in French and English.
#[utoipa::path(
    get,
    path = "/cap/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, content_type = "application/cap+xml", body = String), (status = 304))
)]
async fn get_cap_message(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
) -> AppResult<Response> {
    let document = state
        .devices
        .limit_queries(load_document(&state, id))
        .await?;
    Ok(CachedBody::from_bytes(CAP_MEDIA_TYPE, document.to_xml()?)?.to_response(&headers))
}

async fn load_feed(state: &AppState, municipality_id: &str) -> AppResult<Vec<u8>> {
    let municipality = find_municipality(&state.db, municipality_id).await?;
    let messages = list_feed_messages(&state.db, municipality_id).await?;
    Ok(render_feed(
        &municipality,
        &messages,
        &state.settings.public_url,
    )?)
}

async fn load_document(state: &AppState, id: Uuid) -> AppResult<CapDocument<'_>> {
    let db = &state.db;
    let EventMessage { message, event } = find_message(db, id).await?;
    let boundary = boundary::Entity::find_by_id(&event.municipality_id)
        .one(db)
        .await?
        .ok_or_else(|| AppError::not_found("boundary"))?;
    Ok(CapDocument {
        earlier_messages: list_earlier_messages(db, &message).await?,
        municipality: find_municipality(db, &event.municipality_id).await?,
        boundary: boundary.geometry,
        public_url: &state.settings.public_url,
        message,
        event,
    })
}
