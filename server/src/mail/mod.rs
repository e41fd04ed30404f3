//! Mail to staff. A request only inserts into the outbox, so an SMTP failure cannot fail it.

mod delivery;
mod digest;
mod messages;
mod outbox;

use crate::jobs::Job;

pub use delivery::validate_settings;
pub use messages::{enqueue_crisis_level_mail, enqueue_password_link_mail};

pub fn jobs() -> Vec<Job> {
    vec![
        Job::new("send_mails", "*/5 * * * * *", delivery::send_mails),
        Job::new(
            "enqueue_report_digests",
            "*/30 * * * * *",
            digest::enqueue_report_digests,
        ),
    ]
}
