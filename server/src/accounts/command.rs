use std::io::{self, IsTerminal};

use entity::accounts::Role;
use sea_orm::ActiveEnum;

use super::password_hashing::hash_password;
use super::team::{NewAccount, create_account};
use super::validation::validate_password;
use crate::error::{AppError, AppResult};
use crate::state::AppState;

#[derive(clap::Args)]
pub struct CreateAccountArgs {
    /// Sign-in name, case-insensitive
    #[arg(long)]
    identifier: String,
    /// agent, editor or admin
    #[arg(long, value_parser = parse_role)]
    role: Role,
    /// INSEE code of the municipality of an agent or an editor
    #[arg(long, value_name = "ID", required_if_eq_any = [("role", "agent"), ("role", "editor")])]
    municipality: Option<String>,
    /// Address that receives password links and notices
    #[arg(long)]
    email: Option<String>,
}

pub async fn run_create_account(state: &AppState, args: CreateAccountArgs) -> AppResult<()> {
    if args.role == Role::Admin && args.municipality.is_some() {
        return Err(AppError::validation(
            "--municipality",
            "is not allowed for an admin, who manages every municipality",
        ));
    }
    let password = read_password()?;
    validate_password("password", &password)?;
    let new_account = NewAccount {
        identifier: args.identifier,
        email: args.email,
        role: args.role,
        municipality_id: args.municipality,
        password_hash: Some(hash_password(&password).await?),
    };
    let account = create_account(&state.db, new_account).await?;
    println!("Created the account {}.", account.identifier);
    Ok(())
}

fn parse_role(value: &str) -> Result<Role, &'static str> {
    Role::try_from_value(&value.to_owned()).map_err(|_| "expected agent, editor or admin")
}

fn read_password() -> io::Result<String> {
    let stdin = io::stdin();
    if stdin.is_terminal() {
        eprint!("Password (visible as you type): ");
    }
    Ok(stdin.lines().next().transpose()?.unwrap_or_default())
}
