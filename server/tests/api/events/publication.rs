use entity::accounts::Role;
use futures_util::future::join_all;
use serde_json::json;

use crate::content::spawn_with_content;
use crate::support::*;

#[tokio::test]
async fn an_agent_publishes_to_the_snapshot_during_a_crisis() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    editor.start_crisis().await;
    let request = build_event_request(json!({ "radiusMeters": 800 }));

    let event = agent.publish_event(request.clone()).await;

    let server_fields = json!({
        "municipalityId": MUNICIPALITY_A,
        "articleId": null,
        "status": "open",
        "isExercise": false,
        "startedAt": event["startedAt"],
        "updatedAt": event["startedAt"],
        "closedAt": null,
        "updates": [],
    });
    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
    assert_eq!(
        snapshot["events"],
        json!([merge_json(request, server_fields)])
    );
}

#[tokio::test]
async fn an_agent_cannot_publish_unless_the_crisis_is_active() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    for level in ["none", "watch"] {
        editor.set_crisis(json!({ "level": level })).await;
        let response = agent
            .post(EVENTS_PATH, build_event_request(json!({})))
            .await;
        response.assert_problem(403, "crisisRequired");
    }
}

#[tokio::test]
async fn concurrent_requests_with_one_id_publish_one_event() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let request = build_event_request(json!({}));

    let responses = join_all((0..3).map(|_| editor.post(EVENTS_PATH, request.clone()))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 201]);
    assert_eq!(device.get_notification().await["eventId"], request["id"]);
}

#[tokio::test]
async fn a_late_replay_does_not_reopen_a_closed_event() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let request = build_event_request(json!({}));
    editor.publish_event(request.clone()).await;
    let closed_event = editor.close_event(&request).await;

    let response = editor.post(EVENTS_PATH, request).await;

    assert_eq!(response.assert_status(200).json(), closed_event);
}

#[tokio::test]
async fn the_id_of_an_event_of_another_municipality_is_refused() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let other_editor = app.sign_in(Role::Editor, MUNICIPALITY_B).await;
    let request = build_event_request(json!({ "id": event["id"], "lng": POSITION_IN_B.lng }));

    let path = format!("/staff/municipalities/{MUNICIPALITY_B}/events");
    let response = other_editor.post(&path, request).await;

    response.assert_invalid_field("id");
}

#[tokio::test]
async fn a_point_outside_the_municipality_is_refused() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let request = build_event_request(json!({ "lng": POSITION_IN_B.lng }));

    let response = editor.post(EVENTS_PATH, request).await;

    response.assert_problem(422, "outsideMunicipality");
}

#[tokio::test]
async fn an_invalid_event_is_refused_at_its_field() {
    let (_app, editor, _) = spawn_alert_fixture().await;

    for (overrides, expected_field) in [
        (json!({ "severity": 0 }), "severity"),
        (json!({ "severity": 5 }), "severity"),
        (json!({ "category": "terrorism" }), "category"),
        (json!({ "title": { "fr": " " } }), "title.fr"),
        (json!({ "title": { "fr": "é".repeat(121) } }), "title.fr"),
        (
            json!({ "description": { "fr": "é".repeat(4001) } }),
            "description.fr",
        ),
        (json!({ "lat": 91 }), "lat"),
        (json!({ "radiusMeters": 0 }), "radiusMeters"),
        (json!({ "articleId": "unknown" }), "articleId"),
    ] {
        let response = editor
            .post(EVENTS_PATH, build_event_request(overrides))
            .await;
        response.assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn pasted_text_is_normalized() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let description = json!({ "fr": "a\r\nb\u{B}c\0", "en": " " });

    let event = editor
        .publish_event(json!({ "description": description }))
        .await;

    assert_eq!(event["description"], json!({ "fr": "a\nb\nc", "en": null }));
}

#[tokio::test]
async fn the_snapshot_lists_open_events_by_severity_then_closed_ones() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let closed_event = editor.publish_event(json!({ "severity": 4 })).await;
    editor.close_event(&closed_event).await;
    for severity in [2, 3, 1] {
        editor.publish_event(json!({ "severity": severity })).await;
    }

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;

    assert_eq!(list_field(&snapshot["events"], "severity"), [3, 2, 1, 4]);
}

#[tokio::test]
async fn the_staff_list_filters_by_status() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let open_event = editor.publish_event(json!({})).await;
    let closed_event = editor
        .close_event(&editor.publish_event(json!({})).await)
        .await;

    for (status, event) in [("open", open_event), ("closed", closed_event)] {
        let page = editor.get(&format!("{EVENTS_PATH}?status={status}")).await;
        assert_eq!(page.json(), json!({ "items": [event], "nextCursor": null }));
    }
}

#[tokio::test]
async fn the_staff_list_continues_from_its_cursor() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let oldest_event = editor.publish_event(json!({})).await;
    for _ in 0..50 {
        editor.publish_event(json!({ "severity": 1 })).await;
    }

    let first_page = editor.get(EVENTS_PATH).await.json();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = editor.get(&format!("{EVENTS_PATH}?cursor={cursor}")).await;

    assert_eq!(second_page.json()["items"], json!([oldest_event]));
}

#[tokio::test]
async fn an_event_links_a_shared_article() {
    let (_app, editor) = spawn_with_content().await;

    let event = editor.publish_event(json!({ "articleId": "flood" })).await;

    assert_eq!(event["articleId"], "flood");
}
