use entity::accounts::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::risks::add_risk;
use super::{
    build_article_request, format_item_path, get_content, list_audit_summaries,
    list_risk_article_ids, spawn_with_content,
};
use crate::files::fixtures::{encode_jpeg, upload_file};
use crate::support::{
    MUNICIPALITY_A, MUNICIPALITY_B, TestClient, TestResponse, list_field, wait_until,
};

/// Creates an article of municipality A with `value` at the JSON pointer `pointer`.
async fn create_article_with(editor: &TestClient, pointer: &str, value: Value) -> TestResponse {
    let mut request = build_article_request("Crue");
    request["en"] = Value::Null;
    request["sourceArticleId"] = Value::Null;
    *request.pointer_mut(pointer).unwrap() = value;
    editor.post("/staff/articles", request).await
}

async fn create_article(editor: &TestClient) -> Value {
    editor
        .post("/staff/articles", build_article_request("Crue"))
        .await
        .assert_status(201)
        .json()
}

async fn copy_flood_article(editor: &TestClient) -> TestResponse {
    create_article_with(editor, "/sourceArticleId", json!("flood")).await
}

#[tokio::test]
async fn an_article_is_listed_only_for_its_municipality() {
    let (app, editor) = spawn_with_content().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    let article = create_article(&editor).await;

    for (query, expected) in [
        ("?municipalityId=13001", true),
        ("?municipalityId=13002", false),
        ("", false),
    ] {
        let articles = admin.get(&format!("/staff/articles{query}")).await.json();
        assert_eq!(articles[0]["id"], "flood");
        assert_eq!(
            list_field(&articles, "id").contains(&article["id"]),
            expected,
            "{query}"
        );
    }
}

#[tokio::test]
async fn a_copy_replaces_the_shared_article_in_its_municipality_only() {
    let (app, editor) = spawn_with_content().await;

    let copy = copy_flood_article(&editor).await.assert_status(201).json();

    let content = get_content(&app, MUNICIPALITY_A).await;
    assert_eq!(content["risks"][0]["articleId"], copy["id"]);
    assert_eq!(
        content["risks"][0]["title"],
        json!({ "fr": "Crue", "en": null })
    );
    assert_eq!(content["articles"][0]["sourceArticleId"], "flood");
    assert_eq!(
        list_risk_article_ids(&app, MUNICIPALITY_B).await[0],
        "flood"
    );
}

#[tokio::test]
async fn a_second_copy_of_one_article_is_a_conflict() {
    let (_app, editor) = spawn_with_content().await;
    copy_flood_article(&editor).await;

    copy_flood_article(&editor)
        .await
        .assert_problem(409, "versionConflict");
}

#[tokio::test]
async fn deleting_a_copy_returns_its_risk_to_the_shared_article() {
    let (app, editor) = spawn_with_content().await;
    let expected = get_content(&app, MUNICIPALITY_A).await;
    let path = format_item_path("articles", &copy_flood_article(&editor).await.json());

    editor.delete(&path).await.assert_status(204);

    assert_eq!(get_content(&app, MUNICIPALITY_A).await, expected);
}

#[tokio::test]
async fn deleting_a_copy_links_its_events_to_the_shared_article() {
    let (app, editor) = spawn_with_content().await;
    let copy = copy_flood_article(&editor).await.json();
    editor
        .publish_event(json!({ "articleId": copy["id"] }))
        .await;

    editor.delete(&format_item_path("articles", &copy)).await;

    wait_until(async || {
        app.get_snapshot(MUNICIPALITY_A).await["events"][0]["articleId"] == "flood"
    })
    .await;
}

#[tokio::test]
async fn deleting_an_article_deletes_its_risk() {
    let (app, editor) = spawn_with_content().await;
    let article = create_article(&editor).await;
    add_risk(&editor, article["id"].as_str().unwrap())
        .await
        .assert_status(201);

    editor.delete(&format_item_path("articles", &article)).await;

    let article_ids = list_risk_article_ids(&app, MUNICIPALITY_A).await;
    assert!(!article_ids.contains(&article["id"]));
}

#[tokio::test]
async fn an_editor_cannot_write_a_shared_article() {
    let (_app, editor) = spawn_with_content().await;

    let update = editor
        .put("/staff/articles/flood", build_article_request("Crue"))
        .await;
    let creation = create_article_with(&editor, "/municipalityId", Value::Null).await;

    update.assert_problem(403, "forbidden");
    creation.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn a_shared_article_cannot_be_deleted() {
    let (app, _) = spawn_with_content().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    let response = admin.delete("/staff/articles/flood").await;

    response.assert_problem(403, "forbidden");
}

#[tokio::test]
async fn of_two_concurrent_saves_one_gets_a_conflict() {
    let (app, editor) = spawn_with_content().await;
    let path = format_item_path("articles", &create_article(&editor).await);

    let (first, second) = tokio::join!(
        editor.put(&path, build_article_request("Premier")),
        editor.put(&path, build_article_request("Second")),
    );

    let (saved, refused) = if first.status == 200 {
        (first, second)
    } else {
        (second, first)
    };
    refused.assert_problem(409, "versionConflict");
    let content = get_content(&app, MUNICIPALITY_A).await;
    assert_eq!(content["articles"][0]["title"], saved.json()["fr"]["title"]);
}

#[tokio::test]
async fn a_blank_english_translation_is_stored_as_missing() {
    let (_app, editor) = spawn_with_content().await;
    let english = json!({
        "title": " ",
        "summary": "",
        "bodyMarkdown": "",
        "reflexSheet": { "before": [""], "during": [], "after": [] },
    });

    let response = create_article_with(&editor, "/en", english).await;

    assert_eq!(response.assert_status(201).json()["en"], Value::Null);
}

#[tokio::test]
async fn actions_are_normalized_and_blank_ones_dropped() {
    let (_app, editor) = spawn_with_content().await;
    let actions = json!([" Coupez\u{b}le gaz ", ""]);

    let article = create_article_with(&editor, "/fr/reflexSheet/during", actions)
        .await
        .json();

    assert_eq!(
        article["fr"]["reflexSheet"]["during"],
        json!(["Coupez le gaz"])
    );
}

#[tokio::test]
async fn the_images_of_an_article_are_listed_for_offline_use() {
    let (app, editor) = spawn_with_content().await;
    let url = upload_file(&editor, encode_jpeg(8, 8)).await.json()["url"].take();

    let markdown = format!("![Carte]({})", url.as_str().unwrap());
    create_article_with(&editor, "/fr/bodyMarkdown", json!(markdown)).await;

    let content = get_content(&app, MUNICIPALITY_A).await;
    assert_eq!(content["articles"][0]["imageUrls"], json!([url]));
}

#[tokio::test]
async fn a_body_of_exactly_100_kb_is_accepted() {
    let (_app, editor) = spawn_with_content().await;

    let response =
        create_article_with(&editor, "/fr/bodyMarkdown", json!("é".repeat(50_000))).await;

    response.assert_status(201);
}

#[tokio::test]
async fn an_invalid_article_names_the_field_at_fault() {
    let (_app, editor) = spawn_with_content().await;
    let missing_image = format!("![a](/files/{})", Uuid::new_v4());

    for (field, value) in [
        ("themeId", json!("terrorism")),
        ("icon", json!("../icon")),
        ("sourceArticleId", json!("volcano")),
        ("fr.title", json!("a".repeat(121))),
        ("fr.summary", json!(" ")),
        ("fr.bodyMarkdown", json!("a".repeat(100_001))),
        ("fr.bodyMarkdown", json!("<script></script>")),
        ("fr.bodyMarkdown", json!(missing_image)),
        ("fr.reflexSheet.after", json!(vec!["Aérez"; 21])),
    ] {
        let pointer = format!("/{}", field.replace('.', "/"));
        create_article_with(&editor, &pointer, value)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn each_change_to_an_article_is_in_the_audit_log() {
    let (_app, editor) = spawn_with_content().await;

    let path = format_item_path("articles", &create_article(&editor).await);
    editor.put(&path, build_article_request("Digue")).await;
    editor.delete(&path).await;

    let expected = [
        "Sheet deleted: Digue",
        "Sheet saved: Digue",
        "Sheet saved: Crue",
    ];
    assert_eq!(list_audit_summaries(&editor).await, expected);
}
