//! The Vigie server. Each area has its routes, its request and response types, and the service
//! functions that hold its rules.

// Infrastructure
pub mod cli;
pub mod common;
pub mod database;
pub mod error;
pub mod http;
pub mod import;
pub mod jobs;
pub mod server;
pub mod settings;
pub mod state;
pub mod telemetry;

// Areas
pub mod accounts;
pub mod audit_log;
pub mod cap;
pub mod content;
pub mod crisis;
pub mod delivery;
pub mod devices;
pub mod events;
pub mod files;
pub mod mail;
pub mod notifications;
pub mod public_page;
pub mod reports;
pub mod shelters;
pub mod snapshots;
pub mod statistics;
pub mod territory;
pub mod warning_import;
pub mod warnings;
