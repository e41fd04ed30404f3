//! Discards the rest of a request body that a handler rejected before reading it.
//!
//! Otherwise hyper closes the connection with unread data, and a client that is still uploading
//! gets a connection reset instead of the error response.

use std::pin::Pin;
use std::task::{Context, Poll};
use std::time::Duration;

use axum::body::{Body, Bytes, HttpBody};
use axum::extract::Request;
use futures_util::StreamExt;
use hyper::body::{Frame, SizeHint};

const MAX_DRAINED_BYTES: usize = 128 * 1024 * 1024;
const DRAIN_TIMEOUT: Duration = Duration::from_mins(5);

pub fn enable_body_drain(request: Request) -> Request {
    request.map(|body| Body::new(DrainOnDrop(body)))
}

struct DrainOnDrop(Body);

impl HttpBody for DrainOnDrop {
    type Data = Bytes;
    type Error = axum::Error;

    fn poll_frame(
        mut self: Pin<&mut Self>,
        context: &mut Context<'_>,
    ) -> Poll<Option<Result<Frame<Bytes>, axum::Error>>> {
        Pin::new(&mut self.0).poll_frame(context)
    }

    fn size_hint(&self) -> SizeHint {
        self.0.size_hint()
    }
}

impl Drop for DrainOnDrop {
    fn drop(&mut self) {
        if !self.0.is_end_stream() {
            let body = std::mem::take(&mut self.0);
            tokio::spawn(tokio::time::timeout(DRAIN_TIMEOUT, drain_body(body)));
        }
    }
}

async fn drain_body(body: Body) {
    let mut chunks = body.into_data_stream();
    let mut byte_count = 0;
    while byte_count <= MAX_DRAINED_BYTES
        && let Some(Ok(chunk)) = chunks.next().await
    {
        byte_count += chunk.len();
    }
}
