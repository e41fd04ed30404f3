use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{PASSWORD, sign_in_agent, spawn_with_agent};
use crate::support::{TestApp, TestResponse, send_request};

const BEHIND_PROXY: &[(&str, &str)] = &[("TRUSTED_PROXIES", "127.0.0.1")];
const STRANGER_ADDRESS: &str = "192.0.2.1";
const AGENT_ADDRESS: &str = "192.0.2.2";

async fn sign_in_from(
    app: &TestApp,
    address: &str,
    identifier: &str,
    password: &str,
) -> TestResponse {
    let credentials = json!({ "identifier": identifier, "password": password });
    let request = app.anonymous().request(Method::POST, "/sessions");
    send_request(
        request
            .header("x-forwarded-for", address)
            .json(&credentials),
    )
    .await
}

/// Sends seven incorrect passwords at once, and returns the sorted statuses.
async fn guess_passwords(app: &TestApp, identifier: &str) -> Vec<u16> {
    let attempts = (0..7).map(|_| sign_in_from(app, STRANGER_ADDRESS, identifier, "incorrect"));
    let mut statuses = Vec::from_iter(
        join_all(attempts)
            .await
            .iter()
            .map(|response| response.status),
    );
    statuses.sort();
    statuses
}

#[tokio::test]
async fn known_and_unknown_identifiers_get_five_attempts() {
    let app = spawn_with_agent(BEHIND_PROXY).await;

    for identifier in ["agent", "unknown"] {
        let statuses = guess_passwords(&app, identifier).await;
        assert_eq!(statuses, [401, 401, 401, 401, 401, 429, 429]);
    }
}

#[tokio::test]
async fn throttled_address_cannot_confirm_a_correct_password() {
    let app = spawn_with_agent(BEHIND_PROXY).await;
    guess_passwords(&app, "agent").await;

    let response = sign_in_from(&app, STRANGER_ADDRESS, "AGENT", PASSWORD).await;

    assert!(
        response
            .assert_problem(429, "rateLimited")
            .headers
            .contains_key("retry-after")
    );
}

#[tokio::test]
async fn stranger_cannot_lock_an_agent_out() {
    let app = spawn_with_agent(BEHIND_PROXY).await;
    guess_passwords(&app, "agent").await;

    let response = sign_in_from(&app, AGENT_ADDRESS, "agent", PASSWORD).await;

    response.assert_status(201);
}

#[tokio::test]
async fn agent_signs_in_from_a_shared_address_with_many_failures() {
    let app = spawn_with_agent(BEHIND_PROXY).await;
    for index in 0..5 {
        guess_passwords(&app, &format!("unknown-{index}")).await;
    }

    let response = sign_in_from(&app, STRANGER_ADDRESS, "agent", PASSWORD).await;

    response.assert_status(201);
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = spawn_with_agent(&[]).await;
    guess_passwords(&app, "agent").await;

    let response = sign_in_from(&app, "192.0.2.3", "agent", "incorrect").await;

    response.assert_status(429);
}

#[tokio::test]
async fn successful_sign_ins_are_not_counted() {
    let app = spawn_with_agent(&[]).await;
    for _ in 0..5 {
        sign_in_agent(&app).await;
    }

    sign_in_from(&app, AGENT_ADDRESS, "agent", PASSWORD)
        .await
        .assert_status(201);
}
