//! Reports sent by residents.
