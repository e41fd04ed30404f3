//! Scheduled jobs. Every replica runs every job, so each must be safe to run concurrently.

use std::sync::Arc;
use std::time::Duration;

use chrono::Utc;
use futures_util::future::BoxFuture;
use metrics::Counter;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{JobScheduler, JobSchedulerError};

use crate::error::{AppError, AppResult};
use crate::state::AppState;
use crate::{accounts, delivery, devices, files, mail, reports, statistics};

/// Ends a run that is blocked on a dead connection, so that the next one can start.
const RUN_TIMEOUT: Duration = Duration::from_mins(5);

pub struct Job {
    name: &'static str,
    schedule: &'static str,
    handler: Box<dyn Fn(AppState) -> BoxFuture<'static, AppResult<()>> + Send + Sync>,
    run_lock: Mutex<()>,
    /// Registered at 0, because Prometheus sees no increase in the first sample of a series.
    failure_counter: Counter,
}

#[derive(clap::Args)]
pub struct RunJobArgs {
    /// Name of the job, such as delete_expired_reports
    pub name: String,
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
            // Prometheus reserves the label `job` for the scrape target.
            failure_counter: metrics::counter!("vigie_job_failures_total", "name" => name),
        }
    }

    async fn run(&self, state: AppState) -> AppResult<()> {
        tokio::time::timeout(RUN_TIMEOUT, (self.handler)(state))
            .await
            .map_err(AppError::unavailable)?
    }

    /// Skips the tick if the previous run has not finished.
    async fn handle_tick(self: Arc<Self>, state: AppState) {
        let Ok(_guard) = self.run_lock.try_lock() else {
            return;
        };
        match self.run(state).await {
            Ok(()) => {
                metrics::gauge!("vigie_job_last_success_timestamp_seconds", "name" => self.name)
                    .set(Utc::now().timestamp() as f64);
            }
            Err(error) => {
                self.failure_counter.increment(1);
                tracing::error!(job = self.name, %error, "job failed");
            }
        }
    }
}

fn list_jobs() -> impl Iterator<Item = Job> {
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

/// Runs the job called `name` once, outside its schedule.
pub async fn run_job(state: &AppState, name: &str) -> AppResult<()> {
    let Some(job) = list_jobs().find(|job| job.name == name) else {
        let names: Vec<_> = list_jobs().map(|job| job.name).collect();
        let detail = format!("must be one of {}", names.join(", "));
        return Err(AppError::validation("NAME", detail));
    };
    job.run(state.clone()).await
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
