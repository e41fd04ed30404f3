use chrono::{DateTime, TimeDelta, Utc};
use entity::accounts::{Role, session};
use sea_orm::{EntityTrait, PaginatorTrait};
use vigie_server::common::token::hash_token;

use super::{
    PASSWORD, invite_agent, is_signed_in, post_credentials, sign_in_agent, spawn_with_agent,
};
use crate::support::{MUNICIPALITY_A, TestApp};

const EXPIRE_SESSIONS: &str = "UPDATE session SET expires_at = now() - interval '1 minute'";

#[tokio::test]
async fn session_identifies_the_account() {
    let app = spawn_with_agent(&[]).await;

    let session = sign_in_agent(&app)
        .await
        .get("/sessions/current")
        .await
        .json();

    assert_eq!(session["account"]["identifier"], "agent");
    assert_eq!(session["account"]["municipalityId"], MUNICIPALITY_A);
}

#[tokio::test]
async fn session_is_valid_for_twelve_hours() {
    let app = spawn_with_agent(&[]).await;
    let started_at = Utc::now();

    let session = post_credentials(&app, "agent", PASSWORD).await.json();

    let expires_at: DateTime<Utc> = session["expiresAt"].as_str().unwrap().parse().unwrap();
    assert!((started_at..=Utc::now()).contains(&(expires_at - TimeDelta::hours(12))));
}

#[tokio::test]
async fn identifier_ignores_case_and_surrounding_spaces() {
    let app = spawn_with_agent(&[]).await;

    post_credentials(&app, "Agent ", PASSWORD)
        .await
        .assert_status(201);
}

#[tokio::test]
async fn token_is_stored_as_a_hash() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    let stored = session::Entity::find().one(app.db()).await.unwrap();

    assert_eq!(
        stored.unwrap().token_hash,
        hash_token(&agent.token.unwrap())
    );
}

#[tokio::test]
async fn failure_does_not_reveal_the_state_of_the_account() {
    let app = spawn_with_agent(&[]).await;
    invite_agent(&app.sign_in(Role::Editor, MUNICIPALITY_A).await, "invited").await;
    let expected = post_credentials(&app, "agent", "incorrect")
        .await
        .assert_problem(401, "invalidCredentials");
    app.execute_sql("UPDATE account SET is_disabled = true WHERE identifier = 'agent'")
        .await;

    for identifier in ["unknown", "invited", "agent"] {
        let response = post_credentials(&app, identifier, PASSWORD).await;
        assert_eq!(response.body, expected.body, "{identifier}");
    }
}

#[tokio::test]
async fn expired_session_is_refused_before_the_cleanup_job_runs() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    app.execute_sql(EXPIRE_SESSIONS).await;

    assert!(!is_signed_in(&agent).await);
}

#[tokio::test]
async fn cleanup_job_deletes_only_expired_sessions() {
    let app = TestApp::spawn().await;
    app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    app.execute_sql(EXPIRE_SESSIONS).await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    app.run_job("delete_expired_tokens").await;

    assert_eq!(session::Entity::find().count(app.db()).await.unwrap(), 1);
    assert!(is_signed_in(&agent).await);
}

#[tokio::test]
async fn sign_out_ends_only_the_current_session() {
    let app = spawn_with_agent(&[]).await;
    let (first, second) = (sign_in_agent(&app).await, sign_in_agent(&app).await);

    first.delete("/sessions/current").await.assert_status(204);

    assert!(!is_signed_in(&first).await);
    assert!(is_signed_in(&second).await);
}
