use entity::accounts::Role;
use serde_json::{Value, json};
use uuid::Uuid;
use vigie_server::common::token::generate_token;

use super::operation::{Operation, list_operations};
use super::request::{ResourceIds, build_example_request, send_operation};
use crate::support::{MUNICIPALITY_A, ServerProcess, TestApp, TestClient};

/// The operation that creates a resource of each collection, in dependency order.
const CREATE_OPERATIONS: [(&str, &str); 10] = [
    ("accounts", "POST /staff/accounts"),
    ("articles", "POST /staff/articles"),
    ("risks", "POST /staff/municipalities/{id}/risks"),
    ("contacts", "POST /staff/municipalities/{id}/contacts"),
    ("info-items", "POST /staff/municipalities/{id}/info-items"),
    ("shelters", "POST /staff/municipalities/{id}/shelters"),
    ("events", "POST /staff/municipalities/{id}/events"),
    ("warnings", "POST /staff/warnings"),
    ("devices", "PUT /devices/{deviceId}"),
    ("reports", "PUT /devices/{deviceId}/reports/{reportId}"),
];

/// One resource of each kind in municipality A, with the admin and the device that created them.
pub struct ResourceFixture {
    pub app: TestApp,
    pub ids: ResourceIds,
    admin: TestClient,
    device: TestClient,
}

impl ResourceFixture {
    pub async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        app.import_starter_content().await;
        app.execute_sql("UPDATE municipality SET reporting_enabled = true")
            .await;
        let mut fixture = Self {
            ids: ResourceIds::from([
                ("municipalities", json!(MUNICIPALITY_A)),
                ("alerts", json!(MUNICIPALITY_A)),
                ("cap", json!(Uuid::new_v4())),
                ("files", json!(Uuid::new_v4())),
            ]),
            admin: app.sign_in(Role::Admin, MUNICIPALITY_A).await,
            device: app.with_token(&generate_token()),
            app,
        };
        fixture.create_resources(|_| true).await;
        fixture
    }

    /// Sends all later requests of the admin and the device to `process`.
    pub fn connect_to(&mut self, process: &ServerProcess) {
        self.admin = TestClient::new(process.address, self.admin.token.as_deref());
        self.device = TestClient::new(process.address, self.device.token.as_deref());
    }

    pub fn get_authorized_client(&self, operation: &Operation) -> &TestClient {
        if operation.is_device_route() {
            &self.device
        } else {
            &self.admin
        }
    }

    /// Sends the example request of `operation` as `client`, and returns the status.
    pub async fn send_example(&self, client: &TestClient, operation: &Operation) -> u16 {
        let request = build_example_request(operation, &self.ids);
        let response = send_operation(client, operation, &request).await;
        response.status().as_u16()
    }

    /// Creates a new resource in each selected collection, and stores its id in `ids`.
    pub async fn create_resources(&mut self, is_selected: impl Fn(&str) -> bool) {
        for (collection, name) in CREATE_OPERATIONS {
            // Each report needs a new device, which may send only five an hour.
            let is_required = collection == "devices" && is_selected("reports");
            if !is_required && !is_selected(collection) {
                continue;
            }
            let operation = list_operations()
                .find(|operation| operation.to_string() == name)
                .unwrap();
            // The client chooses the id of a device or a report. The response has the others.
            self.ids.insert(collection, json!(Uuid::new_v4()));
            let request = build_example_request(&operation, &self.ids);
            let response =
                send_operation(self.get_authorized_client(&operation), &operation, &request).await;
            let status = response.status();
            let body: Value = response.json().await.unwrap_or_default();
            assert!(status.is_success(), "{operation}: {body}");
            if let Some(id) = body.get("account").unwrap_or(&body).get("id") {
                self.ids.insert(collection, id.clone());
            }
        }
    }
}
