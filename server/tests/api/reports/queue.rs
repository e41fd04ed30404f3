use std::collections::HashSet;

use entity::accounts::Role;
use serde_json::{Value, json};

use super::{get_queue, review_report, spawn_with_staff};
use crate::content::format_list_path;
use crate::support::{MUNICIPALITY_A, TestClient, list_field};

async fn list_queue_field(staff: &TestClient, query: &str, field: &str) -> Vec<Value> {
    let page = get_queue(staff, MUNICIPALITY_A, query).await;
    list_field(&page["items"], field)
}

async fn export_lines(staff: &TestClient, query: &str) -> Vec<String> {
    let path = format_list_path(&format!("reports.csv?{query}"));
    let text = staff.get(&path).await.assert_status(200).text();
    text.lines().map(str::to_owned).collect()
}

#[tokio::test]
async fn filters_select_by_status_theme_and_period_newest_first() {
    let (app, device, agent) = spawn_with_staff(Role::Agent).await;
    device.submit_fields(&[("themeId", "health")]).await;
    app.execute_sql("UPDATE report SET received_at = '2026-07-01T10:00Z'")
        .await;
    review_report(&agent, device.create_report().await, "accepted").await;
    device.submit_fields(&[("themeId", "other")]).await;

    for (query, expected_themes) in [
        ("", json!(["other", "natural", "health"])),
        ("status=pending", json!(["other", "health"])),
        ("themeId=natural", json!(["natural"])),
        ("from=2026-07-02T00:00:00Z", json!(["other", "natural"])),
        ("to=2026-07-02T00:00:00Z", json!(["health"])),
    ] {
        let themes = list_queue_field(&agent, query, "themeId").await;
        assert_eq!(json!(themes), expected_themes, "{query}");
    }
}

#[tokio::test]
async fn pages_hold_each_report_once_while_new_ones_arrive() {
    let (app, device, agent) = spawn_with_staff(Role::Agent).await;
    app.execute_sql(
        "INSERT INTO report (id, municipality_id, theme_id, lat, lng, created_at, received_at)
        SELECT gen_random_uuid(), '13001', 'natural', 43.55, 5.05, now(), now() - interval '1 hour'
        FROM generate_series(1, 80)",
    )
    .await;

    let first_page = get_queue(&agent, MUNICIPALITY_A, "").await;
    device.create_report().await;
    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());
    let last_page = get_queue(&agent, MUNICIPALITY_A, &query).await;

    let ids = [&first_page, &last_page].map(|page| list_field(&page["items"], "id"));
    assert_eq!(ids.each_ref().map(Vec::len), [50, 30]);
    assert_eq!(ids.iter().flatten().collect::<HashSet<_>>().len(), 80);
    assert_eq!(last_page["nextCursor"], Value::Null);
    assert_eq!(last_page["totalCount"], 81);
}

#[tokio::test]
async fn a_report_is_nearby_within_200_meters_in_any_direction() {
    let (app, device, agent) = spawn_with_staff(Role::Agent).await;

    for (offset, lat, lng, expected_count) in [
        ("189 m north", "43.5517", "5.05", 1),
        ("211 m north", "43.5519", "5.05", 0),
        ("193 m east", "43.55", "5.0524", 1),
        ("210 m east", "43.55", "5.0526", 0),
        ("232 m north-east", "43.5515", "5.052", 0),
    ] {
        app.execute_sql("DELETE FROM report").await;
        device.submit_fields(&[]).await;
        device.submit_fields(&[("lat", lat), ("lng", lng)]).await;

        let counts = list_queue_field(&agent, "", "nearbyReportCount").await;
        assert_eq!(counts, [expected_count; 2], "{offset}");
    }
}

#[tokio::test]
async fn reviewed_reports_and_other_themes_are_not_nearby() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    device.submit_fields(&[("themeId", "health")]).await;
    device.create_report().await;
    review_report(&agent, device.create_report().await, "rejected").await;

    let counts = list_queue_field(&agent, "status=pending", "nearbyReportCount").await;

    assert_eq!(counts, [0, 0]);
}

#[tokio::test]
async fn only_a_report_with_a_photo_has_a_thumbnail_url() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    device.submit_fields(&[]).await;
    let id = device.create_report().await;

    let urls = list_queue_field(&agent, "", "thumbnailUrl").await;

    assert_eq!(
        json!(urls),
        json!([format!("/reports/{id}/thumbnail"), null])
    );
}

#[tokio::test]
async fn staff_never_see_the_device_id() {
    let (_app, device, agent) = spawn_with_staff(Role::Agent).await;
    review_report(&agent, device.create_report().await, "accepted").await;

    for list_name in ["reports", "reports.csv", "audit-log"] {
        let response = agent.get(&format_list_path(list_name)).await;

        let text = response.assert_status(200).text();
        assert!(!text.contains(&device.id.to_string()), "{text}");
    }
}

#[tokio::test]
async fn the_export_has_local_times_decimal_commas_and_no_formula() {
    let (app, device, agent) = spawn_with_staff(Role::Agent).await;
    let report = device.submit_fields(&[("note", "=1+1")]).await.json();
    app.execute_sql(
        "UPDATE report SET created_at = '2026-07-01T09:50Z', received_at = '2026-07-01T10:00Z'",
    )
    .await;

    let lines = export_lines(&agent, "").await;

    let id = report["id"].as_str().unwrap();
    let times = "2026-07-01 11:50:00;2026-07-01 12:00:00";
    assert_eq!(
        lines[1..],
        [format!(
            "{id};{times};Naturel;43,55;5,05;'=1+1;Non;À valider;;;;Non"
        )]
    );
}

#[tokio::test]
async fn the_export_holds_every_matching_report_beyond_one_query_page() {
    let (app, _, agent) = spawn_with_staff(Role::Agent).await;
    app.execute_sql(
        "INSERT INTO report (id, municipality_id, theme_id, lat, lng, created_at, received_at)
        SELECT gen_random_uuid(), '13001', theme_id, 43.55, 5.05, now(), now()
        FROM generate_series(1, 2001), unnest(ARRAY['health', 'other']) AS theme_id",
    )
    .await;

    let lines = export_lines(&agent, "themeId=health&lang=en").await;

    assert_eq!(lines[1..].len(), 2001);
    assert!(lines[1..].iter().all(|line| line.contains(";Health;")));
}
