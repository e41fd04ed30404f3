use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

const PAGE_PATH: &str = "/alerts/13001";

async fn fetch_page(app: &TestApp, query: &str) -> String {
    app.anonymous()
        .get(&format!("{PAGE_PATH}{query}"))
        .await
        .assert_status(200)
        .text()
}

async fn create_flood_article_copy(app: &TestApp, editor: &TestClient, actions: Value) {
    app.import_starter_content().await;
    let request = json!({
        "municipalityId": MUNICIPALITY_A,
        "sourceArticleId": "flood",
        "themeId": "natural",
        "icon": "home-flood",
        "fr": {
            "title": "Inondation",
            "summary": "Crue du canal.",
            "bodyMarkdown": "Le canal déborde.",
            "reflexSheet": { "before": ["Fermez la martelière."], "during": actions, "after": [] },
        },
    });
    editor
        .post("/staff/articles", request)
        .await
        .assert_status(201);
}

#[track_caller]
fn assert_contains(page: &str, expected_text: &str) {
    assert!(
        page.contains(expected_text),
        "{expected_text:?} is not in {page}"
    );
}

#[tokio::test]
async fn without_a_bulletin_the_page_says_no_data_instead_of_green() {
    let page = fetch_page(&TestApp::spawn().await, "").await;

    assert_contains(&page, "Pas de données");
    assert!(!page.contains("Vigilance verte"));
}

#[tokio::test]
async fn an_open_event_replaces_the_no_alert_status() {
    let (app, editor, _) = spawn_alert_fixture().await;
    assert_contains(&fetch_page(&app, "").await, "Aucune alerte en cours");

    editor.publish_event(json!({ "severity": 1 })).await;

    assert!(
        !fetch_page(&app, "")
            .await
            .contains("Aucune alerte en cours")
    );
}

#[tokio::test]
async fn the_link_preview_gives_the_instruction() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.publish_event(json!({})).await;

    let page = fetch_page(&app, "?lang=en").await;

    assert_contains(
        &page,
        r#""og:title" content="Alphaville: Take shelter in a building – Gas leak""#,
    );
}

#[tokio::test]
async fn the_link_preview_labels_an_exercise() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.start_exercise().await;
    editor.publish_event(json!({})).await;

    assert_contains(
        &fetch_page(&app, "").await,
        r#""og:title" content="EXERCICE – "#,
    );
}

#[tokio::test]
async fn a_real_warning_comes_before_the_notice_of_an_exercise() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor.start_exercise().await;
    editor.publish_warning(json!({})).await;

    let page = fetch_page(&app, "").await;

    let (before_notice, _) = page.split_once("Ceci est un exercice").unwrap();
    assert_contains(before_notice, "<h2>Pluie-inondation</h2>");
}

#[tokio::test]
async fn an_untranslated_update_is_shown_in_french_with_a_label() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor
        .update_event(&editor.publish_event(json!({})).await, json!({}))
        .await;

    let page = fetch_page(&app, "?lang=en").await;

    assert_contains(&page, "In French");
    assert_contains(&page, r#"lang="fr">Le vent tourne."#);
}

#[tokio::test]
async fn a_warning_shows_the_reflex_sheet_of_the_municipality() {
    let (app, editor, _) = spawn_alert_fixture().await;
    create_flood_article_copy(&app, &editor, json!(["Montez au château."])).await;

    editor.publish_warning(json!({})).await;

    assert_contains(&fetch_page(&app, "").await, "<li>Montez au château.</li>");
}

#[tokio::test]
async fn the_reflex_sheet_is_that_of_the_warning_in_force_not_of_a_higher_upcoming_one() {
    let (app, editor, _) = spawn_alert_fixture().await;
    create_flood_article_copy(&app, &editor, json!(["Montez au château."])).await;
    editor.publish_warning(json!({})).await;

    let heatwave =
        json!({ "hazard": "heatwave", "level": "red", "validFrom": add_hours_to_now(6) });
    editor.publish_warning(heatwave).await;

    assert_contains(&fetch_page(&app, "").await, "<li>Montez au château.</li>");
}

#[tokio::test]
async fn an_upcoming_warning_shows_how_to_prepare() {
    let (app, editor, _) = spawn_alert_fixture().await;
    create_flood_article_copy(&app, &editor, json!(["Montez au château."])).await;

    editor
        .publish_warning(json!({ "validFrom": add_hours_to_now(6) }))
        .await;

    assert_contains(
        &fetch_page(&app, "").await,
        "<li>Fermez la martelière.</li>",
    );
}

#[tokio::test]
async fn an_event_hides_the_reflex_sheet_of_a_warning() {
    let (app, editor, _) = spawn_alert_fixture().await;
    create_flood_article_copy(&app, &editor, json!(["Montez au château."])).await;
    editor.publish_warning(json!({})).await;

    editor.publish_event(json!({})).await;

    assert!(!fetch_page(&app, "").await.contains("Montez au château."));
}

#[tokio::test]
async fn markup_in_an_event_stays_text() {
    let (app, editor, _) = spawn_alert_fixture().await;
    editor
        .publish_event(json!({ "title": { "fr": "\"><script>" } }))
        .await;

    let page = fetch_page(&app, "").await;

    assert_contains(&page, "&#34;&#62;&#60;script&#62;");
    assert!(!page.contains("<script"));
}

#[tokio::test]
async fn the_page_stays_under_30_kb_with_the_longest_texts() {
    let (app, editor, _) = spawn_alert_fixture().await;
    let build_text = |length| json!({ "fr": "&".repeat(length) });
    create_flood_article_copy(&app, &editor, json!(vec!["&".repeat(300); 20])).await;
    for index in 0..12 {
        editor.publish_warning(json!({})).await;
        let request = json!({ "title": build_text(120), "description": build_text(4000), "articleId": "flood" });
        let event = editor.publish_event(request).await;
        editor
            .update_event(&event, json!({ "updateText": build_text(4000) }))
            .await;
        if index % 2 == 0 {
            editor.close_event(&event).await;
        }
    }

    let page = fetch_page(&app, "?lang=en").await;

    assert!(page.len() < 30_000, "{} bytes", page.len());
    assert_contains(&page, "More alerts to read in the Vigie app");
}

#[tokio::test]
async fn a_browser_in_italian_gets_english() {
    let app = TestApp::spawn().await;
    let request = app
        .anonymous()
        .request(Method::GET, PAGE_PATH)
        .header("accept-language", "it-IT,it;q=0.9");

    assert_contains(&send_request(request).await.text(), "No current alert");
}

#[tokio::test]
async fn the_number_114_opens_a_text_message() {
    assert_contains(
        &fetch_page(&TestApp::spawn().await, "").await,
        r#"href="sms:114""#,
    );
}

#[tokio::test]
async fn an_unknown_municipality_is_not_found() {
    let app = TestApp::spawn().await;

    app.anonymous()
        .get("/alerts/99999")
        .await
        .assert_problem(404, "notFound");
}
