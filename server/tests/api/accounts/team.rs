use entity::accounts::Role;
use serde_json::json;

use super::{invite_agent, is_signed_in};
use crate::support::{MUNICIPALITY_A, MUNICIPALITY_B, TestApp, TestClient};

async fn count_accounts(client: &TestClient) -> usize {
    let response = client.get("/staff/accounts").await.assert_status(200);
    response.json().as_array().unwrap().len()
}

#[tokio::test]
async fn list_is_limited_to_the_accounts_that_the_caller_manages() {
    let app = TestApp::spawn().await;
    app.create_account(Role::Agent, MUNICIPALITY_B).await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    agent.get("/staff/accounts").await.assert_status(403);
    assert_eq!(count_accounts(&editor).await, 2);
    assert_eq!(count_accounts(&admin).await, 4);
}

#[tokio::test]
async fn invitation_shows_the_link_when_mail_is_disabled() {
    let app = TestApp::spawn_with(&[("PUBLIC_URL", "https://vigie.example/")]).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let body = json!({ "identifier": "agent", "email": "agent@town.example", "role": "agent" });

    let link = editor.post("/staff/accounts", body).await.json();

    let url = link["url"].as_str().unwrap();
    assert!(url.starts_with("https://vigie.example/admin/set-password#"));
}

#[tokio::test]
async fn identifier_is_unique_in_any_case() {
    let app = TestApp::spawn().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    invite_agent(&editor, "agent").await;

    let body = json!({ "identifier": "AGENT", "role": "agent" });
    let response = editor.post("/staff/accounts", body).await;

    response.assert_problem(409, "identifierTaken");
}

#[tokio::test]
async fn invalid_invitation_names_the_field() {
    let app = TestApp::spawn().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    for (field, value) in [
        ("identifier", "two words"),
        ("email", "town.example"),
        ("municipalityId", "99999"),
    ] {
        let mut body =
            json!({ "identifier": "agent", "role": "agent", "municipalityId": MUNICIPALITY_A });
        body[field] = json!(value);
        admin
            .post("/staff/accounts", body)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn agent_cannot_invite() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    let body = json!({ "identifier": "colleague", "role": "agent" });

    agent.post("/staff/accounts", body).await.assert_status(403);
}

#[tokio::test]
async fn editor_cannot_grant_more_than_their_own_access() {
    let app = TestApp::spawn().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let agent = app.create_account(Role::Agent, MUNICIPALITY_A).await;
    let path = format!("/staff/accounts/{}", agent.id);

    for (role, municipality_id) in [("admin", MUNICIPALITY_A), ("agent", MUNICIPALITY_B)] {
        let invitation =
            json!({ "identifier": "new", "role": role, "municipalityId": municipality_id });
        let update = json!({
            "role": role, "municipalityId": municipality_id, "isDisabled": false, "version": 1
        });
        editor
            .post("/staff/accounts", invitation)
            .await
            .assert_status(403);
        editor.put(&path, update).await.assert_status(403);
    }
}

#[tokio::test]
async fn editor_cannot_take_over_an_admin() {
    let app = TestApp::spawn().await;
    let admin = app.create_account(Role::Admin, MUNICIPALITY_A).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let path = format!("/staff/accounts/{}", admin.id);
    let demotion = json!({
        "role": "agent", "municipalityId": MUNICIPALITY_A, "isDisabled": false, "version": 1
    });

    editor.put(&path, demotion).await.assert_status(403);
    editor
        .post(&format!("{path}/password-link"), json!({}))
        .await
        .assert_status(403);
}

#[tokio::test]
async fn admin_cannot_disable_their_own_account() {
    let app = TestApp::spawn().await;
    let account = app.create_account(Role::Admin, MUNICIPALITY_A).await;
    let admin = app.sign_in_as(&account).await;
    let path = format!("/staff/accounts/{}", account.id);

    let response = admin
        .put(
            &path,
            json!({ "role": "admin", "isDisabled": true, "version": 1 }),
        )
        .await;

    response.assert_status(403);
}

#[tokio::test]
async fn demotion_applies_to_an_open_session() {
    let app = TestApp::spawn().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let account = app.create_account(Role::Editor, MUNICIPALITY_A).await;
    let editor = app.sign_in_as(&account).await;

    let demotion = json!({ "role": "agent", "isDisabled": false, "version": 1 });
    admin
        .put(&format!("/staff/accounts/{}", account.id), demotion)
        .await
        .assert_status(200);

    editor.get("/staff/accounts").await.assert_status(403);
}

#[tokio::test]
async fn disabling_ends_sessions_permanently() {
    let app = TestApp::spawn().await;
    let account = app.create_account(Role::Agent, MUNICIPALITY_A).await;
    let agent = app.sign_in_as(&account).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let path = format!("/staff/accounts/{}", account.id);

    for (version, is_disabled) in [(1, true), (2, false)] {
        let update = json!({ "role": "agent", "isDisabled": is_disabled, "version": version });
        editor.put(&path, update).await.assert_status(200);
        assert!(!is_signed_in(&agent).await);
    }
}

#[tokio::test]
async fn stale_update_cannot_enable_a_disabled_account() {
    let app = TestApp::spawn().await;
    let account = app.create_account(Role::Agent, MUNICIPALITY_A).await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let path = format!("/staff/accounts/{}", account.id);
    let update = json!({ "role": "agent", "isDisabled": true, "version": 1 });
    editor.put(&path, update).await.assert_status(200);

    let stale_update = json!({ "role": "editor", "isDisabled": false, "version": 1 });
    let response = editor.put(&path, stale_update).await;

    response.assert_problem(409, "versionConflict");
}
