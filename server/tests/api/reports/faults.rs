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
use super::{Reporter, build_form, build_photo_form, spawn_with_reporter};
use crate::files::fixtures::{encode_jpeg, expire_grace_period, list_uploaded_paths};
use crate::support::{ServerProcess, TestApp, list_field, wait_until};

/// A report whose photo the server has begun to receive.
pub struct PartialUpload {
    pub report_id: Uuid,
    photo_chunks: mpsc::UnboundedSender<io::Result<Vec<u8>>>,
    request: JoinHandle<reqwest::Result<reqwest::Response>>,
}

impl PartialUpload {
    pub(super) async fn start(app: &TestApp, reporter: &Reporter) -> Self {
        let file_count = list_uploaded_paths(app).len();
        let (photo_chunks, receiver) = mpsc::unbounded_channel();
        photo_chunks.send(Ok(encode_jpeg(16, 16))).unwrap();
        let photo = Part::stream(Body::wrap_stream(UnboundedReceiverStream::new(receiver)));

        let report_id = Uuid::new_v4();
        let request = reporter.build_request(Method::PUT, report_id);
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
async fn submit_with_write_failure(app: &TestApp, reporter: &Reporter) -> u16 {
    let directory = app.database.upload_directory.path().join("thumbnails");
    std::fs::remove_dir(&directory).unwrap();
    let response = reporter
        .submit_form(build_photo_form(encode_jpeg(16, 16)))
        .await;
    std::fs::create_dir(&directory).unwrap();
    response.status
}

#[tokio::test]
async fn a_write_failure_gives_a_5xx_and_leaves_no_row_or_file() {
    let (app, reporter) = spawn_with_reporter(&[]).await;

    assert_eq!(submit_with_write_failure(&app, &reporter).await, 500);

    assert_eq!(reporter.list_reports().await, json!([]));
    assert!(list_uploaded_paths(&app).is_empty());
}

#[tokio::test]
async fn a_server_failure_does_not_count_toward_the_address_ceiling() {
    let (app, reporter) = spawn_with_reporter(&[ONE_REPORT_PER_ADDRESS]).await;

    submit_with_write_failure(&app, &reporter).await;

    reporter.submit_fields(&[]).await.assert_status(201);
}

#[tokio::test]
async fn an_interrupted_upload_leaves_no_row_or_file() {
    let (app, reporter) = spawn_with_reporter(&[]).await;
    let upload = PartialUpload::start(&app, &reporter).await;

    let error = io::Error::from(io::ErrorKind::ConnectionAborted);
    upload.photo_chunks.send(Err(error)).unwrap();

    wait_for_file_count(&app, 0).await;
    assert_eq!(reporter.list_reports().await, json!([]));
}

#[tokio::test]
async fn after_a_sigkill_only_the_acknowledged_report_and_its_files_remain() {
    let (app, _) = spawn_with_reporter(&[]).await;
    let process = ServerProcess::spawn(app.database.clone(), &[]).await;
    let mut reporter = Reporter::register(process.address).await;
    let acknowledged_id = reporter.create_report().await;
    let _partial_upload = PartialUpload::start(&app, &reporter).await;
    // The lock blocks a third upload between the write of its photo and the insert of its row.
    let lock = app.db().begin().await.unwrap();
    lock.execute_unprepared("LOCK report IN SHARE MODE")
        .await
        .unwrap();
    let request = reporter.build_request(Method::PUT, Uuid::new_v4());
    tokio::spawn(
        request
            .multipart(build_photo_form(encode_jpeg(16, 16)))
            .send(),
    );
    wait_for_file_count(&app, 5).await;

    drop(process);
    lock.rollback().await.unwrap();
    expire_grace_period(&app).await;
    app.run_job("delete_orphan_files").await;

    reporter.client = app.with_token(&reporter.client.token.unwrap());
    assert_eq!(
        list_field(&reporter.list_reports().await, "id"),
        [json!(acknowledged_id)]
    );
    assert_image_status(&reporter.client, acknowledged_id, 200).await;
    assert_eq!(list_uploaded_paths(&app).len(), 2);
}
