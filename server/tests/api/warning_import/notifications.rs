use serde_json::Value;

use super::bulletins::*;
use crate::support::*;

/// Rain in département 13, from `issue_hour` to hour 40.
fn build_rain_map(issue_hour: i64, slots: &[(i64, i64, u8)]) -> String {
    let rain = build_phenomenon(RAIN, slots);
    build_map(issue_hour, &[build_period("13", issue_hour, 40, &[rain])])
}

/// Imports `bulletins` in order, and returns the channel of each notification id that the last one
/// gives a device: quiet for yellow, normal for orange and urgent for red.
async fn list_new_channels(bulletins: &[String]) -> Vec<Value> {
    let (app, admin) = spawn_with_admin().await;
    let device = TestDevice::register(&app).await;
    let mut previous_notifications = Vec::new();
    for bulletin in bulletins {
        previous_notifications = device.list_notifications().await;
        import_bulletin(&admin, bulletin).await;
    }

    let previous_ids = list_field(&previous_notifications.into(), "id");
    let mut notifications = device.list_notifications().await;
    notifications.retain(|notification| !previous_ids.contains(&notification["id"]));
    list_field(&notifications.into(), "channel")
}

#[tokio::test]
async fn yellow_then_orange_then_yellow_notifies_once_at_orange() {
    let map = build_rain_map(-1, &[(-1, 4, YELLOW), (4, 9, ORANGE), (9, 20, YELLOW)]);

    assert_eq!(list_new_channels(&[map]).await, ["normal"]);
}

#[tokio::test]
async fn two_periods_separated_by_green_notify_separately() {
    let map = build_rain_map(-1, &[(-1, 4, ORANGE), (4, 24, GREEN), (24, 30, RED)]);

    assert_eq!(list_new_channels(&[map]).await, ["urgent", "normal"]);
}

#[tokio::test]
async fn the_same_level_does_not_notify_again() {
    let maps = [-2, -1].map(|issue_hour| build_simple_map(issue_hour, RAIN, ORANGE));

    assert!(list_new_channels(&maps).await.is_empty());
}

#[tokio::test]
async fn a_repeated_map_with_two_peaks_does_not_notify_again() {
    let map = build_rain_map(-1, &[(-1, 4, RED), (4, 24, YELLOW), (24, 30, ORANGE)]);

    assert!(list_new_channels(&[map.clone(), map]).await.is_empty());
}

#[tokio::test]
async fn a_lower_level_keeps_the_id_of_the_notification() {
    let (app, admin) = spawn_with_admin().await;
    let device = TestDevice::register(&app).await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;
    let expected_id = device.get_notification().await["id"].clone();

    import_bulletin(&admin, &build_simple_map(-1, RAIN, YELLOW)).await;

    assert_eq!(device.get_notification().await["id"], expected_id);
}

#[tokio::test]
async fn a_later_end_does_not_notify_again() {
    let maps = [
        build_rain_map(-2, &[(-2, 5, ORANGE)]),
        build_rain_map(-1, &[(-1, 25, ORANGE), (25, 35, YELLOW)]),
    ];

    assert!(list_new_channels(&maps).await.is_empty());
}

#[tokio::test]
async fn a_start_two_hours_earlier_does_not_notify_again() {
    let maps = [
        build_rain_map(-2, &[(12, 20, ORANGE)]),
        build_rain_map(-1, &[(10, 20, ORANGE)]),
    ];

    assert!(list_new_channels(&maps).await.is_empty());
}

#[tokio::test]
async fn a_start_two_hours_after_the_announced_end_does_not_notify_again() {
    let maps = [
        build_rain_map(-2, &[(-2, 10, ORANGE)]),
        build_rain_map(-1, &[(-1, 12, YELLOW), (12, 20, ORANGE)]),
    ];

    assert!(list_new_channels(&maps).await.is_empty());
}

#[tokio::test]
async fn a_period_split_in_two_does_not_notify_again() {
    let maps = [
        build_rain_map(-2, &[(-2, 30, ORANGE)]),
        build_rain_map(-1, &[(-1, 5, ORANGE), (5, 20, GREEN), (20, 30, ORANGE)]),
    ];

    assert!(list_new_channels(&maps).await.is_empty());
}

#[tokio::test]
async fn a_higher_level_notifies() {
    let maps = [
        build_simple_map(-2, RAIN, ORANGE),
        build_simple_map(-1, RAIN, RED),
    ];

    assert_eq!(list_new_channels(&maps).await, ["urgent"]);
}

#[tokio::test]
async fn a_new_hazard_notifies() {
    let maps = [
        build_simple_map(-2, RAIN, ORANGE),
        build_simple_map(-1, WIND, YELLOW),
    ];

    assert_eq!(list_new_channels(&maps).await, ["quiet"]);
}

#[tokio::test]
async fn a_hazard_that_returns_after_its_withdrawal_notifies() {
    let maps = [
        build_simple_map(-3, RAIN, ORANGE),
        build_simple_map(-2, RAIN, GREEN),
        build_simple_map(-1, RAIN, ORANGE),
    ];

    assert_eq!(list_new_channels(&maps).await, ["normal"]);
}

#[tokio::test]
async fn a_higher_level_today_notifies_although_tomorrow_is_higher_still() {
    let maps = [
        build_rain_map(-2, &[(-2, 20, YELLOW), (20, 30, RED)]),
        build_rain_map(-1, &[(-1, 20, ORANGE), (20, 30, RED)]),
    ];

    assert_eq!(list_new_channels(&maps).await, ["normal"]);
}

#[tokio::test]
async fn a_level_moved_from_tomorrow_to_today_notifies() {
    let maps = [
        build_rain_map(-2, &[(-2, 20, GREEN), (20, 30, RED)]),
        build_rain_map(-1, &[(-1, 2, GREEN), (2, 30, RED)]),
    ];

    assert_eq!(list_new_channels(&maps).await, ["urgent"]);
}

#[tokio::test]
async fn a_second_peak_notifies_while_the_first_is_in_force() {
    let maps = [
        build_rain_map(-2, &[(-2, 5, RED), (5, 29, ORANGE)]),
        build_rain_map(-1, &[(-1, 5, RED), (5, 29, ORANGE), (29, 40, RED)]),
    ];

    assert_eq!(list_new_channels(&maps).await, ["urgent"]);
}
