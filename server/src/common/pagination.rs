//! Keyset pagination, newest first. Rows inserted between two requests do not shift the pages.

use std::fmt::{self, Display};
use std::str::FromStr;

use chrono::{DateTime, SecondsFormat, Utc};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, Select, Value,
};

use super::timestamp::Timestamp;
use crate::error::{AppError, AppResult};

const DEFAULT_LIMIT: u64 = 50;
const MAX_LIMIT: u64 = 200;

/// The sort key of the last row of a page. Clients receive its `to_string()`.
#[derive(Clone, Copy)]
pub struct Cursor<Id> {
    pub time: DateTime<Utc>,
    pub id: Id,
}

impl<Id: Display> Display for Cursor<Id> {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let time = self.time.to_rfc3339_opts(SecondsFormat::Micros, true);
        write!(formatter, "{time}_{}", self.id)
    }
}

impl<Id: FromStr> FromStr for Cursor<Id> {
    type Err = AppError;

    fn from_str(text: &str) -> AppResult<Self> {
        if let Some((time, id)) = text.split_once('_')
            && let (Ok(Timestamp(time)), Ok(id)) = (time.parse(), id.parse())
        {
            return Ok(Self { time, id });
        }
        Err(AppError::validation(
            "cursor",
            "must be the nextCursor of a previous page",
        ))
    }
}

pub struct PageRequest<Id> {
    pub cursor: Option<Cursor<Id>>,
    pub limit: u64,
}

impl<Id: FromStr> PageRequest<Id> {
    /// Validates the `cursor` and `limit` query parameters.
    pub fn parse(cursor: Option<&str>, limit: Option<u64>) -> AppResult<Self> {
        let limit = limit.unwrap_or(DEFAULT_LIMIT);
        if !(1..=MAX_LIMIT).contains(&limit) {
            return Err(AppError::validation(
                "limit",
                format!("must be between 1 and {MAX_LIMIT}"),
            ));
        }
        let cursor = cursor.map(str::parse).transpose()?;
        Ok(Self { cursor, limit })
    }
}

pub struct Page<Item, Id> {
    pub items: Vec<Item>,
    pub next_cursor: Option<Cursor<Id>>,
}

/// Sorts `select` by the two columns, descending. `get_cursor` reads those columns from a row.
pub async fn fetch_page<E: EntityTrait, Id: Copy + Into<Value>>(
    db: &impl ConnectionTrait,
    mut select: Select<E>,
    (time_column, id_column): (E::Column, E::Column),
    request: &PageRequest<Id>,
    get_cursor: fn(&E::Model) -> Cursor<Id>,
) -> AppResult<Page<E::Model, Id>> {
    if let Some(cursor) = request.cursor {
        let sort_key = Expr::tuple([time_column.into_expr(), id_column.into_expr()]);
        let cursor_key = Expr::tuple([Expr::val(cursor.time), Expr::val(cursor.id)]);
        select = select.filter(sort_key.lt(cursor_key));
    }
    // The additional row tells whether a next page exists.
    let mut items = select
        .order_by_desc(time_column)
        .order_by_desc(id_column)
        .limit(request.limit + 1)
        .all(db)
        .await?;
    let mut next_cursor = None;
    if items.len() as u64 > request.limit {
        items.pop();
        next_cursor = items.last().map(get_cursor);
    }
    Ok(Page { items, next_cursor })
}
