use serde_json::json;

use super::bulletins::*;
use crate::support::*;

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
async fn a_map_that_omits_the_coast_withdraws_the_coastal_warning() {
    let (app, admin) = spawn_with_admin().await;
    let coast = build_period(
        "1310",
        -2,
        10,
        &[build_phenomenon("9", &[(-2, 10, ORANGE)])],
    );
    import_bulletin(&admin, &build_map(-2, &[coast])).await;

    import_bulletin(&admin, &build_simple_map(-1, RAIN, GREEN)).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["green"])
    );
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
