use std::path::Path;

use entity::accounts::Role;
use serde_json::{Value, json};

use super::{build_article_request, get_shared_content, list_risk_article_ids, spawn_with_content};
use crate::support::{CONTENT_DIRECTORY, CliOutput, MUNICIPALITY_A, MUNICIPALITY_B, TestApp};

/// Imports a copy of `content/` in which `file_name` has `value` at the JSON pointer `pointer`.
async fn import_modified_content(
    app: &TestApp,
    file_name: &str,
    pointer: &str,
    value: Value,
) -> CliOutput {
    let directory = tempfile::tempdir().unwrap();
    for name in ["themes.json", "articles.json", "additional-risks.json"] {
        let bytes = std::fs::read(Path::new(CONTENT_DIRECTORY).join(name)).unwrap();
        let mut document: Value = serde_json::from_slice(&bytes).unwrap();
        if name == file_name {
            *document.pointer_mut(pointer).unwrap() = value.clone();
        }
        std::fs::write(directory.path().join(name), document.to_string()).unwrap();
    }
    app.run_cli(&["import-content", directory.path().to_str().unwrap()], "")
        .await
}

#[tokio::test]
async fn the_shipped_files_give_an_industrial_site_the_risks_that_gaspar_omits() {
    let app = TestApp::spawn_empty().await;

    for (command, name) in [
        ("import-municipalities", "municipalities.geo.json"),
        ("import-content", ""),
        ("import-risks", "gaspar.csv"),
    ] {
        let path = format!("{CONTENT_DIRECTORY}/{name}");
        app.run_cli(&[command, &path], "").await.assert_success();
    }

    let article_ids = list_risk_article_ids(&app, "13014").await;
    for expected_id in ["earthquake", "industrial-accident", "heatwave"] {
        assert!(article_ids.contains(&json!(expected_id)), "{expected_id}");
    }
}

#[tokio::test]
async fn a_repeated_import_changes_nothing() {
    let (app, editor) = spawn_with_content().await;
    let expected = editor.get("/staff/articles").await.json();

    let output = app
        .run_cli(&["import-content", CONTENT_DIRECTORY], "")
        .await;

    assert!(output.stdout.contains("Risks: 0 added"), "{output:?}");
    assert_eq!(editor.get("/staff/articles").await.json(), expected);
}

#[tokio::test]
async fn an_import_updates_an_article_that_staff_never_saved() {
    let (app, _) = spawn_with_content().await;
    get_shared_content(&app).await;

    let output = import_modified_content(&app, "articles.json", "/0/fr/title", json!("Crue")).await;

    assert!(output.stdout.contains("1 updated"), "{output:?}");
    assert_eq!(
        get_shared_content(&app).await["articles"][0]["title"],
        "Crue"
    );
}

#[tokio::test]
async fn an_import_keeps_an_article_that_staff_edited() {
    let (app, _) = spawn_with_content().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    admin
        .put("/staff/articles/flood", build_article_request("Relu"))
        .await
        .assert_status(200);

    let output = import_modified_content(&app, "articles.json", "/0/fr/title", json!("Crue")).await;

    assert!(output.stdout.contains("1 kept as edited"), "{output:?}");
    assert_eq!(
        get_shared_content(&app).await["articles"][0]["title"],
        "Relu"
    );
}

#[tokio::test]
async fn a_risk_listed_for_one_municipality_reaches_only_that_one() {
    let app = TestApp::spawn().await;
    let risks = json!({ MUNICIPALITY_A: ["nuclear"] });

    import_modified_content(&app, "additional-risks.json", "/byMunicipality", risks)
        .await
        .assert_success();

    for (municipality_id, expected) in [(MUNICIPALITY_A, true), (MUNICIPALITY_B, false)] {
        let article_ids = list_risk_article_ids(&app, municipality_id).await;
        assert_eq!(article_ids.contains(&json!("nuclear")), expected);
    }
}

#[tokio::test]
async fn an_invalid_file_is_named_with_its_cause_and_nothing_is_imported() {
    let app = TestApp::spawn().await;

    for (file_name, pointer, value, expected_cause) in [
        (
            "themes.json",
            "/0/key",
            "terrorism",
            "invalid JSON: [0].key",
        ),
        (
            "articles.json",
            "/0/en/bodyMarkdown",
            "<b>",
            "article \"flood\": en.bodyMarkdown: line 1",
        ),
        (
            "articles.json",
            "/1/id",
            "flood",
            "article \"flood\": the id is used twice",
        ),
        (
            "additional-risks.json",
            "/everywhere/0",
            "volcano",
            "\"volcano\" is not the id",
        ),
    ] {
        let output = import_modified_content(&app, file_name, pointer, json!(value)).await;

        output.assert_failure(&format!("{file_name}: {expected_cause}"));
        assert_eq!(
            get_shared_content(&app).await,
            json!({ "themes": [], "articles": [] })
        );
    }
}

#[tokio::test]
async fn an_import_into_an_empty_territory_says_what_to_run_first() {
    let app = TestApp::spawn_empty().await;

    let output = app
        .run_cli(&["import-content", CONTENT_DIRECTORY], "")
        .await;

    output.assert_failure("run import-municipalities first");
}
