use serde_json::json;

use super::bulletins::*;
use crate::support::*;

/// Returns whether importing `second` after `first` gives a device a new notification id.
async fn is_notified_again(first: &str, second: &str) -> bool {
    let (app, admin) = spawn_with_admin().await;
    let device = TestDevice::register(&app).await;
    import_bulletin(&admin, first).await;
    let first_notification = device.get_notification().await;

    import_bulletin(&admin, second).await;

    device.get_notification().await["id"] != first_notification["id"]
}

#[tokio::test]
async fn the_same_level_does_not_notify_again() {
    assert!(
        !is_notified_again(
            &build_simple_map(-2, RAIN, ORANGE),
            &build_simple_map(-1, RAIN, ORANGE)
        )
        .await
    );
}

#[tokio::test]
async fn a_lower_level_does_not_notify_again() {
    assert!(
        !is_notified_again(
            &build_simple_map(-2, RAIN, ORANGE),
            &build_simple_map(-1, RAIN, YELLOW)
        )
        .await
    );
}

#[tokio::test]
async fn shifted_times_do_not_notify_again() {
    let rain = build_phenomenon(RAIN, &[(-1, 12, YELLOW), (12, 20, ORANGE)]);
    let shifted_map = build_map(-1, &[build_period("13", -1, 20, &[rain])]);

    assert!(!is_notified_again(&build_simple_map(-2, RAIN, ORANGE), &shifted_map).await);
}

#[tokio::test]
async fn a_higher_level_notifies() {
    assert!(
        is_notified_again(
            &build_simple_map(-2, RAIN, ORANGE),
            &build_simple_map(-1, RAIN, RED)
        )
        .await
    );
}

#[tokio::test]
async fn a_new_hazard_notifies() {
    assert!(
        is_notified_again(
            &build_simple_map(-2, RAIN, ORANGE),
            &build_simple_map(-1, WIND, YELLOW)
        )
        .await
    );
}

#[tokio::test]
async fn a_confirmed_warning_is_unchanged_and_keeps_its_start() {
    let (_app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;

    let result = import_bulletin(&admin, &build_simple_map(-1, RAIN, ORANGE)).await;

    assert_eq!(
        select_fields(&result, &["importStatus", "validFrom"]),
        json!([["unchanged", get_time(-2)]])
    );
}

#[tokio::test]
async fn a_changed_level_updates_the_warning() {
    let (_app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, YELLOW)).await;

    let result = import_bulletin(&admin, &build_simple_map(-1, RAIN, RED)).await;

    assert_eq!(
        select_fields(&result, &["level", "importStatus"]),
        json!([["red", "updated"]])
    );
}

#[tokio::test]
async fn a_hazard_that_turns_green_is_withdrawn() {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;

    let result = import_bulletin(&admin, &build_simple_map(-1, RAIN, GREEN)).await;

    assert_eq!(
        select_fields(&result, &["level", "importStatus"]),
        json!([["green", "created"], ["orange", "withdrawn"]])
    );
    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["green"])
    );
}

#[tokio::test]
async fn a_hazard_that_is_absent_loses_its_notification() {
    let (app, admin) = spawn_with_admin().await;
    let device = TestDevice::register(&app).await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;

    import_bulletin(&admin, &build_simple_map(-1, WIND, GREEN)).await;

    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn an_older_bulletin_does_not_replace_a_newer_one() {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-1, RAIN, RED)).await;

    import_bulletin(&admin, &build_simple_map(-2, RAIN, GREEN)).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["red"])
    );
}

#[tokio::test]
async fn a_bulletin_does_not_replace_a_warning_of_the_staff() {
    let (app, admin) = spawn_with_admin().await;
    admin.publish_warning(json!({ "level": "orange" })).await;

    import_bulletin(&admin, &build_simple_map(-1, RAIN, GREEN)).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["orange", "green"])
    );
}

#[tokio::test]
async fn a_bulletin_leaves_other_departments_alone() {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;
    let period = build_period("84", -1, 10, &[build_phenomenon(RAIN, &[(-1, 10, GREEN)])]);

    import_bulletin(&admin, &build_map(-1, &[period])).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["orange"])
    );
}
