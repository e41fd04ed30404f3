//! The channel behind an SSE stream. It holds only the latest message, and each message is a whole
//! state, so a slow reader skips to the newest one: it has no queue and delays nobody.

use std::convert::Infallible;
use std::sync::Arc;

use axum::http::HeaderValue;
use axum::response::sse::{Event, Sse};
use axum::response::{IntoResponse, Response};
use chrono::{DateTime, Utc};
use serde::Serialize;
use tokio::sync::watch;
use tokio_stream::StreamExt;
use tokio_stream::wrappers::WatchStream;
use utoipa::ToSchema;

/// The data of the SSE event `heartbeat`, which is also the keep-alive.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Heartbeat {
    /// When this replica last checked its snapshots against PostgreSQL.
    pub confirmed_at: DateTime<Utc>,
    pub server_time: DateTime<Utc>,
}

pub struct StreamMessage {
    event: Event,
    /// A stream does not send two consecutive messages with the same ETag.
    etag: HeaderValue,
}

#[derive(Clone, Default)]
struct ChannelState {
    message: Option<Arc<StreamMessage>>,
    /// The latest heartbeat since `message` last changed.
    heartbeat: Option<Arc<Event>>,
}

/// Dropping it ends the streams of its subscribers.
#[derive(Default)]
pub struct StreamChannel(watch::Sender<ChannelState>);

pub struct Subscription(watch::Receiver<ChannelState>);

impl StreamMessage {
    pub fn new(event_name: &str, json: &str, etag: HeaderValue) -> Self {
        let event = Event::default().event(event_name).data(json);
        Self { event, etag }
    }
}

impl StreamChannel {
    pub fn subscribe(&self) -> Subscription {
        Subscription(self.0.subscribe())
    }

    pub fn has_subscribers(&self) -> bool {
        !self.0.is_closed()
    }

    /// Stores `message` for future subscribers, and wakes the current ones if its ETag is new.
    pub fn send_message(&self, message: &Arc<StreamMessage>) {
        self.0.send_if_modified(|state| {
            let previous = state.message.replace(message.clone());
            let is_changed = previous.is_none_or(|previous| previous.etag != message.etag);
            if is_changed {
                state.heartbeat = None;
            }
            is_changed
        });
    }

    pub fn send_heartbeat(&self, heartbeat: &Arc<Event>) {
        self.0
            .send_modify(|state| state.heartbeat = Some(heartbeat.clone()));
    }
}

impl IntoResponse for Subscription {
    fn into_response(self) -> Response {
        let mut sent_etag = None;
        let events = WatchStream::new(self.0).filter_map(move |state| {
            let message = state.message?;
            // A heartbeat confirms the last message, so it must never overtake an unsent one.
            if sent_etag.as_ref() == Some(&message.etag) {
                return state.heartbeat.as_deref().cloned();
            }
            sent_etag = Some(message.etag.clone());
            Some(message.event.clone())
        });
        // Without this header, nginx buffers the response.
        let headers = [("x-accel-buffering", "no")];
        (headers, Sse::new(events.map(Ok::<_, Infallible>))).into_response()
    }
}

#[cfg(test)]
mod tests {
    use axum::body::to_bytes;

    use super::*;

    fn build_message(number: u32) -> Arc<StreamMessage> {
        Arc::new(StreamMessage::new(
            "state",
            &number.to_string(),
            number.into(),
        ))
    }

    /// Subscribes, calls `send` without reading, and returns all that the stream then yields.
    async fn read_stream_after(send: impl FnOnce(&StreamChannel)) -> String {
        let channel = StreamChannel::default();
        let response = channel.subscribe().into_response();
        send(&channel);
        drop(channel);
        let body = to_bytes(response.into_body(), usize::MAX).await.unwrap();
        String::from_utf8(body.to_vec()).unwrap()
    }

    #[tokio::test]
    async fn a_slow_reader_receives_only_the_latest_message() {
        let body = read_stream_after(|channel| {
            (1..=1000).for_each(|number| channel.send_message(&build_message(number)));
        });
        assert_eq!(body.await, "event: state\ndata: 1000\n\n");
    }

    #[tokio::test]
    async fn a_heartbeat_does_not_replace_an_unread_message() {
        let body = read_stream_after(|channel| {
            channel.send_message(&build_message(1));
            channel.send_heartbeat(&Arc::new(Event::default().event("heartbeat")));
        });
        assert_eq!(body.await, "event: state\ndata: 1\n\n");
    }
}
