//! Staff accounts, sessions and passwords.

mod audit;
mod command;
mod cookies;
mod device_tokens;
mod password_hashing;
mod password_routes;
mod passwords;
mod session_routes;
mod sessions;
mod staff;
mod team;
mod team_routes;
mod throttle;
mod types;
mod validation;

use utoipa_axum::router::OpenApiRouter;

use crate::error::AppResult;
use crate::jobs::Job;
use crate::state::AppState;

pub use command::{CreateAccountArgs, run_create_account};
pub use cookies::SESSION_COOKIE_NAME;
pub use passwords::enqueue_password_reset;
pub use sessions::create_session;
pub use staff::Staff;
pub use team::{NewAccount, create_account};
pub use throttle::CredentialThrottle;

pub fn routes() -> OpenApiRouter<AppState> {
    session_routes::routes()
        .merge(team_routes::routes())
        .merge(password_routes::routes())
}

pub fn jobs() -> Vec<Job> {
    vec![Job::new(
        "delete_expired_tokens",
        "0 7 * * * *",
        delete_expired_tokens,
    )]
}

async fn delete_expired_tokens(state: AppState) -> AppResult<()> {
    sessions::delete_expired_sessions(&state.db).await?;
    device_tokens::delete_expired_device_tokens(&state.db).await?;
    passwords::delete_expired_password_tokens(&state.db).await
}
