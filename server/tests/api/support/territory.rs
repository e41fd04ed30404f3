//! Three adjacent squares of 0.1°, between the latitudes 43.5 and 43.6.
//!
//! ```text
//! lng 5.0     5.1     5.2     5.3
//!      |   A   |   B   |   C   |
//! ```

use entity::territory::boundary::BoundaryGeometry;
use sea_orm::DatabaseConnection;
use vigie_server::territory::{MunicipalityFeature, import_municipalities};

/// Named "Alphaville".
pub const MUNICIPALITY_A: &str = "13001";
/// Named "Bétaville".
pub const MUNICIPALITY_B: &str = "13002";
/// Named "Gammaville", in another département.
pub const MUNICIPALITY_C: &str = "84003";

#[derive(Clone, Copy)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

pub const POSITION_IN_A: Position = Position {
    lat: 43.55,
    lng: 5.05,
};
pub const POSITION_IN_B: Position = Position {
    lat: 43.55,
    lng: 5.15,
};
pub const POSITION_OUTSIDE: Position = Position {
    lat: 48.85,
    lng: 2.35,
};

/// Inserts the three municipalities, with no crisis and with reporting disabled.
pub async fn insert_territory(db: &DatabaseConnection) {
    let (south, north) = (43.5, 43.6);
    let features = [
        (MUNICIPALITY_A, "Alphaville", "13100", 5.0, 5.1),
        (MUNICIPALITY_B, "Bétaville", "13200", 5.1, 5.2),
        (MUNICIPALITY_C, "Gammaville", "84300", 5.2, 5.3),
    ]
    .map(|(id, name, postal_code, west, east)| MunicipalityFeature {
        id: id.to_owned(),
        name: name.to_owned(),
        postal_codes: vec![postal_code.to_owned()],
        geometry: BoundaryGeometry::Polygon {
            coordinates: vec![vec![
                [west, south],
                [east, south],
                [east, north],
                [west, north],
                [west, south],
            ]],
        },
    });
    import_municipalities(db, &features).await.unwrap();
}
