//! Integration tests: the real server on loopback, with one PostgreSQL database per test.

mod accounts;
mod audit_log;
mod cap;
mod content;
mod crisis;
mod delivery;
mod devices;
mod events;
mod files;
mod http;
mod mail;
mod notifications;
mod openapi;
mod public_page;
mod reports;
mod shelters;
mod snapshots;
mod statistics;
mod support;
mod territory;
mod warning_import;
mod warnings;
