use entity::accounts::Role;
use reqwest::Method;
use vigie_server::common::token::generate_token;

use super::fixture::ResourceFixture;
use super::operation::{Operation, list_operations};
use crate::support::{MUNICIPALITY_A, MUNICIPALITY_B, TestDevice};

/// Staff operations whose request names no municipality and no resource of one.
const UNSCOPED_OPERATIONS: [&str; 4] = [
    "GET /sessions/current",
    "DELETE /sessions/current",
    "PUT /staff/password",
    "POST /staff/files",
];

/// What an agent may write outside a crisis.
const AGENT_WRITE_OPERATIONS: [&str; 4] = [
    "PUT /staff/shelters/{id}/status",
    "POST /staff/reports/{id}/review",
    "PUT /staff/password",
    "DELETE /sessions/current",
];

#[test]
fn only_sign_in_and_password_reset_write_without_a_credential() {
    let paths: Vec<_> = list_operations()
        .filter(|operation| operation.method != Method::GET && !operation.is_protected())
        .map(|operation| operation.path)
        .collect();

    assert_eq!(
        paths,
        [
            "/password-resets",
            "/password-resets/confirm",
            "/sessions",
            "/sessions/cookie"
        ]
    );
}

#[tokio::test]
async fn protected_routes_refuse_a_missing_or_wrong_credential() {
    let fixture = ResourceFixture::spawn().await;

    for client in [
        fixture.app.anonymous(),
        fixture.app.with_token(&generate_token()),
    ] {
        for operation in list_operations().filter(Operation::is_protected) {
            let status = fixture.send_example(&client, &operation).await;
            assert_eq!(status, 401, "{operation}");
        }
    }
}

#[tokio::test]
async fn device_routes_refuse_another_device_and_an_admin() {
    let fixture = ResourceFixture::spawn().await;
    let admin = fixture.app.sign_in(Role::Admin, MUNICIPALITY_A).await;
    let other_device = TestDevice::register(&fixture.app).await.client;

    for client in [other_device, admin] {
        for operation in list_operations().filter(Operation::is_device_route) {
            let status = fixture.send_example(&client, &operation).await;
            assert_eq!(status, 401, "{operation}");
        }
    }
}

#[tokio::test]
async fn staff_routes_refuse_an_editor_of_another_municipality() {
    let fixture = ResourceFixture::spawn().await;
    let editor = fixture.app.sign_in(Role::Editor, MUNICIPALITY_B).await;

    for operation in list_operations().filter(Operation::is_staff_route) {
        if !UNSCOPED_OPERATIONS.contains(&operation.to_string().as_str()) {
            let status = fixture.send_example(&editor, &operation).await;
            assert!(matches!(status, 403 | 404), "{operation}: {status}");
        }
    }
}

#[tokio::test]
async fn editor_routes_refuse_an_agent() {
    let fixture = ResourceFixture::spawn().await;
    let agent = fixture.app.sign_in(Role::Agent, MUNICIPALITY_A).await;

    for operation in list_operations().filter(Operation::is_staff_route) {
        if operation.method != Method::GET
            && !AGENT_WRITE_OPERATIONS.contains(&operation.to_string().as_str())
        {
            let status = fixture.send_example(&agent, &operation).await;
            assert_eq!(status, 403, "{operation}");
        }
    }
}

/// Shows that the refusals above come from the credential, not from the example requests.
#[tokio::test]
async fn protected_routes_admit_an_authorized_caller() {
    let fixture = ResourceFixture::spawn().await;
    // Deletions come last. In reverse path order, each precedes that of its parent resource.
    let mut operations = Vec::from_iter(list_operations().rev().filter(Operation::is_protected));
    operations.sort_by_key(|operation| operation.method == Method::DELETE);

    for operation in &operations {
        let status = fixture
            .send_example(fixture.get_authorized_client(operation), operation)
            .await;
        assert!(
            matches!(status, 200..=204 | 409 | 422),
            "{operation}: {status}"
        );
    }
}
