use sea_orm::{ConnectionTrait, Database};
use tempfile::TempDir;
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;
use vigie_server::database::apply_migrations;

/// Keeps a machine with many cores within PostgreSQL's default of 100 connections.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(6);

/// What replicas share: a database and an upload directory. Both are deleted on drop.
pub struct TestDatabase {
    pub url: Url,
    pub upload_directory: TempDir,
    name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create_unmigrated() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = format!("vigie_test_{}", Uuid::new_v4().simple());
        execute_maintenance_statement(&format!("CREATE DATABASE {name}")).await;
        Self {
            url: build_database_url(&name),
            upload_directory: TempDir::new().unwrap(),
            name,
            _permit: permit,
        }
    }

    pub async fn create() -> Self {
        let database = Self::create_unmigrated().await;
        let db = Database::connect(database.url.as_str()).await.unwrap();
        apply_migrations(&db).await.unwrap();
        db.close().await.unwrap();
        database
    }

    /// Returns the settings of a server or a command that uses this database.
    pub fn list_settings(&self) -> [(&str, &str); 4] {
        [
            ("DATABASE_URL", self.url.as_str()),
            ("DATABASE_MAX_CONNECTIONS", "5"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            (
                "UPLOAD_DIRECTORY",
                self.upload_directory.path().to_str().unwrap(),
            ),
        ]
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's thread cannot start a second runtime.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(execute_maintenance_statement(&sql));
        });
        if thread.join().is_err() {
            eprintln!("cannot drop the database {}", self.name);
        }
    }
}

/// Takes the server and credentials from `DATABASE_URL`, and ignores its database name.
fn build_database_url(name: &str) -> Url {
    let base_url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".to_owned());
    let mut url = Url::parse(&base_url).expect("DATABASE_URL is not a URL");
    url.set_path(name);
    url
}

async fn execute_maintenance_statement(sql: &str) {
    let db = Database::connect(build_database_url("postgres").as_str())
        .await
        .expect("PostgreSQL does not answer: start it, or set DATABASE_URL");
    db.execute_unprepared(sql).await.unwrap();
    db.close().await.unwrap();
}
