//! The accept loop. It replaces `axum::serve`, which has no header timeout or connection limit.

use std::io;
use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::extract::{ConnectInfo, Request};
use axum::serve::Listener;
use hyper::body::Incoming;
use hyper::server::conn::http1;
use hyper::service::service_fn;
use hyper_util::rt::{TokioIo, TokioTimer};
use hyper_util::server::graceful::GracefulShutdown;
use rustix::process::{Resource, Rlimit, getrlimit, setrlimit};
use tokio::net::{TcpListener, TcpSocket, TcpStream};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tower::Service;

use crate::error::{AppError, AppResult};
use crate::state::AppState;

/// Absorbs the reconnection of every device after a restart. The kernel caps it at `somaxconn`.
const BACKLOG: u32 = 65_535;
/// With hyper's default of about 400 kB, buffers dominate the memory of concurrent uploads.
const MAX_BUFFER_BYTES: usize = 64 * 1024;
/// Connections above `MAX_CONNECTIONS` that may wait for their 503. Further ones are closed.
const MAX_OVERFLOW_CONNECTIONS: u32 = 256;
const OVERFLOW_TIMEOUT: Duration = Duration::from_secs(5);
/// File descriptors kept for overflow connections, PostgreSQL and uploaded files.
const RESERVED_FILE_COUNT: u64 = 512;
/// How long requests in progress may take to finish on shutdown.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(3);

pub fn bind_listener(address: SocketAddr) -> AppResult<TcpListener> {
    let bind = || -> io::Result<TcpListener> {
        let socket = match address {
            SocketAddr::V4(_) => TcpSocket::new_v4()?,
            SocketAddr::V6(_) => TcpSocket::new_v6()?,
        };
        socket.set_reuseaddr(true)?;
        // Accepted sockets inherit the option.
        socket.set_nodelay(true)?;
        socket.bind(address)?;
        socket.listen(BACKLOG)
    };
    bind().map_err(|error| AppError::internal(format!("cannot listen on {address}: {error}")))
}

/// Serves `router` until `state.shutdown` is cancelled, then drains the open connections.
pub async fn accept_connections(mut listener: TcpListener, router: Router, state: AppState) {
    let timeout = state.settings.client_timeout();
    #[cfg(target_os = "linux")]
    set_write_timeout(&listener, timeout);
    let max_connections = reserve_file_descriptors(state.settings.max_connections);
    let regular = ConnectionHandler::new(router, max_connections, timeout);
    let overflow = ConnectionHandler::for_overflow();
    let graceful = GracefulShutdown::new();
    let rejection_counter = metrics::counter!("vigie_connections_rejected_total");

    while let Some((stream, peer)) = state
        .shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        if let Some(permit) = regular.try_acquire_permit() {
            regular.spawn_connection(stream, peer, permit, &graceful);
            continue;
        }
        rejection_counter.increment(1);
        if let Some(permit) = overflow.try_acquire_permit() {
            overflow.spawn_connection(stream, peer, permit, &graceful);
        }
    }

    drop(listener);
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, graceful.shutdown())
        .await
        .is_err()
    {
        tracing::warn!("shutdown timeout reached with connections still open");
    }
}

/// Makes the kernel close an accepted connection whose client has stopped reading.
#[cfg(target_os = "linux")]
fn set_write_timeout(listener: &TcpListener, timeout: Duration) {
    let milliseconds = u32::try_from(timeout.as_millis()).unwrap_or(u32::MAX);
    if let Err(error) = rustix::net::sockopt::set_tcp_user_timeout(listener, milliseconds) {
        tracing::warn!(%error, "cannot set TCP_USER_TIMEOUT");
    }
}

/// Raises the soft limit on open files to the hard limit, and returns how many connections fit.
/// Accepting more would leave no descriptor for a database connection.
fn reserve_file_descriptors(max_connections: u32) -> u32 {
    let maximum = getrlimit(Resource::Nofile).maximum;
    let raised_limit = Rlimit {
        current: maximum,
        maximum,
    };
    if let Err(error) = setrlimit(Resource::Nofile, raised_limit) {
        tracing::warn!(%error, "cannot raise the limit on open files");
    }

    let file_limit = getrlimit(Resource::Nofile).current.unwrap_or(u64::MAX);
    match u32::try_from(file_limit - RESERVED_FILE_COUNT.min(file_limit / 2)) {
        Ok(capacity) if capacity < max_connections => {
            tracing::warn!(capacity, "the limit on open files lowers MAX_CONNECTIONS");
            capacity
        }
        _ => max_connections,
    }
}

/// Serves one router on a bounded number of connections.
struct ConnectionHandler {
    router: Router,
    builder: http1::Builder,
    permits: Arc<Semaphore>,
}

impl ConnectionHandler {
    fn new(router: Router, max_connections: u32, timeout: Duration) -> Self {
        let mut builder = http1::Builder::new();
        builder
            .timer(TokioTimer::new())
            .header_read_timeout(timeout)
            .max_buf_size(MAX_BUFFER_BYTES);
        let permits = Arc::new(Semaphore::new(max_connections as usize));
        Self {
            router,
            builder,
            permits,
        }
    }

    /// Answers one request with 503, then closes the connection.
    fn for_overflow() -> Self {
        let router =
            Router::new().fallback(async || AppError::unavailable("MAX_CONNECTIONS reached"));
        let mut handler = Self::new(router, MAX_OVERFLOW_CONNECTIONS, OVERFLOW_TIMEOUT);
        handler.builder.keep_alive(false);
        handler
    }

    fn try_acquire_permit(&self) -> Option<OwnedSemaphorePermit> {
        self.permits.clone().try_acquire_owned().ok()
    }

    fn spawn_connection(
        &self,
        stream: TcpStream,
        peer: SocketAddr,
        permit: OwnedSemaphorePermit,
        graceful: &GracefulShutdown,
    ) {
        let router = self.router.clone();
        let service = service_fn(move |mut request: Request<Incoming>| {
            request.extensions_mut().insert(ConnectInfo(peer));
            router.clone().call(request)
        });
        let connection =
            graceful.watch(self.builder.serve_connection(TokioIo::new(stream), service));

        let open_connections = metrics::gauge!("vigie_connections_open");
        open_connections.increment(1);
        tokio::spawn(async move {
            if let Err(error) = connection.await {
                tracing::debug!(%error, "connection failed");
            }
            open_connections.decrement(1);
            drop(permit);
        });
    }
}
