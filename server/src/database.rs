use std::time::Duration;

use migration::{Migrator, MigratorTrait};
use sea_orm::sqlx::{self, Connection, PgConnection};
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DbBackend, Statement,
    TransactionTrait,
};

use crate::error::{AppError, AppResult};
use crate::settings::Settings;

/// Bounds how long a request waits for its 503 while PostgreSQL is unreachable.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection used more recently than this is not pinged, which saves a round trip under load.
const PING_IDLE_THRESHOLD: Duration = Duration::from_secs(1);
const RELEASE_PING_TIMEOUT: Duration = Duration::from_secs(5);
const SESSION_PARAMETERS: [(&str, &str); 2] = [
    // PostgreSQL does not notice a replica that is cut off, and would keep its locks for hours.
    ("idle_in_transaction_session_timeout", "15s"),
    // Ends a query that still waits for a lock after its request has timed out.
    ("lock_timeout", "30s"),
];

pub async fn connect(settings: &Settings) -> AppResult<DatabaseConnection> {
    // SeaORM's own error for a malformed URL quotes it, password included.
    let is_postgres_url = url::Url::parse(&settings.database_url)
        .is_ok_and(|url| matches!(url.scheme(), "postgres" | "postgresql"));
    if !is_postgres_url {
        return Err(AppError::validation(
            "DATABASE_URL",
            "must have the form postgres://user:password@host/database",
        ));
    }

    let mut options = ConnectOptions::new(&settings.database_url);
    options
        .max_connections(settings.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(PING_IDLE_THRESHOLD)
        .map_sqlx_postgres_opts(|options| options.options(SESSION_PARAMETERS))
        .map_sqlx_postgres_pool_opts(|pool| {
            pool.after_release(|connection, _| Box::pin(check_released_connection(connection)))
        })
        .sqlx_logging(false);
    Database::connect(options).await.map_err(|error| {
        AppError::unavailable(format!(
            "cannot connect to PostgreSQL at DATABASE_URL: {error}"
        ))
    })
}

/// sqlx pings a released connection with no timeout, so those that a network fault silenced would
/// fill the pool. An error here makes it discard the connection instead.
async fn check_released_connection(connection: &mut PgConnection) -> sqlx::Result<bool> {
    tokio::time::timeout(RELEASE_PING_TIMEOUT, connection.ping())
        .await
        .map_err(std::io::Error::from)??;
    Ok(true)
}

/// Applies all pending migrations in one transaction. Concurrent callers run one after the other.
pub async fn apply_migrations(db: &DatabaseConnection) -> AppResult<()> {
    let transaction = db.begin().await?;
    transaction
        .execute_unprepared("SET LOCAL lock_timeout = 0")
        .await?;
    acquire_advisory_lock(&transaction, "migrations").await?;
    Migrator::up(&transaction, None).await?;
    Ok(transaction.commit().await?)
}

pub async fn require_current_schema(db: &DatabaseConnection) -> AppResult<()> {
    match Migrator::get_pending_migrations_read_only(db).await?.len() {
        0 => Ok(()),
        pending_count => Err(AppError::unavailable(format!(
            "the database has {pending_count} pending migration(s): run `vigie-server migrate`"
        ))),
    }
}

/// Waits for the lock called `name`, across replicas, and holds it until `transaction` ends.
pub async fn acquire_advisory_lock(
    transaction: &impl ConnectionTrait,
    name: &str,
) -> AppResult<()> {
    let sql = "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))";
    transaction
        .execute_raw(build_statement(sql, [name.into()]))
        .await?;
    Ok(())
}

/// Binds `values` to the `$1`, `$2`… placeholders of `sql`.
pub fn build_statement(sql: &str, values: impl IntoIterator<Item = sea_orm::Value>) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}
