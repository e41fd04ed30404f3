use std::net::SocketAddr;
use std::sync::Arc;

use clap::{CommandFactory, FromArgMatches};
use entity::accounts::{Role, account};
use sea_orm::{ConnectionTrait, Database, DatabaseConnection};
use tokio::runtime::Runtime;
use uuid::Uuid;
use vigie_server::accounts::{NewAccount, create_account, create_session};
use vigie_server::jobs::run_job;
use vigie_server::server::Server;
use vigie_server::settings::Settings;
use vigie_server::state::AppState;

use super::{CliOutput, TestClient, TestDatabase, insert_territory, run_cli};

pub const CONTENT_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../content");

/// One replica, in this process, on a free loopback port. Jobs run only through `run_job`.
pub struct TestApp {
    pub state: AppState,
    pub address: SocketAddr,
    pub database: Arc<TestDatabase>,
    /// The replica has its own runtime, so that dropping it ends all its tasks and connections.
    runtime: Option<Runtime>,
}

impl TestApp {
    /// Starts on a new database that holds the municipalities A, B and C.
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    /// Like `spawn`, with `settings` given as (environment variable, value) pairs.
    pub async fn spawn_with(settings: &[(&str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let db = Database::connect(database.url.as_str()).await.unwrap();
        insert_territory(&db).await;
        db.close().await.unwrap();
        Self::spawn_on(Arc::new(database), settings).await
    }

    /// Starts on a new database with no municipality.
    pub async fn spawn_empty() -> Self {
        Self::spawn_on(Arc::new(TestDatabase::create().await), &[]).await
    }

    /// Starts another replica, with default settings, on the same database and upload directory.
    pub async fn spawn_replica(&self) -> Self {
        Self::spawn_on(self.database.clone(), &[]).await
    }

    pub async fn spawn_on(database: Arc<TestDatabase>, settings: &[(&str, &str)]) -> Self {
        let settings = parse_settings(&[&database.list_settings(), settings].concat());
        let runtime = tokio::runtime::Builder::new_multi_thread()
            .worker_threads(2)
            .enable_all()
            .build()
            .unwrap();
        let server = runtime
            .spawn(Server::start(settings))
            .await
            .unwrap()
            .unwrap();
        Self {
            state: server.state,
            address: server.address,
            database,
            runtime: Some(runtime),
        }
    }

    pub fn db(&self) -> &DatabaseConnection {
        &self.state.db
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.db().execute_unprepared(sql).await.unwrap();
    }

    pub fn anonymous(&self) -> TestClient {
        TestClient::new(self.address, None)
    }

    /// `token` is a session token or a device secret.
    pub fn with_token(&self, token: &str) -> TestClient {
        TestClient::new(self.address, Some(token))
    }

    /// Creates an account with no password. `municipality_id` is ignored for an admin.
    pub async fn create_account(&self, role: Role, municipality_id: &str) -> account::Model {
        let new_account = NewAccount {
            identifier: format!("{role:?}-{}", Uuid::new_v4().simple()),
            email: None,
            role,
            municipality_id: Some(municipality_id.to_owned()),
            password_hash: None,
        };
        create_account(self.db(), new_account).await.unwrap()
    }

    /// Returns a client with a session of a new account.
    pub async fn sign_in(&self, role: Role, municipality_id: &str) -> TestClient {
        self.sign_in_as(&self.create_account(role, municipality_id).await)
            .await
    }

    pub async fn sign_in_as(&self, account: &account::Model) -> TestClient {
        self.with_token(&create_session(self.db(), account.id).await.unwrap().token)
    }

    /// Runs the scheduled job called `name` once, and panics if it fails.
    pub async fn run_job(&self, name: &str) {
        run_job(&self.state, name).await.unwrap();
    }

    /// Imports the themes and shared articles of `content/`.
    pub async fn import_starter_content(&self) {
        let args = ["import-content", CONTENT_DIRECTORY];
        self.run_cli(&args, "").await.assert_success();
    }

    /// Runs the real binary on this database.
    pub async fn run_cli(&self, args: &[&str], stdin: impl AsRef<[u8]>) -> CliOutput {
        run_cli(&self.database, args, stdin).await
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        if let Some(runtime) = self.runtime.take() {
            runtime.shutdown_background();
        }
    }
}

/// Passes each setting as a flag, so that the developer's environment cannot affect a test.
fn parse_settings(settings: &[(&str, &str)]) -> Settings {
    let flags = settings
        .iter()
        .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
    let command = Settings::command()
        .no_binary_name(true)
        .args_override_self(true)
        .mut_args(|arg| arg.env(None));
    Settings::from_arg_matches(&command.try_get_matches_from(flags).unwrap()).unwrap()
}
