use serde_json::{Value, json};
use vigie_server::accounts::enqueue_password_reset;

use super::{MailFixture, ReceivedMail};
use crate::support::{MUNICIPALITY_A, wait_until};

async fn assert_link_sets_password(fixture: &MailFixture, mail: &ReceivedMail) {
    let (_, token) = mail.body.split_once("/admin/set-password#").unwrap();
    let body = json!({ "token": token.trim(), "password": "a new long password" });
    let client = fixture.app.anonymous();
    let response = client.post("/password-resets/confirm", body).await;
    response.assert_status(204);
}

#[tokio::test]
async fn invitation_is_mailed_instead_of_shown() {
    let fixture = MailFixture::spawn().await;

    let link = fixture.invite_agent("agent", MUNICIPALITY_A).await;

    let mails = fixture.deliver_mails().await;
    assert_eq!(link["url"], Value::Null);
    assert_eq!(mails[0].recipient, "agent@town.example");
    assert_link_sets_password(&fixture, &mails[0]).await;
}

#[tokio::test]
async fn reset_answers_204_for_any_identifier_and_mails_a_known_one() {
    let fixture = MailFixture::spawn_with_agent().await;

    for identifier in ["unknown", "Agent"] {
        let body = json!({ "identifier": identifier });
        let response = fixture.app.anonymous().post("/password-resets", body).await;
        response.assert_status(204);
    }

    wait_until(async || fixture.deliver_mails().await.len() == 1).await;
}

#[tokio::test]
async fn repeated_resets_send_three_mails_and_keep_the_first_link_valid() {
    let fixture = MailFixture::spawn_with_agent().await;

    for _ in 0..5 {
        enqueue_password_reset(&fixture.app.state, "agent")
            .await
            .unwrap();
    }

    let mails = fixture.deliver_mails().await;
    assert_eq!(mails.len(), 3);
    assert_link_sets_password(&fixture, &mails[0]).await;
}
