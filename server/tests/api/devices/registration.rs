use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn the_first_registration_binds_the_secret() {
    let (app, _, device) = spawn_alert_fixture().await;
    let other_secret = TestDevice {
        id: device.id,
        ..TestDevice::new_unregistered(&app)
    };

    let response = other_secret.put_registration(json!({ "topics": [] })).await;

    response.assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn a_missing_or_short_secret_cannot_register() {
    let app = TestApp::spawn().await;

    for client in [app.anonymous(), app.with_token("short")] {
        let device = TestDevice {
            client,
            ..TestDevice::new_unregistered(&app)
        };
        device
            .put_registration(json!({}))
            .await
            .assert_problem(401, "unauthorized");
    }
}

#[tokio::test]
async fn a_wrong_secret_cannot_join_an_open_stream() {
    let (app, _, device) = spawn_alert_fixture().await;
    let _stream = device.open_empty_stream().await;
    let other_device = TestDevice::register(&app).await;

    let response = other_device
        .client
        .get(&device.build_path("/notifications/stream"))
        .await;

    response.assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn an_unregistered_device_gets_an_error_instead_of_an_empty_list() {
    let app = TestApp::spawn().await;
    let device = TestDevice::new_unregistered(&app);

    for suffix in ["/notifications", "/notifications/stream"] {
        let response = device.client.get(&device.build_path(suffix)).await;
        response.assert_problem(404, "unknownDevice");
    }
}

#[tokio::test]
async fn an_invalid_registration_is_refused_at_its_field() {
    let (_app, _, device) = spawn_alert_fixture().await;

    for (field, value) in [
        ("lang", json!("it")),
        ("pushToken", json!("x".repeat(1025))),
        ("currentMunicipalityId", json!("99999")),
        ("followedMunicipalityIds", json!(["99999"])),
    ] {
        let response = device.put_registration(json!({ field: value })).await;
        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn a_sixth_followed_municipality_is_refused() {
    let (_app, _, device) = spawn_alert_fixture().await;

    let overrides = json!({ "followedMunicipalityIds": ["1", "2", "3", "4", "5", "6"] });
    let response = device.put_registration(overrides).await;

    let problem = response
        .assert_invalid_field("followedMunicipalityIds")
        .json();
    assert_eq!(problem["detail"], "must have at most 5 items");
}

#[tokio::test]
async fn a_device_with_no_municipality_receives_nothing() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let device = TestDevice::register_with(&app, json!({ "currentMunicipalityId": null })).await;

    editor.publish_warning(json!({})).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn a_fetch_reflects_the_registration_that_just_returned() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.publish_warning(json!({})).await;

    device
        .put_registration(json!({ "topics": ["crisis"] }))
        .await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn deletion_ends_the_stream_and_the_registration() {
    let (_app, _, device) = spawn_alert_fixture().await;
    let mut stream = device.open_empty_stream().await;

    device
        .client
        .delete(&device.build_path(""))
        .await
        .assert_status(204);

    assert_eq!(stream.read_frame().await, None);
    let response = device
        .client
        .get(&device.build_path("/notifications"))
        .await;
    response.assert_problem(404, "unknownDevice");
}
