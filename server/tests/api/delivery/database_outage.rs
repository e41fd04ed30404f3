use serde_json::json;
use vigie_server::jobs::run_job;

use super::database_proxy::{DatabaseProxy, ProxyMode};
use crate::support::*;

/// Cuts `replica` off from PostgreSQL, and lets it fail one confirmation.
async fn start_outage(replica: &TestApp, proxy: &DatabaseProxy) {
    proxy.set_mode(ProxyMode::Disconnect);
    assert!(run_job(&replica.state, "confirm_snapshots").await.is_err());
}

#[tokio::test]
async fn polls_keep_answering_without_a_newer_confirmation() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_warning(json!({})).await;
    let (replica, proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::Forward).await;
    let expected = replica.anonymous().get(SNAPSHOT_PATH).await;

    start_outage(&replica, &proxy).await;

    let response = replica.anonymous().get(SNAPSHOT_PATH).await;
    assert_eq!(response.body, expected.body);
    assert_eq!(
        response.header("x-confirmed-at"),
        expected.header("x-confirmed-at")
    );
}

#[tokio::test]
async fn the_public_page_says_unknown_instead_of_no_alert() {
    let app = TestApp::spawn().await;
    let (replica, proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::Forward).await;
    let path = format!("/alerts/{MUNICIPALITY_A}?lang=en");
    replica.anonymous().get(&path).await.assert_status(200);

    start_outage(&replica, &proxy).await;

    let page = replica.anonymous().get(&path).await.text();
    assert!(page.contains("Current situation unknown"), "{page}");
    assert!(!page.contains("No current alert"), "{page}");
}

#[tokio::test]
async fn heartbeats_continue_without_a_newer_confirmation() {
    let (app, _, device) = spawn_alert_fixture().await;
    let (replica, proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::Forward).await;
    let mut stream = device.connect_to(&replica).open_empty_stream().await;
    let snapshot = replica.get_snapshot(MUNICIPALITY_A).await;

    start_outage(&replica, &proxy).await;
    replica.run_job("send_heartbeats").await;

    let heartbeat = stream.read_event("heartbeat").await;
    assert_eq!(heartbeat["confirmedAt"], snapshot["confirmedAt"]);
}

#[tokio::test]
async fn readiness_writes_and_notification_lists_answer_503() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let (replica, proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::Forward).await;
    let editor = TestClient::new(replica.address, editor.token.as_deref());
    let device = device.connect_to(&replica);

    start_outage(&replica, &proxy).await;

    for response in [
        replica.anonymous().get("/health/ready").await,
        editor.put(CRISIS_PATH, json!({ "level": "active" })).await,
        device.put_registration(json!({})).await,
        device
            .client
            .get(&device.build_path("/notifications"))
            .await,
        device
            .client
            .get(&device.build_path("/notifications/stream"))
            .await,
    ] {
        response.assert_problem(503, "serviceUnavailable");
    }
}

#[tokio::test]
async fn a_replica_recovers_alone_and_delivers_what_it_missed() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let (replica, proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::Forward).await;
    let mut stream = device.connect_to(&replica).open_empty_stream().await;
    start_outage(&replica, &proxy).await;
    let event = editor.publish_event(json!({})).await;

    proxy.set_mode(ProxyMode::Forward);

    assert_eq!(stream.read_notifications().await[0]["eventId"], event["id"]);
    replica
        .anonymous()
        .get("/health/ready")
        .await
        .assert_status(204);
}
