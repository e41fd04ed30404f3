//! Staff accounts, sessions and passwords.

use utoipa_axum::router::OpenApiRouter;

use crate::jobs::Job;
use crate::state::AppState;
mod command;
mod password;
mod service;
mod session_cookie;
mod sessions;
mod staff;
mod validation;
pub use command::{CreateAccountArgs, run_create_account};
pub use service::{NewAccount, create_account};
pub use session_cookie::SESSION_COOKIE_NAME;
pub use sessions::create_session;
pub use staff::Staff;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn jobs() -> Vec<Job> {
    Vec::new()
}
