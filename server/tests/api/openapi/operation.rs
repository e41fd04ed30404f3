use std::fmt::{self, Display};
use std::sync::LazyLock;

use reqwest::Method;
use serde_json::{Value, json};
use vigie_server::http::router::build_openapi;

pub static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(build_openapi()));

pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    pub definition: &'static Value,
}

impl Operation {
    pub fn is_staff_route(&self) -> bool {
        self.definition["security"][0].get("staffToken").is_some()
    }

    pub fn is_device_route(&self) -> bool {
        self.definition["security"][0].get("deviceSecret").is_some()
    }

    pub fn is_protected(&self) -> bool {
        self.is_staff_route() || self.is_device_route()
    }

    /// Returns the segment before each parameter: `events` for `/staff/events/{id}`.
    pub fn list_collections(&self) -> Vec<&'static str> {
        let segments = self.path.split('/');
        segments
            .clone()
            .zip(segments.skip(1))
            .filter_map(|(segment, next)| next.starts_with('{').then_some(segment))
            .collect()
    }

    pub fn get_body_schema(&self, content_type: &str) -> Option<&'static Value> {
        self.definition["requestBody"]["content"][content_type].get("schema")
    }
}

impl Display for Operation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.method, self.path)
    }
}

/// Lists the operations, sorted by path.
pub fn list_operations() -> impl DoubleEndedIterator<Item = Operation> {
    let paths = DOCUMENT["paths"].as_object().unwrap();
    paths.iter().flat_map(|(path, item)| {
        let methods = item.as_object().unwrap();
        methods.iter().map(|(method, definition)| Operation {
            method: method.to_uppercase().parse().unwrap(),
            path,
            definition,
        })
    })
}

pub fn resolve_reference(reference: &str) -> Option<&'static Value> {
    DOCUMENT.pointer(reference.strip_prefix('#')?)
}
