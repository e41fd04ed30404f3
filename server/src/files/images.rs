//! Decoding and re-encoding of uploaded images. Re-encoding drops all metadata, GPS included.

use std::io::{self, Cursor};
use std::sync::LazyLock;

use image::codecs::jpeg::JpegEncoder;
use image::metadata::Orientation;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Limits,
};
use tokio::runtime::{Builder, Runtime};
use tokio_util::task::AbortOnDropHandle;

use crate::error::{AppError, AppResult};

const JPEG_QUALITY: u8 = 82;
const IMAGE_THREAD_COUNT: usize = 2;

/// Bounds the CPU share and the memory of image tasks. A semaphore over the shared blocking pool
/// would not bound memory: the allocator keeps freed pixel buffers on each thread that used them.
static IMAGE_THREAD_POOL: LazyLock<io::Result<Runtime>> = LazyLock::new(|| {
    Builder::new_current_thread()
        .thread_name("image")
        .max_blocking_threads(IMAGE_THREAD_COUNT)
        .build()
});

/// Queues `task` on the image threads. It is skipped if its request is cancelled before it starts.
pub async fn run_image_task<T: Send + 'static>(
    task: impl FnOnce() -> AppResult<T> + Send + 'static,
) -> AppResult<T> {
    let thread_pool = IMAGE_THREAD_POOL.as_ref().map_err(AppError::internal)?;
    AbortOnDropHandle::new(thread_pool.spawn_blocking(task)).await?
}

/// Decodes an image and turns it upright, scaled down to `output_side` pixels on its long side.
/// One that declares more than `max_input_side` is refused before any pixel is allocated.
pub fn decode_image(
    bytes: &[u8],
    format: ImageFormat,
    max_input_side: u32,
    output_side: u32,
) -> Result<DynamicImage, String> {
    let (image, orientation) =
        decode_within_limits(bytes, format, max_input_side).map_err(|error| match error {
            ImageError::Limits(_) => format!("exceeds {max_input_side} pixels in width or height"),
            _ => format!("does not decode as {}", format.to_mime_type()),
        })?;
    let mut image = scale_down(image, output_side);
    image.apply_orientation(orientation);
    Ok(image)
}

fn decode_within_limits(
    bytes: &[u8],
    format: ImageFormat,
    max_side: u32,
) -> ImageResult<(DynamicImage, Orientation)> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(max_side);
    limits.max_image_height = Some(max_side);
    let mut reader = ImageReader::with_format(Cursor::new(bytes), format);
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    Ok((DynamicImage::from_decoder(decoder)?, orientation))
}

pub fn scale_down(image: DynamicImage, max_side: u32) -> DynamicImage {
    if image.width().max(image.height()) > max_side {
        image.thumbnail(max_side, max_side)
    } else {
        image
    }
}

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> AppResult<Vec<u8>> {
    let mut output = Cursor::new(Vec::new());
    let result = match format {
        ImageFormat::Jpeg => {
            image.write_with_encoder(JpegEncoder::new_with_quality(&mut output, JPEG_QUALITY))
        }
        _ => image.write_to(&mut output, format),
    };
    result.map_err(AppError::internal)?;
    Ok(output.into_inner())
}
