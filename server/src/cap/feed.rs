//! The Atom index of a municipality's CAP messages.

use std::io;

use entity::territory::{Lang, municipality};

use super::message::CAP_MEDIA_TYPE;
use super::store::EventMessage;
use super::wording::{format_description, format_headline};
use super::xml::{XmlWriter, format_time, write_document, write_parent, write_text};
use crate::public_page::format_page_url;

pub const ATOM_MEDIA_TYPE: &str = "application/atom+xml";
const ATOM_NAMESPACE: &str = "http://www.w3.org/2005/Atom";

/// `messages` are ordered from the newest.
pub fn render_feed(
    municipality: &municipality::Model,
    messages: &[EventMessage],
    public_url: &str,
) -> io::Result<Vec<u8>> {
    let feed_url = format!("{public_url}/municipalities/{}/feed.atom", municipality.id);
    // An empty feed is dated from the epoch, so that its ETag is stable.
    let updated_at = messages
        .first()
        .map(|newest| newest.message.sent_at)
        .unwrap_or_default();

    write_document("feed", ATOM_NAMESPACE, |writer| {
        write_text(writer, "id", &feed_url)?;
        write_text(
            writer,
            "title",
            &format!("Vigie – {}", municipality.name_fr),
        )?;
        write_text(writer, "updated", &format_time(updated_at))?;
        write_parent(writer, "author", |writer| {
            write_text(writer, "name", &municipality.name_fr)
        })?;
        write_link(writer, "self", ATOM_MEDIA_TYPE, &feed_url)?;
        write_link(
            writer,
            "alternate",
            "text/html",
            &format_page_url(public_url, &municipality.id),
        )?;
        for event_message in messages {
            write_parent(writer, "entry", |writer| {
                write_entry(writer, event_message, public_url)
            })?;
        }
        Ok(())
    })
}

fn write_entry(
    writer: &mut XmlWriter,
    EventMessage { message, event }: &EventMessage,
    public_url: &str,
) -> io::Result<()> {
    write_text(writer, "id", &message.id.urn().to_string())?;
    write_text(writer, "title", &format_headline(Lang::Fr, message, event))?;
    write_text(writer, "updated", &format_time(message.sent_at))?;
    write_text(writer, "summary", &format_description(Lang::Fr, message))?;
    write_link(
        writer,
        "alternate",
        CAP_MEDIA_TYPE,
        &format!("{public_url}/cap/{}", message.id),
    )
}

fn write_link(
    writer: &mut XmlWriter,
    relation: &str,
    media_type: &str,
    url: &str,
) -> io::Result<()> {
    writer
        .create_element("link")
        .with_attributes([("rel", relation), ("type", media_type), ("href", url)])
        .write_empty()?;
    Ok(())
}
