//! Startup and shutdown of `vigie-server serve`.

use std::net::SocketAddr;

use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinHandle;

use crate::error::{AppError, AppResult};
use crate::http::listener::{accept_connections, bind_listener};
use crate::http::router::build_router;
use crate::settings::Settings;
use crate::state::AppState;
use crate::{delivery, files, jobs, mail, telemetry};

/// A replica that accepts connections until `state.shutdown` is cancelled.
pub struct Server {
    pub state: AppState,
    pub address: SocketAddr,
    listener_task: JoinHandle<()>,
}

impl Server {
    pub async fn start(settings: Settings) -> AppResult<Self> {
        mail::validate_settings(&settings)?;
        let state = AppState::connect(settings).await?;
        files::prepare_storage(&state).await?;
        delivery::start(&state).await?;

        let listener = bind_listener(state.settings.bind_address)?;
        let address = listener.local_addr()?;
        let router = build_router(&state);
        let listener_task = tokio::spawn(accept_connections(listener, router, state.clone()));
        Ok(Self {
            state,
            address,
            listener_task,
        })
    }
}

/// Runs a replica and its scheduled jobs until SIGTERM or SIGINT.
pub async fn serve(settings: Settings) -> AppResult<()> {
    if let Some(address) = settings.metrics_address {
        telemetry::start_metrics_listener(address)?;
    }
    let server = Server::start(settings).await?;
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut scheduler = jobs::start_scheduler(&server.state)
        .await
        .map_err(AppError::internal)?;
    tracing::info!(address = %server.address, "listening");

    tokio::select! {
        _ = terminate.recv() => {}
        _ = interrupt.recv() => {}
    }
    tracing::info!("shutting down");
    server.state.shutdown.cancel();
    scheduler.shutdown().await.map_err(AppError::internal)?;
    Ok(server.listener_task.await?)
}
