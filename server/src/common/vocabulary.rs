//! The labels in `vocabulary/`, which the app and the back office read too.

use std::collections::HashMap;
use std::sync::LazyLock;

use entity::territory::Lang;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Section {
    Instruction,
    Hazard,
    WarningLevel,
    WeatherLevel,
    ForestFireLevel,
    WarningSource,
    Category,
    Severity,
    CrisisLevel,
    ReportTheme,
    ReportStatus,
    ShelterStatus,
    Role,
}

#[derive(Deserialize)]
struct Vocabulary {
    exercise: String,
    #[serde(flatten)]
    sections: HashMap<Section, HashMap<String, String>>,
}

static FRENCH: LazyLock<Vocabulary> =
    LazyLock::new(|| parse_vocabulary(include_str!("../../vocabulary/fr.json")));
static ENGLISH: LazyLock<Vocabulary> =
    LazyLock::new(|| parse_vocabulary(include_str!("../../vocabulary/en.json")));

fn parse_vocabulary(json: &str) -> Vocabulary {
    serde_json::from_str(json).expect("each section of the vocabulary has a `Section` variant")
}

/// Returns the label of `value`, an enum variant or a severity. Its JSON form is the key, and is
/// also the fallback, so that a missing label cannot block an alert.
pub fn get_label(lang: Lang, section: Section, value: impl Serialize) -> String {
    let key = match json!(value) {
        Value::String(key) => key,
        other => other.to_string(),
    };
    let labels = lang.select(&FRENCH, &ENGLISH).sections.get(&section);
    labels
        .and_then(|labels| labels.get(&key))
        .cloned()
        .unwrap_or(key)
}

pub fn get_exercise_label(lang: Lang) -> &'static str {
    &lang.select(&FRENCH, &ENGLISH).exercise
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use entity::territory::ThemeKey;

    use super::*;

    fn collect_keys(vocabulary: &Vocabulary) -> HashSet<(&Section, &String)> {
        let sections = vocabulary.sections.iter();
        sections
            .flat_map(|(section, labels)| labels.keys().map(move |key| (section, key)))
            .collect()
    }

    #[test]
    fn both_languages_have_the_same_keys() {
        assert_eq!(collect_keys(&FRENCH), collect_keys(&ENGLISH));
    }

    #[test]
    fn finds_the_label_of_an_enum_variant() {
        assert_eq!(
            get_label(Lang::Fr, Section::ReportTheme, ThemeKey::Health),
            "Sanitaire"
        );
    }

    #[test]
    fn finds_the_label_of_a_severity() {
        assert_eq!(get_label(Lang::En, Section::Severity, 3), "Severe");
    }
}
