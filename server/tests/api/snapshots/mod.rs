use std::io::read_to_string;

use chrono::{DateTime, TimeDelta, Utc};
use flate2::read::GzDecoder;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

async fn poll_with_header(app: &TestApp, name: &str, value: &str) -> TestResponse {
    let request = app.anonymous().request(Method::GET, SNAPSHOT_PATH);
    send_request(request.header(name, value)).await
}

async fn list_municipalities(app: &TestApp) -> Value {
    app.anonymous().get("/municipalities").await.json()
}

async fn open_snapshot_stream(app: &TestApp) -> EventStream {
    EventStream::open(&app.anonymous(), &format!("{SNAPSHOT_PATH}/stream")).await
}

fn read_confirmed_at(response: &TestResponse) -> DateTime<Utc> {
    response.header("x-confirmed-at").parse().unwrap()
}

#[tokio::test]
async fn a_municipality_with_no_bulletin_has_no_warning_level() {
    let app = TestApp::spawn().await;

    let expected = json!({
        "id": MUNICIPALITY_A,
        "name": { "fr": "Alphaville", "en": null },
        "postalCodes": ["13100"],
        "timeZone": "Europe/Paris",
        "reportingEnabled": false,
        "crisisActive": false,
        "crisisLevel": "none",
        "isExercise": false,
        "highestWarningLevel": null,
    });
    assert_eq!(list_municipalities(&app).await[0], expected);
}

#[tokio::test]
async fn the_highest_warning_level_ignores_upcoming_warnings() {
    let (app, editor, _) = spawn_alert_fixture().await;
    for (level, start_hours) in [("green", -1), ("yellow", -1), ("red", 6)] {
        editor
            .publish_warning(json!({ "level": level, "validFrom": add_hours_to_now(start_hours) }))
            .await;
    }

    assert_eq!(
        list_municipalities(&app).await[0]["highestWarningLevel"],
        "yellow"
    );
}

#[tokio::test]
async fn an_upcoming_warning_comes_into_force_without_a_change() {
    let (app, editor, _) = spawn_alert_fixture().await;

    editor
        .publish_warning(json!({ "validFrom": Utc::now() + TimeDelta::milliseconds(500) }))
        .await;

    wait_until(async || {
        app.run_job("confirm_snapshots").await;
        list_municipalities(&app).await[0]["highestWarningLevel"] == "orange"
    })
    .await;
}

#[tokio::test]
async fn an_expired_warning_leaves_with_its_notification() {
    let (app, editor, device) = spawn_alert_fixture().await;
    editor.publish_warning(json!({})).await;
    let mut stream = device.open_stream().await;
    stream.read_notifications().await;

    app.execute_sql("UPDATE warning SET valid_to = now() - interval '1 minute'")
        .await;
    app.run_job("rebuild_snapshots").await;

    assert_eq!(
        app.get_snapshot(MUNICIPALITY_A).await["warnings"],
        json!([])
    );
    assert!(stream.read_notifications().await.is_empty());
}

#[tokio::test]
async fn an_unknown_municipality_has_no_snapshot() {
    let app = TestApp::spawn().await;

    for path in [
        "/municipalities/99999/events",
        "/municipalities/99999/events/stream",
    ] {
        app.anonymous()
            .get(path)
            .await
            .assert_problem(404, "notFound");
    }
}

#[tokio::test]
async fn an_unchanged_snapshot_answers_304_with_a_later_confirmation() {
    let app = TestApp::spawn().await;

    for job in ["confirm_snapshots", "rebuild_snapshots"] {
        let first = app.anonymous().get(SNAPSHOT_PATH).await;
        app.run_job(job).await;

        let second = poll_with_header(&app, "if-none-match", first.header("etag")).await;
        assert_eq!(second.status, 304);
        assert!(read_confirmed_at(&second) > read_confirmed_at(&first));
    }
}

#[tokio::test]
async fn a_change_invalidates_the_etag_and_increments_the_revision() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let first = app.anonymous().get(SNAPSHOT_PATH).await;

    editor.publish_warning(json!({})).await;

    let second = poll_with_header(&app, "if-none-match", first.header("etag")).await;
    let expected_revision = first.json()["revision"].as_i64().unwrap() + 1;
    assert_eq!(
        second.assert_status(200).json()["revision"],
        expected_revision
    );
}

#[tokio::test]
async fn the_gzip_body_decodes_to_the_identity_body() {
    let app = TestApp::spawn().await;
    let identity = app.anonymous().get(SNAPSHOT_PATH).await;

    let gzip = poll_with_header(&app, "accept-encoding", "gzip").await;

    assert_eq!(gzip.header("content-encoding"), "gzip");
    assert_eq!(gzip.header("vary"), "accept-encoding");
    assert_eq!(
        read_to_string(GzDecoder::new(&gzip.body[..])).unwrap(),
        identity.text()
    );
}

#[tokio::test]
async fn the_stream_sends_the_snapshot_on_connection_and_on_each_change() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let mut stream = open_snapshot_stream(&app).await;
    assert_eq!(stream.read_event("snapshot").await["crisisActive"], false);

    editor.start_crisis().await;

    assert_eq!(stream.read_event("snapshot").await["crisisActive"], true);
}

#[tokio::test]
async fn after_an_unchanged_rebuild_the_stream_sends_only_the_new_confirmation_time() {
    let app = TestApp::spawn().await;
    let mut stream = open_snapshot_stream(&app).await;
    stream.read_event("snapshot").await;

    app.run_job("rebuild_snapshots").await;
    app.run_job("send_heartbeats").await;

    let poll = app.anonymous().get(SNAPSHOT_PATH).await;
    let heartbeat = stream.read_event("heartbeat").await;
    assert_eq!(heartbeat["confirmedAt"], poll.header("x-confirmed-at"));
}

#[tokio::test]
async fn a_municipality_imported_while_the_server_runs_is_served() {
    let app = TestApp::spawn_empty().await;
    let feature = json!({
        "type": "Feature",
        "properties": { "code": MUNICIPALITY_A, "nom": "Alphaville" },
        "geometry": { "type": "Polygon", "coordinates": [[[5, 43], [6, 43], [6, 44], [5, 43]]] },
    });
    let territory = json!({ "type": "FeatureCollection", "features": [feature] });

    let output = app
        .run_cli(&["import-municipalities", "-"], territory.to_string())
        .await;

    output.assert_success();
    wait_until(async || app.anonymous().get(SNAPSHOT_PATH).await.status == 200).await;
}
