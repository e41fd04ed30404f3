use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn each_device_receives_its_own_language_with_the_instruction_first() {
    let (app, editor, french_device) = spawn_alert_fixture().await;
    let english_device = TestDevice::register_with(&app, json!({ "lang": "en" })).await;

    editor.publish_event(json!({})).await;

    let french = french_device.get_notification().await;
    assert_eq!(french["title"], "Alphaville\u{A0}: Fuite de gaz");
    assert_eq!(
        french["body"],
        "Mettez-vous à l’abri dans un bâtiment\nUn nuage se déplace."
    );
    let english = english_device.get_notification().await;
    assert_eq!(english["title"], "Alphaville: Gas leak");
    assert_eq!(
        english["body"],
        "Take shelter in a building\nA cloud is moving."
    );
}

#[tokio::test]
async fn french_only_text_is_labelled_after_the_english_category_and_instruction() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let device = TestDevice::register_with(&app, json!({ "lang": "en" })).await;

    let texts = json!({ "title": { "fr": "Fuite" }, "description": { "fr": "Forte odeur." } });
    editor.publish_event(texts).await;

    let notification = device.get_notification().await;
    assert_eq!(notification["title"], "Alphaville: Technological alert");
    assert_eq!(
        notification["body"],
        "Take shelter in a building\nIn French: Fuite – Forte odeur."
    );
}

#[tokio::test]
async fn a_long_description_is_truncated() {
    let (_app, editor, device) = spawn_alert_fixture().await;

    editor
        .publish_event(json!({ "instruction": null, "description": { "fr": "🔥".repeat(4000) } }))
        .await;

    assert_eq!(
        device.get_notification().await["body"],
        "🔥".repeat(200) + "…"
    );
}

#[tokio::test]
async fn the_period_of_a_warning_is_in_the_time_zone_of_the_territory() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let device = TestDevice::register_with(&app, json!({ "lang": "en" })).await;

    let period = json!({ "validFrom": "2090-07-09T22:00:00Z", "validTo": "2090-07-10T16:00:00Z" });
    editor.publish_warning(period).await;

    let expected = "From 10 Jul at 00:00 to 10 Jul at 18:00 (local time)";
    assert_eq!(device.get_notification().await["body"], expected);
}

#[tokio::test]
async fn a_severity_4_event_is_urgent_and_precedes_a_quiet_yellow_warning() {
    let (_app, editor, device) = spawn_alert_fixture().await;

    let event = editor.publish_event(json!({ "severity": 4 })).await;
    editor.publish_warning(json!({ "level": "yellow" })).await;

    let notifications = json!(device.list_notifications().await);
    assert_eq!(notifications[0]["eventId"], event["id"]);
    assert_eq!(list_field(&notifications, "channel"), ["urgent", "quiet"]);
}
