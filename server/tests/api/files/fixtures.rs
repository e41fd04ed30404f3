use std::io::Cursor;
use std::path::PathBuf;
use std::time::{Duration, SystemTime};

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use crate::support::{TestApp, TestClient, TestResponse, send_request};

pub const PDF: &[u8] = b"%PDF-1.7\n%%EOF\n";
pub const MEBIBYTE: usize = 1024 * 1024;

/// An APP1 segment whose only EXIF entry says that the image must turn 90° clockwise.
const ROTATION_SEGMENT: &[u8] =
    b"\xff\xe1\x00\x22Exif\0\0MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    image.write_to(&mut output, format).unwrap();
    output.into_inner()
}

pub fn encode_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(&DynamicImage::new_rgb8(width, height), ImageFormat::Jpeg)
}

/// Stored as 40 by 20 pixels, and upright as 20 by 40.
pub fn encode_rotated_jpeg() -> Vec<u8> {
    let jpeg = encode_jpeg(40, 20);
    [&jpeg[..2], ROTATION_SEGMENT, &jpeg[2..]].concat()
}

pub fn decode_dimensions(response: &TestResponse) -> (u32, u32) {
    let image = image::load_from_memory(&response.body).unwrap();
    (image.width(), image.height())
}

/// Declares every file as a PDF, whatever its content.
pub async fn upload_file(staff: &TestClient, bytes: impl Into<Vec<u8>>) -> TestResponse {
    let part = Part::bytes(bytes.into()).file_name("document.pdf");
    let form = Form::new().part("file", part.mime_str("application/pdf").unwrap());
    send_request(staff.request(Method::POST, "/staff/files").multipart(form)).await
}

pub fn list_uploaded_paths(app: &TestApp) -> Vec<PathBuf> {
    std::fs::read_dir(&app.database.upload_directory)
        .unwrap()
        .filter_map(|entry| std::fs::read_dir(entry.unwrap().path()).ok())
        .flatten()
        .map(|entry| entry.unwrap().path())
        .collect()
}

pub fn set_upload_age(app: &TestApp, age: Duration) {
    for path in list_uploaded_paths(app) {
        let file = std::fs::File::open(path).unwrap();
        file.set_modified(SystemTime::now() - age).unwrap();
    }
}

/// Makes every file older than the grace period of orphans, and the database older still.
pub async fn expire_grace_period(app: &TestApp) {
    set_upload_age(app, Duration::from_hours(2));
    app.execute_sql("UPDATE seaql_migrations SET applied_at = applied_at - 86400")
        .await;
}
