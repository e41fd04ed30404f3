use std::time::Duration;

use tokio::sync::Mutex;

use super::password_hashing::verify_password;
use crate::common::rate_limiter::RateLimiter;
use crate::error::{AppError, AppResult};
use crate::http::client_address::ClientAddress;

const WINDOW: Duration = Duration::from_mins(1);
const FAILURES_PER_BUCKET: u32 = 5;
const FAILURES_PER_ADDRESS: u32 = 20;
const RESETS_PER_ADDRESS: u32 = 20;
const LOW_PRIORITY_QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

/// What a failed attempt is counted against.
#[derive(Hash)]
pub enum FailureBucket {
    /// A valid device token or session token of the account, which no stranger shares.
    TokenHash(Vec<u8>),
    AddressAndIdentifier(ClientAddress, String),
}

/// Limits password guessing. No limit applies to an identifier alone, because a stranger could
/// then lock its owner out, and none depends on whether the identifier exists.
pub struct CredentialThrottle {
    bucket_failures: RateLimiter,
    address_failures: RateLimiter,
    reset_requests: RateLimiter,
    low_priority_queue: Mutex<()>,
}

impl Default for CredentialThrottle {
    fn default() -> Self {
        Self {
            bucket_failures: RateLimiter::new(FAILURES_PER_BUCKET, WINDOW),
            address_failures: RateLimiter::new(FAILURES_PER_ADDRESS, WINDOW),
            reset_requests: RateLimiter::new(RESETS_PER_ADDRESS, WINDOW),
            low_priority_queue: Mutex::new(()),
        }
    }
}

impl CredentialThrottle {
    /// An attempt counts as a failure until it succeeds, so concurrent ones cannot pass the limit.
    pub async fn verify_password(
        &self,
        bucket: FailureBucket,
        password: &str,
        stored_hash: Option<&str>,
    ) -> AppResult<bool> {
        self.bucket_failures.acquire(&bucket)?;
        let is_correct = match bucket {
            FailureBucket::TokenHash(_) => verify_password(password, stored_hash).await?,
            FailureBucket::AddressAndIdentifier(address, _) => {
                self.verify_password_from_address(address, password, stored_hash)
                    .await?
            }
        };
        if is_correct {
            self.bucket_failures.release(&bucket);
        }
        Ok(is_correct)
    }

    async fn verify_password_from_address(
        &self,
        address: ClientAddress,
        password: &str,
        stored_hash: Option<&str>,
    ) -> AppResult<bool> {
        // An address over its limit may be a carrier NAT that an agent shares. It is not refused,
        // but all such addresses share one Argon2 permit, which leaves the other one free.
        let queue_guard = match self.address_failures.acquire(address) {
            Ok(()) => None,
            Err(_) => {
                let lock = tokio::time::timeout(
                    LOW_PRIORITY_QUEUE_TIMEOUT,
                    self.low_priority_queue.lock(),
                );
                Some(lock.await.map_err(|_| AppError::rate_limited(WINDOW))?)
            }
        };

        let is_correct = verify_password(password, stored_hash).await?;
        if is_correct && queue_guard.is_none() {
            self.address_failures.release(address);
        }
        Ok(is_correct)
    }

    pub fn try_acquire_reset(&self, address: ClientAddress) -> bool {
        self.reset_requests.acquire(address).is_ok()
    }
}
