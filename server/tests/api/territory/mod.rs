use entity::territory::boundary::BoundaryGeometry;
use serde::Deserialize;
use serde_json::{Value, json};
use vigie_server::territory::{find_municipality, find_municipality_id, is_in_municipality};

use crate::support::{CliOutput, TestApp, list_field, wait_until};

/// The app's tests read the same file.
fn load_fixture() -> Value {
    serde_json::from_str(include_str!("../../fixtures/containment.json")).unwrap()
}

fn load_territory() -> Value {
    load_fixture()["territory"].take()
}

async fn import_territory(app: &TestApp, territory: &Value) -> CliOutput {
    app.run_cli(&["import-municipalities", "-"], territory.to_string())
        .await
}

async fn spawn_with_fixture() -> TestApp {
    let app = TestApp::spawn_empty().await;
    import_territory(&app, &load_territory())
        .await
        .assert_success();
    app
}

async fn get_features(app: &TestApp) -> Value {
    app.anonymous()
        .get("/boundaries")
        .await
        .assert_status(200)
        .json()["features"]
        .take()
}

#[tokio::test]
async fn each_fixture_point_is_in_its_expected_municipality() {
    let app = spawn_with_fixture().await;

    for point in load_fixture()["points"].as_array().unwrap() {
        let [lat, lng] = ["lat", "lng"].map(|name| point[name].as_f64().unwrap());
        let id = find_municipality_id(app.db(), lat, lng).await.unwrap();
        assert_eq!(json!(id), point["expectedMunicipalityId"], "{point}");
    }
}

#[tokio::test]
async fn a_shared_edge_is_part_of_both_municipalities() {
    let app = spawn_with_fixture().await;

    for (id, expected) in [("99001", true), ("99002", true), ("99003", false)] {
        let is_inside = is_in_municipality(app.db(), id, 43.5, 6.0).await.unwrap();
        assert_eq!(is_inside, expected, "{id}");
    }
}

#[tokio::test]
async fn boundaries_are_sorted_by_code() {
    let app = spawn_with_fixture().await;

    assert_eq!(
        list_field(&get_features(&app).await, "id"),
        ["99001", "99002", "99003"]
    );
}

#[tokio::test]
async fn boundaries_are_served_as_imported() {
    let app = spawn_with_fixture().await;

    let served = get_features(&app).await[1].take();

    let imported = load_territory()["features"][1].take();
    let parse_geometry =
        |feature: &Value| BoundaryGeometry::deserialize(&feature["geometry"]).unwrap();
    assert_eq!(parse_geometry(&served), parse_geometry(&imported));
    assert_eq!(served["properties"], imported["properties"]);
}

#[tokio::test]
async fn an_import_shows_in_a_running_server() {
    let app = TestApp::spawn_empty().await;
    assert_eq!(get_features(&app).await, json!([]));

    import_territory(&app, &load_territory())
        .await
        .assert_success();

    assert_eq!(get_features(&app).await[0]["id"], "99001");
    wait_until(async || app.anonymous().get("/municipalities").await.json()[0]["id"] == "99001")
        .await;
}

#[tokio::test]
async fn a_repeated_import_updates_the_name_and_keeps_the_staff_settings() {
    let app = spawn_with_fixture().await;
    app.execute_sql("UPDATE municipality SET reporting_enabled = true")
        .await;
    let mut territory = load_territory();
    territory["features"][0]["properties"]["nom"] = json!("Val-Neuf");

    let output = import_territory(&app, &territory).await.assert_success();

    assert_eq!(output.stdout, "Municipalities: 0 created, 3 refreshed.\n");
    let municipality = find_municipality(app.db(), "99003").await.unwrap();
    assert_eq!(municipality.name_fr, "Val-Neuf");
    assert!(municipality.reporting_enabled);
}

#[tokio::test]
async fn a_file_without_postal_codes_keeps_the_stored_ones() {
    let app = spawn_with_fixture().await;
    let mut territory = load_territory();
    territory["features"][0]["properties"]["codesPostaux"].take();

    import_territory(&app, &territory).await.assert_success();

    let municipality = find_municipality(app.db(), "99003").await.unwrap();
    assert_eq!(municipality.postal_codes, ["99300"]);
}

#[tokio::test]
async fn an_invalid_feature_is_named_and_nothing_is_imported() {
    let app = TestApp::spawn_empty().await;
    let mut territory = load_territory();
    territory["features"][2]["geometry"] = json!({ "type": "Point", "coordinates": [5, 43] });

    let output = import_territory(&app, &territory).await;

    output.assert_failure("feature 3 (Ouest): expected a non-empty Polygon or MultiPolygon");
    assert_eq!(get_features(&app).await, json!([]));
}
