use std::net::SocketAddr;

use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, redirect};
use serde_json::Value;

use super::TEST_TIMEOUT;

/// An HTTP client for one server, with an optional bearer token.
#[derive(Clone)]
pub struct TestClient {
    pub token: Option<String>,
    address: SocketAddr,
    http: reqwest::Client,
}

impl TestClient {
    pub fn new(address: SocketAddr, token: Option<&str>) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            .redirect(redirect::Policy::none())
            .read_timeout(TEST_TIMEOUT)
            .build()
            .unwrap();
        Self {
            token: token.map(str::to_owned),
            address,
            http,
        }
    }

    /// For custom headers, multipart bodies and streams. Pass the result to `send_request`.
    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.request(Method::PUT, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.request(Method::DELETE, path)).await
    }
}

/// Sends `request` and reads the whole response.
pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap(),
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).expect("the body is not JSON")
    }

    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn assert_status(self, expected_status: u16) -> Self {
        assert_eq!(self.status, expected_status, "body: {}", self.text());
        self
    }

    #[track_caller]
    pub fn assert_problem(self, expected_status: u16, expected_code: &str) -> Self {
        let response = self.assert_status(expected_status);
        assert_eq!(response.header("content-type"), "application/problem+json");
        assert_eq!(response.json()["code"], expected_code);
        response
    }

    #[track_caller]
    pub fn assert_invalid_field(self, expected_field: &str) -> Self {
        let response = self.assert_problem(422, "validationFailed");
        assert_eq!(response.json()["field"], expected_field);
        response
    }
}
