use crate::support::TestApp;

#[tokio::test]
async fn started_server_is_live_and_ready() {
    let app = TestApp::spawn().await;

    app.anonymous().get("/health/live").await.assert_status(204);
    app.anonymous()
        .get("/health/ready")
        .await
        .assert_status(204);
}
