use serde_json::json;

use super::bulletins::*;
use crate::support::*;

#[tokio::test]
async fn a_dry_run_changes_nothing() {
    let (app, admin) = spawn_with_admin().await;

    upload_bulletin(&admin, "?dryRun=true", &build_simple_map(-1, RAIN, RED))
        .await
        .assert_status(200);

    assert_eq!(list_stored_levels(&app, MUNICIPALITY_A).await, json!([]));
}

#[tokio::test]
async fn a_dry_run_counts_the_devices_that_would_be_notified() {
    let (app, admin) = spawn_with_admin().await;
    TestDevice::register(&app).await;
    TestDevice::register_with(&app, json!({ "topics": ["crisis"] })).await;

    let response = upload_bulletin(&admin, "?dryRun=true", &build_simple_map(-1, RAIN, RED)).await;

    assert_eq!(response.json()["notifiedDeviceCount"], 1);
}

#[tokio::test]
async fn the_dry_run_of_the_command_prints_the_result_of_the_route() {
    let (app, admin) = spawn_with_admin().await;
    let bulletin = build_simple_map(-1, RAIN, RED);

    let output = app
        .run_cli(&["import-warnings", "-", "--dry-run"], &bulletin)
        .await
        .assert_success();

    let printed_result: serde_json::Value = serde_json::from_str(&output.stdout).unwrap();
    assert_eq!(printed_result, import_bulletin(&admin, &bulletin).await);
}

#[tokio::test]
async fn an_import_by_the_command_reaches_a_running_server() {
    let app = TestApp::spawn().await;

    app.run_cli(&["import-warnings", "-"], build_simple_map(-1, RAIN, RED))
        .await
        .assert_success();

    wait_until(async || list_stored_levels(&app, MUNICIPALITY_B).await == json!(["red"])).await;
}

#[tokio::test]
async fn an_editor_cannot_import() {
    let (_app, editor, _) = spawn_alert_fixture().await;

    let response = upload_bulletin(&editor, "", &build_simple_map(-1, RAIN, RED)).await;

    response.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn each_source_reports_its_last_issue_time() {
    let (_app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-1, RAIN, GREEN)).await;

    let sources = admin.get("/staff/warning-sources").await.json();

    assert_eq!(
        list_field(&sources, "issuedAt"),
        [json!(get_time(-1)), json!(null)]
    );
}

#[tokio::test]
async fn a_lapsed_bulletin_shows_no_level_and_flags_its_source() {
    let (app, admin) = spawn_with_admin().await;

    import_bulletin(
        &admin,
        &format!("{FOREST_HEADER}\n2024-07-09T14:50:00Z;13;2;1;"),
    )
    .await;

    let sources = admin.get("/staff/warning-sources").await.json();
    assert_eq!(list_field(&sources, "isLapsed"), [false, true]);
    assert_eq!(list_stored_levels(&app, MUNICIPALITY_A).await, json!([]));
}
