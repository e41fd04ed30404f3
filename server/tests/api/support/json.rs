use serde_json::Value;

/// Returns the value at `path`, such as `id` or `title/fr`, in each element of `array`.
#[track_caller]
pub fn list_field(array: &Value, path: &str) -> Vec<Value> {
    let pointer = format!("/{path}");
    let elements = array.as_array().expect("the value is not an array");
    elements
        .iter()
        .map(|element| {
            element
                .pointer(&pointer)
                .expect("an element lacks the field")
                .clone()
        })
        .collect()
}
