use super::MailFixture;
use crate::support::{MUNICIPALITY_A, ServerProcess, TestApp, wait_until};

const END_BACKOFF: &str = "UPDATE outgoing_mail SET next_attempt_at = now()";

/// Leaves one mail in the outbox, after an attempt that the SMTP server rejected.
async fn spawn_with_rejected_mail() -> MailFixture {
    let fixture = MailFixture::spawn().await;
    fixture.smtp.set_rejecting(true);
    fixture.invite_agent("agent", MUNICIPALITY_A).await;
    assert!(fixture.deliver_mails().await.is_empty());
    fixture.smtp.set_rejecting(false);
    fixture
}

#[tokio::test]
async fn two_replicas_send_each_mail_once() {
    let fixture = MailFixture::spawn().await;
    for index in 0..10 {
        fixture
            .invite_agent(&format!("agent-{index}"), MUNICIPALITY_A)
            .await;
    }

    fixture.run_job_on_two_replicas("send_mails").await;

    fixture.app.execute_sql(END_BACKOFF).await;
    assert_eq!(fixture.deliver_mails().await.len(), 10);
}

#[tokio::test]
async fn rejected_mail_is_retried() {
    let fixture = spawn_with_rejected_mail().await;

    fixture.app.execute_sql(END_BACKOFF).await;

    assert_eq!(fixture.deliver_mails().await.len(), 1);
}

#[tokio::test]
async fn mail_is_discarded_after_three_days() {
    let fixture = spawn_with_rejected_mail().await;

    let sql = format!("{END_BACKOFF}, created_at = now() - interval '73 hours'");
    fixture.app.execute_sql(&sql).await;

    assert!(fixture.deliver_mails().await.is_empty());
}

#[tokio::test]
async fn scheduler_of_the_binary_sends_the_outbox() {
    let fixture = MailFixture::spawn().await;
    fixture.invite_agent("agent", MUNICIPALITY_A).await;

    let settings = [("SMTP_URL", fixture.smtp.url.as_str())];
    let _process = ServerProcess::spawn(fixture.app.database.clone(), &settings).await;

    wait_until(async || !fixture.smtp.take_mails().is_empty()).await;
}

#[tokio::test]
async fn invalid_smtp_url_stops_the_startup() {
    let app = TestApp::spawn().await;

    let output = app.run_cli(&["serve", "--smtp-url", "not a URL"], "").await;

    output.assert_failure("SMTP_URL");
}
