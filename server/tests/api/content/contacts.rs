use entity::accounts::Role;
use serde_json::{Value, json};

use super::{
    format_item_path, format_list_path, get_content, list_audit_summaries, reverse_list,
    spawn_with_editor,
};
use crate::support::{
    MUNICIPALITY_A, MUNICIPALITY_B, TestApp, TestClient, TestResponse, list_field,
};

fn build_request(contact_type: &str, value: &str) -> Value {
    json!({ "version": 1, "type": contact_type, "label": { "fr": "Accueil" }, "value": value })
}

async fn create_contact(editor: &TestClient, contact_type: &str, value: &str) -> TestResponse {
    let request = build_request(contact_type, value);
    editor.post(&format_list_path("contacts"), request).await
}

/// Returns the path of the new contact.
async fn create_phone_contact(editor: &TestClient) -> String {
    format_item_path(
        "contacts",
        &create_contact(editor, "phone", "3114").await.json(),
    )
}

async fn list_contact_urls(app: &TestApp) -> Vec<Value> {
    list_field(&get_content(app, MUNICIPALITY_A).await["contacts"], "url")
}

#[tokio::test]
async fn a_typed_phone_number_is_served_with_its_display_form_and_link() {
    let (app, editor) = spawn_with_editor().await;

    create_contact(&editor, "phone", "+33 (0)4.65.71.10.00").await;

    let contact = get_content(&app, MUNICIPALITY_A).await["contacts"][0].take();
    assert_eq!(contact["value"], "04 65 71 10 00");
    assert_eq!(contact["url"], "tel:+33465711000");
}

#[tokio::test]
async fn a_link_with_another_scheme_is_refused() {
    let (_app, editor) = spawn_with_editor().await;

    let response = create_contact(&editor, "website", "javascript:alert(1)").await;

    response.assert_invalid_field("value");
}

#[tokio::test]
async fn a_stale_contact_version_is_a_conflict_and_overwrites_nothing() {
    let (app, editor) = spawn_with_editor().await;
    let path = create_phone_contact(&editor).await;
    editor.put(&path, build_request("twitter", "@ville")).await;

    let response = editor.put(&path, build_request("phone", "15")).await;

    response.assert_problem(409, "versionConflict");
    assert_eq!(list_contact_urls(&app).await, ["https://x.com/ville"]);
}

#[tokio::test]
async fn a_new_contact_comes_after_those_that_an_editor_ordered() {
    let (app, editor) = spawn_with_editor().await;
    create_contact(&editor, "phone", "15").await;
    create_contact(&editor, "phone", "17").await;

    reverse_list(&app, &editor, "contacts", "contacts").await;
    create_contact(&editor, "phone", "18").await;

    assert_eq!(
        list_contact_urls(&app).await,
        ["tel:17", "tel:15", "tel:18"]
    );
}

#[tokio::test]
async fn a_full_list_refuses_another_contact() {
    let (app, editor) = spawn_with_editor().await;
    app.execute_sql(
        "INSERT INTO contact (municipality_id, contact_type, label_fr, value, url, sort_order)
        SELECT '13001', 'phone', 'SAMU', '15', 'tel:15', generate_series(1, 100)",
    )
    .await;

    let response = create_contact(&editor, "phone", "18").await;

    assert!(response.assert_status(422).text().contains("at most 100"));
}

#[tokio::test]
async fn only_an_editor_of_its_municipality_can_change_a_contact() {
    let (app, editor) = spawn_with_editor().await;
    let path = create_phone_contact(&editor).await;

    for (role, municipality_id) in [
        (Role::Agent, MUNICIPALITY_A),
        (Role::Editor, MUNICIPALITY_B),
    ] {
        let staff = app.sign_in(role, municipality_id).await;
        staff
            .put(&path, build_request("phone", "15"))
            .await
            .assert_status(403);
        staff.delete(&path).await.assert_status(403);
    }
}

#[tokio::test]
async fn a_deleted_contact_remains_only_in_the_audit_log() {
    let (app, editor) = spawn_with_editor().await;

    editor.delete(&create_phone_contact(&editor).await).await;

    assert!(list_contact_urls(&app).await.is_empty());
    let expected = ["Contact deleted: Accueil", "Contact saved: Accueil"];
    assert_eq!(list_audit_summaries(&editor).await, expected);
}
