use entity::accounts::Role;
use serde_json::{Value, json};

use crate::support::*;

async fn post_shelter(client: &TestClient, overrides: Value) -> TestResponse {
    let request = json!({
        "name": "Gymnase",
        "address": "1 rue du Stade",
        "lat": POSITION_IN_A.lat,
        "lng": POSITION_IN_A.lng,
        "isWheelchairAccessible": true,
    });
    let path = format!("/staff/municipalities/{MUNICIPALITY_A}/shelters");
    client.post(&path, merge_json(request, overrides)).await
}

/// Returns the new shelter and its path.
async fn create_shelter(editor: &TestClient) -> (Value, String) {
    let shelter = post_shelter(editor, json!({}))
        .await
        .assert_status(201)
        .json();
    let path = format!("/staff/shelters/{}", shelter["id"].as_str().unwrap());
    (shelter, path)
}

async fn put_status(client: &TestClient, shelter_path: &str, status: &str) -> TestResponse {
    client
        .put(
            &format!("{shelter_path}/status"),
            json!({ "status": status }),
        )
        .await
}

async fn list_public_shelters(app: &TestApp) -> Value {
    app.get_snapshot(MUNICIPALITY_A).await["shelters"].take()
}

#[tokio::test]
async fn a_new_shelter_is_in_the_snapshot_as_closed() {
    let (app, editor, _) = spawn_alert_fixture().await;

    let (shelter, _) = create_shelter(&editor).await;

    assert_eq!(shelter["status"], "closed");
    assert_eq!(list_public_shelters(&app).await, json!([shelter]));
}

#[tokio::test]
async fn a_shelter_outside_the_municipality_is_refused() {
    let (_app, editor, _) = spawn_alert_fixture().await;

    let response = post_shelter(&editor, json!({ "lng": POSITION_OUTSIDE.lng })).await;

    response.assert_problem(422, "outsideMunicipality");
}

#[tokio::test]
async fn an_agent_sets_the_status() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    let (_, path) = create_shelter(&editor).await;

    for status in ["open", "full", "closed"] {
        put_status(&agent, &path, status).await.assert_status(200);
        assert_eq!(list_public_shelters(&app).await[0]["status"], status);
    }
}

#[tokio::test]
async fn an_agent_cannot_create_edit_or_delete_a_shelter() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    let (shelter, path) = create_shelter(&editor).await;

    for response in [
        post_shelter(&agent, json!({})).await,
        agent.put(&path, shelter).await,
        agent.delete(&path).await,
    ] {
        response.assert_problem(403, "forbidden");
    }
}

#[tokio::test]
async fn an_edit_keeps_a_status_that_was_set_meanwhile() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let (shelter, path) = create_shelter(&editor).await;
    put_status(&editor, &path, "open").await;

    editor
        .put(&path, merge_json(shelter, json!({ "name": "École" })))
        .await;

    let shelters = list_public_shelters(&app).await;
    assert_eq!(shelters[0]["name"], "École");
    assert_eq!(shelters[0]["status"], "open");
}

#[tokio::test]
async fn a_save_from_a_stale_version_is_a_conflict() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let (shelter, path) = create_shelter(&editor).await;
    editor.put(&path, shelter.clone()).await.assert_status(200);

    let response = editor.put(&path, shelter).await;

    response.assert_problem(409, "versionConflict");
}

#[tokio::test]
async fn a_deleted_shelter_leaves_the_snapshot() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let (_, path) = create_shelter(&editor).await;

    editor.delete(&path).await.assert_status(204);

    assert_eq!(list_public_shelters(&app).await, json!([]));
}

#[tokio::test]
async fn a_shelter_opened_for_an_exercise_closes_when_a_real_crisis_starts() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let (closed_shelter, path) = create_shelter(&editor).await;
    editor.start_exercise().await;
    let open_shelter = put_status(&editor, &path, "open").await.json();

    editor.start_crisis().await;

    assert_eq!(open_shelter["isExercise"], true);
    assert_eq!(list_public_shelters(&app).await, json!([closed_shelter]));
}

#[tokio::test]
async fn a_shelter_opened_before_an_exercise_is_not_closed_by_its_end() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let (_, path) = create_shelter(&editor).await;
    put_status(&editor, &path, "open").await;
    editor.start_exercise().await;
    put_status(&editor, &path, "full").await;

    editor.set_crisis(json!({ "level": "none" })).await;

    assert_eq!(list_public_shelters(&app).await[0]["status"], "full");
}

/// Publishes an event in municipality B, 8 km from a shelter of A, and tells whether A flags it.
async fn is_unsafe_with_neighbouring_zone(radius_meters: u32) -> bool {
    let (app, editor, _) = spawn_alert_fixture().await;
    let (shelter, _) = create_shelter(&editor).await;
    let request =
        build_event_request(json!({ "lng": POSITION_IN_B.lng, "radiusMeters": radius_meters }));
    let neighbour = app.sign_in(Role::Editor, MUNICIPALITY_B).await;
    neighbour
        .post(
            &format!("/staff/municipalities/{MUNICIPALITY_B}/events"),
            request,
        )
        .await
        .assert_status(201);

    app.run_job("rebuild_snapshots").await;

    app.get_snapshot(MUNICIPALITY_A).await["unsafeShelterIds"] == json!([shelter["id"]])
}

#[tokio::test]
async fn a_shelter_inside_the_zone_of_a_neighbouring_event_is_unsafe() {
    assert!(is_unsafe_with_neighbouring_zone(9000).await);
}

#[tokio::test]
async fn a_shelter_beyond_the_zone_of_a_neighbouring_event_is_safe() {
    assert!(!is_unsafe_with_neighbouring_zone(7000).await);
}
