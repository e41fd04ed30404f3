use chrono::{TimeDelta, Utc};
use entity::accounts::Role;
use serde_json::{Value, json};
use vigie_server::reports::list_public_reports;

use super::{review_report, spawn_with_staff, withdraw_report};
use crate::content::list_audit_summaries;
use crate::support::{MUNICIPALITY_A, MUNICIPALITY_B, POSITION_IN_A, TestApp, list_field};

async fn get_snapshot_reports(app: &TestApp) -> Value {
    app.get_snapshot(MUNICIPALITY_A).await["reports"].take()
}

/// Inserts accepted reports in municipality A, whose note is their age in days.
async fn insert_accepted_reports(app: &TestApp, count: usize) {
    app.execute_sql(&format!(
        "INSERT INTO report (id, municipality_id, theme_id, lat, lng, note, status,
            created_at, received_at, reviewed_at)
        SELECT gen_random_uuid(), '{MUNICIPALITY_A}', 'natural', 43.55, 5.05, age, 'accepted',
            now(), now() - make_interval(days => age), now()
        FROM generate_series(1, {count}) AS age"
    ))
    .await;
}

async fn list_public_notes(app: &TestApp, elapsed_hours: i64) -> Vec<Value> {
    let time = Utc::now() + TimeDelta::hours(elapsed_hours);
    let mut reports = list_public_reports(app.db(), &[MUNICIPALITY_A.to_owned()], time)
        .await
        .unwrap();
    list_field(
        &json!(reports.remove(MUNICIPALITY_A).unwrap_or_default()),
        "note",
    )
}

#[tokio::test]
async fn the_snapshot_holds_only_the_public_fields_of_accepted_reports() {
    let (app, device, agent) = spawn_with_staff(Role::Agent).await;
    device.create_report().await;
    review_report(&agent, device.create_report().await, "rejected").await;
    let id = device.create_report().await;

    let accepted_report = review_report(&agent, id, "accepted").await.json();

    let expected = json!([{
        "id": id,
        "themeId": "natural",
        "lat": POSITION_IN_A.lat,
        "lng": POSITION_IN_A.lng,
        "note": null,
        "photoUrl": format!("/reports/{id}/photo"),
        "createdAt": accepted_report["createdAt"],
    }]);
    assert_eq!(get_snapshot_reports(&app).await, expected);
}

#[tokio::test]
async fn a_report_stays_public_for_24_hours_after_its_acceptance() {
    let app = TestApp::spawn().await;
    insert_accepted_reports(&app, 1).await;

    assert_eq!(list_public_notes(&app, 23).await.len(), 1);
    assert_eq!(list_public_notes(&app, 25).await.len(), 0);
}

#[tokio::test]
async fn only_the_newest_200_reports_are_public() {
    let app = TestApp::spawn().await;
    insert_accepted_reports(&app, 201).await;

    let expected: Vec<_> = (1..=200).map(|age| age.to_string()).collect();
    assert_eq!(list_public_notes(&app, 0).await, expected);
}

#[tokio::test]
async fn the_author_sees_the_decision_and_the_reason_of_a_rejection() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;

    for (status, expected_reason) in [("accepted", Value::Null), ("rejected", json!("Doublon"))] {
        review_report(&agent, device.create_report().await, status).await;

        let report = device.list_reports().await[0].take();
        assert_eq!(report["status"], status);
        assert_eq!(report["rejectReason"], expected_reason);
    }
}

#[tokio::test]
async fn a_rejection_requires_a_reason() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    let path = format!("/staff/reports/{}/review", device.create_report().await);

    let response = agent.post(&path, json!({ "status": "rejected" })).await;

    response.assert_invalid_field("rejectReason");
}

#[tokio::test]
async fn of_two_concurrent_reviews_one_wins_and_the_other_is_told_the_decision() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    let id = device.create_report().await;

    let mut responses: [_; 2] = tokio::join!(
        review_report(&agent, id, "accepted"),
        review_report(&agent, id, "rejected")
    )
    .into();

    responses.sort_by_key(|response| response.status);
    let [applied, refused] = responses;
    let report = agent.get(&format!("/staff/reports/{id}")).await.json();
    assert_eq!(applied.json(), report);
    let detail = format!(
        "the report is already {}",
        report["status"].as_str().unwrap()
    );
    assert_eq!(
        refused.assert_problem(409, "alreadyReviewed").json()["detail"],
        detail
    );
}

#[tokio::test]
async fn staff_of_another_municipality_cannot_read_or_review_a_report() {
    let (app, device, _) = spawn_with_staff(Role::Agent).await;
    let id = device.create_report().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_B).await;

    editor
        .get(&format!("/staff/reports/{id}"))
        .await
        .assert_status(403);
    review_report(&editor, id, "accepted")
        .await
        .assert_status(403);
}

#[tokio::test]
async fn a_withdrawn_report_is_rejected_and_leaves_the_snapshot() {
    let (app, device, editor) = spawn_with_staff(Role::Editor).await;
    let id = device.create_report().await;
    review_report(&editor, id, "accepted").await;

    let report = withdraw_report(&editor, id).await.json();

    assert_eq!(report["status"], "rejected");
    assert_eq!(get_snapshot_reports(&app).await, json!([]));
}

#[tokio::test]
async fn an_agent_cannot_withdraw_a_report() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    let id = device.create_report().await;
    review_report(&agent, id, "accepted").await;

    withdraw_report(&agent, id).await.assert_status(403);
}

#[tokio::test]
async fn a_pending_report_cannot_be_withdrawn() {
    let (_app, device, editor) = spawn_with_staff(Role::Editor).await;

    let response = withdraw_report(&editor, device.create_report().await).await;

    response.assert_problem(409, "versionConflict");
}

#[tokio::test]
async fn each_decision_is_in_the_audit_log() {
    let (_app, device, editor) = spawn_with_staff(Role::Editor).await;

    review_report(&editor, device.create_report().await, "rejected").await;
    let id = device.create_report().await;
    review_report(&editor, id, "accepted").await;
    withdraw_report(&editor, id).await;

    let expected = [
        "Report withdrawn: Natural (Visage visible)",
        "Report accepted: Natural",
        "Report rejected: Natural (Doublon)",
    ];
    assert_eq!(list_audit_summaries(&editor).await, expected);
}
