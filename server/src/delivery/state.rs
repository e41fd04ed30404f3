use std::collections::{HashMap, HashSet};
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError, RwLock};
use std::time::Instant;

use axum::response::sse::Event;
use entity::alerts::device;
use uuid::Uuid;

use super::channel::{Heartbeat, StreamChannel, Subscription};
use super::device_streams::DeviceStreams;
use crate::common::timestamp::get_current_time;
use crate::error::{AppError, AppResult};
use crate::snapshots::SnapshotSet;

/// The snapshots and open streams of this replica.
#[derive(Default)]
pub struct AlertState {
    /// Replaced only while `streams` is locked, so that no stream receives an older state after a
    /// newer one. Polls take this lock alone, and never wait for a broadcast.
    snapshots: RwLock<Option<Arc<SnapshotSet>>>,
    streams: Mutex<Streams>,
    /// Serializes refreshes, and holds the start time of the last successful one.
    pub(super) refresh_lock: tokio::sync::Mutex<Option<Instant>>,
    pub(super) is_last_refresh_successful: AtomicBool,
}

#[derive(Default)]
pub(super) struct Streams {
    municipalities: HashMap<String, StreamChannel>,
    pub devices: DeviceStreams,
}

impl AlertState {
    pub fn get_snapshots(&self) -> AppResult<Arc<SnapshotSet>> {
        let snapshots = self
            .snapshots
            .read()
            .unwrap_or_else(PoisonError::into_inner);
        snapshots
            .clone()
            .ok_or_else(|| AppError::unavailable("the snapshots are not loaded"))
    }

    /// Whether the last check of the snapshots against PostgreSQL succeeded.
    pub fn is_confirmed(&self) -> bool {
        self.is_last_refresh_successful.load(Ordering::Relaxed)
    }

    pub fn subscribe_municipality(&self, municipality_id: &str) -> AppResult<Subscription> {
        let streams = self.lock_streams();
        let channel = streams.municipalities.get(municipality_id);
        channel
            .map(StreamChannel::subscribe)
            .ok_or_else(|| AppError::not_found("municipality"))
    }

    /// The caller must then authenticate the device and call [`Self::retarget_device`].
    pub fn subscribe_device(&self, device_id: Uuid) -> Subscription {
        self.lock_streams().devices.subscribe(device_id)
    }

    /// Applies a registration to the device's stream, if this replica holds it.
    pub fn retarget_device(&self, device: &device::Model) -> AppResult<()> {
        let mut streams = self.lock_streams();
        let snapshots = self.get_snapshots()?;
        streams.devices.retarget(device, &snapshots)
    }

    pub fn disconnect_device(&self, device_id: Uuid) {
        self.lock_streams().devices.remove(device_id);
    }

    /// Returns the number of devices connected to this replica, by municipality id.
    pub fn count_connected_devices(&self) -> HashMap<String, i64> {
        self.lock_streams().devices.count_by_municipality()
    }

    /// Serves `snapshots` from now on, and sends what changed to the open streams.
    pub(super) fn publish_snapshots(&self, snapshots: SnapshotSet) -> AppResult<()> {
        let snapshots = Arc::new(snapshots);
        let mut streams = self.lock_streams();
        let previous = self
            .snapshots
            .write()
            .unwrap_or_else(PoisonError::into_inner)
            .replace(snapshots.clone());

        let changed_ids = find_notification_changes(previous.as_deref(), &snapshots);
        if !changed_ids.is_empty() {
            streams.devices.broadcast(&changed_ids, &snapshots)?;
        }
        for (municipality_id, entry) in &snapshots.entries {
            let channel = streams
                .municipalities
                .entry(municipality_id.clone())
                .or_default();
            channel.send_message(&entry.stream_message);
        }
        Ok(())
    }

    /// Runs no query: while PostgreSQL is down, heartbeats continue with an ageing `confirmed_at`.
    pub(super) fn send_heartbeats(&self) -> AppResult<()> {
        let mut streams = self.lock_streams();
        streams.devices.remove_disconnected();
        let device_channels = streams.devices.iter_channels();
        metrics::gauge!("vigie_connected_devices").set(device_channels.len() as f64);

        let json = serde_json::to_string(&Heartbeat {
            confirmed_at: self.get_snapshots()?.confirmed_at,
            server_time: get_current_time(),
        })?;
        let heartbeat = Arc::new(Event::default().event("heartbeat").data(json));
        for channel in device_channels.chain(streams.municipalities.values()) {
            channel.send_heartbeat(&heartbeat);
        }
        Ok(())
    }

    /// Ends every open stream, since one would block a graceful shutdown.
    pub(super) fn close_streams(&self) {
        *self.lock_streams() = Streams::default();
    }

    pub(super) fn lock_streams(&self) -> MutexGuard<'_, Streams> {
        self.streams.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Returns the ids of the municipalities whose notifications render differently in `current`.
fn find_notification_changes<'a>(
    previous: Option<&SnapshotSet>,
    current: &'a SnapshotSet,
) -> HashSet<&'a String> {
    let changed_entries = current.entries.iter().filter(|&(id, entry)| {
        let previous_entry = previous.and_then(|snapshots| snapshots.entries.get(id));
        previous_entry.is_none_or(|previous_entry| {
            previous_entry.notifications != entry.notifications
                || previous_entry.municipality.name != entry.municipality.name
        })
    });
    changed_entries.map(|(id, _)| id).collect()
}
