//! Bulletins exchanged with other systems: imported forecasts, and published CAP messages.

pub mod cap_message;
pub mod department_forecast;
