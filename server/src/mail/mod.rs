//! Mail to staff. A request only inserts into the outbox, so an SMTP failure cannot fail it.

mod messages;
mod outbox;

use crate::jobs::Job;

pub use messages::enqueue_crisis_level_mail;

pub fn jobs() -> Vec<Job> {
    Vec::new()
}
