use serde_json::{Value, json};
use uuid::Uuid;
use vigie_server::common::token::generate_token;

use super::{EventStream, MUNICIPALITY_A, TestApp, TestClient, TestResponse, merge_json};

/// A device id and its secret, bound to one replica.
pub struct TestDevice {
    pub id: Uuid,
    pub client: TestClient,
}

impl TestDevice {
    pub fn new_unregistered(app: &TestApp) -> Self {
        Self {
            id: Uuid::new_v4(),
            client: app.with_token(&generate_token()),
        }
    }

    /// Registers a French device in municipality A, with every topic.
    pub async fn register(app: &TestApp) -> Self {
        Self::register_with(app, json!({})).await
    }

    pub async fn register_with(app: &TestApp, overrides: Value) -> Self {
        let device = Self::new_unregistered(app);
        device.put_registration(overrides).await.assert_status(204);
        device
    }

    /// Returns the same device, bound to `replica`.
    pub fn connect_to(&self, replica: &TestApp) -> Self {
        Self {
            id: self.id,
            client: TestClient::new(replica.address, self.client.token.as_deref()),
        }
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/devices/{}{suffix}", self.id)
    }

    pub async fn put_registration(&self, overrides: Value) -> TestResponse {
        let registration = json!({
            "pushToken": "push-token",
            "lang": "fr",
            "currentMunicipalityId": MUNICIPALITY_A,
            "topics": ["weather", "forestFire", "crisis", "technological"],
        });
        self.client
            .put(&self.build_path(""), merge_json(registration, overrides))
            .await
    }

    pub async fn list_notifications(&self) -> Vec<Value> {
        let response = self.client.get(&self.build_path("/notifications")).await;
        serde_json::from_value(response.assert_status(200).json()).unwrap()
    }

    /// Panics unless exactly one notification is active.
    pub async fn get_notification(&self) -> Value {
        let mut notifications = self.list_notifications().await;
        assert_eq!(notifications.len(), 1, "{notifications:#?}");
        notifications.remove(0)
    }

    pub async fn open_stream(&self) -> EventStream {
        EventStream::open(&self.client, &self.build_path("/notifications/stream")).await
    }

    /// Opens the stream and consumes its first list, which must be empty.
    pub async fn open_empty_stream(&self) -> EventStream {
        let mut stream = self.open_stream().await;
        assert!(stream.read_notifications().await.is_empty());
        stream
    }
}
