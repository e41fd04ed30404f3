use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

use crate::error::{AppError, AppResult};

/// Each Argon2 run takes 19 MiB and a whole core, which a burst of sign-ins must not exhaust.
static ARGON2_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_password(password: &str) -> AppResult<String> {
    let password = password.to_owned();
    let hash = run_argon2(move |argon2| argon2.hash_password(password.as_bytes())).await?;
    Ok(hash.map_err(AppError::internal)?.to_string())
}

/// Takes as long without a `stored_hash` as with one, so that timing reveals no identifier.
pub async fn verify_password(password: &str, stored_hash: Option<&str>) -> AppResult<bool> {
    let Some(stored_hash) = stored_hash else {
        return hash_password(password).await.map(|_| false);
    };
    let hash = PasswordHash::new(stored_hash).map_err(AppError::internal)?;
    let password = password.to_owned();
    run_argon2(move |argon2| argon2.verify_password(password.as_bytes(), &hash).is_ok()).await
}

async fn run_argon2<T: Send + 'static>(
    operation: impl FnOnce(Argon2) -> T + Send + 'static,
) -> AppResult<T> {
    let permit = ARGON2_PERMITS.acquire().await.map_err(AppError::internal)?;
    let task = tokio::task::spawn_blocking(move || {
        // The task owns the permit because it keeps running when the request is cancelled.
        let _permit = permit;
        operation(Argon2::default())
    });
    Ok(task.await?)
}
