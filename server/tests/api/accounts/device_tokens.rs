//! Every request comes from one address, as behind a carrier NAT.

use entity::accounts::{Role, device_token};
use futures_util::future::join_all;
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::json;

use super::{PASSWORD, invite_agent, is_signed_in, spawn_with_agent, use_password_link};
use super::{post_credentials, sign_in_agent};
use crate::support::{MUNICIPALITY_A, TestApp, TestClient, TestResponse};

const EXPIRE_TOKENS: &str = "UPDATE device_token SET expires_at = now() - interval '1 minute'";

async fn create_device_token(app: &TestApp, identifier: &str) -> String {
    let session = post_credentials(app, identifier, PASSWORD).await.json();
    session["deviceToken"].as_str().unwrap().to_owned()
}

async fn post_session(app: &TestApp, password: &str, token: Option<&str>) -> TestResponse {
    let body = json!({ "identifier": "agent", "password": password, "deviceToken": token });
    app.anonymous().post("/sessions", body).await
}

async fn exhaust_attempts(app: &TestApp, token: Option<&str>) {
    for response in join_all((0..5).map(|_| post_session(app, "incorrect", token))).await {
        response.assert_problem(401, "invalidCredentials");
    }
}

async fn change_password(agent: &TestClient) -> TestResponse {
    let body = json!({ "currentPassword": PASSWORD, "newPassword": "another long password" });
    agent.put("/staff/password", body).await
}

#[tokio::test]
async fn stranger_at_the_same_address_cannot_lock_a_known_device_out() {
    let app = spawn_with_agent(&[]).await;
    let token = create_device_token(&app, "agent").await;
    exhaust_attempts(&app, None).await;

    let response = post_session(&app, PASSWORD, Some(&token)).await;

    response.assert_status(201);
}

#[tokio::test]
async fn stranger_at_the_same_address_cannot_block_a_password_change() {
    let app = spawn_with_agent(&[]).await;
    let agent = sign_in_agent(&app).await;
    exhaust_attempts(&app, None).await;

    change_password(&agent).await.assert_status(204);
}

#[tokio::test]
async fn each_token_has_its_own_five_attempts() {
    let app = spawn_with_agent(&[]).await;
    let token = create_device_token(&app, "agent").await;
    let other_token = create_device_token(&app, "agent").await;

    exhaust_attempts(&app, Some(&token)).await;

    for (token, expected_status) in [(token, 429), (other_token, 201)] {
        let response = post_session(&app, PASSWORD, Some(&token)).await;
        response.assert_status(expected_status);
    }
}

#[tokio::test]
async fn unknown_token_is_counted_as_no_token() {
    let app = spawn_with_agent(&[]).await;

    exhaust_attempts(&app, Some("unknown")).await;

    post_session(&app, PASSWORD, None).await.assert_status(429);
}

#[tokio::test]
async fn sign_in_replaces_an_unknown_token() {
    let app = spawn_with_agent(&[]).await;

    let response = post_session(&app, PASSWORD, Some("unknown")).await;

    assert_ne!(response.assert_status(201).json()["deviceToken"], "unknown");
}

#[tokio::test]
async fn sign_in_keeps_a_valid_token() {
    let app = spawn_with_agent(&[]).await;
    let token = create_device_token(&app, "agent").await;

    let response = post_session(&app, PASSWORD, Some(&token)).await;

    assert_eq!(response.json()["deviceToken"], token);
}

#[tokio::test]
async fn token_of_another_account_is_ignored() {
    let app = spawn_with_agent(&[]).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    use_password_link(&app, &invite_agent(&editor, "other").await, PASSWORD).await;
    let token = create_device_token(&app, "other").await;
    exhaust_attempts(&app, None).await;

    let response = post_session(&app, PASSWORD, Some(&token)).await;

    response.assert_status(429);
}

#[tokio::test]
async fn expired_token_is_ignored() {
    let app = spawn_with_agent(&[]).await;
    let token = create_device_token(&app, "agent").await;
    app.execute_sql(EXPIRE_TOKENS).await;
    exhaust_attempts(&app, None).await;

    let response = post_session(&app, PASSWORD, Some(&token)).await;

    response.assert_status(429);
}

#[tokio::test]
async fn password_change_revokes_the_tokens() {
    let app = spawn_with_agent(&[]).await;
    let token = create_device_token(&app, "agent").await;
    change_password(&sign_in_agent(&app).await).await;
    exhaust_attempts(&app, None).await;

    let response = post_session(&app, "incorrect", Some(&token)).await;

    response.assert_status(429);
}

#[tokio::test]
async fn token_is_not_a_session_token() {
    let app = spawn_with_agent(&[]).await;
    let token = create_device_token(&app, "agent").await;

    assert!(!is_signed_in(&app.with_token(&token)).await);
}

#[tokio::test]
async fn cleanup_deletes_only_expired_tokens() {
    let app = spawn_with_agent(&[]).await;
    create_device_token(&app, "agent").await;
    app.execute_sql(EXPIRE_TOKENS).await;
    create_device_token(&app, "agent").await;

    app.run_job("delete_expired_tokens").await;

    let row_count = device_token::Entity::find().count(app.db()).await.unwrap();
    assert_eq!(row_count, 1);
}
