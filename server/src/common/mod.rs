//! Types and functions that several areas use.

pub mod collections;
pub mod coordinates;
pub mod csv_export;
pub mod localized_text;
pub mod pagination;
pub mod rate_limiter;
pub mod text;
pub mod timestamp;
pub mod token;
pub mod version;
pub mod vocabulary;
