//! The public alert page of each municipality, for people who have no app.

mod cache;
mod labels;
mod reflex_sheet;
mod routes;
mod view;

pub use cache::PublicPage;
pub use reflex_sheet::load_linked_articles;
pub use routes::memory_routes;

pub fn format_page_url(public_url: &str, municipality_id: &str) -> String {
    format!("{public_url}/alerts/{municipality_id}")
}
