use std::net::SocketAddr;
use std::process::{Child, ExitStatus};
use std::sync::Arc;

use rustix::process::{Pid, Signal, kill_process};
use serde_json::Value;
use tempfile::NamedTempFile;

use super::{TestClient, TestDatabase, build_command, wait_until};

/// The real `vigie-server serve`, with its scheduler. Dropping it sends SIGKILL.
pub struct ServerProcess {
    pub address: SocketAddr,
    child: Child,
    log_file: NamedTempFile,
    _database: Arc<TestDatabase>,
}

impl ServerProcess {
    pub async fn spawn(database: Arc<TestDatabase>, settings: &[(&str, &str)]) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut command = build_command(&database);
        command
            .arg("serve")
            .envs(settings.iter().copied())
            .stderr(log_file.reopen().unwrap());
        let mut process = Self {
            address: SocketAddr::from(([127, 0, 0, 1], 0)),
            child: command.spawn().unwrap(),
            log_file,
            _database: database,
        };
        wait_until(async || {
            let exit_status = process.child.try_wait().unwrap();
            assert_eq!(exit_status, None, "{}", process.read_logs());
            process.find_log_entry("listening").is_some()
        })
        .await;
        let entry = process.find_log_entry("listening").unwrap();
        process.address = entry["address"].as_str().unwrap().parse().unwrap();
        process
    }

    /// Starts a process on a new database.
    pub async fn spawn_with(settings: &[(&str, &str)]) -> Self {
        Self::spawn(Arc::new(TestDatabase::create().await), settings).await
    }

    pub fn anonymous(&self) -> TestClient {
        TestClient::new(self.address, None)
    }

    pub fn read_logs(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Returns the first JSON log line whose `message` is `message`.
    pub fn find_log_entry(&self, message: &str) -> Option<Value> {
        self.read_logs()
            .lines()
            .filter_map(|line| serde_json::from_str::<Value>(line).ok())
            .find(|entry| entry["message"] == message)
    }

    /// Sends SIGTERM and waits for the process to exit.
    pub async fn terminate(&mut self) -> ExitStatus {
        kill_process(Pid::from_child(&self.child), Signal::TERM).unwrap();
        wait_until(async || self.child.try_wait().unwrap().is_some()).await;
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        if let Err(error) = self.child.kill().and_then(|()| self.child.wait()) {
            eprintln!("cannot kill the server process: {error}");
        }
    }
}
