mod cleanup;
pub mod fixtures;
mod upload;
