use serde_json::{Value, json};

use crate::support::{MUNICIPALITY_A, TestClient, spawn_alert_fixture};

async fn publish_gas_leak(editor: &TestClient) -> Value {
    let title = json!({ "fr": "Fuite de gaz", "en": "Gas leak" });
    editor
        .publish_event(json!({ "title": title, "severity": 3, "instruction": "avoidArea" }))
        .await
}

async fn get_latest_summary(editor: &TestClient) -> Value {
    let path = format!("/staff/municipalities/{MUNICIPALITY_A}/audit-log");
    editor.get(&path).await.json()["items"][0]["summary"]["en"].clone()
}

#[tokio::test]
async fn publication_is_logged_with_its_severity_and_instruction() {
    let (_app, editor, _) = spawn_alert_fixture().await;

    publish_gas_leak(&editor).await;

    assert_eq!(
        get_latest_summary(&editor).await,
        "Event published: Gas leak · Severe · Avoid the area"
    );
}

#[tokio::test]
async fn update_is_logged_with_only_the_values_that_it_changes() {
    let (_app, editor, _) = spawn_alert_fixture().await;
    let event = publish_gas_leak(&editor).await;

    let text = json!({ "fr": "Le vent tourne.", "en": "The wind is turning." });
    let update = json!({ "updateText": text, "severity": 3, "instruction": "evacuate" });
    editor.update_event(&event, update).await;

    assert_eq!(
        get_latest_summary(&editor).await,
        "Event updated: Gas leak · Evacuate the area · The wind is turning."
    );
}
