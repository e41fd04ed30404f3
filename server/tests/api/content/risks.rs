use entity::accounts::Role;
use serde_json::json;

use super::import_risks::import_gaspar_rows;
use super::{
    build_article_request, format_item_path, format_list_path, get_content, list_audit_summaries,
    list_risk_article_ids, reverse_list, spawn_with_content,
};
use crate::support::{
    MUNICIPALITY_A, MUNICIPALITY_B, TestApp, TestClient, TestResponse, list_field,
};

pub async fn add_risk(editor: &TestClient, article_id: &str) -> TestResponse {
    editor
        .post(
            &format_list_path("risks"),
            json!({ "articleId": article_id }),
        )
        .await
}

async fn remove_flood_risk(app: &TestApp, editor: &TestClient) {
    let risk = get_content(app, MUNICIPALITY_A).await["risks"][0].take();
    assert_eq!(risk["articleId"], "flood");
    editor
        .delete(&format_item_path("risks", &risk))
        .await
        .assert_status(204);
}

#[tokio::test]
async fn an_added_risk_comes_last() {
    let (app, editor) = spawn_with_content().await;

    let risk = add_risk(&editor, "nuclear").await.assert_status(201).json();

    let content = get_content(&app, MUNICIPALITY_A).await;
    assert_eq!(content["risks"].as_array().unwrap().last(), Some(&risk));
}

#[tokio::test]
async fn adding_a_listed_risk_changes_nothing() {
    let (app, editor) = spawn_with_content().await;
    let expected = get_content(&app, MUNICIPALITY_A).await;

    add_risk(&editor, "flood").await.assert_status(201);

    assert_eq!(get_content(&app, MUNICIPALITY_A).await, expected);
}

#[tokio::test]
async fn a_risk_cannot_use_the_article_of_another_municipality() {
    let (app, editor) = spawn_with_content().await;
    let mut request = build_article_request("Crue");
    request["municipalityId"] = json!(MUNICIPALITY_B);
    let other_editor = app.sign_in(Role::Editor, MUNICIPALITY_B).await;
    let article = other_editor.post("/staff/articles", request).await.json();

    let response = add_risk(&editor, article["id"].as_str().unwrap()).await;

    response.assert_invalid_field("articleId");
}

#[tokio::test]
async fn no_import_restores_a_removed_risk() {
    let (app, editor) = spawn_with_content().await;
    remove_flood_risk(&app, &editor).await;

    app.import_starter_content().await;
    import_gaspar_rows(&app, "13001,11").await.assert_success();

    let article_ids = list_risk_article_ids(&app, MUNICIPALITY_A).await;
    assert!(!article_ids.contains(&json!("flood")));
}

#[tokio::test]
async fn an_editor_can_restore_a_removed_risk() {
    let (app, editor) = spawn_with_content().await;
    remove_flood_risk(&app, &editor).await;

    add_risk(&editor, "flood").await.assert_status(201);

    let article_ids = list_risk_article_ids(&app, MUNICIPALITY_A).await;
    assert_eq!(article_ids.last().unwrap(), "flood");
}

#[tokio::test]
async fn an_imported_risk_comes_after_those_that_an_editor_ordered() {
    let (app, editor) = spawn_with_content().await;
    let mut expected = list_risk_article_ids(&app, MUNICIPALITY_A).await;
    expected.reverse();
    expected.push(json!("earthquake"));

    reverse_list(&app, &editor, "risks", "risks").await;
    import_gaspar_rows(&app, "13001,13").await;

    assert_eq!(list_risk_article_ids(&app, MUNICIPALITY_A).await, expected);
}

#[tokio::test]
async fn ordering_an_outdated_list_is_a_conflict() {
    let (app, editor) = spawn_with_content().await;
    let ids = list_field(&get_content(&app, MUNICIPALITY_A).await["risks"], "id");
    add_risk(&editor, "nuclear").await;

    let response = editor
        .put(&format_list_path("risks/order"), json!({ "ids": ids }))
        .await;

    response.assert_problem(409, "versionConflict");
}

#[tokio::test]
async fn an_agent_cannot_add_a_risk() {
    let (app, _) = spawn_with_content().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    add_risk(&agent, "nuclear")
        .await
        .assert_problem(403, "forbidden");
}

#[tokio::test]
async fn each_change_to_the_risks_is_in_the_audit_log() {
    let (app, editor) = spawn_with_content().await;

    remove_flood_risk(&app, &editor).await;
    let risk = add_risk(&editor, "flood").await.json();
    reverse_list(&app, &editor, "risks", "risks").await;

    let title = risk["title"]["en"].as_str().unwrap();
    let expected = [
        "Order changed: risks",
        &format!("Risk added: {title}"),
        &format!("Risk removed: {title}"),
    ];
    assert_eq!(list_audit_summaries(&editor).await, expected);
}
