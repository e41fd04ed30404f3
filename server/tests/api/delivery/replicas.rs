use serde_json::json;

use super::database_proxy::{DatabaseProxy, ProxyMode};
use crate::support::*;

/// Opens a stream on `replica` for a device in B, then moves the device to A through `app`.
async fn move_connected_device(app: &TestApp, replica: &TestApp) -> EventStream {
    let registration = json!({ "currentMunicipalityId": MUNICIPALITY_B });
    let device = TestDevice::register_with(app, registration).await;
    let stream = device.connect_to(replica).open_empty_stream().await;
    device
        .put_registration(json!({ "currentMunicipalityId": MUNICIPALITY_A }))
        .await;
    stream
}

#[tokio::test]
async fn a_replica_delivers_an_alert_published_on_another() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let replica = app.spawn_replica().await;
    let mut stream = device.connect_to(&replica).open_empty_stream().await;

    editor.publish_event(json!({})).await;

    assert_eq!(
        stream.read_notifications().await,
        [device.get_notification().await]
    );
}

#[tokio::test]
async fn replicas_give_one_snapshot_the_same_etag() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_event(json!({})).await;
    let expected = app.anonymous().get(SNAPSHOT_PATH).await;

    let replica = app.spawn_replica().await;

    let response = replica.anonymous().get(SNAPSHOT_PATH).await;
    assert_eq!(response.header("etag"), expected.header("etag"));
}

#[tokio::test]
async fn a_registration_retargets_a_stream_on_another_replica() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let replica = app.spawn_replica().await;

    let mut stream = move_connected_device(&app, &replica).await;

    assert_eq!(stream.read_notifications().await[0]["eventId"], event["id"]);
}

#[tokio::test]
async fn a_deletion_ends_a_stream_on_another_replica() {
    let (app, _, device) = spawn_alert_fixture().await;
    let replica = app.spawn_replica().await;
    let mut stream = device.connect_to(&replica).open_empty_stream().await;

    device.client.delete(&device.build_path("")).await;

    assert_eq!(stream.read_frame().await, None);
}

#[tokio::test]
async fn a_job_delivers_an_alert_whose_notify_was_lost() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let (replica, _proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::DropNotify).await;
    let mut stream = device.connect_to(&replica).open_empty_stream().await;
    let event = editor.publish_event(json!({})).await;
    assert_eq!(
        replica.get_snapshot(MUNICIPALITY_A).await["events"],
        json!([])
    );

    replica.run_job("confirm_snapshots").await;

    assert_eq!(stream.read_notifications().await[0]["eventId"], event["id"]);
}

#[tokio::test]
async fn a_job_applies_a_registration_whose_notify_was_lost() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let (replica, _proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::DropNotify).await;
    let mut stream = move_connected_device(&app, &replica).await;

    replica.run_job("reload_connected_devices").await;

    assert_eq!(stream.read_notifications().await[0]["eventId"], event["id"]);
}

#[tokio::test]
async fn a_replica_that_lost_a_notify_never_answers_a_fetch_with_the_old_list() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let (replica, _proxy) = DatabaseProxy::spawn_replica(&app, ProxyMode::DropNotify).await;

    let event = editor.publish_event(json!({})).await;

    let notification = device.connect_to(&replica).get_notification().await;
    assert_eq!(notification["eventId"], event["id"]);
}

#[tokio::test]
async fn an_acknowledged_alert_keeps_its_id_after_sigkill_and_a_restart() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let process = ServerProcess::spawn(app.database.clone(), &[]).await;
    let editor = TestClient::new(process.address, editor.token.as_deref());
    editor.publish_event(json!({})).await;
    let expected = device.get_notification().await;

    drop(process);
    let restarted_app = app.spawn_replica().await;

    let mut stream = device.connect_to(&restarted_app).open_stream().await;
    assert_eq!(stream.read_notifications().await, [expected]);
}
