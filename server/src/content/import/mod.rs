//! The `import-content` and `import-risks` commands.

mod additional_risks;
mod articles;
mod gaspar;
mod risk_batch;
mod themes;

use std::path::{Path, PathBuf};

use crate::content::change::begin_content_change;
use crate::error::AppResult;
use crate::import::{ImportError, read_input};
use crate::state::AppState;

#[derive(clap::Args)]
pub struct ImportContentArgs {
    /// Directory that holds themes.json, articles.json and additional-risks.json
    directory: PathBuf,
}

#[derive(clap::Args)]
pub struct ImportRisksArgs {
    /// CSV file with the columns cod_commune and num_risque, or - for standard input
    file: PathBuf,
}

pub async fn run_import_content(state: &AppState, args: ImportContentArgs) -> AppResult<()> {
    let transaction = begin_content_change(&state.db).await?;
    let theme_count = import_file(&args.directory.join("themes.json"), async |bytes| {
        themes::import_themes(&transaction, bytes).await
    })
    .await?;
    let article_summary = import_file(&args.directory.join("articles.json"), async |bytes| {
        articles::import_articles(&transaction, bytes).await
    })
    .await?;
    let risk_summary = import_file(
        &args.directory.join("additional-risks.json"),
        async |bytes| additional_risks::import_additional_risks(&transaction, bytes).await,
    )
    .await?;
    transaction.commit().await?;

    println!("Themes: {theme_count}.\n{article_summary}\n{risk_summary}");
    Ok(())
}

pub async fn run_import_risks(state: &AppState, args: ImportRisksArgs) -> AppResult<()> {
    let rows = gaspar::parse_gaspar_rows(&read_input(&args.file).await?)?;

    let transaction = begin_content_change(&state.db).await?;
    let summary = gaspar::import_gaspar_rows(&transaction, &rows).await?;
    transaction.commit().await?;

    println!("{summary}");
    Ok(())
}

/// Passes the content of `path` to `import`, and prefixes an error with the path.
async fn import_file<T>(
    path: &Path,
    import: impl AsyncFnOnce(&[u8]) -> AppResult<T>,
) -> Result<T, ImportError> {
    let bytes = read_input(path).await?;
    import(&bytes)
        .await
        .map_err(|error| ImportError::at(path.display(), error))
}
