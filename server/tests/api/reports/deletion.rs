use entity::accounts::Role;
use entity::reports::report;
use sea_orm::EntityTrait;
use serde_json::json;
use uuid::Uuid;

use super::faults::PartialUpload;
use super::photos::assert_image_status;
use super::{build_form, review_report, spawn_with_device, spawn_with_staff};
use crate::files::fixtures::list_uploaded_paths;
use crate::support::{TestDevice, list_field};

#[tokio::test]
async fn deleting_a_pending_report_removes_its_row_and_its_photo() {
    let (app, device) = spawn_with_device(&[]).await;
    let id = device.create_report().await;

    device.delete_report(id).await.assert_status(204);

    assert_eq!(device.list_reports().await, json!([]));
    assert!(list_uploaded_paths(&app).is_empty());
}

#[tokio::test]
async fn a_late_upload_cannot_restore_a_deleted_report_stored_or_not() {
    let (_app, device) = spawn_with_device(&[]).await;

    for id in [device.create_report().await, Uuid::new_v4()] {
        device.delete_report(id).await.assert_status(204);

        let response = device.put_report(id, build_form(&[])).await;
        response.assert_problem(410, "reportDeleted");
    }
}

#[tokio::test]
async fn a_report_deleted_during_its_upload_ends_up_deleted() {
    let (app, device) = spawn_with_device(&[]).await;
    let upload = PartialUpload::start(&app, &device).await;

    device.delete_report(upload.report_id).await;

    assert_eq!(upload.finish().await, 410);
    assert!(list_uploaded_paths(&app).is_empty());
}

#[tokio::test]
async fn a_device_cannot_delete_the_report_of_another() {
    let (app, device) = spawn_with_device(&[]).await;
    let other_device = TestDevice::register(&app).await;
    let id = device.create_report().await;

    other_device.delete_report(id).await;

    device
        .put_report(id, build_form(&[]))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn a_reviewed_report_cannot_be_deleted() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    let id = device.create_report().await;
    review_report(&agent, id, "rejected").await;

    let response = device.delete_report(id).await;

    response.assert_problem(409, "alreadyReviewed");
}

#[tokio::test]
async fn deleting_a_device_deletes_its_pending_reports_and_unlinks_the_others() {
    let (app, device, agent) = spawn_with_staff(Role::Agent).await;
    device.create_report().await;
    let accepted_id = device.create_report().await;
    review_report(&agent, accepted_id, "accepted").await;

    let path = device.build_path("");
    device.client.delete(&path).await.assert_status(204);

    let rows = report::Entity::find().all(app.db()).await.unwrap();
    let links: Vec<_> = rows.iter().map(|row| (row.id, row.device_id)).collect();
    assert_eq!(links, [(accepted_id, None)]);
    assert_eq!(list_uploaded_paths(&app).len(), 2);
}

#[tokio::test]
async fn retention_deletes_only_the_reports_and_photos_older_than_the_setting() {
    let (app, device) = spawn_with_device(&[("REPORT_RETENTION_MONTHS", "3")]).await;
    let backdate_reports = "UPDATE report SET received_at = received_at - interval '2 months'";
    device.create_report().await;
    app.execute_sql(backdate_reports).await;
    let recent_id = device.create_report().await;
    app.execute_sql(backdate_reports).await;

    app.run_job("delete_expired_reports").await;

    assert_eq!(
        list_field(&device.list_reports().await, "id"),
        [json!(recent_id)]
    );
    assert_image_status(&device.client, recent_id, 200).await;
    assert_eq!(list_uploaded_paths(&app).len(), 2);
}
