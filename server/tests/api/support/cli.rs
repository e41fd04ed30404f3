use std::io::{Seek, Write};
use std::process::Command;

use clap::CommandFactory;
use vigie_server::settings::Settings;

use super::TestDatabase;

#[derive(Debug)]
pub struct CliOutput {
    pub is_success: bool,
    pub stdout: String,
    pub stderr: String,
}

impl CliOutput {
    #[track_caller]
    pub fn assert_success(self) -> Self {
        assert!(self.is_success, "{self:?}");
        self
    }

    #[track_caller]
    pub fn assert_failure(self, expected_message: &str) {
        assert!(
            !self.is_success && self.stderr.contains(expected_message),
            "{self:?}"
        );
    }
}

/// Returns a command for the real binary on `database`, with none of the developer's settings.
pub fn build_command(database: &TestDatabase) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_vigie-server"));
    for name in Settings::command()
        .get_arguments()
        .filter_map(|arg| arg.get_env())
    {
        command.env_remove(name);
    }
    command
        .env_remove("RUST_LOG")
        .envs(database.list_settings());
    command
}

pub async fn run_cli(database: &TestDatabase, args: &[&str], stdin: impl AsRef<[u8]>) -> CliOutput {
    let mut stdin_file = tempfile::tempfile().unwrap();
    stdin_file.write_all(stdin.as_ref()).unwrap();
    stdin_file.rewind().unwrap();

    let mut command = build_command(database);
    command.args(args).stdin(stdin_file);
    let output = tokio::task::spawn_blocking(move || command.output().unwrap())
        .await
        .unwrap();
    CliOutput {
        is_success: output.status.success(),
        stdout: String::from_utf8(output.stdout).unwrap(),
        stderr: String::from_utf8(output.stderr).unwrap(),
    }
}
