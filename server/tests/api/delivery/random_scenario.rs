//! A seeded sequence of publications, updates, closings, moves, reconnections and restarts. Writes go
//! to one replica, and the stream of another one is compared with a model after each step.

use std::collections::{BTreeMap, HashMap};

use entity::accounts::Role;
use rand::rngs::StdRng;
use rand::seq::IteratorRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::*;

const SEED: u64 = 13;
const STEP_COUNT: usize = 120;
const MUNICIPALITIES: [(&str, Position); 2] = [
    (MUNICIPALITY_A, POSITION_IN_A),
    (MUNICIPALITY_B, POSITION_IN_B),
];

struct ModelEvent {
    body: Value,
    /// The number of notification ids that the rules have given this event.
    notification_count: u32,
}

struct Scenario {
    rng: StdRng,
    app: TestApp,
    replica: TestApp,
    admin: TestClient,
    device: TestDevice,
    stream: EventStream,
    municipality_id: &'static str,
    events: Vec<ModelEvent>,
    streamed_notifications: Vec<Value>,
    /// Maps an event id and a notification count to the notification id that was received.
    received_ids: HashMap<(String, u32), Value>,
}

impl Scenario {
    async fn start() -> Self {
        let (app, _, device) = spawn_alert_fixture().await;
        let replica = app.spawn_replica().await;
        Self {
            rng: StdRng::seed_from_u64(SEED),
            admin: app.sign_in(Role::Admin, MUNICIPALITY_A).await,
            stream: device.connect_to(&replica).open_empty_stream().await,
            app,
            replica,
            device,
            municipality_id: MUNICIPALITY_A,
            events: Vec::new(),
            streamed_notifications: Vec::new(),
            received_ids: HashMap::new(),
        }
    }

    async fn run_step(&mut self) {
        let (municipality_id, position) = MUNICIPALITIES[self.rng.random_range(0..2)];
        let severity = self.rng.random_range(1..=4);
        match self.rng.random_range(0..10) {
            0..2 => {
                self.publish_event(municipality_id, position, severity)
                    .await
            }
            2..6 => self.change_event(severity).await,
            6..8 => {
                self.municipality_id = municipality_id;
                let registration = json!({ "currentMunicipalityId": municipality_id });
                self.device.put_registration(registration).await;
            }
            8 => self.reconnect_stream().await,
            _ => {
                self.replica = self.app.spawn_replica().await;
                self.reconnect_stream().await;
            }
        }
    }

    async fn publish_event(&mut self, municipality_id: &str, position: Position, severity: u64) {
        let path = format!("/staff/municipalities/{municipality_id}/events");
        let request = build_event_request(json!({ "lng": position.lng, "severity": severity }));
        self.events.push(ModelEvent {
            body: self.admin.post(&path, request).await.json(),
            notification_count: u32::from(severity >= 2),
        });
    }

    async fn change_event(&mut self, severity: u64) {
        let open_events = self
            .events
            .iter_mut()
            .filter(|event| event.body["status"] == "open");
        let Some(event) = open_events.choose(&mut self.rng) else {
            return;
        };
        if self.rng.random_ratio(1, 4) {
            event.notification_count += u32::from(event.notification_count > 0);
            event.body = self.admin.close_event(&event.body).await;
        } else {
            event.notification_count += u32::from(Some(severity) > event.body["severity"].as_u64());
            event.body = self
                .admin
                .update_event(&event.body, json!({ "severity": severity }))
                .await;
        }
    }

    async fn reconnect_stream(&mut self) {
        self.stream = self.device.connect_to(&self.replica).open_stream().await;
        self.streamed_notifications = self.stream.read_notifications().await;
    }

    /// Maps each event that must have an active notification to its notification count.
    fn list_expected_events(&self) -> BTreeMap<String, u32> {
        self.events
            .iter()
            .filter(|event| event.body["municipalityId"] == self.municipality_id)
            .filter(|event| event.notification_count > 0)
            .filter(|event| event.body["status"] == "closed" || event.body["severity"] != 1)
            .map(|event| (event.body["id"].to_string(), event.notification_count))
            .collect()
    }

    async fn check_invariants(&mut self) {
        let fetched_notifications = self.device.list_notifications().await;
        while self.streamed_notifications != fetched_notifications {
            self.streamed_notifications = self.stream.read_notifications().await;
        }

        let mut expected_events = self.list_expected_events();
        for notification in fetched_notifications {
            let key = expected_events
                .remove_entry(&notification["eventId"].to_string())
                .expect("the notification is repeated, inactive or for another municipality");
            let id = &notification["id"];
            match self.received_ids.get(&key) {
                Some(received_id) => assert_eq!(id, received_id, "one alert has two ids"),
                None => assert!(
                    self.received_ids
                        .values()
                        .all(|received_id| received_id != id),
                    "a new alert reuses an id"
                ),
            }
            self.received_ids.insert(key, id.clone());
        }
        assert!(expected_events.is_empty(), "missed: {expected_events:?}");
    }
}

#[tokio::test]
async fn no_alert_is_duplicated_misrouted_or_missed() {
    let mut scenario = Scenario::start().await;

    for _ in 0..STEP_COUNT {
        scenario.run_step().await;
        scenario.check_invariants().await;
    }

    assert!(scenario.received_ids.len() > 10);
}
