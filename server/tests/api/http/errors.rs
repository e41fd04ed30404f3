use entity::accounts::Role;
use reqwest::Method;
use serde_json::json;

use crate::support::{MUNICIPALITY_A, TestApp, send_request};

#[tokio::test]
async fn unknown_route_is_a_problem() {
    let app = TestApp::spawn().await;

    app.anonymous()
        .get("/unknown")
        .await
        .assert_problem(404, "notFound");
}

#[tokio::test]
async fn unsupported_method_is_a_problem_on_both_stacks() {
    let app = TestApp::spawn().await;

    for path in ["/health/live", "/sessions"] {
        let response = app.anonymous().delete(path).await;
        response.assert_problem(405, "methodNotAllowed");
    }
}

#[tokio::test]
async fn unreadable_body_is_a_problem() {
    let app = TestApp::spawn().await;
    let oversized_body = " ".repeat(1024 * 1024 + 1);

    for (content_type, body, expected_status, expected_code) in [
        ("application/json", "{", 400, "invalidRequest"),
        ("application/json", &oversized_body, 413, "payloadTooLarge"),
        ("text/plain", "{}", 415, "unsupportedMediaType"),
    ] {
        let request = app
            .anonymous()
            .request(Method::POST, "/sessions")
            .header("content-type", content_type)
            .body(body.to_owned());
        send_request(request)
            .await
            .assert_problem(expected_status, expected_code);
    }
}

#[tokio::test]
async fn missing_or_mistyped_field_is_named() {
    let app = TestApp::spawn().await;

    for body in [
        json!({ "identifier": "agent" }),
        json!({ "identifier": "agent", "password": 1 }),
    ] {
        let response = app.anonymous().post("/sessions", body).await;
        response.assert_invalid_field("password");
    }
}

#[tokio::test]
async fn internal_error_hides_its_cause() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    app.execute_sql("DROP TABLE session").await;

    let response = agent.get("/sessions/current").await;

    assert!(
        !response
            .assert_problem(500, "internalError")
            .text()
            .contains("session")
    );
}
