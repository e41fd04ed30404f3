use serde_json::json;

use super::bulletins::*;
use crate::support::*;

async fn assert_refused_without_change(bulletin: &str, expected_cause: &str) {
    let (app, admin) = spawn_with_admin().await;
    import_bulletin(&admin, &build_simple_map(-2, RAIN, ORANGE)).await;

    let response = upload_bulletin(&admin, "", bulletin).await;

    let problem = response.assert_problem(422, "invalidBulletin").json();
    assert!(
        problem["detail"].as_str().unwrap().contains(expected_cause),
        "{problem}"
    );
    assert_eq!(
        list_stored_levels(&app, MUNICIPALITY_A).await,
        json!(["orange"])
    );
}

#[tokio::test]
async fn a_text_bulletin_is_refused() {
    let bulletin = json!({ "product": { "type_cdp": "cdp_textes", "text_bloc_items": [] } });

    assert_refused_without_change(&bulletin.to_string(), "type_cdp is \"cdp_textes\"").await;
}

#[tokio::test]
async fn a_truncated_map_is_refused() {
    assert_refused_without_change(&build_simple_map(-1, RAIN, GREEN)[..200], "truncated").await;
}

#[tokio::test]
async fn a_map_with_an_unknown_level_is_refused() {
    assert_refused_without_change(
        &build_simple_map(-1, RAIN, 5),
        "domain 13: phenomenon 2: unknown level \"5\"",
    )
    .await;
}

#[tokio::test]
async fn a_slot_outside_its_period_is_refused() {
    let period = build_period("13", -1, 5, &[build_phenomenon(RAIN, &[(6, 8, RED)])]);

    assert_refused_without_change(&build_map(-1, &[period]), "outside its period").await;
}

#[tokio::test]
async fn a_truncated_forest_row_is_refused() {
    assert_refused_without_change(
        &format!("{FOREST_HEADER}\n2024-07-09T14:50:00Z;13;4"),
        "line 2: a level is missing",
    )
    .await;
}

#[tokio::test]
async fn contradictory_forest_rows_are_refused() {
    let rows = "2024-07-09T14:50:00Z;13;4;4;\n2024-07-09T14:50:00Z;13;1;1;";

    assert_refused_without_change(
        &format!("{FOREST_HEADER}\n{rows}"),
        "line 3: an earlier row",
    )
    .await;
}
