use reqwest::{Method, Response};
use serde_json::Value;

use super::TestClient;

/// A client of an SSE stream.
pub struct EventStream {
    response: Response,
    buffer: Vec<u8>,
}

impl EventStream {
    pub async fn open(client: &TestClient, path: &str) -> Self {
        let response = client.request(Method::GET, path).send().await.unwrap();
        assert_eq!(response.status(), 200);
        assert_eq!(response.headers()["content-type"], "text/event-stream");
        Self {
            response,
            buffer: Vec::new(),
        }
    }

    /// Returns the data of the next event, which must be called `expected_name`.
    pub async fn read_event(&mut self, expected_name: &str) -> Value {
        let frame = self.read_frame().await.expect("the stream ended");
        let (name_line, data) = frame.split_once("\ndata: ").unwrap();
        assert_eq!(name_line, format!("event: {expected_name}"), "data: {data}");
        serde_json::from_str(data).unwrap()
    }

    pub async fn read_notifications(&mut self) -> Vec<Value> {
        serde_json::from_value(self.read_event("notifications").await).unwrap()
    }

    /// Returns `None` once the server has ended the stream.
    pub async fn read_frame(&mut self) -> Option<String> {
        loop {
            if let Some(index) = self.buffer.windows(2).position(|pair| pair == b"\n\n") {
                let frame = self.buffer.drain(..index + 2).collect();
                return Some(String::from_utf8(frame).unwrap());
            }
            self.buffer.extend(self.response.chunk().await.unwrap()?);
        }
    }
}
