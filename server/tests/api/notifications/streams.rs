use entity::accounts::Role;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn a_connecting_device_receives_what_is_already_active() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.publish_event(json!({})).await;

    let mut stream = device.open_stream().await;

    assert_eq!(
        stream.read_notifications().await,
        [device.get_notification().await]
    );
}

#[tokio::test]
async fn a_publication_reaches_each_open_stream_in_its_language() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let mut connections = Vec::new();
    for lang in ["fr", "en", "fr"] {
        let device = TestDevice::register_with(&app, json!({ "lang": lang })).await;
        connections.push((device.open_empty_stream().await, device));
    }

    editor.publish_event(json!({})).await;

    for (mut stream, device) in connections {
        assert_eq!(
            stream.read_notifications().await,
            [device.get_notification().await]
        );
    }
}

#[tokio::test]
async fn a_change_that_does_not_concern_the_device_sends_no_list() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let device = TestDevice::register_with(&app, json!({ "topics": ["crisis"] })).await;
    let mut stream = device.open_empty_stream().await;

    editor.publish_warning(json!({})).await;
    app.run_job("rebuild_snapshots").await;
    app.run_job("send_heartbeats").await;

    assert!(stream.read_event("heartbeat").await["serverTime"].is_string());
}

#[tokio::test]
async fn after_a_move_the_stream_carries_the_alerts_of_the_new_municipality_only() {
    let (app, _, device) = spawn_alert_fixture().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let mut stream = device.open_empty_stream().await;

    device
        .put_registration(json!({ "currentMunicipalityId": MUNICIPALITY_B }))
        .await;
    for municipality_id in [MUNICIPALITY_A, MUNICIPALITY_B] {
        admin
            .publish_warning(json!({ "municipalityIds": [municipality_id] }))
            .await;
    }

    let notifications = stream.read_event("notifications").await;
    assert_eq!(
        list_field(&notifications, "municipalityId"),
        [MUNICIPALITY_B]
    );
}

#[tokio::test]
async fn a_second_connection_outlives_the_first() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let first_stream = device.open_empty_stream().await;
    let mut second_stream = device.open_empty_stream().await;
    drop(first_stream);
    app.run_job("send_heartbeats").await;
    second_stream.read_event("heartbeat").await;

    editor.publish_warning(json!({})).await;

    assert_eq!(second_stream.read_notifications().await.len(), 1);
}

#[tokio::test]
async fn shutdown_ends_an_open_stream() {
    let (app, _, device) = spawn_alert_fixture().await;
    let mut stream = device.open_empty_stream().await;

    app.state.shutdown.cancel();

    assert_eq!(stream.read_frame().await, None);
}
