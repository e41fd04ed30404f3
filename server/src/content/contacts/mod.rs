//! A municipality's phone numbers, social accounts and websites.

mod link;
mod phone;
mod routes;
mod service;
mod types;

pub use routes::routes;
pub use service::list_contacts;
pub use types::Contact;
