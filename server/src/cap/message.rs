//! One CAP message. The schema fixes the order of the elements.

use std::io;

use entity::alerts::{EventCategory, Instruction, event};
use entity::bulletins::cap_message;
use entity::territory::boundary::BoundaryGeometry;
use entity::territory::{Lang, municipality};

use super::wording::{format_description, format_headline};
use super::xml::{XmlWriter, format_time, write_document, write_parent, write_text};
use crate::common::vocabulary::{Section, get_label};
use crate::events::CLOSED_EVENT_LIFETIME;
use crate::public_page::format_page_url;

pub const CAP_MEDIA_TYPE: &str = "application/cap+xml";
const CAP_NAMESPACE: &str = "urn:oasis:names:tc:emergency:cap:1.2";
const METERS_PER_KILOMETER: f64 = 1000.0;

pub struct CapDocument<'a> {
    pub message: cap_message::Model,
    pub event: event::Model,
    pub earlier_messages: Vec<cap_message::Model>,
    pub municipality: municipality::Model,
    pub boundary: BoundaryGeometry,
    pub public_url: &'a str,
}

impl CapDocument<'_> {
    pub fn to_xml(&self) -> io::Result<Vec<u8>> {
        // CAP requires a globally unique sender.
        let sender = format_page_url(self.public_url, &self.municipality.id);
        let references: Vec<_> = self
            .earlier_messages
            .iter()
            .map(|earlier| format!("{sender},{},{}", earlier.id, format_time(earlier.sent_at)))
            .collect();
        let status = if self.event.is_exercise {
            "Exercise"
        } else {
            "Actual"
        };
        let message_type = if references.is_empty() {
            "Alert"
        } else {
            "Update"
        };

        write_document("alert", CAP_NAMESPACE, |writer| {
            write_text(writer, "identifier", &self.message.id.to_string())?;
            write_text(writer, "sender", &sender)?;
            write_text(writer, "sent", &format_time(self.message.sent_at))?;
            write_text(writer, "status", status)?;
            write_text(writer, "msgType", message_type)?;
            write_text(writer, "scope", "Public")?;
            if !references.is_empty() {
                write_text(writer, "references", &references.join(" "))?;
            }
            write_text(writer, "incidents", &self.event.id.to_string())?;
            write_parent(writer, "info", |writer| self.write_info(writer, Lang::Fr))?;
            write_parent(writer, "info", |writer| self.write_info(writer, Lang::En))
        })
    }

    fn write_info(&self, writer: &mut XmlWriter, lang: Lang) -> io::Result<()> {
        let Self {
            message,
            event,
            municipality,
            ..
        } = self;
        let urgency = if message.is_all_clear {
            "Past"
        } else {
            "Immediate"
        };
        let page_url = format_page_url(self.public_url, &municipality.id);

        write_text(writer, "language", lang.select("fr-FR", "en-GB"))?;
        write_text(writer, "category", get_category_code(event.category))?;
        write_text(
            writer,
            "event",
            &get_label(lang, Section::Category, event.category),
        )?;
        write_text(writer, "responseType", get_response_type(message))?;
        write_text(writer, "urgency", urgency)?;
        write_text(writer, "severity", get_severity_code(message.severity))?;
        write_text(writer, "certainty", "Observed")?;
        write_text(writer, "onset", &format_time(event.started_at))?;
        if message.is_all_clear {
            write_text(
                writer,
                "expires",
                &format_time(message.sent_at + CLOSED_EVENT_LIFETIME),
            )?;
        }
        write_text(writer, "senderName", &municipality.name_fr)?;
        write_text(writer, "headline", &format_headline(lang, message, event))?;
        write_text(writer, "description", &format_description(lang, message))?;
        if let Some(instruction) = message.instruction
            && !message.is_all_clear
        {
            write_text(
                writer,
                "instruction",
                &get_label(lang, Section::Instruction, instruction),
            )?;
        }
        write_text(
            writer,
            "web",
            &format!("{page_url}?lang={}", lang.select("fr", "en")),
        )?;
        write_parent(writer, "area", |writer| self.write_area(writer))
    }

    /// The event's zone if it has one, and the whole municipality otherwise. Latitude comes first.
    fn write_area(&self, writer: &mut XmlWriter) -> io::Result<()> {
        write_text(writer, "areaDesc", &self.municipality.name_fr)?;
        if let Some(radius_meters) = self.message.radius_meters {
            let radius_kilometers = f64::from(radius_meters) / METERS_PER_KILOMETER;
            let circle = format!("{},{} {radius_kilometers}", self.event.lat, self.event.lng);
            return write_text(writer, "circle", &circle);
        }
        for ring in list_outer_rings(&self.boundary) {
            let points: Vec<_> = ring
                .iter()
                .map(|[lng, lat]| format!("{lat},{lng}"))
                .collect();
            write_text(writer, "polygon", &points.join(" "))?;
        }
        write_parent(writer, "geocode", |writer| {
            write_text(writer, "valueName", "INSEE")?;
            write_text(writer, "value", &self.municipality.id)
        })
    }
}

/// CAP polygons have no holes.
fn list_outer_rings(boundary: &BoundaryGeometry) -> impl Iterator<Item = &Vec<[f64; 2]>> {
    let polygons = match boundary {
        BoundaryGeometry::Polygon { coordinates } => std::slice::from_ref(coordinates),
        BoundaryGeometry::MultiPolygon { coordinates } => coordinates,
    };
    polygons.iter().filter_map(|rings| rings.first())
}

fn get_category_code(category: EventCategory) -> &'static str {
    match category {
        EventCategory::Weather => "Met",
        EventCategory::Technological => "CBRNE",
        // Floods, fires and landslides each have their own CAP category.
        EventCategory::Natural => "Safety",
        EventCategory::Health => "Health",
    }
}

fn get_severity_code(severity: i16) -> &'static str {
    match severity {
        1 => "Minor",
        2 => "Moderate",
        3 => "Severe",
        _ => "Extreme",
    }
}

fn get_response_type(message: &cap_message::Model) -> &'static str {
    match message.instruction {
        _ if message.is_all_clear => "AllClear",
        None | Some(Instruction::StayInformed) => "Monitor",
        Some(Instruction::AvoidArea | Instruction::AvoidTapWater) => "Avoid",
        Some(Instruction::ShelterIndoors) => "Shelter",
        Some(Instruction::MoveToHighGround) => "Execute",
        Some(Instruction::PrepareToEvacuate) => "Prepare",
        Some(Instruction::Evacuate) => "Evacuate",
    }
}
