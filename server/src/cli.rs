use clap::{Args, Parser};

use crate::error::AppResult;
use crate::settings::Settings;
use crate::state::AppState;
use crate::{
    accounts, content, database, http, jobs, server, telemetry, territory, warning_import,
};

#[derive(Parser)]
#[command(name = "vigie-server", version, about)]
pub enum Command {
    /// Serve the API and the back office, and run the scheduled jobs
    Serve(Settings),
    /// Apply the pending database migrations
    Migrate(Settings),
    /// Import municipalities and their boundaries from a GeoJSON file
    ImportMunicipalities(WithSettings<territory::ImportMunicipalitiesArgs>),
    /// Import the themes, the starter articles and the risks that GASPAR omits
    ImportContent(WithSettings<content::ImportContentArgs>),
    /// Add the risks of a GASPAR CSV file
    ImportRisks(WithSettings<content::ImportRisksArgs>),
    /// Import a Météo-France vigilance map or a Météo des forêts CSV file
    ImportWarnings(WithSettings<warning_import::ImportWarningsArgs>),
    /// Create a staff account, with the password read from standard input
    CreateAccount(WithSettings<accounts::CreateAccountArgs>),
    /// Run one scheduled job now, such as a retention job
    RunJob(WithSettings<jobs::RunJobArgs>),
    /// Print the OpenAPI document
    PrintOpenapi,
}

impl Command {
    pub async fn run(self) -> AppResult<()> {
        let is_server = matches!(self, Self::Serve(_));
        telemetry::init_logging(if is_server { "info" } else { "warn" });

        match self {
            Self::Serve(settings) => server::serve(settings).await,
            Self::Migrate(settings) => {
                database::apply_migrations(&database::connect(&settings).await?).await?;
                println!("The database schema is up to date.");
                Ok(())
            }
            Self::ImportMunicipalities(command) => {
                command.run(territory::run_import_municipalities).await
            }
            Self::ImportContent(command) => command.run(content::run_import_content).await,
            Self::ImportRisks(command) => command.run(content::run_import_risks).await,
            Self::ImportWarnings(command) => command.run(warning_import::run_import_warnings).await,
            Self::CreateAccount(command) => command.run(accounts::run_create_account).await,
            Self::RunJob(command) => {
                let state = AppState::connect(command.settings).await?;
                jobs::run_job(&state, &command.args.name).await
            }
            Self::PrintOpenapi => {
                println!("{}", http::router::build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

#[derive(Args)]
pub struct WithSettings<T: Args> {
    #[command(flatten)]
    args: T,
    #[command(flatten)]
    settings: Settings,
}

impl<T: Args> WithSettings<T> {
    async fn run(self, handler: impl AsyncFnOnce(&AppState, T) -> AppResult<()>) -> AppResult<()> {
        let state = AppState::connect(self.settings).await?;
        handler(&state, self.args).await
    }
}
