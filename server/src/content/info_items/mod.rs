//! A municipality's risk document, images and notices.

mod routes;
mod service;
mod types;

pub use routes::routes;
pub use service::list_info_items;
pub use types::InfoItem;
