//! Device and report counts.

mod routes;
mod service;

use crate::jobs::Job;

pub use routes::routes;

pub fn jobs() -> Vec<Job> {
    vec![Job::new(
        "save_stream_counts",
        "3/5 * * * * *",
        service::save_stream_counts,
    )]
}
