//! CAP 1.2 messages about events, and their Atom feed.

mod feed;
mod message;
mod routes;
mod store;
mod wording;
mod xml;

pub use routes::routes;
pub use store::record_cap_messages;
