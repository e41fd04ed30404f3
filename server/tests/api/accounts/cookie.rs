use reqwest::{Method, RequestBuilder};
use serde_json::json;

use super::{PASSWORD, post_credentials, spawn_with_agent};
use crate::support::{TestApp, TestResponse, send_request};

async fn sign_in_with_cookie(app: &TestApp) -> TestResponse {
    let request = app
        .anonymous()
        .request(Method::POST, "/sessions/cookie")
        .header("x-requested-with", "vigie-admin")
        .json(&json!({ "identifier": "agent", "password": PASSWORD }));
    send_request(request).await.assert_status(201)
}

async fn build_session_request(app: &TestApp, method: Method) -> RequestBuilder {
    let response = sign_in_with_cookie(app).await;
    let (cookie, _) = response.header("set-cookie").split_once(';').unwrap();
    let request = app.anonymous().request(method, "/sessions/current");
    request.header("cookie", format!("other=été; {cookie}").into_bytes())
}

#[tokio::test]
async fn token_is_hidden_from_scripts_and_other_sites() {
    let app = spawn_with_agent(&[("PUBLIC_URL", "https://vigie.example")]).await;

    let response = sign_in_with_cookie(&app).await;

    assert!(
        response
            .header("set-cookie")
            .contains("; HttpOnly; SameSite=Strict; Secure;")
    );
    assert_eq!(response.json().get("token"), None);
}

#[tokio::test]
async fn device_cookie_has_the_same_protections_and_lasts_a_year() {
    let app = spawn_with_agent(&[("PUBLIC_URL", "https://vigie.example")]).await;

    let response = sign_in_with_cookie(&app).await;

    let cookie = response
        .headers
        .get_all("set-cookie")
        .iter()
        .map(|value| value.to_str().unwrap())
        .find(|value| value.starts_with("vigie_device="))
        .unwrap();
    let (_, attributes) = cookie.split_once("; ").unwrap();
    assert_eq!(
        attributes,
        "HttpOnly; SameSite=Strict; Secure; Path=/; Max-Age=31536000"
    );
}

#[tokio::test]
async fn bearer_sign_in_sets_no_cookie() {
    let app = spawn_with_agent(&[]).await;

    let response = post_credentials(&app, "agent", PASSWORD)
        .await
        .assert_status(201);

    assert!(!response.headers.contains_key("set-cookie"));
}

#[tokio::test]
async fn sign_in_without_the_csrf_header_is_refused() {
    let app = spawn_with_agent(&[]).await;
    let credentials = json!({ "identifier": "agent", "password": PASSWORD });

    let response = app.anonymous().post("/sessions/cookie", credentials).await;

    response.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn read_needs_no_csrf_header() {
    let app = spawn_with_agent(&[]).await;
    let request = build_session_request(&app, Method::GET).await;

    send_request(request).await.assert_status(200);
}

#[tokio::test]
async fn write_without_the_csrf_header_is_refused() {
    let app = spawn_with_agent(&[]).await;
    let request = build_session_request(&app, Method::DELETE).await;

    send_request(request).await.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn sign_out_removes_the_cookie() {
    let app = spawn_with_agent(&[]).await;
    let request = build_session_request(&app, Method::DELETE).await;

    let response = send_request(request.header("x-requested-with", "vigie-admin")).await;

    assert!(response.header("set-cookie").contains("Max-Age=0"));
}
