use reqwest::Method;

use crate::support::{TestApp, TestResponse, send_request};

const ORIGIN: &str = "https://preview.example";

async fn send_cross_origin(app: &TestApp, method: Method, path: &str) -> TestResponse {
    let request = app.anonymous().request(method, path);
    send_request(request.header("origin", ORIGIN)).await
}

#[tokio::test]
async fn no_origin_is_allowed_by_default() {
    let app = TestApp::spawn().await;

    let response = send_cross_origin(&app, Method::GET, "/health/live").await;

    assert!(!response.headers.contains_key("access-control-allow-origin"));
}

#[tokio::test]
async fn allowed_origin_reads_the_headers_of_both_stacks() {
    let app = TestApp::spawn_with(&[("CORS_ALLOWED_ORIGINS", ORIGIN)]).await;

    for path in ["/health/live", "/sessions/current"] {
        let response = send_cross_origin(&app, Method::GET, path).await;
        assert_eq!(response.header("access-control-allow-origin"), ORIGIN);
        assert_eq!(
            response.header("access-control-expose-headers"),
            "date,etag,retry-after,x-confirmed-at"
        );
    }
}

#[tokio::test]
async fn preflight_never_allows_cookies() {
    let app = TestApp::spawn_with(&[("CORS_ALLOWED_ORIGINS", ORIGIN)]).await;

    let response = send_cross_origin(&app, Method::OPTIONS, "/staff/accounts").await;

    let headers = response.assert_status(200).headers;
    assert!(!headers.contains_key("access-control-allow-credentials"));
}
