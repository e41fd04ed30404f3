//! Reading of the files that operators import, as they really save them.

mod code;
mod input;
mod table;

use std::fmt::Display;

use crate::error::{AppError, ErrorCode};

pub use code::{normalize_code, parse_insee_code};
pub use input::{MAX_IMPORT_BYTES, parse_json, read_input, strip_byte_order_mark};
pub use table::read_table;

/// Why a file was refused. The message names the line, feature or field at fault.
#[derive(Debug, thiserror::Error)]
#[error("{0}")]
pub struct ImportError(pub String);

impl ImportError {
    pub fn at(location: impl Display, cause: impl Display) -> Self {
        Self(format!("{location}: {cause}"))
    }
}

impl From<ImportError> for AppError {
    fn from(error: ImportError) -> Self {
        Self::new(ErrorCode::InvalidFile, error.0)
    }
}
