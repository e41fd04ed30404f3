//! Staff requests about alerts, in municipality A. `overrides` replaces fields of a valid body.

use chrono::{DateTime, TimeDelta, Utc};
use entity::accounts::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{MUNICIPALITY_A, POSITION_IN_A, TestApp, TestClient, TestDevice};

pub const CRISIS_PATH: &str = "/staff/municipalities/13001/crisis";
pub const EVENTS_PATH: &str = "/staff/municipalities/13001/events";
pub const SNAPSHOT_PATH: &str = "/municipalities/13001/events";

/// Starts a server, and returns it with an editor and a registered device of municipality A.
pub async fn spawn_alert_fixture() -> (TestApp, TestClient, TestDevice) {
    let app = TestApp::spawn().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let device = TestDevice::register(&app).await;
    (app, editor, device)
}

pub fn merge_json(mut object: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        object[key] = value.clone();
    }
    object
}

pub fn add_hours_to_now(hours: i64) -> DateTime<Utc> {
    Utc::now() + TimeDelta::hours(hours)
}

/// A technological event of severity 3, which notifies even outside a crisis.
pub fn build_event_request(overrides: Value) -> Value {
    let request = json!({
        "id": Uuid::new_v4(),
        "category": "technological",
        "severity": 3,
        "title": { "fr": "Fuite de gaz", "en": "Gas leak" },
        "description": { "fr": "Un nuage se déplace.", "en": "A cloud is moving." },
        "instruction": "shelterIndoors",
        "lat": POSITION_IN_A.lat,
        "lng": POSITION_IN_A.lng,
    });
    merge_json(request, overrides)
}

/// An orange rain warning that is in force.
pub fn build_warning_request(overrides: Value) -> Value {
    let request = json!({
        "municipalityIds": [MUNICIPALITY_A],
        "kind": "weather",
        "hazard": "rainFlood",
        "level": "orange",
        "validFrom": add_hours_to_now(-1),
        "validTo": add_hours_to_now(12),
    });
    merge_json(request, overrides)
}

pub fn build_event_path(event: &Value, suffix: &str) -> String {
    format!("/staff/events/{}{suffix}", event["id"].as_str().unwrap())
}

pub fn build_warning_path(warning: &Value, suffix: &str) -> String {
    format!(
        "/staff/warnings/{}{suffix}",
        warning["id"].as_str().unwrap()
    )
}

impl TestApp {
    pub async fn get_snapshot(&self, municipality_id: &str) -> Value {
        let path = format!("/municipalities/{municipality_id}/events");
        self.anonymous().get(&path).await.assert_status(200).json()
    }
}

impl TestClient {
    pub async fn set_crisis(&self, request: Value) -> Value {
        self.put(CRISIS_PATH, request)
            .await
            .assert_status(200)
            .json()
    }

    pub async fn start_crisis(&self) -> Value {
        self.set_crisis(json!({ "level": "active" })).await
    }

    pub async fn start_exercise(&self) -> Value {
        self.set_crisis(json!({ "level": "active", "isExercise": true }))
            .await
    }

    pub async fn publish_event(&self, overrides: Value) -> Value {
        let response = self.post(EVENTS_PATH, build_event_request(overrides)).await;
        response.assert_status(201).json()
    }

    pub async fn update_event(&self, event: &Value, overrides: Value) -> Value {
        let request = merge_json(
            json!({ "updateText": { "fr": "Le vent tourne." } }),
            overrides,
        );
        let response = self
            .post(&build_event_path(event, "/updates"), request)
            .await;
        response.assert_status(200).json()
    }

    pub async fn close_event(&self, event: &Value) -> Value {
        let response = self
            .post(&build_event_path(event, "/close"), json!({}))
            .await;
        response.assert_status(200).json()
    }

    pub async fn publish_warning(&self, overrides: Value) -> Value {
        let response = self
            .post("/staff/warnings", build_warning_request(overrides))
            .await;
        response.assert_status(201).json()
    }

    pub async fn update_warning(&self, warning: &Value, overrides: Value) -> Value {
        let request = merge_json(warning.clone(), overrides);
        let response = self.put(&build_warning_path(warning, ""), request).await;
        response.assert_status(200).json()
    }
}
