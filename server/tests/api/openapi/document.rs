use std::collections::HashSet;

use super::operation::{DOCUMENT, list_operations, resolve_reference};

#[test]
fn operation_ids_are_unique() {
    let mut ids = HashSet::new();

    for operation in list_operations() {
        let id = &operation.definition["operationId"];
        assert!(ids.insert(id), "{operation} repeats {id}");
    }
}

#[test]
fn every_referenced_schema_is_defined() {
    let json = DOCUMENT.to_string();

    for rest in json.split(r#""$ref":""#).skip(1) {
        let (reference, _) = rest.split_once('"').unwrap();
        assert!(resolve_reference(reference).is_some(), "{reference}");
    }
}
