use entity::accounts::Role;
use serde_json::Value;

use super::{get_queue, review_report, spawn_with_staff};
use crate::support::{MUNICIPALITY_A, TestApp, list_field};

async fn list_public_field(app: &TestApp, field: &str) -> Vec<Value> {
    list_field(&app.get_snapshot(MUNICIPALITY_A).await["reports"], field)
}

#[tokio::test]
async fn a_report_received_during_an_exercise_is_labelled_in_the_snapshot() {
    let (app, device, editor) = spawn_with_staff(Role::Editor).await;
    editor.start_exercise().await;

    review_report(&editor, device.create_report().await, "accepted").await;

    assert_eq!(list_public_field(&app, "isExercise").await, [true]);
}

#[tokio::test]
async fn a_real_crisis_keeps_only_the_real_reports_in_the_snapshot() {
    let (app, device, editor) = spawn_with_staff(Role::Editor).await;
    let real_report_id = device.create_report().await;
    editor.start_exercise().await;
    for id in [real_report_id, device.create_report().await] {
        review_report(&editor, id, "accepted").await;
    }

    editor.start_crisis().await;

    let public_ids = list_public_field(&app, "id").await;
    assert_eq!(public_ids, [real_report_id.to_string()]);
}

#[tokio::test]
async fn a_pending_report_stays_labelled_after_its_exercise() {
    let (_app, device, editor) = spawn_with_staff(Role::Editor).await;
    editor.start_exercise().await;
    device.create_report().await;

    editor.start_crisis().await;

    let queue = get_queue(&editor, MUNICIPALITY_A, "").await;
    assert_eq!(list_field(&queue["items"], "isExercise"), [true]);
}
