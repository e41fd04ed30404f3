use entity::accounts::Role;
use futures_util::future::join_all;
use futures_util::{StreamExt, stream};
use sea_orm::{ConnectionTrait, TransactionTrait};
use serde_json::json;
use vigie_server::database::build_statement;

use crate::support::*;

const SELECT_BLOCKED_DEVICE_QUERIES: &str = "
    SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND relation = 'device'::regclass AND NOT granted";

#[tokio::test]
async fn a_publication_succeeds_while_more_devices_wait_than_the_pool_has_connections() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let transaction = app.db().begin().await.unwrap();
    transaction
        .execute_unprepared("LOCK TABLE device")
        .await
        .unwrap();

    let fetches = join_all((0..20).map(|_| device.list_notifications()));
    let publication = async {
        wait_until(async || {
            let statement = build_statement(SELECT_BLOCKED_DEVICE_QUERIES, []);
            transaction.query_all_raw(statement).await.unwrap().len() >= 2
        })
        .await;
        editor.publish_event(json!({})).await;
        transaction.rollback().await.unwrap();
    };
    let (lists, ()) = tokio::join!(fetches, publication);

    assert!(lists.iter().all(|notifications| notifications.len() == 1));
}

#[tokio::test]
async fn concurrent_warnings_for_overlapping_municipalities_are_all_delivered() {
    let (app, _, device) = spawn_alert_fixture().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;

    let publications = (0..9).map(|index| {
        let mut municipality_ids = [MUNICIPALITY_A, MUNICIPALITY_B, MUNICIPALITY_C];
        municipality_ids.rotate_left(index % 3);
        admin.publish_warning(json!({ "municipalityIds": municipality_ids }))
    });
    join_all(publications).await;

    assert_eq!(device.list_notifications().await.len(), 9);
}

#[tokio::test]
async fn sigkill_during_publications_loses_no_acknowledged_alert() {
    let (app, editor, device) = spawn_alert_fixture().await;
    let process = ServerProcess::spawn(app.database.clone(), &[]).await;
    let client = TestClient::new(process.address, editor.token.as_deref());
    let publications = stream::repeat_with(|| client.publish_event(json!({})));
    let mut publications = publications.buffer_unordered(3);
    let acknowledged_events: Vec<_> = publications.by_ref().take(10).collect().await;

    drop(process);

    let notified_ids = list_field(&json!(device.list_notifications().await), "eventId");
    for event in acknowledged_events {
        assert!(notified_ids.contains(&event["id"]));
    }
}
