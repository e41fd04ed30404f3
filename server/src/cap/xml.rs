use std::io;

use chrono::{DateTime, SecondsFormat, Utc};
use quick_xml::Writer;
use quick_xml::events::{BytesDecl, BytesText, Event};

pub type XmlWriter = Writer<Vec<u8>>;

pub fn write_document(
    root_name: &str,
    namespace: &str,
    write_children: impl FnOnce(&mut XmlWriter) -> io::Result<()>,
) -> io::Result<Vec<u8>> {
    let mut writer = Writer::new_with_indent(Vec::new(), ' ', 2);
    writer.write_event(Event::Decl(BytesDecl::new("1.0", Some("UTF-8"), None)))?;
    writer
        .create_element(root_name)
        .with_attribute(("xmlns", namespace))
        .write_inner_content(write_children)?;
    Ok(writer.into_inner())
}

pub fn write_parent(
    writer: &mut XmlWriter,
    name: &str,
    write_children: impl FnOnce(&mut XmlWriter) -> io::Result<()>,
) -> io::Result<()> {
    writer
        .create_element(name)
        .write_inner_content(write_children)?;
    Ok(())
}

pub fn write_text(writer: &mut XmlWriter, name: &str, text: &str) -> io::Result<()> {
    writer
        .create_element(name)
        .write_text_content(BytesText::new(text))?;
    Ok(())
}

/// CAP forbids `Z` and writes UTC as `-00:00`, which Atom accepts too.
pub fn format_time(time: DateTime<Utc>) -> String {
    time.to_rfc3339_opts(SecondsFormat::Secs, true)
        .replace('Z', "-00:00")
}
