mod articles;
mod contacts;
mod import_content;
mod import_risks;
mod info_items;
mod public;
mod risks;

use entity::accounts::Role;
use serde_json::{Value, json};

use crate::support::{MUNICIPALITY_A, TestApp, TestClient, list_field};

/// Returns an app with the starter content, and an editor of municipality A.
pub async fn spawn_with_content() -> (TestApp, TestClient) {
    let (app, editor) = spawn_with_editor().await;
    app.import_starter_content().await;
    (app, editor)
}

pub async fn spawn_with_editor() -> (TestApp, TestClient) {
    let app = TestApp::spawn().await;
    let editor = app.sign_in(Role::Editor, MUNICIPALITY_A).await;
    (app, editor)
}

pub fn format_list_path(list_name: &str) -> String {
    format!("/staff/municipalities/{MUNICIPALITY_A}/{list_name}")
}

fn format_item_path(list_name: &str, item: &Value) -> String {
    format!("/staff/{list_name}/{}", item["id"].as_str().unwrap())
}

/// Valid both to create an article of municipality A and to replace the first version of one.
pub fn build_article_request(title: &str) -> Value {
    json!({
        "municipalityId": MUNICIPALITY_A,
        "version": 1,
        "themeId": "natural",
        "icon": "waves",
        "fr": {
            "title": title,
            "summary": "La rivière déborde en automne.",
            "bodyMarkdown": "## Zones exposées",
            "reflexSheet": { "before": ["Préparez un kit"], "during": ["Montez"], "after": [] },
        },
    })
}

async fn get_content(app: &TestApp, municipality_id: &str) -> Value {
    let path = format!("/municipalities/{municipality_id}/content");
    app.anonymous().get(&path).await.assert_status(200).json()
}

async fn get_shared_content(app: &TestApp) -> Value {
    app.anonymous()
        .get("/content")
        .await
        .assert_status(200)
        .json()
}

async fn list_risk_article_ids(app: &TestApp, municipality_id: &str) -> Vec<Value> {
    list_field(
        &get_content(app, municipality_id).await["risks"],
        "articleId",
    )
}

/// Reverses a list of municipality A. `key` is its name in the content document.
async fn reverse_list(app: &TestApp, editor: &TestClient, list_name: &str, key: &str) {
    let mut ids = list_field(&get_content(app, MUNICIPALITY_A).await[key], "id");
    ids.reverse();
    let path = format_list_path(&format!("{list_name}/order"));
    editor
        .put(&path, json!({ "ids": ids }))
        .await
        .assert_status(204);
}

/// Returns the English lines of municipality A's audit log, newest first.
pub async fn list_audit_summaries(staff: &TestClient) -> Vec<Value> {
    let page = staff.get(&format_list_path("audit-log")).await.json();
    list_field(&page["items"], "summary/en")
}
