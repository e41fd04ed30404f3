//! GASPAR is the State's list of major risks by commune.

use std::collections::{BTreeMap, BTreeSet, HashMap};
use std::fmt::{self, Display};

use sea_orm::ConnectionTrait;

use super::risk_batch::{RiskBatch, RiskSummary, list_shared_articles};
use crate::error::AppResult;
use crate::import::{ImportError, normalize_code, parse_insee_code, read_table};

const COMMUNE_COLUMN: &[&str] = &["cod_commune", "code_commune", "code_insee"];
const RISK_COLUMN: &[&str] = &["num_risque"];
const RISK_CODE_LENGTH: usize = 2;

pub struct GasparRow {
    municipality_id: String,
    risk_code: String,
}

pub struct GasparSummary {
    risks: RiskSummary,
    municipality_ids_by_unmapped_code: BTreeMap<String, BTreeSet<String>>,
}

impl Display for GasparSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}", self.risks)?;
        for (code, municipality_ids) in &self.municipality_ids_by_unmapped_code {
            let id_list = Vec::from_iter(municipality_ids.iter().cloned()).join(", ");
            write!(
                formatter,
                "\nNo article has the GASPAR code {code}: not added for {id_list}."
            )?;
        }
        Ok(())
    }
}

pub fn parse_gaspar_rows(bytes: &[u8]) -> Result<Vec<GasparRow>, ImportError> {
    read_table(bytes, [COMMUNE_COLUMN, RISK_COLUMN], |[commune, risk]| {
        Ok(GasparRow {
            municipality_id: parse_insee_code(commune)
                .map_err(|cause| format!("cod_commune {cause}"))?,
            risk_code: parse_risk_code(risk)?,
        })
    })
}

/// A three-digit code refines the risk of its first two digits, and counts as that risk.
fn parse_risk_code(text: &str) -> Result<String, String> {
    let code = normalize_code(text, RISK_CODE_LENGTH);
    match code.parse::<u16>() {
        Ok(10..=999) => Ok(code[..RISK_CODE_LENGTH].to_owned()),
        _ => Err(format!(
            "num_risque {text:?} is not a code of two or three digits"
        )),
    }
}

pub async fn import_gaspar_rows(
    db: &impl ConnectionTrait,
    rows: &[GasparRow],
) -> AppResult<GasparSummary> {
    let mut batch = RiskBatch::load(db).await?;
    let article_ids_by_code = load_article_ids_by_code(db).await?;
    let mut unmapped_codes = BTreeMap::<_, BTreeSet<_>>::new();
    for GasparRow {
        municipality_id,
        risk_code,
    } in rows
    {
        let article_ids = article_ids_by_code
            .get(risk_code)
            .map(Vec::as_slice)
            .unwrap_or_default();
        batch.add_entry(municipality_id, article_ids);
        if article_ids.is_empty() && batch.is_in_territory(municipality_id) {
            unmapped_codes
                .entry(risk_code.clone())
                .or_default()
                .insert(municipality_id.clone());
        }
    }
    Ok(GasparSummary {
        risks: batch.store_risks(db).await?,
        municipality_ids_by_unmapped_code: unmapped_codes,
    })
}

async fn load_article_ids_by_code(
    db: &impl ConnectionTrait,
) -> AppResult<HashMap<String, Vec<String>>> {
    let articles = list_shared_articles(db).await?;
    if articles.is_empty() {
        return Err(ImportError::at("no shared article exists", "run import-content first").into());
    }
    let mut article_ids_by_code = HashMap::<_, Vec<_>>::new();
    for article in articles {
        for code in article.gaspar_codes {
            article_ids_by_code
                .entry(code)
                .or_default()
                .push(article.id.clone());
        }
    }
    Ok(article_ids_by_code)
}
