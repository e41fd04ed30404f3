mod admin_site;
mod cors;
mod errors;
mod health;
mod listener;
mod migrations;
mod telemetry;
