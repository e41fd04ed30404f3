use entity::alerts::event;
use entity::bulletins::cap_message;
use entity::territory::Lang;

use crate::common::localized_text::LocalizedText;
use crate::notifications::format_title;

pub fn format_headline(lang: Lang, message: &cap_message::Model, event: &event::Model) -> String {
    let mut headline = label_missing_translation(
        lang,
        &LocalizedText::new(&message.title_fr, message.title_en.clone()),
    );
    if message.is_all_clear {
        headline.insert_str(0, lang.select("Fin d’alerte – ", "All clear – "));
    }
    format_title(lang, &[], &headline, event.is_exercise)
}

/// The latest update comes before the description of the event.
pub fn format_description(lang: Lang, message: &cap_message::Model) -> String {
    let update_text = message
        .update_text_fr
        .as_ref()
        .map(|french| LocalizedText::new(french, message.update_text_en.clone()));
    let description = LocalizedText::new(&message.description_fr, message.description_en.clone());
    let paragraphs: Vec<_> = update_text
        .iter()
        .chain([&description])
        .map(|text| label_missing_translation(lang, text))
        .collect();
    paragraphs.join("\n\n")
}

fn label_missing_translation(lang: Lang, text: &LocalizedText) -> String {
    if text.has_translation(lang) {
        text.get(lang).to_owned()
    } else {
        format!("In French: {}", text.fr)
    }
}
