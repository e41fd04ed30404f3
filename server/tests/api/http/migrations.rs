use futures_util::future::join_all;

use crate::support::{TestDatabase, run_cli};

#[tokio::test]
async fn concurrent_migrations_all_succeed() {
    let database = TestDatabase::create_unmigrated().await;

    let outputs = join_all((0..3).map(|_| run_cli(&database, &["migrate"], ""))).await;

    for output in outputs {
        output.assert_success();
    }
}

#[tokio::test]
async fn serve_refuses_a_database_with_pending_migrations() {
    let database = TestDatabase::create_unmigrated().await;

    let output = run_cli(&database, &["serve"], "").await;

    output.assert_failure("run `vigie-server migrate`");
}
