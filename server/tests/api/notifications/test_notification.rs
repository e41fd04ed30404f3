use serde_json::{Value, json};

use crate::support::*;

async fn send_test_notification(device: &TestDevice) -> Value {
    let path = device.build_path("/notifications/test");
    let response = device.client.post(&path, json!({})).await;
    response.assert_status(201).json()
}

#[tokio::test]
async fn reaches_a_stream_on_another_replica_whatever_its_topics() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let device = TestDevice::register_with(&app, json!({ "topics": [] })).await;
    let mut stream = device.connect_to(&replica).open_empty_stream().await;

    let notification = send_test_notification(&device).await;

    assert_eq!(notification["kind"], "test");
    assert_eq!(stream.read_notifications().await, [notification]);
}

#[tokio::test]
async fn does_not_reach_another_device_with_the_same_registration() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let _stream = device.open_empty_stream().await;
    let mut other_stream = TestDevice::register(&app).await.open_empty_stream().await;

    send_test_notification(&device).await;
    editor.publish_warning(json!({})).await;

    let notifications = other_stream.read_event("notifications").await;
    assert_eq!(list_field(&notifications, "kind"), ["alert"]);
}

#[tokio::test]
async fn replaces_the_previous_one() {
    let (_app, _, device) = spawn_alert_fixture().await;
    let first = send_test_notification(&device).await;

    let second = send_test_notification(&device).await;

    assert_ne!(second["id"], first["id"]);
    assert_eq!(device.get_notification().await, second);
}

#[tokio::test]
async fn expires_after_5_minutes() {
    let (app, _, device) = spawn_alert_fixture().await;
    send_test_notification(&device).await;

    app.execute_sql("UPDATE device SET test_notified_at = now() - interval '301 seconds'")
        .await;

    assert!(device.list_notifications().await.is_empty());
}
