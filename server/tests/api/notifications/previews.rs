use serde_json::{Value, json};

use crate::support::*;

async fn fetch_preview(editor: &TestClient, path: &str, request: Value) -> Value {
    let response = editor.post(&format!("{path}/preview"), request).await;
    response.assert_status(200).json()
}

#[tokio::test]
async fn the_preview_of_an_event_is_the_text_that_devices_then_receive() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let request = build_event_request(json!({}));

    let preview = fetch_preview(&editor, EVENTS_PATH, request.clone()).await;
    editor.publish_event(request).await;

    for lang in ["fr", "en"] {
        let device = TestDevice::register_with(&app, json!({ "lang": lang })).await;
        let notification = device.get_notification().await;
        assert_eq!(preview[lang]["title"], notification["title"]);
        assert_eq!(preview[lang]["body"], notification["body"]);
        assert_eq!(preview["channel"], notification["channel"]);
    }
}

#[tokio::test]
async fn the_preview_of_a_published_event_is_marked_as_a_replay() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let request = build_event_request(json!({}));
    editor
        .post(EVENTS_PATH, request.clone())
        .await
        .assert_status(201);

    let preview = fetch_preview(&editor, EVENTS_PATH, request).await;

    assert_eq!(preview["isReplay"], true);
}

#[tokio::test]
async fn a_preview_changes_nothing() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let initial_response = editor.get(SNAPSHOT_PATH).await;

    fetch_preview(&editor, EVENTS_PATH, build_event_request(json!({}))).await;
    fetch_preview(&editor, "/staff/warnings", build_warning_request(json!({}))).await;
    fetch_preview(&editor, CRISIS_PATH, json!({ "level": "active" })).await;

    app.run_job("rebuild_snapshots").await;
    let response = editor.get(SNAPSHOT_PATH).await;
    assert_eq!(response.header("etag"), initial_response.header("etag"));
}

#[tokio::test]
async fn the_device_count_includes_followers_and_excludes_other_topics() {
    let (app, editor, _) = spawn_alert_fixture().await;
    for registration in [
        json!({ "currentMunicipalityId": null, "followedMunicipalityIds": [MUNICIPALITY_A] }),
        json!({ "currentMunicipalityId": MUNICIPALITY_B }),
        json!({ "topics": ["crisis"] }),
    ] {
        TestDevice::register_with(&app, registration).await;
    }

    let preview = fetch_preview(&editor, "/staff/warnings", build_warning_request(json!({}))).await;

    assert_eq!(preview["deviceCount"], 2);
}

#[tokio::test]
async fn an_editor_is_told_that_an_event_will_be_silent_and_unmapped() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let request = build_event_request(json!({ "category": "natural" }));

    let preview = fetch_preview(&editor, EVENTS_PATH, request).await;

    let expected = json!({
        "willNotify": false,
        "isReplay": false,
        "isMapped": false,
        "deviceCount": 0,
        "channel": null,
        "fr": null,
        "en": null,
    });
    assert_eq!(preview, expected);
}

#[tokio::test]
async fn only_a_started_warning_above_green_maps_an_event() {
    let (_app, editor, _) = spawn_alert_fixture().await;

    for (warning, expected_is_mapped) in [
        (json!({ "level": "green" }), false),
        (json!({ "validFrom": add_hours_to_now(6) }), false),
        (json!({ "level": "yellow" }), true),
    ] {
        editor.publish_warning(warning).await;
        let preview = fetch_preview(&editor, EVENTS_PATH, build_event_request(json!({}))).await;
        assert_eq!(preview["isMapped"], expected_is_mapped);
    }
}

#[tokio::test]
async fn the_preview_of_an_event_update_notifies_only_for_a_rise() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let path = build_event_path(&editor.publish_event(json!({})).await, "/updates");

    for (severity, expected_will_notify) in [(4, true), (3, false)] {
        let request = json!({ "updateText": { "fr": "Suite" }, "severity": severity });
        let preview = fetch_preview(&editor, &path, request).await;
        assert_eq!(preview["willNotify"], expected_will_notify);
    }
}

#[tokio::test]
async fn the_preview_of_a_warning_update_notifies_only_for_a_rise() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;

    for (level, expected_will_notify) in [("red", true), ("orange", false)] {
        let request = merge_json(warning.clone(), json!({ "level": level }));
        let preview = fetch_preview(&editor, &build_warning_path(&warning, ""), request).await;
        assert_eq!(preview["willNotify"], expected_will_notify);
    }
}

#[tokio::test]
async fn the_preview_of_a_closing_shows_the_all_clear() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;

    let preview = fetch_preview(&editor, &build_event_path(&event, "/close"), json!({})).await;

    assert_eq!(preview["en"]["title"], "Alphaville: All clear");
    assert_eq!(device.get_notification().await["kind"], "alert");
}

#[tokio::test]
async fn the_preview_of_a_crisis_counts_only_the_devices_that_each_alert_newly_reaches() {
    let (app, editor, _) = spawn_alert_fixture().await;
    TestDevice::register_with(&app, json!({ "topics": ["crisis"] })).await;
    editor.publish_event(json!({ "category": "natural" })).await;
    editor.publish_event(json!({ "category": "weather" })).await;

    let previews = fetch_preview(&editor, CRISIS_PATH, json!({ "level": "active" })).await;

    assert_eq!(list_field(&previews, "deviceCount"), [2, 1]);
}
