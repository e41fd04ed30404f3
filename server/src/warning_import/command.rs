use std::io::{Write, stdout};
use std::path::PathBuf;

use sea_orm::TransactionTrait;

use super::bulletin::parse_bulletin;
use super::service::import_bulletin;
use crate::error::AppResult;
use crate::import::read_input;
use crate::state::AppState;

#[derive(clap::Args)]
pub struct ImportWarningsArgs {
    /// The bulletin, or - for standard input
    file: PathBuf,
    /// Print the result and change nothing
    #[arg(long)]
    dry_run: bool,
}

pub async fn run_import_warnings(state: &AppState, args: ImportWarningsArgs) -> AppResult<()> {
    let bulletin = parse_bulletin(&read_input(&args.file).await?)?;

    let transaction = state.db.begin().await?;
    let result = import_bulletin(&transaction, None, bulletin).await?;
    if args.dry_run {
        transaction.rollback().await?;
    } else {
        transaction.commit().await?;
    }

    if result.warnings.is_empty() {
        eprintln!("The bulletin has no forecast for the départements of this territory.");
    }
    Ok(writeln!(
        stdout(),
        "{}",
        serde_json::to_string_pretty(&result)?
    )?)
}
