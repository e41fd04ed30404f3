use chrono::{Days, Utc};
use chrono_tz::Europe::Paris;
use serde_json::json;

use super::bulletins::*;
use crate::support::*;

/// A single bulletin for département 13, issued `age_in_days` Paris days ago.
fn build_bulletin(age_in_days: u64, first_level: u8, second_level: u8) -> String {
    let date = Utc::now().with_timezone(&Paris).date_naive() - Days::new(age_in_days);
    format!("{FOREST_HEADER}\n{date}T14:50:00Z;13;{first_level};{second_level};Bouches-du-Rhône")
}

#[tokio::test]
async fn the_levels_cover_the_two_paris_days_after_the_issue() {
    let (_app, admin) = spawn_with_admin().await;

    let result = import_bulletin(
        &admin,
        &format!("{FOREST_HEADER}\n2024-07-09T14:50:00Z;13;4;3;"),
    )
    .await;

    let expected_warnings = json!([
        ["red", "2024-07-09T22:00:00Z", "2024-07-10T22:00:00Z"],
        ["orange", "2024-07-10T22:00:00Z", "2024-07-11T22:00:00Z"],
    ]);
    assert_eq!(
        select_fields(&result, &["level", "validFrom", "validTo"]),
        expected_warnings
    );
}

#[tokio::test]
async fn the_day_on_which_summer_time_ends_lasts_25_hours() {
    let (_app, admin) = spawn_with_admin().await;

    let result = import_bulletin(
        &admin,
        &format!("{FOREST_HEADER}\n2024-10-26T14:50:00Z;13;2;1;"),
    )
    .await;

    assert_eq!(
        select_fields(&result, &["validFrom", "validTo"])[0],
        json!(["2024-10-26T22:00:00Z", "2024-10-27T23:00:00Z"])
    );
}

#[tokio::test]
async fn the_latest_bulletin_of_a_file_decides_each_day() {
    let (_app, admin) = spawn_with_admin().await;
    let rows = "2024-07-10T14:50:00Z;13;2;3;\n2024-07-09T14:50:00Z;13;1;4;";

    let result = import_bulletin(&admin, &format!("{FOREST_HEADER}\n{rows}")).await;

    assert_eq!(
        select_fields(&result, &["level"]),
        json!([["green"], ["yellow"], ["orange"]])
    );
}

#[tokio::test]
async fn the_bulletin_of_today_leaves_the_level_of_today_standing() {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_bulletin(1, RED, ORANGE)).await;

    import_bulletin(&admin, &build_bulletin(0, YELLOW, GREEN)).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["red", "yellow", "green"])
    );
}

#[tokio::test]
async fn a_late_import_of_yesterday_fills_in_today_only() {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_bulletin(0, YELLOW, GREEN)).await;

    import_bulletin(&admin, &build_bulletin(1, RED, ORANGE)).await;

    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["red", "yellow", "green"])
    );
}

#[tokio::test]
async fn every_known_layout_gives_the_same_result() {
    let (_app, admin) = spawn_with_admin().await;
    let expected_result = import_bulletin(
        &admin,
        &format!("{FOREST_HEADER}\n2024-07-19T14:50:00Z;13;4;3;"),
    )
    .await;

    for bulletin in [
        "date,num_dep,niveau_j1,niveau_j2,dep_nom\n2024-07-19T14:50:00Z,13,4,3,",
        "reference_time;dep_code;niveau_j1;niveau_j2;dep_nom\n2024-07-19T14:50:00Z;13;4;3;",
        "\u{feff}Saison 2024\r\n\r\nDATE;NUM_DEP;NIVEAU_J1;NIVEAU_J2\r\n19/07/2024 14:50;13;4,0;3\r\n;;;",
    ] {
        assert_eq!(
            import_bulletin(&admin, bulletin).await,
            expected_result,
            "{bulletin}"
        );
    }
}
