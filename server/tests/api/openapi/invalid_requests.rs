use rand::SeedableRng;
use rand::rngs::StdRng;
use rand::seq::SliceRandom;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::ResourceFixture;
use super::operation::list_operations;
use super::request::{build_example_request, send_operation};
use crate::support::ServerProcess;

const SEED: u64 = 1;
const MUTATIONS_PER_OPERATION: usize = 25;

fn list_invalid_values() -> Vec<Value> {
    vec![
        json!(null),
        json!(true),
        json!([]),
        json!({}),
        json!(0),
        json!(-1),
        json!(0.5),
        json!(i16::MAX),
        json!(i32::MAX),
        json!(i64::MIN),
        json!(u64::MAX),
        json!(f64::MAX),
        json!(f64::MIN_POSITIVE),
        json!("NaN"),
        json!(""),
        json!("\0"),
        json!("text with \0 inside"),
        json!("'\"\\%_<&>\r\n\u{B}\u{FFFF}🔥"),
        json!("é".repeat(5000)),
        json!(Uuid::nil()),
        json!("0000-01-01T00:00:00Z"),
        json!("1970-01-01T00:00:00Z"),
        json!("2999-12-31T23:59:60Z"),
        json!("9999-12-31T23:59:59-23:59"),
        json!("+262142-12-31T23:59:59Z"),
    ]
}

/// Returns the JSON pointer of every value inside the one at `pointer`.
fn list_descendants(request: &Value, pointer: &str) -> Vec<String> {
    let keys = match request.pointer(pointer) {
        Some(Value::Object(fields)) => fields.keys().cloned().collect(),
        Some(Value::Array(items)) => (0..items.len()).map(|index| index.to_string()).collect(),
        _ => Vec::new(),
    };
    let children = keys.into_iter().map(|key| format!("{pointer}/{key}"));
    children
        .flat_map(|child| [list_descendants(request, &child), vec![child]].concat())
        .collect()
}

/// Draws pairs of one parameter or field of `request` and one invalid value.
fn sample_mutations(request: &Value, rng: &mut StdRng) -> Vec<(String, Value)> {
    let mut mutations = Vec::new();
    for part in ["/path", "/query", "/body"] {
        for pointer in list_descendants(request, part) {
            let values = list_invalid_values().into_iter();
            mutations.extend(values.map(|value| (pointer.clone(), value)));
        }
    }
    mutations.shuffle(rng);
    mutations.truncate(MUTATIONS_PER_OPERATION);
    mutations
}

#[tokio::test]
async fn generated_invalid_requests_never_get_a_server_error() {
    let mut fixture = ResourceFixture::spawn().await;
    let process = ServerProcess::spawn(fixture.app.database.clone(), &[]).await;
    fixture.connect_to(&process);
    let mut rng = StdRng::seed_from_u64(SEED);

    for operation in list_operations() {
        let example = build_example_request(&operation, &fixture.ids);
        for (pointer, value) in sample_mutations(&example, &mut rng) {
            let description = format!("{operation} with {pointer} = {:.60}", value.to_string());
            let mut request = build_example_request(&operation, &fixture.ids);
            *request.pointer_mut(&pointer).unwrap() = value;

            let response = send_operation(
                fixture.get_authorized_client(&operation),
                &operation,
                &request,
            )
            .await;

            let status = response.status();
            assert!(!status.is_server_error(), "{description}: {status}");
            if status.is_client_error() {
                let content_type = &response.headers()["content-type"];
                assert_eq!(content_type, "application/problem+json", "{description}");
            } else if operation.method != Method::GET {
                // A modified resource would answer the next mutations with a conflict.
                let collections = operation.list_collections();
                fixture
                    .create_resources(|collection| collections.contains(&collection))
                    .await;
            }
        }
    }
}
