use std::fs;

use serde_json::json;
use tempfile::TempDir;

use crate::support::TestApp;

const INDEX_HTML: &str = "<title>Vigie</title>";
const TILE_URL: &str = "https://{s}.tiles.example/{z}/{x}/{y}.png";

async fn spawn_with_site() -> (TestApp, TempDir) {
    let parent = TempDir::new().unwrap();
    let directory = parent.path().join("dist");
    fs::create_dir_all(directory.join("assets")).unwrap();
    fs::write(directory.join("index.html"), INDEX_HTML).unwrap();
    fs::write(directory.join("assets/main-1a2b.js"), "export {};").unwrap();
    fs::write(parent.path().join("secret.txt"), "secret").unwrap();
    let settings = [
        ("ADMIN_DIRECTORY", directory.to_str().unwrap()),
        ("MAP_TILE_URL", TILE_URL),
    ];
    (TestApp::spawn_with(&settings).await, parent)
}

#[tokio::test]
async fn every_page_path_serves_the_index() {
    let (app, _directory) = spawn_with_site().await;

    for path in ["/admin", "/admin/", "/admin/13001/reports?status=pending"] {
        let response = app.anonymous().get(path).await.assert_status(200);
        assert_eq!(response.text(), INDEX_HTML);
        assert_eq!(response.header("cache-control"), "no-cache");
    }
}

#[tokio::test]
async fn hashed_asset_is_immutable() {
    let (app, _directory) = spawn_with_site().await;

    let response = app.anonymous().get("/admin/assets/main-1a2b.js").await;

    assert_eq!(response.text(), "export {};");
    assert!(response.header("cache-control").ends_with("immutable"));
}

#[tokio::test]
async fn file_that_is_not_an_asset_is_not_found() {
    let (app, _directory) = spawn_with_site().await;

    for name in [
        "missing.js",
        "..%2F..%2Fsecret.txt",
        "%00",
        &"a".repeat(5000),
    ] {
        let response = app.anonymous().get(&format!("/admin/assets/{name}")).await;
        response.assert_problem(404, "notFound");
    }
}

#[tokio::test]
async fn page_may_load_only_its_own_files_and_the_tiles() {
    let (app, _directory) = spawn_with_site().await;

    let response = app.anonymous().get("/admin/").await;

    let policy = Vec::from_iter(response.header("content-security-policy").split("; "));
    for directive in [
        "default-src 'none'",
        "script-src 'self'",
        "frame-ancestors 'none'",
        "img-src 'self' data: https://*.tiles.example",
    ] {
        assert!(policy.contains(&directive), "{policy:?}");
    }
    assert_eq!(response.header("x-content-type-options"), "nosniff");
}

#[tokio::test]
async fn default_settings_have_no_tiles_and_no_mail() {
    let app = TestApp::spawn().await;

    let settings = app.anonymous().get("/admin-settings").await.json();

    let expected = json!({
        "mapTileUrl": null,
        "mapTileAttribution": null,
        "isMailEnabled": false,
        "timeZone": "Europe/Paris",
    });
    assert_eq!(settings, expected);
}
