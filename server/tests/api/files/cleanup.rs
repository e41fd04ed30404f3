use std::time::Duration;

use serde_json::json;

use super::fixtures::{
    PDF, encode_jpeg, expire_grace_period, list_uploaded_paths, set_upload_age, upload_file,
};
use crate::content::{
    build_article_request, format_list_path, spawn_with_content, spawn_with_editor,
};
use crate::support::TestApp;

const BACKDATE_FILES: &str = "UPDATE stored_file SET created_at = now() - interval '8 days'";

async fn spawn_with_file() -> TestApp {
    let (app, editor) = spawn_with_editor().await;
    upload_file(&editor, PDF).await.assert_status(201);
    app
}

async fn spawn_with_orphan() -> TestApp {
    let app = spawn_with_file().await;
    app.execute_sql("DELETE FROM stored_file").await;
    app
}

async fn count_files_after_job(app: &TestApp, job_name: &str) -> usize {
    app.run_job(job_name).await;
    list_uploaded_paths(app).len()
}

#[tokio::test]
async fn two_replicas_can_delete_an_orphan_at_once() {
    let app = spawn_with_orphan().await;
    let replica = app.spawn_replica().await;
    expire_grace_period(&app).await;

    tokio::join!(
        app.run_job("delete_orphan_files"),
        replica.run_job("delete_orphan_files")
    );

    assert!(list_uploaded_paths(&app).is_empty());
}

#[tokio::test]
async fn a_file_that_has_a_row_is_no_orphan() {
    let app = spawn_with_file().await;
    expire_grace_period(&app).await;

    assert_eq!(count_files_after_job(&app, "delete_orphan_files").await, 1);
}

#[tokio::test]
async fn a_recent_file_may_still_get_its_row_and_is_kept() {
    let app = spawn_with_orphan().await;
    expire_grace_period(&app).await;
    set_upload_age(&app, Duration::from_mins(20));

    assert_eq!(count_files_after_job(&app, "delete_orphan_files").await, 1);
}

#[tokio::test]
async fn a_file_older_than_the_database_is_kept() {
    let app = spawn_with_orphan().await;
    set_upload_age(&app, Duration::from_hours(48));

    assert_eq!(count_files_after_job(&app, "delete_orphan_files").await, 1);
}

#[tokio::test]
async fn an_unused_upload_is_deleted_after_seven_days() {
    let app = spawn_with_file().await;
    assert_eq!(count_files_after_job(&app, "delete_unused_files").await, 1);

    app.execute_sql(BACKDATE_FILES).await;

    assert_eq!(count_files_after_job(&app, "delete_unused_files").await, 0);
}

#[tokio::test]
async fn the_files_of_info_items_and_articles_are_kept() {
    let (app, editor) = spawn_with_content().await;
    let pdf = upload_file(&editor, PDF).await.json();
    let item = json!({ "type": "riskDocument", "title": { "fr": "DICRIM" }, "fileId": pdf["id"] });
    editor.post(&format_list_path("info-items"), item).await;
    let image = upload_file(&editor, encode_jpeg(8, 8)).await.json();
    let mut article = build_article_request("Crue");
    article["fr"]["bodyMarkdown"] = json!(format!("![Carte]({})", image["url"].as_str().unwrap()));
    editor.post("/staff/articles", article).await;

    app.execute_sql(BACKDATE_FILES).await;

    assert_eq!(count_files_after_job(&app, "delete_unused_files").await, 2);
}
