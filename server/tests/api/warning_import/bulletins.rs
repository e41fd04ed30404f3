//! Small bulletins around the current time, and the request that imports one.

use std::sync::LazyLock;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use entity::accounts::Role;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use crate::support::*;

pub const WIND: &str = "1";
pub const RAIN: &str = "2";
pub const GREEN: u8 = 1;
pub const YELLOW: u8 = 2;
pub const ORANGE: u8 = 3;
pub const RED: u8 = 4;
pub const FOREST_HEADER: &str = "date;num_dep;niveau_j1;niveau_j2;nom_dep";

static START_TIME: LazyLock<DateTime<Utc>> = LazyLock::new(|| Utc::now().trunc_subsecs(0));

/// Returns the time `hour` hours after the start of the test run.
pub fn get_time(hour: i64) -> DateTime<Utc> {
    *START_TIME + TimeDelta::hours(hour)
}

/// Each slot is a start hour, an end hour and a colour.
pub fn build_phenomenon(id: &str, slots: &[(i64, i64, u8)]) -> Value {
    let items: Vec<_> = slots
        .iter()
        .map(|&(start, end, color)| json!({ "begin_time": get_time(start), "end_time": get_time(end), "color_id": color }))
        .collect();
    let max_color = slots.iter().map(|&(_, _, color)| color).max();
    json!({ "phenomenon_id": id, "phenomenon_max_color_id": max_color, "timelaps_items": items })
}

pub fn build_period(domain_id: &str, start_hour: i64, end_hour: i64, phenomena: &[Value]) -> Value {
    json!({
        "begin_validity_time": get_time(start_hour),
        "end_validity_time": get_time(end_hour),
        "timelaps": { "domain_ids": [{ "domain_id": domain_id, "phenomenon_items": phenomena }] },
    })
}

pub fn build_map(issue_hour: i64, periods: &[Value]) -> String {
    let product = json!({
        "type_cdp": "cdp_carte_externe",
        "update_time": get_time(issue_hour),
        "periods": periods,
    });
    json!({ "product": product }).to_string()
}

/// One hazard at one colour in département 13, from `issue_hour` to hour 10.
pub fn build_simple_map(issue_hour: i64, phenomenon_id: &str, color: u8) -> String {
    let phenomenon = build_phenomenon(phenomenon_id, &[(issue_hour, 10, color)]);
    build_map(
        issue_hour,
        &[build_period("13", issue_hour, 10, &[phenomenon])],
    )
}

pub async fn spawn_with_admin() -> (TestApp, TestClient) {
    let app = TestApp::spawn().await;
    let admin = app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    (app, admin)
}

pub async fn upload_bulletin(client: &TestClient, query: &str, bulletin: &str) -> TestResponse {
    let form = Form::new().part(
        "file",
        Part::text(bulletin.to_owned()).file_name("bulletin"),
    );
    let request = client.request(Method::POST, &format!("/staff/warning-imports{query}"));
    send_request(request.multipart(form)).await
}

pub async fn import_bulletin(client: &TestClient, bulletin: &str) -> Value {
    upload_bulletin(client, "", bulletin)
        .await
        .assert_status(200)
        .json()
}

/// Returns the values of `fields` for each warning of municipality A in a result or a snapshot.
pub fn select_fields(body: &Value, fields: &[&str]) -> Value {
    let warnings = body["warnings"].as_array().unwrap().iter();
    warnings
        .filter(|warning| warning["municipalityId"] == MUNICIPALITY_A)
        .map(|warning| Value::from_iter(fields.iter().map(|&field| warning[field].clone())))
        .collect()
}

pub async fn list_stored_levels(app: &TestApp, municipality_id: &str) -> Value {
    list_field(
        &app.get_snapshot(municipality_id).await["warnings"],
        "level",
    )
    .into()
}
