use entity::territory::boundary::BoundaryGeometry;
use serde::Serialize;
use utoipa::ToSchema;

/// A GeoJSON FeatureCollection, sorted by code. A point on a shared edge belongs to the lowest code.
#[derive(Serialize, ToSchema)]
pub struct BoundaryCollection {
    pub r#type: &'static str,
    pub features: Vec<BoundaryFeature>,
}

#[derive(Serialize, ToSchema)]
pub struct BoundaryFeature {
    pub r#type: &'static str,
    pub id: String,
    pub properties: BoundaryProperties,
    pub geometry: BoundaryGeometry,
}

/// Named as in the imported file, so that the app reads its bundled copy with the same code.
#[derive(Serialize, ToSchema)]
pub struct BoundaryProperties {
    pub code: String,
    #[serde(rename = "nom")]
    pub name: String,
    #[serde(rename = "codesPostaux")]
    pub postal_codes: Vec<String>,
}
