use reqwest::Method;
use sea_orm::ConnectionTrait;
use serde_json::json;

use super::{build_article_request, get_content, get_shared_content, spawn_with_content};
use crate::support::{MUNICIPALITY_A, TestApp, list_field, send_request};

#[tokio::test]
async fn themes_are_served_in_file_order() {
    let (app, _) = spawn_with_content().await;

    let keys = list_field(&get_shared_content(&app).await["themes"], "key");

    assert_eq!(keys, ["natural", "technological", "health", "other"]);
}

#[tokio::test]
async fn every_starter_article_is_served_in_french_then_english() {
    let (app, _) = spawn_with_content().await;

    let content = get_shared_content(&app).await;

    assert_eq!(content["articles"][0]["id"], "flood");
    for pair in content["articles"].as_array().unwrap().chunks(2) {
        assert_eq!(pair[0]["id"], pair[1]["id"]);
        assert_eq!(list_field(&json!(pair), "lang"), ["fr", "en"]);
    }
}

#[tokio::test]
async fn a_risk_has_the_texts_of_its_article() {
    let (app, _) = spawn_with_content().await;

    let risk = get_content(&app, MUNICIPALITY_A).await["risks"][0].take();

    let articles = get_shared_content(&app).await["articles"].take();
    for field in ["title", "summary"] {
        let expected = json!({ "fr": articles[0][field], "en": articles[1][field] });
        assert_eq!(risk[field], expected);
    }
}

#[tokio::test]
async fn documents_that_an_edit_does_not_affect_answer_304() {
    let (app, editor) = spawn_with_content().await;

    for path in ["/boundaries", "/content", "/municipalities/13002/content"] {
        let first = app.anonymous().get(path).await.assert_status(200);
        editor
            .post("/staff/articles", build_article_request("Crue"))
            .await
            .assert_status(201);

        let request = app.anonymous().request(Method::GET, path);
        send_request(request.header("if-none-match", first.header("etag")))
            .await
            .assert_status(304);
    }
}

#[tokio::test]
async fn another_replica_serves_an_edit_at_once() {
    let (app, editor) = spawn_with_content().await;
    let replica = app.spawn_replica().await;
    assert_eq!(
        get_content(&replica, MUNICIPALITY_A).await["articles"],
        json!([])
    );

    editor
        .post("/staff/articles", build_article_request("Crue"))
        .await
        .assert_status(201);

    let content = get_content(&replica, MUNICIPALITY_A).await;
    assert_eq!(content["articles"][0]["title"], "Crue");
}

#[tokio::test]
async fn cached_content_is_served_while_its_revision_cannot_be_read() {
    let (app, _) = spawn_with_content().await;
    let expected = get_shared_content(&app).await;

    app.execute_sql("DROP TABLE content_revision").await;

    assert_eq!(get_shared_content(&app).await, expected);
}

#[tokio::test]
async fn an_unknown_municipality_has_no_content() {
    let app = TestApp::spawn().await;

    let response = app.anonymous().get("/municipalities/99999/content").await;

    response.assert_problem(404, "notFound");
}

#[tokio::test]
async fn terrorism_cannot_be_stored_as_a_theme() {
    let app = TestApp::spawn().await;

    let sql = "INSERT INTO risk_theme VALUES ('terrorism', 'Terrorisme', NULL, 'alert', 0)";
    let error = app.db().execute_unprepared(sql).await.unwrap_err();

    assert!(error.to_string().contains("risk_theme_id_check"), "{error}");
}
