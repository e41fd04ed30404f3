//! What every write to the content has in common.

use entity::accounts::AuditAction;
use entity::content::content_revision;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ConnectionTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, TransactionTrait,
};

use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, record_action};
use crate::common::localized_text::LocalizedText;
use crate::error::AppResult;
use crate::territory::find_municipality;

/// Begins a transaction and increments the content revision, which invalidates every replica's
/// cache on commit. The row lock serializes writers, so a check holds until its transaction ends.
pub async fn begin_content_change(db: &DatabaseConnection) -> AppResult<DatabaseTransaction> {
    let transaction = db.begin().await?;
    let revision = content_revision::Column::Revision;
    content_revision::Entity::update_many()
        .col_expr(revision, Expr::col(revision).add(1))
        .exec(&transaction)
        .await?;
    Ok(transaction)
}

/// Like [`begin_content_change`], but fails with `notFound` for an unknown municipality.
pub async fn begin_municipality_change(
    db: &DatabaseConnection,
    municipality_id: &str,
) -> AppResult<DatabaseTransaction> {
    find_municipality(db, municipality_id).await?;
    begin_content_change(db).await
}

/// Content is real even when it is edited during an exercise.
pub async fn record_content_action(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: Option<&str>,
    action: AuditAction,
    summary: LocalizedText,
) -> AppResult<()> {
    let record = AuditRecord {
        actor: Some(staff),
        municipality_id,
        action,
        summary,
        is_exercise: false,
    };
    record_action(db, record).await
}
