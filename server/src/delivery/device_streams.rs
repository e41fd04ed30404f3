use std::collections::hash_map::Entry;
use std::collections::{HashMap, HashSet};
use std::sync::Arc;

use entity::alerts::device;
use indexmap::IndexMap;
use uuid::Uuid;

use super::channel::{StreamChannel, StreamMessage, Subscription};
use crate::error::AppResult;
use crate::http::cached_body::compute_etag;
use crate::notifications::Audience;
use crate::snapshots::SnapshotSet;

/// The devices that have a notification stream on this replica, in connection order. That is also
/// the allocation order of their tasks and sockets, so a broadcast causes fewer cache misses.
#[derive(Default)]
pub struct DeviceStreams(IndexMap<Uuid, DeviceStream>);

#[derive(Default)]
struct DeviceStream {
    channel: StreamChannel,
    /// `None` until the registration has been read.
    audience: Option<Audience>,
    registration_revision: i64,
}

impl DeviceStreams {
    pub fn subscribe(&mut self, device_id: Uuid) -> Subscription {
        self.0.entry(device_id).or_default().channel.subscribe()
    }

    /// Does nothing if `device` has no stream here, or if a newer registration was applied.
    pub fn retarget(&mut self, device: &device::Model, snapshots: &SnapshotSet) -> AppResult<()> {
        let Some(stream) = self.0.get_mut(&device.id) else {
            return Ok(());
        };
        if device.revision < stream.registration_revision {
            return Ok(());
        }
        stream.registration_revision = device.revision;
        let audience = Audience::from(device);
        if stream.audience.as_ref() != Some(&audience) {
            if let Some(message) = build_message(&audience, snapshots)? {
                stream.channel.send_message(&message);
            }
            stream.audience = Some(audience);
        }
        Ok(())
    }

    /// Sends their list to the devices of `changed_ids`, serialized once per distinct audience.
    pub fn broadcast(
        &self,
        changed_ids: &HashSet<&String>,
        snapshots: &SnapshotSet,
    ) -> AppResult<()> {
        let mut messages = HashMap::new();
        for stream in self.0.values() {
            if let Some(audience) = &stream.audience
                && audience
                    .municipality_ids
                    .iter()
                    .any(|id| changed_ids.contains(id))
            {
                let message = match messages.entry(audience) {
                    Entry::Occupied(entry) => entry.into_mut(),
                    Entry::Vacant(entry) => entry.insert(build_message(audience, snapshots)?),
                };
                if let Some(message) = message {
                    stream.channel.send_message(message);
                }
            }
        }
        Ok(())
    }

    pub fn contains(&self, device_id: Uuid) -> bool {
        self.0.contains_key(&device_id)
    }

    pub fn remove(&mut self, device_id: Uuid) {
        self.0.swap_remove(&device_id);
    }

    pub fn remove_disconnected(&mut self) {
        self.0.retain(|_, stream| stream.channel.has_subscribers());
    }

    pub fn list_ids(&self) -> Vec<Uuid> {
        self.0.keys().copied().collect()
    }

    pub fn iter_channels(&self) -> impl ExactSizeIterator<Item = &StreamChannel> {
        self.0.values().map(|stream| &stream.channel)
    }

    pub fn count_by_municipality(&self) -> HashMap<String, i64> {
        let connected_streams = self
            .0
            .values()
            .filter(|stream| stream.channel.has_subscribers());
        let mut counts = HashMap::new();
        for audience in connected_streams.filter_map(|stream| stream.audience.as_ref()) {
            for municipality_id in &audience.municipality_ids {
                *counts.entry(municipality_id).or_default() += 1;
            }
        }
        counts
            .into_iter()
            .map(|(id, count)| (id.clone(), count))
            .collect()
    }
}

/// Returns `None` if a municipality is not loaded yet. The refresh that loads it broadcasts.
fn build_message(
    audience: &Audience,
    snapshots: &SnapshotSet,
) -> AppResult<Option<Arc<StreamMessage>>> {
    let Some(notifications) = audience.list_notifications(snapshots) else {
        return Ok(None);
    };
    let json = serde_json::to_string(&notifications)?;
    let etag = compute_etag(json.as_bytes())?;
    Ok(Some(Arc::new(StreamMessage::new(
        "notifications",
        &json,
        etag,
    ))))
}
