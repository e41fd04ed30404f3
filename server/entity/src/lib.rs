//! SeaORM entities, grouped by area. They are never request or response bodies.

pub mod accounts;
pub mod alerts;
pub mod bulletins;
pub mod content;
pub mod reports;
pub mod territory;
