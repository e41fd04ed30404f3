use serde_json::{Value, json};

use crate::support::*;

/// Publishes an event of severity 2 in each category, and maps the notified ones to their topics.
async fn collect_topics_by_category(editor: &TestClient, device: &TestDevice) -> Value {
    let mut topics_by_category = json!({});
    for category in ["weather", "technological", "natural", "health"] {
        let event = editor
            .publish_event(json!({ "category": category, "severity": 2 }))
            .await;
        for notification in device.list_notifications().await {
            if notification["eventId"] == event["id"] {
                topics_by_category[category] = notification["topics"].clone();
            }
        }
    }
    topics_by_category
}

#[tokio::test]
async fn during_a_crisis_every_category_reaches_the_crisis_topic() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_crisis().await;

    let expected = json!({
        "weather": ["crisis"],
        "technological": ["crisis", "technological"],
        "natural": ["crisis"],
        "health": ["crisis"],
    });
    assert_eq!(collect_topics_by_category(&editor, &device).await, expected);
}

#[tokio::test]
async fn outside_a_crisis_only_weather_and_technological_events_notify() {
    let (_app, editor, device) = spawn_alert_fixture().await;

    let expected = json!({ "weather": ["weather"], "technological": ["technological"] });
    assert_eq!(collect_topics_by_category(&editor, &device).await, expected);
}

#[tokio::test]
async fn a_device_with_both_topics_of_an_event_is_notified_once() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_crisis().await;

    editor.publish_event(json!({})).await;

    assert_eq!(device.list_notifications().await.len(), 1);
}

#[tokio::test]
async fn severity_1_notifies_nobody() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_crisis().await;

    editor.publish_event(json!({ "severity": 1 })).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn a_rise_from_severity_1_to_2_notifies() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({ "severity": 1 })).await;

    editor.update_event(&event, json!({ "severity": 2 })).await;

    assert_eq!(device.get_notification().await["eventId"], event["id"]);
}

#[tokio::test]
async fn three_wording_fixes_are_silent_and_a_rise_notifies_once() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({ "severity": 2 })).await;
    let first = device.get_notification().await;

    for title in ["Fuite de gas", "Fuite de gaze", "Fuite de chlore"] {
        let request = build_event_request(json!({ "title": { "fr": title } }));
        editor.put(&build_event_path(&event, ""), request).await;
        let rewritten = device.get_notification().await;
        assert_eq!(rewritten["id"], first["id"]);
        assert_eq!(rewritten["title"], format!("Alphaville\u{A0}: {title}"));
    }
    editor.update_event(&event, json!({ "severity": 4 })).await;

    assert_ne!(device.get_notification().await["id"], first["id"]);
}

#[tokio::test]
async fn a_new_instruction_replaces_the_notification() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let first = device.get_notification().await;

    editor
        .update_event(&event, json!({ "instruction": "evacuate" }))
        .await;

    let second = device.get_notification().await;
    assert_ne!(second["id"], first["id"]);
    assert_eq!(second["body"], "Évacuez la zone\nLe vent tourne.");
}

#[tokio::test]
async fn a_lower_severity_with_the_same_instruction_keeps_the_id() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let first = device.get_notification().await;

    let update = json!({ "severity": 2, "instruction": event["instruction"] });
    editor.update_event(&event, update).await;

    let second = device.get_notification().await;
    assert_eq!(second["id"], first["id"]);
    assert_eq!(second["channel"], "normal");
}

#[tokio::test]
async fn a_drop_to_severity_1_ends_the_notification() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;

    editor.update_event(&event, json!({ "severity": 1 })).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn closing_replaces_the_alert_with_one_all_clear_without_the_old_instruction() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;

    let request = json!({ "updateText": { "fr": "Vous pouvez sortir." } });
    editor
        .post(&build_event_path(&event, "/close"), request)
        .await;

    let notification = device.get_notification().await;
    assert_eq!(notification["kind"], "allClear");
    assert_eq!(notification["eventId"], event["id"]);
    assert_eq!(notification["title"], "Alphaville\u{A0}: Fin d’alerte");
    assert_eq!(notification["body"], "Fuite de gaz\nVous pouvez sortir.");
}

#[tokio::test]
async fn closing_an_event_that_never_notified_sends_no_all_clear() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({ "severity": 1 })).await;

    editor.close_event(&event).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn the_all_clear_reaches_the_topics_of_an_alert_that_already_ended() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let device = TestDevice::register_with(&app, json!({ "topics": ["crisis"] })).await;
    editor.start_crisis().await;
    let event = editor.publish_event(json!({})).await;
    editor.set_crisis(json!({ "level": "none" })).await;
    editor.update_event(&event, json!({ "severity": 1 })).await;

    editor.close_event(&event).await;

    assert_eq!(device.get_notification().await["kind"], "allClear");
}

#[tokio::test]
async fn a_closed_event_and_its_all_clear_expire_after_6_hours() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    editor.close_event(&event).await;

    for (age, expected_count) in [("5 hours 50 minutes", 1), ("6 hours 1 minute", 0)] {
        app.execute_sql(&format!(
            "UPDATE event SET closed_at = now() - interval '{age}'"
        ))
        .await;
        app.run_job("rebuild_snapshots").await;

        let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
        assert_eq!(snapshot["events"].as_array().unwrap().len(), expected_count);
        assert_eq!(device.list_notifications().await.len(), expected_count);
    }
}
