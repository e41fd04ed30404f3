use serde_json::{Value, json};

use crate::support::*;

async fn get_statistics(client: &TestClient) -> Value {
    let path = format!("/staff/municipalities/{MUNICIPALITY_A}/statistics");
    client.get(&path).await.assert_status(200).json()
}

#[tokio::test]
async fn counts_the_devices_of_this_municipality_only() {
    let (app, editor, device) = spawn_alert_fixture().await;
    TestDevice::register(&app).await;
    let other_device =
        TestDevice::register_with(&app, json!({ "currentMunicipalityId": MUNICIPALITY_B })).await;
    let _streams = [device.open_stream().await, other_device.open_stream().await];

    let expected =
        json!({ "registeredDeviceCount": 2, "connectedDeviceCount": 1, "pendingReportCount": 0 });
    assert_eq!(get_statistics(&editor).await, expected);
}

#[tokio::test]
async fn a_device_that_disconnects_is_no_longer_counted() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let stream = device.open_empty_stream().await;
    assert_eq!(get_statistics(&editor).await["connectedDeviceCount"], 1);

    drop(stream);

    wait_until(async || get_statistics(&editor).await["connectedDeviceCount"] == 0).await;
}

#[tokio::test]
async fn connected_devices_are_summed_over_replicas() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let replica = app.spawn_replica().await;
    let other_device = TestDevice::register(&replica).await;
    let _streams = [device.open_stream().await, other_device.open_stream().await];

    app.run_job("save_stream_counts").await;
    replica.run_job("save_stream_counts").await;

    assert_eq!(get_statistics(&editor).await["connectedDeviceCount"], 2);
}

#[tokio::test]
async fn the_count_of_a_replica_that_stopped_reporting_expires() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let replica = app.spawn_replica().await;
    let _stream = device.connect_to(&replica).open_stream().await;
    replica.run_job("save_stream_counts").await;

    app.execute_sql("UPDATE stream_count SET reported_at = now() - interval '1 minute'")
        .await;

    assert_eq!(get_statistics(&editor).await["connectedDeviceCount"], 0);
}
