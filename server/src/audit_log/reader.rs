use chrono_tz::Tz;
use entity::accounts::Role;
use entity::accounts::audit_entry::{Column, Entity, Model};
use entity::territory::Lang;
use sea_orm::sea_query::{Expr, ExprTrait, Func};
use sea_orm::{ColumnTrait, Condition, ConnectionTrait, EntityTrait, QueryFilter, Select};

use super::types::{AuditEntry, AuditFilter};
use crate::accounts::Staff;
use crate::common::csv_export::{CsvExport, EXPORT_PAGE_SIZE, format_csv_time};
use crate::common::pagination::{Cursor, Page, PageRequest, fetch_page};
use crate::error::AppResult;
use crate::territory::find_municipality;

/// Selects the entries of a municipality that `staff` may read. An admin also reads those that
/// belong to no municipality: changes to shared articles and to admin accounts.
pub async fn select_entries(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    filter: AuditFilter,
) -> AppResult<Select<Entity>> {
    staff.authorize(Role::Agent, municipality_id)?;
    find_municipality(db, municipality_id).await?;

    let is_admin = staff.account.role == Role::Admin;
    let scope = Condition::any()
        .add(Column::MunicipalityId.eq(municipality_id))
        .add_option(is_admin.then(|| Column::MunicipalityId.is_null()));
    let condition = Condition::all()
        .add(scope)
        .add_option(filter.action.map(|action| Column::Action.eq(action)))
        .add_option(filter.actor.as_deref().and_then(build_actor_condition))
        .add_option(filter.from.map(|from| Column::CreatedAt.gte(from.0)))
        .add_option(filter.to.map(|to| Column::CreatedAt.lt(to.0)));
    Ok(Entity::find().filter(condition))
}

/// Uses `strpos` because LIKE would read the `_` of an identifier as a wildcard.
fn build_actor_condition(actor: &str) -> Option<Expr> {
    let actor = actor.trim().to_lowercase();
    let position = Func::cust("strpos")
        .arg(Expr::col(Column::Actor))
        .arg(&actor);
    (!actor.is_empty()).then(|| position.gt(0))
}

pub async fn fetch_entries(
    db: &impl ConnectionTrait,
    select: Select<Entity>,
    request: &PageRequest<i64>,
) -> AppResult<Page<Model, i64>> {
    let get_cursor = |entry: &Model| Cursor {
        time: entry.created_at,
        id: entry.id,
    };
    fetch_page(
        db,
        select,
        (Column::CreatedAt, Column::Id),
        request,
        get_cursor,
    )
    .await
}

pub async fn export_entries(
    db: &impl ConnectionTrait,
    select: Select<Entity>,
    lang: Lang,
    time_zone: Tz,
) -> AppResult<CsvExport> {
    let mut export = CsvExport::new(lang.select(
        ["Date", "Auteur", "Action", "Exercice"],
        ["Date", "Author", "Action", "Exercise"],
    ))?;
    let command_line = lang.select("Ligne de commande", "Command line");
    let (yes, no) = lang.select(("Oui", "Non"), ("Yes", "No"));
    let mut request = PageRequest {
        cursor: None,
        limit: EXPORT_PAGE_SIZE,
    };
    loop {
        let page = fetch_entries(db, select.clone(), &request).await?;
        for entry in page.items.into_iter().map(AuditEntry::from) {
            export.write_row([
                format_csv_time(entry.created_at, time_zone).as_str(),
                entry.actor.as_deref().unwrap_or(command_line),
                entry.summary.get(lang),
                if entry.is_exercise { yes } else { no },
            ])?;
        }
        if page.next_cursor.is_none() {
            return Ok(export);
        }
        request.cursor = page.next_cursor;
    }
}
