//! Scheduled jobs. Every replica runs every job, so each must be safe to run concurrently.

use std::sync::Arc;
use std::time::Duration;

use futures_util::future::BoxFuture;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{JobScheduler, JobSchedulerError};

use crate::error::{AppError, AppResult};
use crate::state::AppState;
use crate::{accounts, delivery, devices, files, mail, reports, statistics};

/// Ends a run that is blocked on a dead connection, so that the next one can start.
const RUN_TIMEOUT: Duration = Duration::from_mins(5);

pub struct Job {
    pub name: &'static str,
    schedule: &'static str,
    handler: Box<dyn Fn(AppState) -> BoxFuture<'static, AppResult<()>> + Send + Sync>,
    run_lock: Mutex<()>,
}

impl Job {
    /// `schedule` is a cron expression in UTC whose first field is the second.
    pub fn new<F>(name: &'static str, schedule: &'static str, handler: fn(AppState) -> F) -> Self
    where
        F: Future<Output = AppResult<()>> + Send + 'static,
    {
        Self {
            name,
            schedule,
            handler: Box::new(move |state| Box::pin(handler(state))),
            run_lock: Mutex::new(()),
        }
    }

    pub async fn run(&self, state: AppState) -> AppResult<()> {
        tokio::time::timeout(RUN_TIMEOUT, (self.handler)(state))
            .await
            .map_err(AppError::unavailable)?
    }

    /// Skips the tick if the previous run has not finished.
    async fn handle_tick(self: Arc<Self>, state: AppState) {
        let Ok(_guard) = self.run_lock.try_lock() else {
            return;
        };
        if let Err(error) = self.run(state).await {
            metrics::counter!("vigie_job_failures_total", "job" => self.name).increment(1);
            tracing::error!(job = self.name, %error, "job failed");
        }
    }
}

pub fn list_jobs() -> impl Iterator<Item = Job> {
    [
        accounts::jobs(),
        delivery::jobs(),
        devices::jobs(),
        files::jobs(),
        mail::jobs(),
        reports::jobs(),
        statistics::jobs(),
    ]
    .into_iter()
    .flatten()
}

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for job in list_jobs() {
        let (job, state) = (Arc::new(job), state.clone());
        let cron_job = tokio_cron_scheduler::Job::new_async(job.schedule, move |_, _| {
            Box::pin(job.clone().handle_tick(state.clone()))
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}
