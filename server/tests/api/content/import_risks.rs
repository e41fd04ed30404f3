use super::{list_risk_article_ids, spawn_with_content};
use crate::support::{CliOutput, MUNICIPALITY_A, TestApp};

async fn spawn_without_risks() -> TestApp {
    let (app, _) = spawn_with_content().await;
    app.execute_sql("DELETE FROM risk").await;
    app
}

pub async fn import_gaspar_rows(app: &TestApp, rows: &str) -> CliOutput {
    app.run_cli(
        &["import-risks", "-"],
        format!("cod_commune,num_risque\n{rows}"),
    )
    .await
}

#[tokio::test]
async fn risks_follow_the_order_of_their_articles() {
    let app = spawn_without_risks().await;

    import_gaspar_rows(&app, "13001,13\n13001,11").await;

    assert_eq!(
        list_risk_article_ids(&app, MUNICIPALITY_A).await,
        ["flood", "earthquake"]
    );
}

#[tokio::test]
async fn a_three_digit_code_implies_its_parent() {
    let app = spawn_without_risks().await;

    import_gaspar_rows(&app, "13001,113").await;

    assert_eq!(list_risk_article_ids(&app, MUNICIPALITY_A).await, ["flood"]);
}

#[tokio::test]
async fn a_code_and_its_refinements_count_once() {
    let app = spawn_without_risks().await;

    let output = import_gaspar_rows(&app, "13001,11\n13001,112\n13001,113").await;

    assert!(output.stdout.contains("1 added, 0 already"), "{output:?}");
}

#[tokio::test]
async fn rows_of_other_communes_are_skipped_and_counted() {
    let app = spawn_without_risks().await;

    let output = import_gaspar_rows(&app, "13001,11\n75056,11\n2A004,14").await;

    assert!(
        output.stdout.ends_with("other communes: 2.\n"),
        "{output:?}"
    );
}

#[tokio::test]
async fn a_code_without_an_article_is_reported() {
    let app = spawn_without_risks().await;

    let output = import_gaspar_rows(&app, "13001,14\n13002,141").await;

    let expected = "No article has the GASPAR code 14: not added for 13001, 13002.";
    assert!(output.stdout.contains(expected), "{output:?}");
}

#[tokio::test]
async fn an_import_removes_no_risk() {
    let app = spawn_without_risks().await;
    import_gaspar_rows(&app, "13001,11").await;

    import_gaspar_rows(&app, "13002,13").await.assert_success();

    assert_eq!(list_risk_article_ids(&app, MUNICIPALITY_A).await, ["flood"]);
}

#[tokio::test]
async fn an_invalid_line_is_named_and_nothing_is_imported() {
    let app = spawn_without_risks().await;

    let output = import_gaspar_rows(&app, "13001,11\n13001,Séisme").await;

    output.assert_failure("line 3: num_risque \"Séisme\"");
    assert!(list_risk_article_ids(&app, MUNICIPALITY_A).await.is_empty());
}

#[tokio::test]
async fn an_import_without_articles_says_what_to_run_first() {
    let app = TestApp::spawn().await;

    let output = import_gaspar_rows(&app, "13001,11").await;

    output.assert_failure("run import-content first");
}
