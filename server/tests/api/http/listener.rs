use std::net::SocketAddr;

use reqwest::Method;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::time::timeout;

use crate::support::{MUNICIPALITY_A, ServerProcess, TEST_TIMEOUT, TestApp, wait_until};

const INCOMPLETE_HEAD: &str = "GET /health/live HTTP/1.1\r\n";
const HEAD_WITHOUT_BODY: &str = "POST /sessions HTTP/1.1\r\nHost: localhost\r\n\
    Content-Type: application/json\r\nContent-Length: 100\r\nExpect: 100-continue\r\n\r\n";

async fn open_connection(address: SocketAddr, request: &str) -> TcpStream {
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    stream
}

async fn assert_closed_by_server(mut stream: TcpStream) {
    let result = timeout(TEST_TIMEOUT, stream.read_to_end(&mut Vec::new())).await;
    assert!(result.is_ok(), "the connection is still open");
}

#[tokio::test]
async fn stalled_client_is_disconnected() {
    let process = ServerProcess::spawn_with(&[("CLIENT_TIMEOUT_SECONDS", "1")]).await;

    for request in ["", INCOMPLETE_HEAD, HEAD_WITHOUT_BODY] {
        assert_closed_by_server(open_connection(process.address, request).await).await;
    }
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn client_that_stops_reading_is_disconnected() {
    let process = ServerProcess::spawn_with(&[("CLIENT_TIMEOUT_SECONDS", "1")]).await;
    let mut stream = open_connection(process.address, "").await;
    let request = b"GET /municipalities HTTP/1.1\r\nHost: localhost\r\n\r\n";

    let write_until_closed = async { while stream.write_all(request).await.is_ok() {} };

    assert!(timeout(TEST_TIMEOUT, write_until_closed).await.is_ok());
}

#[tokio::test]
async fn rejected_upload_can_finish_and_read_its_response() {
    let app = TestApp::spawn().await;
    let body = "a".repeat(16 * 1024 * 1024);
    let head = format!(
        "POST /staff/files HTTP/1.1\r\nHost: localhost\r\nContent-Length: {}\r\n\r\n",
        body.len()
    );

    let mut stream = open_connection(app.address, &(head + &body)).await;

    let mut status_line = [0; 12];
    stream.read_exact(&mut status_line).await.unwrap();
    assert_eq!(&status_line, b"HTTP/1.1 401");
}

#[tokio::test]
async fn connection_over_the_limit_gets_503_with_retry_after() {
    let process = ServerProcess::spawn_with(&[("MAX_CONNECTIONS", "1")]).await;
    let _connection = open_connection(process.address, INCOMPLETE_HEAD).await;

    let response = process.anonymous().get("/health/live").await;

    let response = response.assert_problem(503, "serviceUnavailable");
    assert_eq!(response.header("retry-after"), "5");
}

#[tokio::test]
async fn closed_connection_no_longer_counts_toward_the_limit() {
    let process = ServerProcess::spawn_with(&[("MAX_CONNECTIONS", "1")]).await;

    drop(open_connection(process.address, INCOMPLETE_HEAD).await);

    wait_until(async || process.anonymous().get("/health/live").await.status == 204).await;
}

#[tokio::test]
async fn sigterm_ends_open_streams_and_exits_cleanly() {
    let app = TestApp::spawn().await;
    let mut process = ServerProcess::spawn(app.database.clone(), &[]).await;
    let path = format!("/municipalities/{MUNICIPALITY_A}/events/stream");
    let request = process.anonymous().request(Method::GET, &path);
    let stream = request.send().await.unwrap().error_for_status().unwrap();

    assert!(process.terminate().await.success());

    assert!(stream.text().await.is_ok(), "the stream was truncated");
}

#[tokio::test]
async fn sigterm_does_not_wait_for_a_stalled_request() {
    let app = TestApp::spawn().await;
    let mut process = ServerProcess::spawn(app.database.clone(), &[]).await;
    let connection = open_connection(process.address, HEAD_WITHOUT_BODY).await;
    // `100 Continue` shows that the handler is waiting for the body.
    connection.peek(&mut [0]).await.unwrap();

    assert!(process.terminate().await.success());

    assert!(process.read_logs().contains("shutdown timeout reached"));
}
