use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::time::Duration;

use axum::http::HeaderValue;
use chrono_tz::Tz;
use clap::{Parser, value_parser};
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

// Not `Debug`: `database_url` and `smtp_url` may hold passwords.
#[derive(Clone, Parser)]
#[command(next_help_heading = "Settings")]
pub struct Settings {
    /// PostgreSQL URL, such as postgres://user:password@localhost/vigie
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of the connection pool
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(u32).range(3..))]
    pub database_max_connections: u32,

    /// Address of the public listener; port 0 selects a free port
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Address of the Prometheus listener; disabled when unset
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,

    /// URL at which users reach this server; a trailing slash is removed
    #[arg(long, env, default_value = "http://localhost:8080", value_parser = parse_base_url)]
    pub public_url: String,

    /// Directory of uploaded files, shared by all replicas
    #[arg(long, env, default_value = "uploads")]
    pub upload_directory: PathBuf,

    /// Directory of the built back office, served at /admin
    #[arg(long, env, default_value = "admin/dist")]
    pub admin_directory: PathBuf,

    /// IANA time zone of the territory
    #[arg(long, env, default_value = "Europe/Paris")]
    pub time_zone: Tz,

    /// SMTP URL, such as smtps://user:password@mail.example; no mail is sent when unset
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: Option<String>,

    /// Sender of mails [default: vigie@ followed by the host of PUBLIC_URL]
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,

    /// Comma-separated origins that may call the API from a browser
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<HeaderValue>,

    /// Comma-separated addresses or CIDR networks whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// Tile URL template of the back office's maps; they have no tiles when unset
    #[arg(long, env, value_parser = parse_url_template)]
    pub map_tile_url: Option<String>,

    /// Attribution shown with the tiles
    #[arg(long, env)]
    pub map_tile_attribution: Option<String>,

    /// Number of open connections above which the server answers 503
    #[arg(long, env, default_value_t = 50_000, value_parser = value_parser!(u32).range(1..))]
    pub max_connections: u32,

    /// Seconds without progress after which a client is disconnected
    #[arg(long, env, default_value_t = 75, value_parser = value_parser!(u32).range(1..=3600))]
    pub client_timeout_seconds: u32,

    /// Reports accepted per hour from one client address, on each replica
    #[arg(long, env, default_value_t = 300, value_parser = value_parser!(u32).range(1..))]
    pub report_limit_per_address: u32,

    /// Months after which a report and its photo are deleted
    #[arg(long, env, default_value_t = 12, value_parser = value_parser!(u32).range(1..=1200))]
    pub report_retention_months: u32,

    /// Months without contact after which a device is deleted
    #[arg(long, env, default_value_t = 12, value_parser = value_parser!(u32).range(1..=1200))]
    pub device_retention_months: u32,
}

impl Settings {
    pub fn client_timeout(&self) -> Duration {
        Duration::from_secs(self.client_timeout_seconds.into())
    }
}

fn parse_http_url(value: &str) -> Result<Url, String> {
    Url::parse(value)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or_else(|| "expected a URL that starts with http:// or https://".to_owned())
}

fn parse_base_url(value: &str) -> Result<String, String> {
    Ok(parse_http_url(value)?
        .as_str()
        .trim_end_matches('/')
        .to_owned())
}

/// Returns `value` itself, because a parsed URL percent-encodes the `{z}` placeholders.
fn parse_url_template(value: &str) -> Result<String, String> {
    parse_http_url(value).map(|_| value.to_owned())
}

fn parse_origin(value: &str) -> Result<HeaderValue, String> {
    let origin = parse_http_url(value)?.origin().ascii_serialization();
    HeaderValue::try_from(origin).map_err(|error| error.to_string())
}

fn parse_network(value: &str) -> Result<IpNet, String> {
    let value = value.trim();
    value
        .parse::<IpNet>()
        .or_else(|_| value.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an IP address or a CIDR network".to_owned())
}
