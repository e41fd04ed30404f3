use entity::accounts::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    format_item_path, format_list_path, get_content, list_audit_summaries, reverse_list,
    spawn_with_editor,
};
use crate::files::fixtures::{PDF, encode_jpeg, upload_file};
use crate::support::{MUNICIPALITY_A, TestApp, TestClient, TestResponse, list_field};

async fn create_item(
    editor: &TestClient,
    item_type: &str,
    text: &str,
    file_id: &Value,
) -> TestResponse {
    let request = json!({ "type": item_type, "title": { "fr": "Titre" }, "text": { "fr": text }, "fileId": file_id });
    editor.post(&format_list_path("info-items"), request).await
}

async fn create_notice(editor: &TestClient, text: &str) -> TestResponse {
    create_item(editor, "notice", text, &Value::Null).await
}

async fn create_risk_document(editor: &TestClient) -> Value {
    let file = upload_file(editor, PDF).await.json();
    create_item(editor, "riskDocument", "", &file["id"])
        .await
        .assert_status(201)
        .json()
}

async fn update_text(editor: &TestClient, item: &Value, text: &str) -> TestResponse {
    let request =
        json!({ "version": item["version"], "title": item["title"], "text": { "fr": text } });
    editor
        .put(&format_item_path("info-items", item), request)
        .await
}

async fn list_item_field(app: &TestApp, field: &str) -> Vec<Value> {
    list_field(&get_content(app, MUNICIPALITY_A).await["infoItems"], field)
}

#[tokio::test]
async fn a_risk_document_is_served_with_its_url_and_size() {
    let (app, editor) = spawn_with_editor().await;

    create_risk_document(&editor).await;

    assert_eq!(list_item_field(&app, "sizeBytes").await, [PDF.len()]);
    let url = list_item_field(&app, "url").await.remove(0);
    assert_eq!(app.anonymous().get(url.as_str().unwrap()).await.body, PDF);
}

#[tokio::test]
async fn each_item_type_requires_its_own_fields() {
    let (_app, editor) = spawn_with_editor().await;
    let pdf_id = upload_file(&editor, PDF).await.json()["id"].take();
    let image_id = upload_file(&editor, encode_jpeg(8, 8)).await.json()["id"].take();

    for (item_type, text, file_id, expected_field) in [
        ("riskDocument", "", &Value::Null, "fileId"),
        ("riskDocument", "", &json!(Uuid::new_v4()), "fileId"),
        ("riskDocument", "", &image_id, "fileId"),
        ("image", "Carte", &pdf_id, "fileId"),
        ("image", " ", &image_id, "text.fr"),
        ("notice", "", &Value::Null, "text.fr"),
        ("notice", "Avis", &pdf_id, "fileId"),
    ] {
        create_item(&editor, item_type, text, file_id)
            .await
            .assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn an_update_without_a_file_keeps_the_stored_one() {
    let (_app, editor) = spawn_with_editor().await;
    let item = create_risk_document(&editor).await;

    let updated_item = update_text(&editor, &item, "Édition 2027").await.json();

    assert_eq!(updated_item["url"], item["url"]);
}

#[tokio::test]
async fn a_stale_item_version_is_a_conflict_and_overwrites_nothing() {
    let (app, editor) = spawn_with_editor().await;
    let notice = create_notice(&editor, "Avis").await.json();
    update_text(&editor, &notice, "Premier").await;

    let response = update_text(&editor, &notice, "Second").await;

    response.assert_problem(409, "versionConflict");
    assert_eq!(list_item_field(&app, "text/fr").await, ["Premier"]);
}

#[tokio::test]
async fn items_are_served_in_the_order_that_an_editor_set() {
    let (app, editor) = spawn_with_editor().await;
    create_notice(&editor, "Un").await;
    create_notice(&editor, "Deux").await;

    reverse_list(&app, &editor, "info-items", "infoItems").await;

    assert_eq!(list_item_field(&app, "text/fr").await, ["Deux", "Un"]);
    assert_eq!(list_item_field(&app, "order").await, [0, 1]);
}

#[tokio::test]
async fn an_agent_cannot_write_info_items() {
    let (app, editor) = spawn_with_editor().await;
    let notice = create_notice(&editor, "Avis").await.json();
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    create_notice(&agent, "Avis").await.assert_status(403);
    update_text(&agent, &notice, "Avis")
        .await
        .assert_status(403);
}

#[tokio::test]
async fn a_deleted_item_remains_only_in_the_audit_log() {
    let (app, editor) = spawn_with_editor().await;
    let path = format_item_path("info-items", &create_notice(&editor, "Avis").await.json());

    editor.delete(&path).await.assert_status(204);

    assert!(list_item_field(&app, "id").await.is_empty());
    let expected = ["Info item deleted: Titre", "Info item saved: Titre"];
    assert_eq!(list_audit_summaries(&editor).await, expected);
}
