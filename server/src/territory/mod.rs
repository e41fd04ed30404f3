//! Municipalities and their boundaries.

mod geojson_file;
mod geometry;
mod import;
mod routes;
mod service;
mod types;

pub use geojson_file::MunicipalityFeature;
pub use import::{ImportMunicipalitiesArgs, import_municipalities, run_import_municipalities};
pub use routes::routes;
pub use service::{
    find_municipality, find_municipality_id, is_in_municipality, list_municipality_ids,
};
