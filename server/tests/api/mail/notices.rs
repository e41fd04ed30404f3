use serde_json::{Value, json};

use super::{MailFixture, ReceivedMail};
use crate::support::{MUNICIPALITY_A, MUNICIPALITY_B};

const INSERT_REPORT: &str = "
    INSERT INTO report (id, municipality_id, theme_id, lat, lng, created_at, received_at)
    VALUES (gen_random_uuid(), '13001', 'natural', 43.55, 5.05, now(), now())";
const END_DIGEST_INTERVAL: &str =
    "UPDATE report_digest SET enqueued_at = now() - interval '5 minutes'";

async fn deliver_digests(fixture: &MailFixture) -> Vec<ReceivedMail> {
    fixture.app.run_job("enqueue_report_digests").await;
    fixture.deliver_mails().await
}

/// Leaves one pending report, whose digest has just been sent.
async fn spawn_with_sent_digest() -> MailFixture {
    let fixture = MailFixture::spawn_with_agent().await;
    fixture.app.execute_sql(INSERT_REPORT).await;
    assert_eq!(deliver_digests(&fixture).await.len(), 1);
    fixture
}

async fn set_crisis(fixture: &MailFixture, body: Value) {
    let path = format!("/staff/municipalities/{MUNICIPALITY_A}/crisis");
    fixture.admin.put(&path, body).await.assert_status(200);
}

#[tokio::test]
async fn next_digest_waits_for_five_minutes() {
    let fixture = spawn_with_sent_digest().await;

    fixture.app.execute_sql(INSERT_REPORT).await;
    assert!(deliver_digests(&fixture).await.is_empty());

    fixture.app.execute_sql(END_DIGEST_INTERVAL).await;
    let mails = deliver_digests(&fixture).await;
    assert!(
        mails[0]
            .body
            .contains("2 signalements à valider – Alphaville")
    );
}

#[tokio::test]
async fn digest_is_not_repeated_without_a_new_report() {
    let fixture = spawn_with_sent_digest().await;

    fixture.app.execute_sql(END_DIGEST_INTERVAL).await;

    assert!(deliver_digests(&fixture).await.is_empty());
}

#[tokio::test]
async fn two_replicas_enqueue_one_digest() {
    let fixture = MailFixture::spawn_with_agent().await;
    fixture.app.execute_sql(INSERT_REPORT).await;

    fixture
        .run_job_on_two_replicas("enqueue_report_digests")
        .await;

    assert_eq!(fixture.deliver_mails().await.len(), 1);
}

#[tokio::test]
async fn crisis_is_mailed_to_the_enabled_staff_of_its_municipality() {
    let fixture = MailFixture::spawn_with_agent().await;
    fixture.invite_agent("neighbour", MUNICIPALITY_B).await;
    fixture.invite_agent("former", MUNICIPALITY_A).await;
    let sql = "UPDATE account SET is_disabled = true WHERE identifier = 'former'";
    fixture.app.execute_sql(sql).await;
    fixture.deliver_mails().await;

    set_crisis(&fixture, json!({ "level": "active" })).await;

    let mails = fixture.deliver_mails().await;
    assert_eq!(mails.len(), 1);
    assert_eq!(mails[0].recipient, "agent@town.example");
    assert!(mails[0].body.starts_with("Cellule de crise activée"));
}

#[tokio::test]
async fn exercise_is_labelled() {
    let fixture = MailFixture::spawn_with_agent().await;

    set_crisis(&fixture, json!({ "level": "active", "isExercise": true })).await;

    let mails = fixture.deliver_mails().await;
    assert!(mails[0].body.starts_with("EXERCICE"), "{mails:?}");
}

/// Starts an exercise, then returns the mail about the change to the real `level`.
async fn end_exercise(level: &str) -> ReceivedMail {
    let fixture = MailFixture::spawn_with_agent().await;
    set_crisis(&fixture, json!({ "level": "active", "isExercise": true })).await;
    fixture.deliver_mails().await;
    set_crisis(&fixture, json!({ "level": level })).await;
    fixture.deliver_mails().await.remove(0)
}

#[tokio::test]
async fn end_of_an_exercise_is_labelled() {
    let mail = end_exercise("none").await;

    assert!(mail.body.starts_with("EXERCICE"), "{mail:?}");
}

#[tokio::test]
async fn real_crisis_that_ends_an_exercise_is_not_labelled() {
    let mail = end_exercise("active").await;

    assert!(!mail.body.contains("EXERCICE"), "{mail:?}");
}
