use std::cmp::Reverse;

use chrono::{DateTime, Utc};
use entity::alerts::{Topic, device};
use entity::territory::Lang;
use uuid::Uuid;

use super::content::{NotificationContent, TEST_NOTIFICATION_LIFETIME};
use super::types::Notification;
use crate::common::collections::group_by_key;
use crate::snapshots::SnapshotSet;

/// What decides the notifications of a device. Devices with equal audiences share one payload.
#[derive(PartialEq, Eq, Hash)]
pub struct Audience {
    pub municipality_ids: Vec<String>,
    lang: Lang,
    topics: Vec<Topic>,
    /// The id and creation time of the device's unexpired test notification.
    test_notification: Option<(Uuid, DateTime<Utc>)>,
}

impl From<&device::Model> for Audience {
    fn from(device: &device::Model) -> Self {
        let test_notification = device.test_notification_id.zip(device.test_notified_at);
        Self {
            municipality_ids: device.municipality_ids.clone(),
            lang: device.lang,
            topics: device.topics.clone(),
            test_notification: test_notification
                .filter(|&(_, created_at)| Utc::now() < created_at + TEST_NOTIFICATION_LIFETIME),
        }
    }
}

impl Audience {
    /// Returns the active notifications, the most urgent first. Returns `None`, never a partial
    /// list, if `snapshots` lacks one of the municipalities.
    pub fn list_notifications(&self, snapshots: &SnapshotSet) -> Option<Vec<Notification>> {
        let mut matches = Vec::new();
        for municipality_id in &self.municipality_ids {
            let entry = snapshots.get_entry(municipality_id).ok()?;
            let contents = entry
                .notifications
                .iter()
                .filter(|content| self.is_subscribed(content));
            matches.extend(contents.map(|content| (content, &entry.municipality)));
        }

        let mut notifications = Vec::new();
        // A warning that covers several municipalities has the same id in each of them.
        for group in group_by_key(matches, |(content, _)| content.id).into_values() {
            let (contents, municipalities): (Vec<_>, Vec<_>) = group.into_iter().unzip();
            let content: &NotificationContent = contents[0];
            notifications.push(content.to_notification(self.lang, &municipalities));
        }
        if let Some((id, created_at)) = self.test_notification {
            let content = NotificationContent::new_test(id, created_at);
            notifications.push(content.to_notification(self.lang, &[]));
        }
        notifications.sort_by_key(|item| Reverse((item.channel, item.created_at, item.id)));
        Some(notifications)
    }

    fn is_subscribed(&self, content: &NotificationContent) -> bool {
        content
            .topics
            .iter()
            .any(|topic| self.topics.contains(topic))
    }
}
