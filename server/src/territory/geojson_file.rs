use std::collections::HashSet;

use entity::territory::boundary::{BoundaryGeometry, Ring};
use geo::Validation;
use geojson::{Geometry, GeometryValue, PolygonType, Position};
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;

use super::geometry::to_multi_polygon;
use crate::common::text::{TITLE, normalize_text};
use crate::import::{ImportError, normalize_code, parse_insee_code, parse_json};

const POSTAL_CODE_LENGTH: usize = 5;

#[derive(Debug)]
pub struct MunicipalityFeature {
    pub id: String,
    pub name: String,
    /// When empty, the import keeps the stored ones.
    pub postal_codes: Vec<String>,
    pub geometry: BoundaryGeometry,
}

/// Features are parsed one at a time, which bounds memory and lets an error name the one at fault.
#[derive(Deserialize)]
#[serde(expecting = "a GeoJSON FeatureCollection")]
struct RawFeatureCollection<'a> {
    #[serde(borrow)]
    features: Vec<&'a RawValue>,
}

pub fn parse_municipalities(bytes: &[u8]) -> Result<Vec<MunicipalityFeature>, ImportError> {
    let collection: RawFeatureCollection = parse_json(bytes)?;
    if collection.features.is_empty() {
        return Err(ImportError(
            "the FeatureCollection has no feature".to_owned(),
        ));
    }
    let mut seen_ids = HashSet::new();
    let mut municipalities = Vec::new();
    for (index, raw_feature) in collection.features.iter().enumerate() {
        let mut location = format!("feature {}", index + 1);
        let feature: Value = serde_json::from_str(raw_feature.get())
            .map_err(|error| ImportError::at(&location, error))?;
        if let Ok(name) = get_text_property(&feature, "nom") {
            location = format!("{location} ({name})");
        }
        let municipality =
            parse_feature(&feature).map_err(|cause| ImportError::at(&location, cause))?;
        if !seen_ids.insert(municipality.id.clone()) {
            let cause = format!(
                "code {} is already used by an earlier feature",
                municipality.id
            );
            return Err(ImportError::at(location, cause));
        }
        municipalities.push(municipality);
    }
    Ok(municipalities)
}

fn parse_feature(feature: &Value) -> Result<MunicipalityFeature, String> {
    let name = get_text_property(feature, "nom")?;
    if name.chars().count() > TITLE.max_length {
        return Err(format!(
            "property nom exceeds {} characters",
            TITLE.max_length
        ));
    }
    let geometry = Option::<Geometry>::deserialize(&feature["geometry"])
        .map_err(|error| format!("geometry: {error}"))?
        .ok_or("geometry is missing")?;
    Ok(MunicipalityFeature {
        id: parse_insee_code(&get_text_property(feature, "code")?)?,
        name,
        postal_codes: find_property(feature, "codesPostaux")
            .map_or(Ok(Vec::new()), parse_postal_codes)?,
        geometry: parse_geometry(&geometry.value)?,
    })
}

fn find_property<'a>(feature: &'a Value, name: &str) -> Option<&'a Value> {
    feature["properties"]
        .as_object()?
        .iter()
        .find(|(key, value)| key.eq_ignore_ascii_case(name) && !value.is_null())
        .map(|(_, value)| value)
}

fn get_text_property(feature: &Value, name: &str) -> Result<String, String> {
    find_property(feature, name)
        .map(format_value)
        .filter(|text| !text.is_empty())
        .ok_or_else(|| format!("property {name} is missing or empty"))
}

fn format_value(value: &Value) -> String {
    match value {
        Value::String(text) => normalize_text(text)
            .split_whitespace()
            .collect::<Vec<_>>()
            .join(" "),
        Value::Array(items) => items.iter().map(format_value).collect::<Vec<_>>().join(","),
        other => other.to_string(),
    }
}

/// GIS tools save a list as an array or as one delimited text.
fn parse_postal_codes(value: &Value) -> Result<Vec<String>, String> {
    format_value(value)
        .split([',', ';', '|', '/'])
        .filter(|text| !text.trim().is_empty())
        .map(|text| {
            let code = normalize_code(text, POSTAL_CODE_LENGTH);
            let is_valid =
                code.len() == POSTAL_CODE_LENGTH && code.bytes().all(|byte| byte.is_ascii_digit());
            is_valid
                .then_some(code)
                .ok_or_else(|| format!("{text:?} is not a five-digit postal code"))
        })
        .collect()
}

fn parse_geometry(value: &GeometryValue) -> Result<BoundaryGeometry, String> {
    let geometry = match value {
        GeometryValue::Polygon { coordinates } => BoundaryGeometry::Polygon {
            coordinates: parse_rings(coordinates)?,
        },
        GeometryValue::MultiPolygon { coordinates } if !coordinates.is_empty() => {
            let coordinates = coordinates
                .iter()
                .map(parse_rings)
                .collect::<Result<_, _>>()?;
            BoundaryGeometry::MultiPolygon { coordinates }
        }
        other => {
            let type_name = other.type_name();
            return Err(format!(
                "expected a non-empty Polygon or MultiPolygon, found {type_name}"
            ));
        }
    };
    for polygon in to_multi_polygon(&geometry) {
        polygon
            .check_validation()
            .map_err(|error| format!("invalid polygon: {error}"))?;
    }
    Ok(geometry)
}

fn parse_rings(rings: &PolygonType) -> Result<Vec<Ring>, String> {
    if rings.is_empty() {
        return Err("a polygon has no ring".to_owned());
    }
    rings
        .iter()
        .map(|positions| parse_ring(positions))
        .collect()
}

fn parse_ring(positions: &[Position]) -> Result<Ring, String> {
    let mut ring = positions
        .iter()
        .map(parse_position)
        .collect::<Result<Ring, _>>()?;
    let first_position = *ring.first().ok_or("a ring has no position")?;
    if ring.last() != Some(&first_position) {
        ring.push(first_position);
    }
    Ok(ring)
}

fn parse_position(position: &Position) -> Result<[f64; 2], String> {
    match position.as_slice() {
        &[lng, lat, ..] if lng.abs() <= 180.0 && lat.abs() <= 90.0 => Ok([lng, lat]),
        other => Err(format!(
            "position {other:?} is not [longitude, latitude]: export the file in WGS 84 (EPSG:4326)"
        )),
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn build_feature(properties: Value, ring: Value) -> Value {
        json!({ "type": "Feature", "properties": properties, "geometry": { "type": "Polygon", "coordinates": [ring] } })
    }

    fn build_triangle(properties: Value) -> Value {
        build_feature(properties, json!([[5, 43], [6, 43], [6, 44], [5, 43]]))
    }

    fn parse_features(features: &[Value]) -> Result<Vec<MunicipalityFeature>, ImportError> {
        parse_municipalities(
            json!({ "type": "FeatureCollection", "features": features })
                .to_string()
                .as_bytes(),
        )
    }

    fn parse_single_ring(ring: Value) -> Result<BoundaryGeometry, ImportError> {
        let feature = build_feature(json!({ "code": "99001", "nom": "Ouest" }), ring);
        Ok(parse_features(&[feature])?.remove(0).geometry)
    }

    #[test]
    fn reads_properties_as_gis_tools_save_them() {
        let properties = json!({ "CODE": 5052, "Nom": " Ouest ", "codesPostaux": "5600, 05601" });
        let municipality = parse_features(&[build_triangle(properties)])
            .unwrap()
            .remove(0);
        assert_eq!(
            (municipality.id.as_str(), municipality.name.as_str()),
            ("05052", "Ouest")
        );
        assert_eq!(municipality.postal_codes, ["05600", "05601"]);
    }

    #[test]
    fn stores_closed_rings_without_altitude() {
        let geometry = parse_single_ring(json!([[5, 43, 80], [6, 43, 80], [6, 44, 80]])).unwrap();
        let coordinates = vec![vec![[5.0, 43.0], [6.0, 43.0], [6.0, 44.0], [5.0, 43.0]]];
        assert_eq!(geometry, BoundaryGeometry::Polygon { coordinates });
    }

    #[test]
    fn refuses_projected_coordinates() {
        let ring = json!([[870000, 6280000], [871000, 6280000], [871000, 6281000]]);
        assert!(parse_single_ring(ring).unwrap_err().0.contains("WGS 84"));
    }

    #[test]
    fn refuses_a_ring_that_crosses_itself() {
        let error = parse_single_ring(json!([[5, 43], [6, 44], [6, 43], [5, 44]])).unwrap_err();
        assert!(error.0.contains("self-intersection"), "{error}");
    }

    #[test]
    fn names_the_feature_that_lacks_a_property() {
        let features = [
            build_triangle(json!({ "code": "99001", "nom": "Ouest" })),
            build_triangle(json!({ "nom": "Est" })),
        ];
        let error = parse_features(&features).unwrap_err();
        assert_eq!(
            error.0,
            "feature 2 (Est): property code is missing or empty"
        );
    }

    #[test]
    fn refuses_a_repeated_code() {
        let feature = build_triangle(json!({ "code": "99001", "nom": "Ouest" }));
        let error = parse_features(&[feature.clone(), feature]).unwrap_err();
        assert!(error.0.contains("code 99001 is already used"), "{error}");
    }
}
