use std::collections::HashSet;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use chrono::{TimeDelta, Utc};
use entity::alerts::device;
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::error::{AppError, AppResult};
use crate::settings::Settings;

/// Includes the wait for a permit.
const QUERY_TIMEOUT: Duration = Duration::from_secs(15);
const CONTACT_PRECISION: TimeDelta = TimeDelta::days(1);

pub struct DeviceState {
    query_permits: Semaphore,
    /// Devices whose `last_contact_at` the next job run updates.
    contacted_ids: Mutex<HashSet<Uuid>>,
}

impl DeviceState {
    pub fn new(settings: &Settings) -> Self {
        Self {
            query_permits: Semaphore::new(settings.database_max_connections as usize / 2),
            contacted_ids: Mutex::default(),
        }
    }

    /// Runs `queries` within half of the connection pool, so that a mass reconnection of devices
    /// leaves connections for an agent's publication.
    pub async fn limit_queries<T, E: Into<AppError>>(
        &self,
        queries: impl Future<Output = Result<T, E>>,
    ) -> AppResult<T> {
        let limited_queries = async {
            let _permit = self
                .query_permits
                .acquire()
                .await
                .map_err(AppError::internal)?;
            queries.await.map_err(Into::into)
        };
        tokio::time::timeout(QUERY_TIMEOUT, limited_queries)
            .await
            .map_err(|_| AppError::unavailable("a device query exceeded QUERY_TIMEOUT"))?
    }

    /// Defers the write to a job, and skips it if the stored time is recent.
    pub fn record_contact(&self, device: &device::Model) {
        if Utc::now() - device.last_contact_at > CONTACT_PRECISION {
            self.lock_contacted_ids().insert(device.id);
        }
    }

    pub(super) fn take_contacted_ids(&self) -> HashSet<Uuid> {
        std::mem::take(&mut self.lock_contacted_ids())
    }

    fn lock_contacted_ids(&self) -> MutexGuard<'_, HashSet<Uuid>> {
        self.contacted_ids
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
