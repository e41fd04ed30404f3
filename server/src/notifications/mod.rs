//! Which changes notify, in what words, and which devices receive them.

mod audience;
mod content;
mod preview;
mod routes;
mod rules;
mod service;
mod subject;
mod types;
mod wording;

pub use audience::Audience;
pub use content::NotificationContent;
pub use preview::{build_preview, build_previews, count_notified_devices};
pub use routes::{memory_routes, routes};
pub use rules::{EventTrigger, is_in_crisis};
pub use service::{
    SentNotification, apply_event_rules, apply_warning_rules, list_current_notifications,
};
pub use subject::{Subject, SubjectId};
pub use types::NotificationPreview;
pub use wording::{format_local_time, format_title, format_warning_headline, format_warning_level};
