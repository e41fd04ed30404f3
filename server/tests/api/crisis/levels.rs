use entity::accounts::Role;
use serde_json::json;
use uuid::Uuid;

use crate::support::*;

const REPORTING_PATH: &str = "/staff/municipalities/13001/reporting";

#[tokio::test]
async fn only_the_active_level_is_an_active_crisis() {
    let (app, editor, _) = spawn_alert_fixture().await;

    for (level, expected_is_active) in [("watch", false), ("active", true), ("none", false)] {
        let status = editor.set_crisis(json!({ "level": level })).await;

        for body in [status, app.get_snapshot(MUNICIPALITY_A).await] {
            assert_eq!(body["crisisLevel"], level);
            assert_eq!(body["crisisActive"], expected_is_active);
        }
    }
}

#[tokio::test]
async fn repeating_the_current_level_changes_nothing() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.start_crisis().await;
    let expected = app.get_snapshot(MUNICIPALITY_A).await;

    editor.start_crisis().await;

    assert_eq!(app.get_snapshot(MUNICIPALITY_A).await, expected);
}

#[tokio::test]
async fn a_level_change_closes_only_the_listed_events() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    editor.start_crisis().await;
    let listed_event = editor.publish_event(json!({})).await;
    let other_event = editor.publish_event(json!({})).await;

    editor
        .set_crisis(json!({ "level": "none", "closeEventIds": [listed_event["id"]] }))
        .await;

    let page = editor.get(&format!("{EVENTS_PATH}?status=open")).await;
    assert_eq!(page.json()["items"], json!([other_event]));
}

#[tokio::test]
async fn listing_an_event_that_is_already_closed_sends_no_second_all_clear() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    editor.close_event(&event).await;
    let expected = device.get_notification().await;

    editor
        .set_crisis(json!({ "level": "watch", "closeEventIds": [event["id"]] }))
        .await;

    assert_eq!(device.get_notification().await, expected);
}

#[tokio::test]
async fn an_unknown_event_id_refuses_the_whole_change() {
    let (app, editor, _) = spawn_alert_fixture().await;

    let request = json!({ "level": "active", "closeEventIds": [Uuid::new_v4()] });
    let response = editor.put(CRISIS_PATH, request).await;

    response.assert_invalid_field("closeEventIds");
    assert_eq!(
        app.get_snapshot(MUNICIPALITY_A).await["crisisLevel"],
        "none"
    );
}

#[tokio::test]
async fn an_agent_can_change_neither_the_level_nor_the_reporting_switch() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    for response in [
        agent.put(CRISIS_PATH, json!({ "level": "active" })).await,
        agent.put(REPORTING_PATH, json!({ "enabled": true })).await,
    ] {
        response.assert_problem(403, "forbidden");
    }
}

#[tokio::test]
async fn the_snapshot_follows_the_reporting_switch() {
    let (app, editor, _) = spawn_alert_fixture().await;

    for is_enabled in [true, false] {
        editor
            .put(REPORTING_PATH, json!({ "enabled": is_enabled }))
            .await;

        let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
        assert_eq!(snapshot["reportingEnabled"], is_enabled);
    }
}
