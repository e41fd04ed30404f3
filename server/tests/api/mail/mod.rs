mod delivery;
mod notices;
mod password_links;
mod smtp_server;

use std::sync::Arc;

use entity::accounts::Role;
use serde_json::{Value, json};
use smtp_server::{ReceivedMail, SmtpServer};

use crate::support::{MUNICIPALITY_A, TestApp, TestClient};

/// A server whose `SMTP_URL` is that of `smtp`.
struct MailFixture {
    app: TestApp,
    smtp: Arc<SmtpServer>,
    admin: TestClient,
}

impl MailFixture {
    async fn spawn() -> Self {
        let smtp = SmtpServer::start().await;
        let app = TestApp::spawn_with(&[("SMTP_URL", &smtp.url)]).await;
        let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
        Self { app, smtp, admin }
    }

    /// Adds the account `agent` to municipality A, and leaves the outbox empty.
    async fn spawn_with_agent() -> Self {
        let fixture = Self::spawn().await;
        fixture.invite_agent("agent", MUNICIPALITY_A).await;
        fixture.deliver_mails().await;
        fixture
    }

    /// The account's address is `identifier` followed by `@town.example`.
    async fn invite_agent(&self, identifier: &str, municipality_id: &str) -> Value {
        let body = json!({
            "identifier": identifier,
            "email": format!("{identifier}@town.example"),
            "role": "agent",
            "municipalityId": municipality_id,
        });
        let response = self.admin.post("/staff/accounts", body).await;
        response.assert_status(201).json()
    }

    async fn deliver_mails(&self) -> Vec<ReceivedMail> {
        self.app.run_job("send_mails").await;
        self.smtp.take_mails()
    }

    /// Runs the job on this replica and on a second one at the same time.
    async fn run_job_on_two_replicas(&self, name: &str) {
        let settings = [("SMTP_URL", self.smtp.url.as_str())];
        let replica = TestApp::spawn_on(self.app.database.clone(), &settings).await;
        tokio::join!(self.app.run_job(name), replica.run_job(name));
    }
}
