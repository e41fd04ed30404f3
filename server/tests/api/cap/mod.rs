use quick_xml::Reader;
use quick_xml::escape::unescape;
use quick_xml::events::Event;
use serde_json::json;

use crate::support::*;

const FEED_PATH: &str = "/municipalities/13001/feed.atom";

/// Returns the text of each element called `name`. Panics if `xml` is ill-formed.
fn list_texts(xml: &str, name: &str) -> Vec<String> {
    let mut reader = Reader::from_str(xml);
    let mut texts = Vec::new();
    loop {
        match reader.read_event().unwrap() {
            Event::Start(element) if element.name().as_ref() == name => {
                let span = reader.read_to_end(element.name()).unwrap();
                let text = &xml[span.start as usize..span.end as usize];
                texts.push(unescape(text).unwrap().into_owned());
            }
            Event::Eof => return texts,
            _ => {}
        }
    }
}

async fn fetch_xml(app: &TestApp, path: &str) -> String {
    app.anonymous().get(path).await.assert_status(200).text()
}

/// Returns the messages that the feed lists, the newest first.
async fn fetch_messages(app: &TestApp) -> Vec<String> {
    let mut messages = Vec::new();
    for id in list_texts(&fetch_xml(app, FEED_PATH).await, "id") {
        if let Some(message_id) = id.strip_prefix("urn:uuid:") {
            messages.push(fetch_xml(app, &format!("/cap/{message_id}")).await);
        }
    }
    messages
}

fn format_reference(message: &str) -> String {
    ["sender", "identifier", "sent"]
        .map(|name| list_texts(message, name).concat())
        .join(",")
}

#[tokio::test]
async fn a_publication_is_an_alert_in_both_languages() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_event(json!({})).await;

    let messages = fetch_messages(&app).await;

    assert_eq!(list_texts(&messages[0], "msgType"), ["Alert"]);
    assert_eq!(
        list_texts(&messages[0], "headline"),
        ["Fuite de gaz", "Gas leak"]
    );
}

#[tokio::test]
async fn a_message_references_every_earlier_message_of_its_event() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_event(json!({})).await;
    let event = editor.publish_event(json!({})).await;
    editor.update_event(&event, json!({})).await;
    editor.close_event(&event).await;

    let messages = fetch_messages(&app).await;

    let expected_references = format!(
        "{} {}",
        format_reference(&messages[2]),
        format_reference(&messages[1])
    );
    assert_eq!(
        list_texts(&messages[0], "references"),
        [expected_references]
    );
}

#[tokio::test]
async fn an_update_does_not_change_an_earlier_message() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let event = editor.publish_event(json!({})).await;
    let first_message = fetch_messages(&app).await.remove(0);

    editor
        .update_event(&event, json!({ "severity": 4, "instruction": "evacuate" }))
        .await;

    assert_eq!(fetch_messages(&app).await[1], first_message);
}

#[tokio::test]
async fn closing_gives_an_all_clear_without_the_instruction() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor
        .close_event(&editor.publish_event(json!({})).await)
        .await;

    let messages = fetch_messages(&app).await;

    assert_eq!(
        list_texts(&messages[0], "responseType"),
        ["AllClear", "AllClear"]
    );
    assert!(list_texts(&messages[0], "instruction").is_empty());
}

#[tokio::test]
async fn an_exercise_is_labelled_in_the_message_and_in_the_feed() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.start_exercise().await;
    editor.publish_event(json!({})).await;

    let feed = fetch_xml(&app, FEED_PATH).await;

    assert_eq!(list_texts(&feed, "title")[1], "EXERCICE – Fuite de gaz");
    assert_eq!(
        list_texts(&fetch_messages(&app).await[0], "status"),
        ["Exercise"]
    );
}

#[tokio::test]
async fn markup_and_pasted_line_breaks_stay_text() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor
        .publish_event(json!({ "description": { "fr": "<b> & \"l'eau\" 🔥\u{b}Suite" } }))
        .await;

    let messages = fetch_messages(&app).await;

    assert_eq!(
        list_texts(&messages[0], "description")[0],
        "<b> & \"l'eau\" 🔥\nSuite"
    );
}

#[tokio::test]
async fn a_zone_is_a_circle_with_its_radius_in_kilometers() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_event(json!({ "radiusMeters": 1500 })).await;

    assert_eq!(
        list_texts(&fetch_messages(&app).await[0], "circle")[0],
        "43.55,5.05 1.5"
    );
}

#[tokio::test]
async fn an_event_without_a_zone_covers_the_boundary() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_event(json!({})).await;

    assert_eq!(
        list_texts(&fetch_messages(&app).await[0], "polygon")[0],
        "43.5,5 43.5,5.1 43.6,5.1 43.6,5 43.5,5"
    );
}

#[tokio::test]
async fn after_a_week_the_feed_lists_open_events_only() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let open_event = editor.publish_event(json!({})).await;
    editor
        .close_event(&editor.publish_event(json!({})).await)
        .await;

    app.execute_sql("UPDATE cap_message SET sent_at = sent_at - interval '8 days'")
        .await;

    let event_ids: Vec<_> = fetch_messages(&app)
        .await
        .iter()
        .flat_map(|message| list_texts(message, "incidents"))
        .collect();
    assert_eq!(json!(event_ids), json!([open_event["id"]]));
}
