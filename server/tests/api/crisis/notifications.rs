use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn the_watch_level_notifies_nobody() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.publish_event(json!({ "category": "natural" })).await;

    editor.set_crisis(json!({ "level": "watch" })).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn starting_a_crisis_notifies_the_open_events_of_severity_2_or_more() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({ "category": "natural" })).await;
    editor.publish_event(json!({ "severity": 1 })).await;

    editor.start_crisis().await;

    assert_eq!(device.get_notification().await["eventId"], event["id"]);
}

#[tokio::test]
async fn starting_a_crisis_widens_an_active_notification_and_keeps_its_id() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.publish_event(json!({ "category": "weather" })).await;
    let first = device.get_notification().await;

    editor.start_crisis().await;

    let second = device.get_notification().await;
    assert_eq!(second["id"], first["id"]);
    assert_eq!(second["topics"], json!(["weather", "crisis"]));
}

#[tokio::test]
async fn an_escalation_during_a_crisis_reaches_the_topic_of_the_earlier_alert() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let device = TestDevice::register_with(&app, json!({ "topics": ["weather"] })).await;
    let event = editor.publish_event(json!({ "category": "weather" })).await;
    let first = device.get_notification().await;
    editor.start_crisis().await;

    editor.update_event(&event, json!({ "severity": 4 })).await;

    let second = device.get_notification().await;
    assert_ne!(second["id"], first["id"]);
    assert_eq!(second["topics"], json!(["weather", "crisis"]));
}

#[tokio::test]
async fn the_alert_of_an_event_left_open_outlives_the_crisis() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_crisis().await;
    editor.publish_event(json!({ "category": "natural" })).await;
    let expected = device.get_notification().await;

    editor.set_crisis(json!({ "level": "none" })).await;

    assert_eq!(device.get_notification().await, expected);
}

#[tokio::test]
async fn after_a_crisis_a_new_instruction_rewrites_the_alert_of_a_natural_event() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_crisis().await;
    let event = editor.publish_event(json!({ "category": "natural" })).await;
    let first = device.get_notification().await;
    editor.set_crisis(json!({ "level": "none" })).await;

    editor
        .update_event(&event, json!({ "instruction": "evacuate" }))
        .await;

    let second = device.get_notification().await;
    assert_eq!(second["id"], first["id"]);
    assert_eq!(second["body"], "Évacuez la zone\nLe vent tourne.");
}

#[tokio::test]
async fn after_a_crisis_an_escalation_does_not_notify_the_crisis_topic() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_crisis().await;
    let event = editor.publish_event(json!({})).await;
    editor.set_crisis(json!({ "level": "none" })).await;

    editor.update_event(&event, json!({ "severity": 4 })).await;

    let notification = device.get_notification().await;
    assert_eq!(notification["topics"], json!(["technological"]));
}
