use entity::accounts::Role;
use image::{DynamicImage, ImageFormat};

use super::fixtures::{
    MEBIBYTE, PDF, decode_dimensions, encode_image, encode_jpeg, encode_rotated_jpeg,
    list_uploaded_paths, upload_file,
};
use crate::content::spawn_with_editor;
use crate::support::{MUNICIPALITY_A, TestApp, TestResponse};

async fn upload_and_download(bytes: impl Into<Vec<u8>>) -> TestResponse {
    let (app, editor) = spawn_with_editor().await;
    let file = upload_file(&editor, bytes).await.assert_status(201).json();
    app.anonymous().get(file["url"].as_str().unwrap()).await
}

fn build_pdf(size_bytes: usize) -> Vec<u8> {
    [PDF, &vec![b' '; size_bytes - PDF.len()]].concat()
}

#[tokio::test]
async fn a_pdf_is_served_unchanged_as_an_immutable_file() {
    let response = upload_and_download(PDF).await;

    assert_eq!(response.body, PDF);
    assert_eq!(response.header("content-type"), "application/pdf");
    assert_eq!(response.header("x-content-type-options"), "nosniff");
    assert!(response.header("cache-control").contains("immutable"));
}

#[tokio::test]
async fn the_content_decides_the_type() {
    let png = encode_image(&DynamicImage::new_rgba8(8, 8), ImageFormat::Png);

    let response = upload_and_download(png).await;

    assert_eq!(response.header("content-type"), "image/png");
}

#[tokio::test]
async fn an_image_loses_its_metadata_and_trailing_bytes() {
    let response =
        upload_and_download([encode_rotated_jpeg(), b"<script>".to_vec()].concat()).await;

    assert_eq!(decode_dimensions(&response), (20, 40));
    assert!(!response.text().contains("Exif") && !response.text().contains("<script>"));
}

#[tokio::test]
async fn a_large_image_is_scaled_down() {
    let response = upload_and_download(encode_jpeg(6400, 16)).await;

    assert_eq!(decode_dimensions(&response), (3200, 8));
}

#[tokio::test]
async fn any_other_content_is_refused_and_leaves_no_file() {
    let (app, editor) = spawn_with_editor().await;

    for bytes in [
        &b""[..],
        b"<html></html>",
        b"<svg/>",
        b"\x89PNG\r\n\x1a\nbroken",
    ] {
        upload_file(&editor, bytes)
            .await
            .assert_problem(422, "invalidFile");
    }

    assert!(list_uploaded_paths(&app).is_empty());
}

#[tokio::test]
async fn the_size_limit_is_exactly_50_mib() {
    let (app, editor) = spawn_with_editor().await;

    let at_limit = upload_file(&editor, build_pdf(50 * MEBIBYTE)).await;
    let above_limit = upload_file(&editor, build_pdf(50 * MEBIBYTE + 1)).await;

    assert_eq!(at_limit.json()["sizeBytes"], 50 * MEBIBYTE);
    assert!(above_limit.assert_status(413).text().contains("50 MiB"));
    assert_eq!(list_uploaded_paths(&app).len(), 1);
}

#[tokio::test]
async fn an_agent_cannot_upload_a_file() {
    let app = TestApp::spawn().await;
    let agent = app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    upload_file(&agent, PDF).await.assert_status(403);
}
