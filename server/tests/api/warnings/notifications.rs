use entity::accounts::Role;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn a_warning_reaches_only_the_topic_of_its_kind() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let weather = editor.publish_warning(json!({ "level": "yellow" })).await;
    let forest_fire = editor
        .publish_warning(json!({ "kind": "forestFire", "hazard": "forestFire" }))
        .await;

    for (topic, warning) in [("weather", weather), ("forestFire", forest_fire)] {
        let device = TestDevice::register_with(&app, json!({ "topics": [topic] })).await;
        assert_eq!(device.get_notification().await["warningId"], warning["id"]);
    }
}

#[tokio::test]
async fn a_green_warning_notifies_nobody() {
    let (_app, editor, device) = spawn_alert_fixture().await;

    editor.publish_warning(json!({ "level": "green" })).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn an_upcoming_warning_notifies_at_publication() {
    let (_app, editor, device) = spawn_alert_fixture().await;

    let warning = editor
        .publish_warning(json!({ "validFrom": add_hours_to_now(6) }))
        .await;

    assert_eq!(
        device.get_notification().await["expiresAt"],
        warning["validTo"]
    );
}

#[tokio::test]
async fn a_higher_level_replaces_the_notification() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;
    let first = device.get_notification().await;

    editor
        .update_warning(&warning, json!({ "level": "red" }))
        .await;

    let second = device.get_notification().await;
    assert_ne!(second["id"], first["id"]);
    assert_eq!(second["channel"], "urgent");
}

#[tokio::test]
async fn a_lower_level_rewrites_the_notification_under_the_same_id() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;
    let first = device.get_notification().await;

    editor
        .update_warning(&warning, json!({ "level": "yellow" }))
        .await;

    let second = device.get_notification().await;
    assert_eq!(second["id"], first["id"]);
    assert_eq!(
        second["title"],
        "Alphaville\u{A0}: Vigilance jaune – Pluie-inondation"
    );
}

#[tokio::test]
async fn a_return_to_green_ends_the_notification() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;

    editor
        .update_warning(&warning, json!({ "level": "green" }))
        .await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn a_withdrawal_ends_the_notification() {
    let (_app, editor, device) = spawn_alert_fixture().await;
    let warning = editor.publish_warning(json!({})).await;

    editor.delete(&build_warning_path(&warning, "")).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn a_warning_for_two_followed_municipalities_is_one_notification_that_names_both() {
    let app = TestApp::spawn().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let registration = json!({
        "currentMunicipalityId": MUNICIPALITY_B,
        "followedMunicipalityIds": [MUNICIPALITY_A, MUNICIPALITY_B],
    });
    let device = TestDevice::register_with(&app, registration).await;

    let municipality_ids = [MUNICIPALITY_A, MUNICIPALITY_B, MUNICIPALITY_C];
    admin
        .publish_warning(json!({ "municipalityIds": municipality_ids }))
        .await;

    let notification = device.get_notification().await;
    assert_eq!(
        notification["municipalityIds"],
        json!([MUNICIPALITY_B, MUNICIPALITY_A])
    );
    assert_eq!(
        notification["title"],
        "Bétaville, Alphaville\u{A0}: Vigilance orange – Pluie-inondation"
    );
}
