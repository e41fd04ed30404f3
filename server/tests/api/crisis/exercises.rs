use entity::accounts::Role;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn an_exercise_labels_its_snapshot_and_its_events() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.start_exercise().await;

    editor.publish_event(json!({})).await;

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
    assert_eq!(snapshot["isExercise"], true);
    assert_eq!(snapshot["events"][0]["isExercise"], true);
}

#[tokio::test]
async fn an_exercise_notification_is_labelled_and_never_urgent() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_exercise().await;

    editor.publish_event(json!({ "severity": 4 })).await;

    let notification = device.get_notification().await;
    assert_eq!(notification["isExercise"], true);
    assert_eq!(
        notification["title"],
        "EXERCICE – Alphaville\u{A0}: Fuite de gaz"
    );
    assert_eq!(notification["channel"], "normal");
}

#[tokio::test]
async fn an_exercise_is_not_a_crisis_for_a_real_event() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({ "category": "natural" })).await;

    editor.start_exercise().await;
    let event = editor.update_event(&event, json!({ "severity": 4 })).await;

    assert_eq!(event["isExercise"], false);
    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn an_exercise_does_not_let_an_agent_close_a_real_event() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    let event = editor.publish_event(json!({})).await;
    editor.start_exercise().await;

    let response = agent
        .post(&build_event_path(&event, "/close"), json!({}))
        .await;

    response.assert_problem(403, "crisisRequired");
}

#[tokio::test]
async fn a_warning_published_during_an_exercise_is_real() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.start_exercise().await;

    editor.publish_warning(json!({ "level": "red" })).await;

    let notification = device.get_notification().await;
    assert_eq!(notification["isExercise"], false);
    assert_eq!(notification["channel"], "urgent");
}

#[tokio::test]
async fn the_end_of_an_exercise_closes_its_events_which_stay_labelled() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.start_exercise().await;
    editor.publish_event(json!({})).await;

    editor
        .set_crisis(json!({ "level": "none", "isExercise": true }))
        .await;

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
    assert_eq!(snapshot["isExercise"], false);
    assert_eq!(snapshot["events"][0]["status"], "closed");
    assert_eq!(snapshot["events"][0]["isExercise"], true);
}

#[tokio::test]
async fn a_real_crisis_closes_the_events_of_the_exercise_and_notifies_the_real_ones() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    editor.publish_event(json!({ "category": "natural" })).await;
    editor.start_exercise().await;
    editor.publish_event(json!({})).await;

    editor.start_crisis().await;

    let notifications = json!(device.list_notifications().await);
    assert_eq!(list_field(&notifications, "kind"), ["alert", "allClear"]);
    assert_eq!(list_field(&notifications, "isExercise"), [false, true]);
}

#[tokio::test]
async fn an_exercise_request_is_refused_during_a_real_crisis() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    editor.start_crisis().await;

    for level in ["active", "watch", "none"] {
        let response = editor
            .put(CRISIS_PATH, json!({ "level": level, "isExercise": true }))
            .await;
        response.assert_problem(409, "realCrisisActive");
    }
}

#[tokio::test]
async fn a_draft_written_for_an_exercise_is_not_published_in_a_real_crisis() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    editor.start_exercise().await;
    let request = build_event_request(json!({ "expectedIsExercise": true }));
    editor.start_crisis().await;

    let response = editor.post(EVENTS_PATH, request).await;

    response.assert_problem(409, "versionConflict");
}
