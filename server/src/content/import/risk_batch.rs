use std::collections::{BTreeSet, HashSet};
use std::fmt::{self, Display};

use entity::content::article;
use sea_orm::{ConnectionTrait, EntityTrait, QueryFilter};

use crate::content::articles::ArticleScope;
use crate::content::risks::add_missing_risks;
use crate::error::AppResult;
use crate::import::ImportError;
use crate::territory::list_municipality_ids;

/// The distinct risks that one file gives to the territory's municipalities.
pub struct RiskBatch {
    municipality_ids: HashSet<String>,
    risks: BTreeSet<(String, String)>,
    skipped_count: usize,
}

pub struct RiskSummary {
    added_count: u64,
    known_count: u64,
    skipped_count: usize,
}

impl RiskBatch {
    /// Fails on an empty territory, where an import would silently add nothing.
    pub async fn load(db: &impl ConnectionTrait) -> AppResult<Self> {
        let municipality_ids = list_municipality_ids(db).await?;
        if municipality_ids.is_empty() {
            return Err(ImportError::at(
                "no municipality exists",
                "run import-municipalities first",
            )
            .into());
        }
        Ok(Self {
            municipality_ids,
            risks: BTreeSet::new(),
            skipped_count: 0,
        })
    }

    pub fn is_in_territory(&self, municipality_id: &str) -> bool {
        self.municipality_ids.contains(municipality_id)
    }

    /// Adds one entry of the file. An entry for a commune outside the territory is only counted.
    pub fn add_entry(&mut self, municipality_id: &str, article_ids: &[String]) {
        if !self.is_in_territory(municipality_id) {
            self.skipped_count += 1;
            return;
        }
        for article_id in article_ids {
            self.risks
                .insert((municipality_id.to_owned(), article_id.clone()));
        }
    }

    pub fn add_everywhere(&mut self, article_ids: &[String]) {
        for municipality_id in self.municipality_ids.clone() {
            self.add_entry(&municipality_id, article_ids);
        }
    }

    pub async fn store_risks(self, db: &impl ConnectionTrait) -> AppResult<RiskSummary> {
        let risk_count = self.risks.len() as u64;
        let added_count = add_missing_risks(db, self.risks).await?;
        Ok(RiskSummary {
            added_count,
            known_count: risk_count - added_count,
            skipped_count: self.skipped_count,
        })
    }
}

impl Display for RiskSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let Self {
            added_count,
            known_count,
            skipped_count,
        } = self;
        writeln!(
            formatter,
            "Risks: {added_count} added, {known_count} already listed or removed by an editor."
        )?;
        write!(
            formatter,
            "Entries skipped for other communes: {skipped_count}."
        )
    }
}

pub async fn list_shared_articles(db: &impl ConnectionTrait) -> AppResult<Vec<article::Model>> {
    Ok(article::Entity::find()
        .filter(ArticleScope::Shared.to_condition())
        .all(db)
        .await?)
}
