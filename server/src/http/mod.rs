//! The HTTP layer that all areas share.

mod admin_site;
mod body_drain;
pub mod cached_body;
pub mod client_address;
pub mod extract;
mod health;
pub mod listener;
mod middleware;
mod openapi;
pub mod router;
