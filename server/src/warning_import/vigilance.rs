//! The vigilance map: levels by period, département and hazard.

use std::collections::{HashMap, HashSet};
use std::ops::Range;

use chrono::{DateTime, Utc};
use entity::alerts::{Hazard, WarningSource};
use entity::bulletins::department_forecast::{Forecast, Slot};
use serde::Deserialize;

use super::bulletin::{Bulletin, DEPARTMENT_CODE_LENGTH, parse_level};
use super::timeline::has_overlap;
use crate::common::timestamp::Timestamp;
use crate::import::{ImportError, normalize_code, parse_json};

const MAP_PRODUCT_TYPE: &str = "cdp_carte_externe";
const COAST_SUFFIX: &str = "10";
const MAX_SLOTS_PER_FORECAST: usize = 500;

#[derive(Deserialize)]
struct Document<Product> {
    product: Product,
}

#[derive(Deserialize)]
struct ProductHeader {
    type_cdp: String,
}

#[derive(Deserialize)]
struct MapProduct {
    update_time: Timestamp,
    periods: Vec<Period>,
}

#[derive(Deserialize)]
struct Period {
    begin_validity_time: Timestamp,
    end_validity_time: Timestamp,
    timelaps: DomainList,
}

#[derive(Deserialize)]
struct DomainList {
    domain_ids: Vec<Domain>,
}

#[derive(Deserialize)]
struct Domain {
    domain_id: Code,
    phenomenon_items: Vec<Phenomenon>,
}

#[derive(Deserialize)]
struct Phenomenon {
    phenomenon_id: Code,
    phenomenon_max_color_id: Code,
    timelaps_items: Option<Vec<TimelapseItem>>,
}

#[derive(Deserialize)]
struct TimelapseItem {
    begin_time: Timestamp,
    end_time: Timestamp,
    color_id: Code,
}

/// Météo-France writes some codes as strings and others as numbers.
#[derive(Deserialize)]
#[serde(untagged, expecting = "expected a code, as a string or a number")]
enum Code {
    Text(String),
    Number(f64),
}

impl Code {
    fn to_text(&self) -> String {
        match self {
            Self::Text(text) => text.clone(),
            Self::Number(number) => number.to_string(),
        }
    }
}

pub fn parse_vigilance_map(bytes: &[u8]) -> Result<Bulletin, ImportError> {
    let ProductHeader { type_cdp } = parse_json::<Document<_>>(bytes)?.product;
    if type_cdp != MAP_PRODUCT_TYPE {
        return Err(ImportError(format!(
            "this document is not a vigilance map: product.type_cdp is {type_cdp:?}, \
             expected {MAP_PRODUCT_TYPE:?}"
        )));
    }

    let MapProduct {
        update_time: Timestamp(issued_at),
        periods,
    } = parse_json::<Document<_>>(bytes)?.product;
    let mut forecasts_by_department: HashMap<_, Vec<_>> = HashMap::new();
    for (period_index, period) in periods.iter().enumerate() {
        let validity = period.begin_validity_time.0..period.end_validity_time.0;
        for domain in &period.timelaps.domain_ids {
            let domain_id = normalize_code(&domain.domain_id.to_text(), DEPARTMENT_CODE_LENGTH);
            let slots = list_domain_slots(domain, &validity).map_err(|cause| {
                ImportError::at(
                    format!("product.periods[{period_index}], domain {domain_id}"),
                    cause,
                )
            })?;
            let coast_department = get_coast_department(&domain_id);
            let forecast = Forecast {
                issued_at,
                is_coastal: coast_department.is_some(),
                period: validity.clone(),
                slots,
            };
            forecasts_by_department
                .entry(coast_department.unwrap_or(domain_id))
                .or_default()
                .push(forecast);
        }
    }
    for forecasts in forecasts_by_department.values_mut() {
        add_omitted_coastal_forecasts(forecasts);
    }
    Ok(Bulletin {
        source: WarningSource::Vigilance,
        issued_at,
        forecasts_by_department,
    })
}

/// A map can list a département without its coast, whose earlier warnings it then withdraws.
fn add_omitted_coastal_forecasts(forecasts: &mut Vec<Forecast>) {
    let coastal_periods: HashSet<_> = forecasts
        .iter()
        .filter(|forecast| forecast.is_coastal)
        .map(|forecast| &forecast.period)
        .collect();
    let empty_forecasts: Vec<_> = forecasts
        .iter()
        .filter(|forecast| !coastal_periods.contains(&forecast.period))
        .map(|inland| Forecast {
            issued_at: inland.issued_at,
            is_coastal: true,
            period: inland.period.clone(),
            slots: Vec::new(),
        })
        .collect();
    forecasts.extend(empty_forecasts);
}

/// Returns `30` for the coast `3010`, and `None` for the département `10`.
fn get_coast_department(domain_id: &str) -> Option<String> {
    let prefix = domain_id.strip_suffix(COAST_SUFFIX)?;
    (!prefix.is_empty()).then(|| normalize_code(prefix, DEPARTMENT_CODE_LENGTH))
}

fn list_domain_slots(
    domain: &Domain,
    validity: &Range<DateTime<Utc>>,
) -> Result<Vec<Slot>, String> {
    if validity.is_empty() {
        return Err("end_validity_time must be after begin_validity_time".to_owned());
    }
    let mut slots = Vec::new();
    for phenomenon in &domain.phenomenon_items {
        let phenomenon_slots = list_phenomenon_slots(phenomenon, validity).map_err(|cause| {
            format!("phenomenon {}: {cause}", phenomenon.phenomenon_id.to_text())
        })?;
        slots.extend(phenomenon_slots);
    }
    if slots.len() > MAX_SLOTS_PER_FORECAST {
        return Err(format!(
            "must have at most {MAX_SLOTS_PER_FORECAST} timelaps_items"
        ));
    }
    Ok(slots)
}

fn list_phenomenon_slots(
    phenomenon: &Phenomenon,
    validity: &Range<DateTime<Utc>>,
) -> Result<Vec<Slot>, String> {
    let hazard = get_hazard(&phenomenon.phenomenon_id);
    let max_level = parse_level(&phenomenon.phenomenon_max_color_id.to_text())?;

    let mut slots = Vec::new();
    for item in phenomenon.timelaps_items.iter().flatten() {
        let period = item.begin_time.0..item.end_time.0;
        if !has_overlap(&period, validity) {
            return Err(format!(
                "the timelaps item {period:?} is empty or outside its period {validity:?}"
            ));
        }
        let level = parse_level(&item.color_id.to_text())?;
        slots.push(Slot {
            hazard,
            level,
            period,
        });
    }
    // River floods have no timelaps item at any level.
    if slots.is_empty() {
        slots.push(Slot {
            hazard,
            level: max_level,
            period: validity.clone(),
        });
    }
    Ok(slots)
}

fn get_hazard(phenomenon_id: &Code) -> Hazard {
    match normalize_code(&phenomenon_id.to_text(), 1).as_str() {
        "1" => Hazard::Wind,
        "2" => Hazard::RainFlood,
        "3" => Hazard::Thunderstorm,
        "4" => Hazard::RiverFlood,
        "5" => Hazard::SnowIce,
        "6" => Hazard::Heatwave,
        "7" => Hazard::ExtremeCold,
        "8" => Hazard::Avalanche,
        "9" => Hazard::CoastalFlood,
        _ => Hazard::Other,
    }
}
