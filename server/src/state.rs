use std::ops::Deref;
use std::sync::Arc;

use sea_orm::DatabaseConnection;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::accounts::CredentialThrottle;
use crate::common::rate_limiter::RateLimiter;
use crate::content::ContentCache;
use crate::database;
use crate::delivery::AlertState;
use crate::devices::DeviceState;
use crate::error::AppResult;
use crate::files::FileStorage;
use crate::reports::build_address_limiter;
use crate::settings::Settings;

/// A reference-counted handle to what the handlers, jobs and commands of one process share.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub db: DatabaseConnection,
    pub settings: Settings,
    /// Identifies this process among the replicas.
    pub replica_id: Uuid,
    /// Cancelled on shutdown. Streams and background tasks must end when it is.
    pub shutdown: CancellationToken,
    pub credential_throttle: CredentialThrottle,
    pub alerts: AlertState,
    pub content_cache: ContentCache,
    pub files: FileStorage,
    pub report_address_limiter: RateLimiter,
    pub devices: DeviceState,
}

impl AppState {
    /// Fails if the database is unreachable or has pending migrations.
    pub async fn connect(settings: Settings) -> AppResult<Self> {
        let db = database::connect(&settings).await?;
        database::require_current_schema(&db).await?;
        Ok(Self(Arc::new(SharedState {
            db,
            credential_throttle: CredentialThrottle::default(),
            replica_id: Uuid::new_v4(),
            shutdown: CancellationToken::new(),
            alerts: AlertState::default(),
            content_cache: ContentCache::default(),
            files: FileStorage::new(settings.upload_directory.clone()),
            report_address_limiter: build_address_limiter(&settings),
            devices: DeviceState::new(&settings),
            settings,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
