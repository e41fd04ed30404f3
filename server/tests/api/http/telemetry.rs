use serde_json::json;
use uuid::Uuid;
use vigie_server::common::token::generate_token;

use crate::support::{ServerProcess, TestClient};

#[tokio::test]
async fn request_is_logged_with_its_id_and_route_template() {
    let process = ServerProcess::spawn_with(&[]).await;
    let client = process.anonymous();

    let response = client.put("/staff/accounts/1", json!({})).await;

    let entry = process.find_log_entry("request completed").unwrap();
    assert_eq!(entry["span"]["request_id"], response.header("x-request-id"));
    assert_eq!(entry["span"]["route"], "/staff/accounts/{id}");
    assert_eq!(entry["status"], 401);
}

#[tokio::test]
async fn logs_hold_no_secret_device_id_or_client_address() {
    let process = ServerProcess::spawn_with(&[("RUST_LOG", "debug")]).await;
    let startup_length = process.read_logs().len();
    let (device_id, secret) = (Uuid::new_v4().to_string(), generate_token());
    let client = TestClient::new(process.address, Some(&secret));

    let path = format!("/devices/{device_id}");
    let registration = json!({ "pushToken": secret, "lang": "fr", "topics": [] });
    client.put(&path, registration).await.assert_status(204);
    client.get(&format!("{path}/unknown")).await;
    let credentials = json!({ "identifier": "agent", "password": secret });
    client.post("/sessions", credentials).await;

    let logs = &process.read_logs()[startup_length..];
    assert!(logs.contains("/devices/{deviceId}"), "{logs}");
    for private_value in [&device_id, &secret, "127.0.0.1"] {
        assert!(!logs.contains(private_value), "{logs}");
    }
}

#[tokio::test]
async fn metrics_are_served_only_on_their_own_listener() {
    let process = ServerProcess::spawn_with(&[("METRICS_ADDRESS", "127.0.0.1:0")]).await;
    let entry = process.find_log_entry("serving metrics").unwrap();
    let metrics_address = entry["metrics_address"].as_str().unwrap().parse().unwrap();
    let public_client = process.anonymous();
    public_client.get("/metrics").await.assert_status(404);

    let metrics = TestClient::new(metrics_address, None).get("/metrics").await;

    let expected = r#"vigie_request_duration_seconds_count{route="unmatched",status="404"} 1"#;
    assert!(metrics.text().contains(expected), "{metrics:?}");
}
