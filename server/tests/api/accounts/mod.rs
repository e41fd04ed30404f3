mod command;
mod cookie;
mod device_tokens;
mod passwords;
mod sessions;
mod team;
mod throttle;

use entity::accounts::Role;
use serde_json::{Value, json};

use crate::support::{MUNICIPALITY_A, TestApp, TestClient, TestResponse};

const PASSWORD: &str = "correct horse battery";

async fn invite_agent(manager: &TestClient, identifier: &str) -> Value {
    let body =
        json!({ "identifier": identifier, "role": "agent", "municipalityId": MUNICIPALITY_A });
    manager
        .post("/staff/accounts", body)
        .await
        .assert_status(201)
        .json()
}

async fn use_password_link(app: &TestApp, link: &Value, password: &str) -> TestResponse {
    let (_, token) = link["url"].as_str().unwrap().split_once('#').unwrap();
    let body = json!({ "token": token, "password": password });
    app.anonymous().post("/password-resets/confirm", body).await
}

/// Starts a server where the account `agent` of municipality A has the password `PASSWORD`.
async fn spawn_with_agent(settings: &[(&str, &str)]) -> TestApp {
    let app = TestApp::spawn_with(settings).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let link = invite_agent(&editor, "agent").await;
    use_password_link(&app, &link, PASSWORD)
        .await
        .assert_status(204);
    app
}

async fn post_credentials(app: &TestApp, identifier: &str, password: &str) -> TestResponse {
    let body = json!({ "identifier": identifier, "password": password });
    app.anonymous().post("/sessions", body).await
}

async fn sign_in_agent(app: &TestApp) -> TestClient {
    let session = post_credentials(app, "agent", PASSWORD)
        .await
        .assert_status(201)
        .json();
    app.with_token(session["token"].as_str().unwrap())
}

async fn is_signed_in(client: &TestClient) -> bool {
    let response = client.get("/sessions/current").await;
    assert!(matches!(response.status, 200 | 401), "{response:?}");
    response.status == 200
}

fn get_account_path(link: &Value) -> String {
    format!(
        "/staff/accounts/{}",
        link["account"]["id"].as_str().unwrap()
    )
}
