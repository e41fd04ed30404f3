use entity::territory::Lang;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::text::{TextRule, validate_optional_text, validate_text};
use crate::error::AppResult;

/// French text with its optional English translation.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct LocalizedText {
    pub fr: String,
    #[schema(required)]
    pub en: Option<String>,
}

impl LocalizedText {
    pub fn new(fr: impl Into<String>, en: Option<String>) -> Self {
        Self { fr: fr.into(), en }
    }

    /// Calls `translate` once for each language.
    pub fn from_fn(translate: impl Fn(Lang) -> String) -> Self {
        Self::new(translate(Lang::Fr), Some(translate(Lang::En)))
    }

    /// Falls back to French when the translation is missing.
    pub fn get(&self, lang: Lang) -> &str {
        lang.select(&self.fr, self.en.as_ref().unwrap_or(&self.fr))
    }

    pub fn has_translation(&self, lang: Lang) -> bool {
        lang == Lang::Fr || self.en.is_some()
    }

    /// Normalizes both texts. French is required, and blank English becomes `None`.
    pub fn validate(&self, field: &str, rule: TextRule) -> AppResult<Self> {
        Ok(Self {
            fr: validate_text(&format!("{field}.fr"), &self.fr, rule)?,
            en: validate_optional_text(&format!("{field}.en"), self.en.as_deref(), rule)?,
        })
    }
}
