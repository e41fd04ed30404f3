use entity::accounts::Role;
use serde_json::json;
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn a_warning_appears_only_in_its_municipalities() {
    let app = TestApp::spawn().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    let warning = admin
        .publish_warning(json!({ "municipalityIds": [MUNICIPALITY_B, MUNICIPALITY_A] }))
        .await;

    for municipality_id in [MUNICIPALITY_A, MUNICIPALITY_B] {
        let expected = json!([{
            "id": warning["id"],
            "municipalityId": municipality_id,
            "kind": "weather",
            "hazard": "rainFlood",
            "level": "orange",
            "validFrom": warning["validFrom"],
            "validTo": warning["validTo"],
            "source": "municipality",
            "issuedAt": warning["issuedAt"],
            "articleId": "flood",
        }]);
        assert_eq!(
            app.get_snapshot(municipality_id).await["warnings"],
            expected
        );
    }
    assert_eq!(
        app.get_snapshot(MUNICIPALITY_C).await["warnings"],
        json!([])
    );
}

#[tokio::test]
async fn the_snapshot_lists_orange_before_yellow() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor
        .publish_warning(json!({ "hazard": "wind", "level": "yellow" }))
        .await;
    editor.publish_warning(json!({ "level": "orange" })).await;

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;

    assert_eq!(
        list_field(&snapshot["warnings"], "level"),
        ["orange", "yellow"]
    );
}

#[tokio::test]
async fn an_invalid_warning_is_refused_at_its_field() {
    let app = TestApp::spawn().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let past_period = json!({ "validFrom": add_hours_to_now(-3), "validTo": add_hours_to_now(-2) });

    for (overrides, expected_field) in [
        (json!({ "validFrom": add_hours_to_now(13) }), "validTo"),
        (past_period, "validTo"),
        (json!({ "level": "purple" }), "level"),
        (json!({ "kind": "forestFire" }), "hazard"),
        (json!({ "municipalityIds": [] }), "municipalityIds"),
        (json!({ "municipalityIds": ["99999"] }), "municipalityIds"),
    ] {
        let response = admin
            .post("/staff/warnings", build_warning_request(overrides))
            .await;
        response.assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn an_agent_cannot_publish_a_warning() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    let response = agent
        .post("/staff/warnings", build_warning_request(json!({})))
        .await;

    response.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn an_editor_cannot_include_another_municipality() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let request =
        build_warning_request(json!({ "municipalityIds": [MUNICIPALITY_A, MUNICIPALITY_B] }));

    let response = editor.post("/staff/warnings", request).await;

    response.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn a_warning_shared_with_another_municipality_is_read_only_for_an_editor() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let warning = admin
        .publish_warning(json!({ "municipalityIds": [MUNICIPALITY_A, MUNICIPALITY_B] }))
        .await;

    let response = editor.delete(&build_warning_path(&warning, "")).await;

    response.assert_problem(403, "forbidden");
    assert_eq!(
        editor.get("/staff/warnings").await.json()[0]["isEditable"],
        false
    );
}

#[tokio::test]
async fn the_staff_list_is_limited_to_the_scope_of_the_caller() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let warning = admin
        .publish_warning(json!({ "municipalityIds": [MUNICIPALITY_B] }))
        .await;

    assert_eq!(admin.get("/staff/warnings").await.json(), json!([warning]));
    assert_eq!(editor.get("/staff/warnings").await.json(), json!([]));
    let path = format!("/staff/warnings?municipalityId={MUNICIPALITY_B}");
    editor.get(&path).await.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn a_save_from_a_stale_version_is_a_conflict() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;
    editor
        .update_warning(&warning, json!({ "level": "red" }))
        .await;

    let response = editor.put(&build_warning_path(&warning, ""), warning).await;

    response.assert_problem(409, "versionConflict");
}

#[tokio::test]
async fn a_withdrawn_warning_cannot_be_edited_back_into_force() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;
    let path = build_warning_path(&warning, "");
    editor.delete(&path).await.assert_status(204);

    editor
        .put(&path, warning)
        .await
        .assert_problem(404, "notFound");

    assert_eq!(
        app.get_snapshot(MUNICIPALITY_A).await["warnings"],
        json!([])
    );
}

#[tokio::test]
async fn a_replayed_id_notifies_once() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let fields = json!({ "id": Uuid::new_v4() });
    editor.publish_warning(fields.clone()).await;

    let response = editor
        .post("/staff/warnings", build_warning_request(fields))
        .await;

    response.assert_status(200);
    assert_eq!(device.list_notifications().await.len(), 1);
}

#[tokio::test]
async fn an_id_that_another_municipality_uses_is_refused() {
    let app = TestApp::spawn().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let other_editor = app.sign_in(Role::Editor, MUNICIPALITY_B).await;
    let warning = editor.publish_warning(json!({})).await;

    let fields = json!({ "id": warning["id"], "municipalityIds": [MUNICIPALITY_B] });
    let response = other_editor
        .post("/staff/warnings", build_warning_request(fields))
        .await;

    response.assert_status(403);
}
