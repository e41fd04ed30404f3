use serde_json::json;

use super::bulletins::*;
use crate::support::*;

#[tokio::test]
async fn warns_every_municipality_of_the_department_and_no_other() {
    let (_app, admin) = spawn_with_admin().await;

    let result = import_bulletin(&admin, &build_simple_map(-1, RAIN, ORANGE)).await;

    assert_eq!(
        list_field(&result["warnings"], "municipalityId"),
        [MUNICIPALITY_A, MUNICIPALITY_B]
    );
}

#[tokio::test]
async fn the_snapshot_names_the_source_and_issue_time() {
    let (app, admin) = spawn_with_admin().await;

    import_bulletin(&admin, &build_simple_map(-1, RAIN, ORANGE)).await;

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
    assert_eq!(
        select_fields(&snapshot, &["source", "issuedAt"]),
        json!([["vigilance", get_time(-1)]])
    );
}

#[tokio::test]
async fn green_is_stored_without_a_notification() {
    let (app, admin) = spawn_with_admin().await;
    let device = TestDevice::register(&app).await;

    import_bulletin(&admin, &build_simple_map(-1, RAIN, GREEN)).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["green"])
    );
    assert!(device.list_notifications().await.is_empty());
}

#[tokio::test]
async fn a_warning_that_continues_in_the_next_period_is_one_warning() {
    let (_app, admin) = spawn_with_admin().await;
    let today = build_period("13", -1, 5, &[build_phenomenon(RAIN, &[(-1, 5, ORANGE)])]);
    let tomorrow = build_period(
        "13",
        5,
        29,
        &[build_phenomenon(RAIN, &[(11, 29, GREEN), (5, 11, ORANGE)])],
    );

    let result = import_bulletin(&admin, &build_map(-1, &[today, tomorrow])).await;

    assert_eq!(
        select_fields(&result, &["level", "validTo"]),
        json!([["orange", get_time(11)], ["green", get_time(29)]])
    );
}

#[tokio::test]
async fn a_river_flood_without_slots_lasts_the_whole_period() {
    let (_app, admin) = spawn_with_admin().await;
    let flood = json!({ "phenomenon_id": "4", "phenomenon_max_color_id": 3, "timelaps_items": [] });

    let result = import_bulletin(
        &admin,
        &build_map(-1, &[build_period("13", -1, 5, &[flood])]),
    )
    .await;

    assert_eq!(
        select_fields(&result, &["hazard", "level", "validFrom", "validTo"]),
        json!([["riverFlood", "orange", get_time(-1), get_time(5)]])
    );
}

#[tokio::test]
async fn unknown_hazards_become_one_generic_warning_at_their_highest_level() {
    let (_app, admin) = spawn_with_admin().await;
    let phenomena = [
        build_phenomenon("42", &[(-1, 5, RED)]),
        build_phenomenon("43", &[(-1, 5, GREEN)]),
    ];

    let result = import_bulletin(
        &admin,
        &build_map(-1, &[build_period("13", -1, 5, &phenomena)]),
    )
    .await;

    assert_eq!(
        select_fields(&result, &["kind", "hazard", "level"]),
        json!([["weather", "other", "red"]])
    );
}

#[tokio::test]
async fn a_coastal_warning_adds_to_the_warnings_of_its_department() {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;
    let coast = build_period(
        "1310",
        -1,
        10,
        &[build_phenomenon("9", &[(-1, 10, YELLOW)])],
    );

    import_bulletin(&admin, &build_map(-1, &[coast])).await;

    let snapshot = app.get_snapshot(MUNICIPALITY_A).await;
    assert_eq!(
        list_field(&snapshot["warnings"], "hazard"),
        ["rainFlood", "coastalFlood"]
    );
}

#[tokio::test]
async fn one_bulletin_for_two_followed_municipalities_gives_one_notification_that_names_both() {
    let (app, admin) = spawn_with_admin().await;
    let device =
        TestDevice::register_with(&app, json!({ "followedMunicipalityIds": [MUNICIPALITY_B] }))
            .await;

    import_bulletin(&admin, &build_simple_map(-1, RAIN, ORANGE)).await;

    let title = device.get_notification().await["title"].to_string();
    assert!(title.contains("Alphaville, Bétaville"), "{title}");
}
