use entity::accounts::AuditAction;
use entity::territory::Lang;

use super::store::EventChange;
use crate::accounts::Staff;
use crate::audit_log::{AuditRecord, format_summary};
use crate::common::localized_text::LocalizedText;
use crate::common::vocabulary::{Section, get_label};
use crate::notifications::EventTrigger;

pub fn build_audit_record<'a>(staff: &'a Staff, change: &'a EventChange) -> AuditRecord<'a> {
    let (action, french_label, english_label) = match change.get_trigger() {
        EventTrigger::Published => (
            AuditAction::EventPublished,
            "Événement publié",
            "Event published",
        ),
        EventTrigger::Closed => (
            AuditAction::EventClosed,
            "Événement terminé",
            "Event closed",
        ),
        _ if change.update.is_none() => (
            AuditAction::EventUpdated,
            "Texte de l’événement corrigé",
            "Event wording fixed",
        ),
        _ => (
            AuditAction::EventUpdated,
            "Événement mis à jour",
            "Event updated",
        ),
    };
    let subject = LocalizedText::from_fn(|lang| format_change(change, lang));
    AuditRecord {
        actor: Some(staff),
        municipality_id: Some(&change.event.municipality_id),
        action,
        summary: format_summary(french_label, english_label, &subject),
        is_exercise: change.event.is_exercise,
    }
}

/// Lists the title, then the severity, instruction and message that `change` sets. No other table
/// records who gave an instruction.
fn format_change(change: &EventChange, lang: Lang) -> String {
    let event = &change.event;
    let previous = change.previous.as_ref();
    let title = LocalizedText::new(&event.title_fr, event.title_en.clone());

    let mut parts = vec![title.get(lang).to_owned()];
    if previous.is_none_or(|previous| previous.severity != event.severity) {
        parts.push(get_label(lang, Section::Severity, event.severity));
    }
    if let Some(instruction) = event.instruction
        && previous.is_none_or(|previous| previous.instruction != event.instruction)
    {
        parts.push(get_label(lang, Section::Instruction, instruction));
    }
    if let Some((_, text)) = &change.update {
        parts.push(text.get(lang).to_owned());
    }
    parts.join(" · ")
}
