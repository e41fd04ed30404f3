use std::collections::HashMap;
use std::hash::{BuildHasher, Hash, RandomState};
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::{Duration, Instant};

use crate::error::{AppError, AppResult};

const MAX_KEY_COUNT: usize = 50_000;

/// A fixed-window counter per key, local to this replica. It holds only salted hashes of the keys.
pub struct RateLimiter {
    limit: u32,
    window_duration: Duration,
    hasher: RandomState,
    windows: Mutex<HashMap<u64, Window>>,
}

struct Window {
    count: u32,
    ends_at: Instant,
}

impl RateLimiter {
    pub fn new(limit: u32, window_duration: Duration) -> Self {
        Self {
            limit,
            window_duration,
            hasher: RandomState::new(),
            windows: Mutex::default(),
        }
    }

    /// Counts one use by `key`, or fails with `rateLimited` until its window ends.
    pub fn acquire(&self, key: impl Hash) -> AppResult<()> {
        self.acquire_at(key, Instant::now())
    }

    /// Reverts one successful `acquire` by `key`.
    pub fn release(&self, key: impl Hash) {
        if let Some(window) = self.lock_windows().get_mut(&self.hasher.hash_one(key)) {
            window.count = window.count.saturating_sub(1);
        }
    }

    fn acquire_at(&self, key: impl Hash, now: Instant) -> AppResult<()> {
        let mut windows = self.lock_windows();
        if windows.len() >= MAX_KEY_COUNT {
            evict_windows(&mut windows, now);
        }
        let start_window = || Window {
            count: 0,
            ends_at: now + self.window_duration,
        };
        let window = windows
            .entry(self.hasher.hash_one(key))
            .or_insert_with(start_window);
        if window.ends_at <= now {
            *window = start_window();
        }
        if window.count >= self.limit {
            return Err(AppError::rate_limited(window.ends_at - now));
        }
        window.count += 1;
        Ok(())
    }

    fn lock_windows(&self) -> MutexGuard<'_, HashMap<u64, Window>> {
        self.windows.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Frees at least half of the capacity. The highest counts stay, so that a flood of new keys
/// neither resets a limited key nor blocks a new one.
fn evict_windows(windows: &mut HashMap<u64, Window>, now: Instant) {
    let mut active: Vec<_> = windows
        .drain()
        .filter(|(_, window)| window.ends_at > now)
        .collect();
    active.sort_unstable_by_key(|(_, window)| window.count);
    windows.extend(active.into_iter().rev().take(MAX_KEY_COUNT / 2));
}

#[cfg(test)]
mod tests {
    use super::*;

    const WINDOW: Duration = Duration::from_hours(1);

    fn create_exhausted_limiter() -> RateLimiter {
        let limiter = RateLimiter::new(2, WINDOW);
        limiter.acquire("key").unwrap();
        limiter.acquire("key").unwrap();
        limiter
    }

    #[test]
    fn limits_each_key_separately() {
        let limiter = create_exhausted_limiter();
        assert!(limiter.acquire("key").is_err());
        assert!(limiter.acquire("other").is_ok());
    }

    #[test]
    fn resets_when_the_window_ends() {
        let limiter = create_exhausted_limiter();
        assert!(limiter.acquire_at("key", Instant::now() + WINDOW).is_ok());
    }

    #[test]
    fn does_not_count_a_released_use() {
        let limiter = create_exhausted_limiter();
        limiter.release("key");
        assert!(limiter.acquire("key").is_ok());
    }

    #[test]
    fn evicts_new_keys_before_a_limited_one() {
        let limiter = create_exhausted_limiter();
        (0..=MAX_KEY_COUNT).for_each(|key| limiter.acquire(key).unwrap());
        assert!(limiter.lock_windows().len() <= MAX_KEY_COUNT);
        assert!(limiter.acquire("key").is_err());
    }
}
