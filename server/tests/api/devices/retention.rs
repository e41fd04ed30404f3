use serde_json::json;

use crate::support::*;

async fn set_last_contact_age(app: &TestApp, age: &str) {
    let sql = format!("UPDATE device SET last_contact_at = now() - interval '{age}'");
    app.execute_sql(&sql).await;
}

async fn is_retained(app: &TestApp, device: &TestDevice) -> bool {
    app.run_job("delete_inactive_devices").await;
    let response = device
        .client
        .get(&device.build_path("/notifications"))
        .await;
    response.status == 200
}

#[tokio::test]
async fn a_device_is_deleted_after_12_months_without_contact() {
    let (app, _, device) = spawn_alert_fixture().await;

    set_last_contact_age(&app, "12 months 2 days").await;

    assert!(!is_retained(&app, &device).await);
}

#[tokio::test]
async fn the_retention_period_is_a_setting() {
    let app = TestApp::spawn_with(&[("DEVICE_RETENTION_MONTHS", "24")]).await;
    let device = TestDevice::register(&app).await;

    set_last_contact_age(&app, "23 months").await;

    assert!(is_retained(&app, &device).await);
}

#[tokio::test]
async fn a_fetch_counts_as_contact() {
    let (app, _, device) = spawn_alert_fixture().await;
    set_last_contact_age(&app, "13 months").await;

    device.list_notifications().await;

    assert!(is_retained(&app, &device).await);
}

#[tokio::test]
async fn an_unchanged_registration_counts_as_contact() {
    let (app, _, device) = spawn_alert_fixture().await;
    set_last_contact_age(&app, "13 months").await;

    device.put_registration(json!({})).await;

    assert!(is_retained(&app, &device).await);
}

#[tokio::test]
async fn a_stream_that_stays_open_counts_as_contact() {
    let (app, _, device) = spawn_alert_fixture().await;
    let _stream = device.open_empty_stream().await;
    set_last_contact_age(&app, "13 months").await;

    app.run_job("reload_connected_devices").await;

    assert!(is_retained(&app, &device).await);
}
