//! The in-memory snapshot of each municipality.

mod cache;
mod loader;
mod revision;
mod routes;
mod types;

pub use cache::{SnapshotEntry, SnapshotSet};
pub use loader::load_snapshots;
pub use revision::{lock_municipalities, lock_municipality, record_change};
pub use routes::memory_routes;
pub use types::{Municipality, Snapshot};
