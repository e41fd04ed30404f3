use entity::accounts::Role;
use serde_json::{Value, json};

use super::{
    PASSWORD, get_account_path, invite_agent, is_signed_in, post_credentials, sign_in_agent,
    spawn_with_agent, use_password_link,
};
use crate::support::{MUNICIPALITY_A, TestApp, TestClient};

const NEW_PASSWORD: &str = "un mot de passe très long";

/// Returns the server, an editor, and the link with which that editor invited `agent`.
async fn spawn_with_invitation() -> (TestApp, TestClient, Value) {
    let app = TestApp::spawn().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    let link = invite_agent(&editor, "agent").await;
    (app, editor, link)
}

async fn renew_link(editor: &TestClient, link: &Value) -> Value {
    let path = format!("{}/password-link", get_account_path(link));
    editor
        .post(&path, json!({}))
        .await
        .assert_status(201)
        .json()
}

async fn assert_link_is_invalid(app: &TestApp, link: &Value) {
    let response = use_password_link(app, link, NEW_PASSWORD).await;
    response.assert_problem(422, "invalidToken");
}

#[tokio::test]
async fn link_works_once_under_concurrent_use() {
    let (app, _, link) = spawn_with_invitation().await;

    let (first, second) = tokio::join!(
        use_password_link(&app, &link, PASSWORD),
        use_password_link(&app, &link, NEW_PASSWORD)
    );

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [204, 422]);
}

#[tokio::test]
async fn short_password_does_not_consume_the_link() {
    let (app, _, link) = spawn_with_invitation().await;

    use_password_link(&app, &link, "short")
        .await
        .assert_invalid_field("password");

    use_password_link(&app, &link, PASSWORD)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn expired_link_is_refused() {
    let (app, _, link) = spawn_with_invitation().await;

    app.execute_sql("UPDATE password_token SET expires_at = now() - interval '1 minute'")
        .await;

    assert_link_is_invalid(&app, &link).await;
}

#[tokio::test]
async fn new_link_revokes_the_previous_one() {
    let (app, editor, link) = spawn_with_invitation().await;

    renew_link(&editor, &link).await;

    assert_link_is_invalid(&app, &link).await;
}

#[tokio::test]
async fn promotion_revokes_the_link_that_an_editor_holds() {
    let (app, _, link) = spawn_with_invitation().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    let promotion = json!({ "role": "admin", "isDisabled": false, "version": 1 });
    admin
        .put(&get_account_path(&link), promotion)
        .await
        .assert_status(200);

    assert_link_is_invalid(&app, &link).await;
}

#[tokio::test]
async fn disabling_an_editor_revokes_the_links_that_they_created() {
    let (app, editor, link) = spawn_with_invitation().await;
    let editor_path = get_account_path(&editor.get("/sessions/current").await.json());
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    let update = json!({ "role": "editor", "isDisabled": true, "version": 1 });
    admin.put(&editor_path, update).await.assert_status(200);

    assert_link_is_invalid(&app, &link).await;
}

#[tokio::test]
async fn reset_ends_the_sessions_of_the_account() {
    let (app, editor, invitation) = spawn_with_invitation().await;
    use_password_link(&app, &invitation, PASSWORD).await;
    let agent = sign_in_agent(&app).await;

    let link = renew_link(&editor, &invitation).await;
    use_password_link(&app, &link, NEW_PASSWORD).await;

    assert!(!is_signed_in(&agent).await);
}

#[tokio::test]
async fn change_replaces_the_password() {
    let app = spawn_with_agent(&[]).await;
    let body = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD });

    sign_in_agent(&app).await.put("/staff/password", body).await;

    post_credentials(&app, "agent", PASSWORD)
        .await
        .assert_status(401);
    post_credentials(&app, "agent", NEW_PASSWORD)
        .await
        .assert_status(201);
}

#[tokio::test]
async fn change_ends_only_the_other_sessions() {
    let app = spawn_with_agent(&[]).await;
    let (current, other) = (sign_in_agent(&app).await, sign_in_agent(&app).await);
    let body = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD });

    current
        .put("/staff/password", body)
        .await
        .assert_status(204);

    assert!(is_signed_in(&current).await);
    assert!(!is_signed_in(&other).await);
}

#[tokio::test]
async fn change_requires_the_current_password() {
    let app = spawn_with_agent(&[]).await;
    let body = json!({ "currentPassword": "incorrect", "newPassword": NEW_PASSWORD });

    let response = sign_in_agent(&app).await.put("/staff/password", body).await;

    response.assert_invalid_field("currentPassword");
}
