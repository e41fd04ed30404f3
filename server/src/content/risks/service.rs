use std::collections::BTreeSet;

use entity::accounts::AuditAction;
use entity::content::risk;
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::sea_query::OnConflict;
use sea_orm::{ActiveModelTrait, ConnectionTrait, EntityTrait, FromQueryResult};
use uuid::Uuid;

use super::types::{CreateRiskRequest, Risk, RiskRow};
use crate::accounts::Staff;
use crate::audit_log::format_summary;
use crate::content::articles::find_available_article;
use crate::content::change::record_content_action;
use crate::content::ordering::{ReorderRequest, record_reorder, store_order};
use crate::database::build_statement;
use crate::error::{AppError, AppResult};

/// Joins each risk to the municipality's copy of its article, or else to the article itself.
const SELECT_RISKS: &str = "
SELECT risk.id, risk.municipality_id, shown.id AS article_id, shown.theme_id, shown.icon,
    fr.title AS title_fr, en.title AS title_en, fr.summary AS summary_fr, en.summary AS summary_en
FROM risk
JOIN article ON article.id = risk.article_id
LEFT JOIN article AS own_copy
    ON own_copy.municipality_id = risk.municipality_id AND own_copy.source_article_id = article.id
JOIN article AS shown ON shown.id = coalesce(own_copy.id, article.id)
JOIN article_translation AS fr ON fr.article_id = shown.id AND fr.lang = 'fr'
LEFT JOIN article_translation AS en ON en.article_id = shown.id AND en.lang = 'en'
WHERE NOT risk.is_removed";

pub async fn list_risks(db: &impl ConnectionTrait, municipality_id: &str) -> AppResult<Vec<Risk>> {
    let sql = format!(
        "{SELECT_RISKS} AND risk.municipality_id = $1
        ORDER BY risk.sort_order, article.sort_order, article.id"
    );
    let statement = build_statement(&sql, [municipality_id.into()]);
    let rows = RiskRow::find_by_statement(statement).all(db).await?;
    Ok(rows.into_iter().map(Risk::from).collect())
}

pub async fn find_risk(db: &impl ConnectionTrait, id: Uuid) -> AppResult<Risk> {
    let statement = build_statement(&format!("{SELECT_RISKS} AND risk.id = $1"), [id.into()]);
    let row = RiskRow::find_by_statement(statement).one(db).await?;
    row.map(Risk::from)
        .ok_or_else(|| AppError::not_found("risk"))
}

/// Restores the risk if it was removed, and changes nothing if it is already listed.
pub async fn create_risk(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: CreateRiskRequest,
) -> AppResult<Risk> {
    let article = find_available_article(db, municipality_id, &request.article_id)
        .await?
        .ok_or_else(|| {
            AppError::validation(
                "articleId",
                "must be a shared article or the municipality's own",
            )
        })?;
    let listed_risks = list_risks(db, municipality_id).await?;
    let mut ids: Vec<Uuid> = listed_risks.iter().map(|risk| risk.id).collect();

    let row = risk::ActiveModel {
        municipality_id: Set(municipality_id.to_owned()),
        article_id: Set(article.source_article_id.unwrap_or(article.id)),
        is_removed: Set(false),
        ..Default::default()
    };
    let on_conflict = OnConflict::columns([risk::Column::MunicipalityId, risk::Column::ArticleId])
        .update_column(risk::Column::IsRemoved)
        .to_owned();
    let row = risk::Entity::insert(row)
        .on_conflict(on_conflict)
        .exec_with_returning(db)
        .await?;
    let risk = find_risk(db, row.id).await?;

    if !ids.contains(&risk.id) {
        ids.push(risk.id);
        store_order(db, risk::Entity, ids).await?;
        let summary = format_summary("Risque ajouté", "Risk added", &risk.title);
        record_content_action(
            db,
            staff,
            Some(municipality_id),
            AuditAction::RiskAdded,
            summary,
        )
        .await?;
    }
    Ok(risk)
}

pub async fn reorder_risks(
    db: &impl ConnectionTrait,
    staff: &Staff,
    municipality_id: &str,
    request: ReorderRequest,
) -> AppResult<()> {
    let risks = list_risks(db, municipality_id).await?;
    request.check_ids(risks.iter().map(|risk| risk.id))?;
    store_order(db, risk::Entity, request.ids).await?;
    record_reorder(db, staff, municipality_id, ("risques", "risks")).await
}

pub async fn delete_risk(db: &impl ConnectionTrait, staff: &Staff, stored: Risk) -> AppResult<()> {
    let row = risk::ActiveModel {
        id: Unchanged(stored.id),
        is_removed: Set(true),
        ..Default::default()
    };
    row.update(db).await?;
    let summary = format_summary("Risque retiré", "Risk removed", &stored.title);
    record_content_action(
        db,
        staff,
        Some(&stored.municipality_id),
        AuditAction::RiskRemoved,
        summary,
    )
    .await
}

/// Adds each `(municipality id, article id)` pair that is neither listed nor removed.
/// Returns how many it added.
pub async fn add_missing_risks(
    db: &impl ConnectionTrait,
    risks: BTreeSet<(String, String)>,
) -> AppResult<u64> {
    let (municipality_ids, article_ids): (Vec<_>, Vec<_>) = risks.into_iter().unzip();
    let sql = "INSERT INTO risk (municipality_id, article_id)
        SELECT * FROM unnest($1::text[], $2::text[])
        ON CONFLICT DO NOTHING";
    let statement = build_statement(sql, [municipality_ids.into(), article_ids.into()]);
    Ok(db.execute_raw(statement).await?.rows_affected())
}
