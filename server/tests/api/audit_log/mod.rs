use entity::accounts::Role;
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};

use crate::support::{MUNICIPALITY_A, TestApp, TestClient};

const LOG_PATH: &str = "/staff/municipalities/13001/audit-log";

/// Returns the server and an agent of municipality A.
async fn spawn_with_entries() -> (TestApp, TestClient) {
    let app = TestApp::spawn().await;
    app.execute_sql(
        "INSERT INTO audit_entry
             (municipality_id, actor, action, summary_fr, is_exercise, created_at)
         VALUES ('13001', 'night.duty', 'eventPublished', '=1+1', true, '2026-07-10T16:00Z'),
                ('13001', NULL, 'warningsImported', 'Été; orages', false, '2026-07-11T16:00Z'),
                ('13001', 'day_duty', 'eventClosed', 'Fin', false, '2026-07-11T16:00Z'),
                ('13002', 'other', 'eventClosed', 'Autre commune', false, '2026-07-12T16:00Z'),
                (NULL, 'admin', 'articleSaved', 'Fiche commune', false, '2026-07-13T16:00Z')",
    )
    .await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;
    (app, agent)
}

async fn get_page(client: &TestClient, query: &str) -> Value {
    let response = client.get(&format!("{LOG_PATH}?{query}")).await;
    response.assert_status(200).json()
}

fn collect_ids(page: &Value) -> Vec<i64> {
    let items = page["items"].as_array().unwrap().iter();
    items.map(|item| item["id"].as_i64().unwrap()).collect()
}

#[tokio::test]
async fn change_is_logged_with_its_author() {
    let app = TestApp::spawn().await;
    let account = app.create_account(Role::Editor, MUNICIPALITY_A).await;
    let editor = app.sign_in_as(&account).await;

    let invitation = json!({ "identifier": "duty", "role": "agent" });
    editor.post("/staff/accounts", invitation).await;

    let entry = &get_page(&editor, "").await["items"][0];
    assert_eq!(entry["actor"], account.identifier);
    assert_eq!(entry["action"], "accountInvited");
    assert_eq!(entry["summary"]["en"], "Account invited: duty (agent)");
}

#[tokio::test]
async fn only_an_admin_reads_entries_without_a_municipality() {
    let (app, agent) = spawn_with_entries().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    assert_eq!(collect_ids(&get_page(&agent, "").await), [3, 2, 1]);
    assert_eq!(collect_ids(&get_page(&admin, "").await), [5, 3, 2, 1]);
}

#[tokio::test]
async fn cursor_continues_between_entries_with_the_same_time() {
    let (_app, agent) = spawn_with_entries().await;
    let first_page = get_page(&agent, "limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let last_page = get_page(&agent, &format!("limit=2&cursor={cursor}")).await;

    assert_eq!(collect_ids(&last_page), [2, 1]);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn filters_select_the_matching_entries() {
    let (_app, agent) = spawn_with_entries().await;

    for (query, expected_ids) in [
        ("action=eventClosed", vec![3]),
        ("actor=Night", vec![1]),
        ("actor=_duty", vec![3]),
        ("from=2026-07-11T16:00:00Z", vec![3, 2]),
        ("to=2026-07-11T16:00:00Z", vec![1]),
    ] {
        let page = get_page(&agent, query).await;
        assert_eq!(collect_ids(&page), expected_ids, "{query}");
    }
}

#[tokio::test]
async fn invalid_query_names_the_parameter() {
    let (_app, agent) = spawn_with_entries().await;

    for (name, value) in [
        ("action", "unknown"),
        ("actor", "%00"),
        ("cursor", "invalid"),
        ("from", "0001-01-01T00:00:00Z"),
        ("limit", "201"),
    ] {
        let response = agent.get(&format!("{LOG_PATH}?{name}={value}")).await;
        response.assert_invalid_field(name);
    }
}

#[tokio::test]
async fn export_opens_in_french_excel_with_local_times_and_no_formula() {
    let (_app, agent) = spawn_with_entries().await;

    let response = agent.get(&format!("{LOG_PATH}.csv")).await;

    let expected = "\u{FEFF}Date;Auteur;Action;Exercice\r\n\
                    2026-07-11 18:00:00;day_duty;Fin;Non\r\n\
                    2026-07-11 18:00:00;Ligne de commande;\"Été; orages\";Non\r\n\
                    2026-07-10 18:00:00;night.duty;'=1+1;Oui\r\n";
    assert_eq!(response.text(), expected);
}

#[tokio::test]
async fn export_holds_every_page() {
    let (app, agent) = spawn_with_entries().await;
    app.execute_sql(
        "INSERT INTO audit_entry (municipality_id, action, summary_fr, is_exercise)
         SELECT '13001', 'riskAdded', 'Risque', false FROM generate_series(1, 2500)",
    )
    .await;

    let response = agent.get(&format!("{LOG_PATH}.csv?action=riskAdded")).await;

    assert_eq!(response.text().lines().skip(1).count(), 2500);
}

#[tokio::test]
async fn database_refuses_to_alter_the_log() {
    let (app, _) = spawn_with_entries().await;

    for sql in [
        "UPDATE audit_entry SET actor = NULL",
        "DELETE FROM audit_entry",
        "TRUNCATE audit_entry",
    ] {
        let error = app.db().execute_unprepared(sql).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}
