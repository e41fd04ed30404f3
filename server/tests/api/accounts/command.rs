use super::{PASSWORD, post_credentials};
use crate::support::{CliOutput, TestApp};

async fn run_create_account(app: &TestApp, options: &str, stdin: &str) -> CliOutput {
    let command = format!("create-account --identifier Chief {options}");
    app.run_cli(&Vec::from_iter(command.split(' ')), stdin)
        .await
}

#[tokio::test]
async fn created_account_signs_in_without_the_line_ending() {
    let app = TestApp::spawn().await;

    run_create_account(&app, "--role admin", &format!("{PASSWORD}\r\n"))
        .await
        .assert_success();

    let session = post_credentials(&app, "chief", PASSWORD)
        .await
        .assert_status(201);
    assert_eq!(session.json()["account"]["role"], "admin");
}

#[tokio::test]
async fn invalid_input_is_refused_with_its_cause() {
    let app = TestApp::spawn().await;

    for (options, password, expected_message) in [
        ("--role admin", "short", "password: must be 12 to 128"),
        ("--role mayor", PASSWORD, "expected agent, editor or admin"),
        ("--role agent", PASSWORD, "--municipality"),
        (
            "--role agent --municipality 99999",
            PASSWORD,
            "99999 does not exist",
        ),
        (
            "--role admin --municipality 13001",
            PASSWORD,
            "not allowed for an admin",
        ),
    ] {
        run_create_account(&app, options, password)
            .await
            .assert_failure(expected_message);
    }
}
