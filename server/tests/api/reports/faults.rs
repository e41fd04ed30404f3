use std::io;

use reqwest::multipart::Part;
use reqwest::{Body, Method};
use sea_orm::{ConnectionTrait, TransactionTrait};
use serde_json::json;
use tokio::sync::mpsc;
use tokio::task::JoinHandle;
use tokio_stream::wrappers::UnboundedReceiverStream;
use uuid::Uuid;

use super::limits::ONE_REPORT_PER_ADDRESS;
use super::photos::assert_image_status;
use super::{build_form, build_photo_form, spawn_with_device};
use crate::files::fixtures::{encode_jpeg, expire_grace_period, list_uploaded_paths};
use crate::support::{ServerProcess, TestApp, TestClient, TestDevice, list_field, wait_until};

/// A report whose photo the server has begun to receive.
pub struct PartialUpload {
    pub report_id: Uuid,
    photo_chunks: mpsc::UnboundedSender<io::Result<Vec<u8>>>,
    request: JoinHandle<reqwest::Result<reqwest::Response>>,
}

impl PartialUpload {
    pub async fn start(app: &TestApp, device: &TestDevice) -> Self {
        let file_count = list_uploaded_paths(app).len();
        let (photo_chunks, receiver) = mpsc::unbounded_channel();
        photo_chunks.send(Ok(encode_jpeg(16, 16))).unwrap();
        let photo = Part::stream(Body::wrap_stream(UnboundedReceiverStream::new(receiver)));

        let report_id = Uuid::new_v4();
        let request = device.build_report_request(Method::PUT, report_id);
        let request = tokio::spawn(
            request
                .multipart(build_form(&[]).part("photo", photo))
                .send(),
        );
        wait_for_file_count(app, file_count + 1).await;
        Self {
            report_id,
            photo_chunks,
            request,
        }
    }

    /// Ends the body, and returns the status of the response.
    pub async fn finish(self) -> u16 {
        drop(self.photo_chunks);
        self.request.await.unwrap().unwrap().status().as_u16()
    }
}

async fn wait_for_file_count(app: &TestApp, expected_count: usize) {
    wait_until(async || list_uploaded_paths(app).len() == expected_count).await;
}

/// Makes the last write of one upload fail, as a full disk would. Returns the response's status.
async fn submit_with_write_failure(app: &TestApp, device: &TestDevice) -> u16 {
    let directory = app.database.upload_directory.path().join("thumbnails");
    std::fs::remove_dir(&directory).unwrap();
    let response = device
        .submit_form(build_photo_form(encode_jpeg(16, 16)))
        .await;
    std::fs::create_dir(&directory).unwrap();
    response.status
}

#[tokio::test]
async fn a_write_failure_gives_a_5xx_and_leaves_no_row_or_file() {
    let (app, device) = spawn_with_device(&[]).await;

    assert_eq!(submit_with_write_failure(&app, &device).await, 500);

    assert_eq!(device.list_reports().await, json!([]));
    assert!(list_uploaded_paths(&app).is_empty());
}

#[tokio::test]
async fn a_server_failure_does_not_count_toward_the_address_ceiling() {
    let (app, device) = spawn_with_device(&[ONE_REPORT_PER_ADDRESS]).await;

    submit_with_write_failure(&app, &device).await;

    device.submit_fields(&[]).await.assert_status(201);
}

#[tokio::test]
async fn an_interrupted_upload_leaves_no_row_or_file() {
    let (app, device) = spawn_with_device(&[]).await;
    let upload = PartialUpload::start(&app, &device).await;

    let error = io::Error::from(io::ErrorKind::ConnectionAborted);
    upload.photo_chunks.send(Err(error)).unwrap();

    wait_for_file_count(&app, 0).await;
    assert_eq!(device.list_reports().await, json!([]));
}

#[tokio::test]
async fn after_a_sigkill_only_the_acknowledged_report_and_its_files_remain() {
    let (app, mut device) = spawn_with_device(&[]).await;
    let process = ServerProcess::spawn(app.database.clone(), &[]).await;
    device.client = TestClient::new(process.address, device.client.token.as_deref());
    let acknowledged_id = device.create_report().await;
    let _partial_upload = PartialUpload::start(&app, &device).await;
    // The lock blocks a third upload between the write of its photo and the insert of its row.
    let lock = app.db().begin().await.unwrap();
    lock.execute_unprepared("LOCK report IN SHARE MODE")
        .await
        .unwrap();
    let request = device.build_report_request(Method::PUT, Uuid::new_v4());
    tokio::spawn(
        request
            .multipart(build_photo_form(encode_jpeg(16, 16)))
            .send(),
    );
    wait_for_file_count(&app, 5).await;

    drop(process);
    lock.rollback().await.unwrap();
    expire_grace_period(&app).await;
    app.run_cli(&["run-job", "delete_orphan_files"], "")
        .await
        .assert_success();

    let device = device.connect_to(&app);
    assert_eq!(
        list_field(&device.list_reports().await, "id"),
        [json!(acknowledged_id)]
    );
    assert_image_status(&device.client, acknowledged_id, 200).await;
    assert_eq!(list_uploaded_paths(&app).len(), 2);
}
