//! JSON logs and Prometheus metrics. Neither may hold a secret, a device id or a client address.

use std::net::SocketAddr;
use std::time::Duration;

use axum::Router;
use axum::routing::get;
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};
use tracing_subscriber::EnvFilter;

use crate::error::{AppError, AppResult};
use crate::http::listener::bind_listener;

const DURATION_BUCKETS_SECONDS: [f64; 10] =
    [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1.0, 5.0, 30.0];
const UPKEEP_INTERVAL: Duration = Duration::from_secs(1);

/// Logs to standard error, at `default_level` unless `RUST_LOG` is set.
pub fn init_logging(default_level: &str) {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| format!("{default_level},tokio_cron_scheduler=warn").into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();
}

/// Installs the process-wide metrics recorder and serves `GET /metrics` on `address`.
pub fn start_metrics_listener(address: SocketAddr) -> AppResult<()> {
    let recorder = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS_SECONDS)
        .and_then(PrometheusBuilder::install_recorder)
        .map_err(AppError::internal)?;
    tokio::spawn(run_upkeep(recorder.clone()));

    let listener = bind_listener(address)?;
    tracing::info!(metrics_address = %listener.local_addr()?, "serving metrics");
    let router = Router::new().route("/metrics", get(async move || recorder.render()));
    tokio::spawn(axum::serve(listener, router).into_future());
    Ok(())
}

/// The recorder buffers every histogram sample until its upkeep runs.
async fn run_upkeep(recorder: PrometheusHandle) {
    loop {
        tokio::time::sleep(UPKEEP_INTERVAL).await;
        recorder.run_upkeep();
    }
}
