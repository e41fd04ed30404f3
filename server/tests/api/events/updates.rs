use entity::accounts::Role;
use serde_json::json;
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn updates_are_listed_newest_first_with_the_state_after_each() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    editor.update_event(&event, json!({ "severity": 4 })).await;

    let event = editor
        .update_event(&event, json!({ "instruction": "evacuate" }))
        .await;

    assert_eq!(list_field(&event["updates"], "severity"), [4, 4]);
    assert_eq!(
        list_field(&event["updates"], "instruction"),
        ["evacuate", "shelterIndoors"]
    );
}

#[tokio::test]
async fn an_update_can_resize_the_zone() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({ "radiusMeters": 500 })).await;

    editor
        .update_event(&event, json!({ "radiusMeters": 2000 }))
        .await;

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
    assert_eq!(snapshot["events"][0]["radiusMeters"], 2000);
}

#[tokio::test]
async fn a_replayed_update_does_not_undo_a_later_one() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let update = json!({ "id": Uuid::new_v4(), "instruction": "prepareToEvacuate" });
    editor.update_event(&event, update.clone()).await;
    let expected = editor
        .update_event(&event, json!({ "instruction": "evacuate" }))
        .await;

    assert_eq!(editor.update_event(&event, update).await, expected);
}

#[tokio::test]
async fn a_closed_event_accepts_no_further_change() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    editor.close_event(&event).await;
    let update = json!({ "updateText": { "fr": "Trop tard" } });

    for response in [
        editor
            .post(&build_event_path(&event, "/updates"), update)
            .await,
        editor
            .post(&build_event_path(&event, "/close"), json!({}))
            .await,
        editor
            .put(&build_event_path(&event, ""), event.clone())
            .await,
    ] {
        response.assert_problem(409, "eventClosed");
    }
}

#[tokio::test]
async fn the_second_of_two_wording_fixes_from_one_state_is_a_conflict() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let path = build_event_path(&event, "");
    let request = build_event_request(json!({ "expectedUpdatedAt": event["updatedAt"] }));
    editor.put(&path, request.clone()).await.assert_status(200);

    let response = editor.put(&path, request).await;

    response.assert_problem(409, "versionConflict");
}

#[tokio::test]
async fn an_agent_cannot_close_an_event_outside_a_crisis() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    let response = agent
        .post(&build_event_path(&event, "/close"), json!({}))
        .await;

    response.assert_problem(403, "crisisRequired");
}

#[tokio::test]
async fn an_editor_of_another_municipality_cannot_close_an_event() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let other_editor = app.sign_in(Role::Editor, MUNICIPALITY_B).await;

    let response = other_editor
        .post(&build_event_path(&event, "/close"), json!({}))
        .await;

    response.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn each_step_of_an_event_is_in_the_audit_log() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    editor.update_event(&event, json!({})).await;
    editor.close_event(&event).await;

    let path = format!("/staff/municipalities/{MUNICIPALITY_A}/audit-log");
    let page = editor.get(&path).await.json();

    let expected = ["eventClosed", "eventUpdated", "eventPublished"];
    assert_eq!(list_field(&page["items"], "action"), expected);
}

#[tokio::test]
async fn an_event_is_returned_with_its_newest_100_updates() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    app.execute_sql(
        "INSERT INTO event_update (id, event_id, text_fr, severity, created_at)
         SELECT gen_random_uuid(), id, 'Ancien', 3, started_at FROM event, generate_series(1, 150)",
    )
    .await;

    let event = editor.update_event(&event, json!({ "severity": 4 })).await;

    assert_eq!(event["updates"].as_array().unwrap().len(), 100);
    assert_eq!(event["updates"][0]["severity"], 4);
}
