use std::collections::BTreeMap;

use sea_orm::ConnectionTrait;
use serde::Deserialize;

use super::risk_batch::{RiskBatch, RiskSummary, list_shared_articles};
use crate::error::AppResult;
use crate::import::{ImportError, parse_insee_code, parse_json};

/// Article ids. Unknown keys are refused, because a misspelt one would silently drop risks.
#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase", default, deny_unknown_fields)]
struct AdditionalRisks {
    everywhere: Vec<String>,
    by_municipality: BTreeMap<String, Vec<String>>,
}

pub async fn import_additional_risks(
    db: &impl ConnectionTrait,
    bytes: &[u8],
) -> AppResult<RiskSummary> {
    let file: AdditionalRisks = parse_json(bytes)?;
    let articles = list_shared_articles(db).await?;
    let mut article_ids = file
        .by_municipality
        .values()
        .flatten()
        .chain(&file.everywhere);
    if let Some(id) = article_ids.find(|&id| articles.iter().all(|article| &article.id != id)) {
        return Err(ImportError(format!("{id:?} is not the id of a shared article")).into());
    }

    let mut batch = RiskBatch::load(db).await?;
    batch.add_everywhere(&file.everywhere);
    for (code, article_ids) in &file.by_municipality {
        let municipality_id =
            parse_insee_code(code).map_err(|cause| ImportError::at("byMunicipality", cause))?;
        batch.add_entry(&municipality_id, article_ids);
    }
    batch.store_risks(db).await
}
