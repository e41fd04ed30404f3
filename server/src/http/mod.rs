//! The HTTP layer that all areas share.

pub mod client_address;
pub mod extract;
mod health;
pub mod listener;
mod middleware;
mod openapi;
pub mod router;
