//! Imported warnings, written through the function that the bulletin importer calls.

use entity::alerts::{Hazard, WarningKind, WarningLevel, WarningSource, warning};
use sea_orm::TransactionTrait;
use uuid::Uuid;
use vigie_server::delivery::commit_and_refresh;
use vigie_server::warnings::save_warnings;

use crate::support::*;

/// Returns one series of consecutive 6-hour periods, the first of which is in force.
fn build_series(levels: &[WarningLevel]) -> Vec<warning::Model> {
    let build_period = |(index, &level): (u8, _)| warning::Model {
        id: Uuid::from_u128(index.into()),
        series_id: Uuid::from_u128(0),
        municipality_ids: vec![MUNICIPALITY_A.to_owned()],
        kind: WarningKind::Weather,
        hazard: Hazard::Wind,
        level,
        valid_from: add_hours_to_now(i64::from(index) * 6 - 1),
        valid_to: add_hours_to_now(i64::from(index) * 6 + 5),
        source: WarningSource::Vigilance,
        issued_at: add_hours_to_now(-1),
        withdrawn_at: None,
        version: 1,
    };
    (0..).zip(levels).map(build_period).collect()
}

async fn save_series(app: &TestApp, levels: &[WarningLevel]) {
    let transaction = app.db().begin().await.unwrap();
    save_warnings(&transaction, build_series(levels))
        .await
        .unwrap();
    commit_and_refresh(&app.state, transaction).await.unwrap();
}

async fn expire_first_period(app: &TestApp) {
    app.execute_sql(
        "UPDATE warning SET valid_to = now() - interval '1 minute' WHERE id = series_id",
    )
    .await;
    app.run_job("rebuild_snapshots").await;
}

#[tokio::test]
async fn a_series_has_one_notification_for_its_highest_period() {
    let (app, _, device) = spawn_alert_fixture().await;

    save_series(&app, &[WarningLevel::Yellow, WarningLevel::Red]).await;

    assert_eq!(device.get_notification().await["channel"], "urgent");
}

#[tokio::test]
async fn a_lower_period_added_later_inherits_the_notification_id() {
    let (app, _, device) = spawn_alert_fixture().await;
    save_series(&app, &[WarningLevel::Orange]).await;
    let first = device.get_notification().await;

    save_series(&app, &[WarningLevel::Orange, WarningLevel::Yellow]).await;
    expire_first_period(&app).await;

    let second = device.get_notification().await;
    assert_eq!(second["id"], first["id"]);
    assert_eq!(second["channel"], "quiet");
}

#[tokio::test]
async fn a_series_with_only_green_periods_left_has_no_notification() {
    let (app, _, device) = spawn_alert_fixture().await;
    save_series(&app, &[WarningLevel::Orange, WarningLevel::Green]).await;

    expire_first_period(&app).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn staff_cannot_withdraw_an_imported_warning() {
    let (app, editor, _) = spawn_alert_fixture().await;
    save_series(&app, &[WarningLevel::Orange]).await;
    let warnings = editor.get("/staff/warnings").await.json();

    let response = editor.delete(&build_warning_path(&warnings[0], "")).await;

    response.assert_problem(403, "forbidden");
}
