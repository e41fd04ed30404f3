use std::collections::HashMap;

use chrono::{TimeDelta, Utc};
use reqwest::multipart::Form;
use serde_json::{Map, Value, json};
use uuid::Uuid;

use super::operation::{Operation, resolve_reference};
use crate::support::{MUNICIPALITY_A, POSITION_IN_A, TestClient};

/// The id of one existing resource in each collection.
pub type ResourceIds = HashMap<&'static str, Value>;

/// Builds a well-formed request, as `{ "path": [...], "query": {...}, "body": {...} }`, that
/// addresses the resources in `ids`.
pub fn build_example_request(operation: &Operation, ids: &ResourceIds) -> Value {
    let path = Value::from_iter(operation.list_collections().into_iter().map(|collection| {
        let id = ids.get(collection).cloned();
        id.unwrap_or_else(|| panic!("{operation}: add `{collection}` to the fixture"))
    }));
    let parameters = operation.definition["parameters"]
        .as_array()
        .into_iter()
        .flatten();
    let query = Map::from_iter(
        parameters
            .filter(|parameter| parameter["in"] == "query")
            .map(|parameter| {
                let name = parameter["name"].as_str().unwrap();
                (
                    name.to_owned(),
                    build_example(name, &parameter["schema"], ids),
                )
            }),
    );
    let body = operation
        .get_body_schema("application/json")
        .or(operation.get_body_schema("multipart/form-data"))
        .map(|schema| build_example("body", schema, ids));
    json!({ "path": path, "query": query, "body": body })
}

/// Covers the fields that have rules beyond their schema.
fn build_example(name: &str, schema: &Value, ids: &ResourceIds) -> Value {
    match name {
        "id" | "identifier" => json!(Uuid::new_v4()),
        "municipalityId" | "currentMunicipalityId" => json!(MUNICIPALITY_A),
        "municipalityIds" | "followedMunicipalityIds" => json!([MUNICIPALITY_A]),
        "articleId" => json!(ids.get("articles")),
        "lat" => json!(POSITION_IN_A.lat),
        "lng" => json!(POSITION_IN_A.lng),
        "radiusMeters" => json!(500),
        "validFrom" | "createdAt" | "from" => json!(Utc::now()),
        "validTo" | "to" => json!(Utc::now() + TimeDelta::hours(1)),
        "value" => json!("04 65 71 00 00"),
        "cursor" | "email" | "expectedUpdatedAt" | "fileId" | "photo" | "sourceArticleId" => {
            Value::Null
        }
        _ => build_example_from_schema(schema, ids),
    }
}

fn build_example_from_schema(schema: &Value, ids: &ResourceIds) -> Value {
    match schema["$ref"].as_str() {
        // The other types need an uploaded file.
        Some("#/components/schemas/InfoItemType") => return json!("notice"),
        Some(reference) => {
            return build_example_from_schema(resolve_reference(reference).unwrap(), ids);
        }
        None => {}
    }
    if let Some(variants) = schema["oneOf"].as_array() {
        let variant = variants.iter().find(|variant| variant["type"] != "null");
        return build_example_from_schema(variant.unwrap(), ids);
    }
    // The type of a nullable field is an array, such as ["string", "null"].
    match schema["type"].get(0).unwrap_or(&schema["type"]).as_str() {
        Some("object") => {
            let properties = schema["properties"].as_object().unwrap().iter();
            properties
                .map(|(name, schema)| (name, build_example(name, schema, ids)))
                .collect()
        }
        Some("array") => json!([build_example_from_schema(&schema["items"], ids)]),
        Some("string") if schema["enum"].is_array() => schema["enum"][0].clone(),
        Some("string") if schema["format"] == "uuid" => json!(Uuid::new_v4()),
        Some("string") => json!("example-text"),
        Some("integer" | "number") => json!(1),
        Some("boolean") => json!(false),
        _ => panic!("unsupported schema: {schema}"),
    }
}

/// Does not read the response body, which may be a stream.
pub async fn send_operation(
    client: &TestClient,
    operation: &Operation,
    request: &Value,
) -> reqwest::Response {
    let mut path_values = request["path"].as_array().unwrap().iter();
    let segments = Vec::from_iter(operation.path.split('/').map(|segment| {
        if !segment.starts_with('{') {
            return segment.to_owned();
        }
        let value = format_value(path_values.next().unwrap());
        url::form_urlencoded::byte_serialize(value.as_bytes()).collect()
    }));

    let mut builder = client
        .request(operation.method.clone(), &segments.join("/"))
        .query(&list_fields(&request["query"]));
    if operation.get_body_schema("application/json").is_some() {
        builder = builder.json(&request["body"]);
    } else if operation.get_body_schema("multipart/form-data").is_some() {
        let fields = list_fields(&request["body"]).into_iter();
        builder =
            builder.multipart(fields.fold(Form::new(), |form, (name, text)| form.text(name, text)));
    }
    builder.send().await.unwrap()
}

fn list_fields(object: &Value) -> Vec<(String, String)> {
    let fields = object.as_object().into_iter().flatten();
    fields
        .filter(|(_, value)| !value.is_null())
        .map(|(name, value)| (name.clone(), format_value(value)))
        .collect()
}

fn format_value(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
