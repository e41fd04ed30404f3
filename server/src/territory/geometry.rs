use entity::territory::boundary::{BoundaryGeometry, Ring};
use geo::{Coord, Intersects, LineString, MultiPolygon, Polygon};

/// Whether the point is inside `geometry` or on its border, the border of a hole included.
pub fn covers_point(geometry: &BoundaryGeometry, lat: f64, lng: f64) -> bool {
    to_multi_polygon(geometry).intersects(&Coord { x: lng, y: lat })
}

pub fn to_multi_polygon(geometry: &BoundaryGeometry) -> MultiPolygon {
    match geometry {
        BoundaryGeometry::Polygon { coordinates } => to_polygon(coordinates).into_iter().collect(),
        BoundaryGeometry::MultiPolygon { coordinates } => coordinates
            .iter()
            .filter_map(|rings| to_polygon(rings))
            .collect(),
    }
}

fn to_polygon(rings: &[Ring]) -> Option<Polygon> {
    let mut line_strings = rings.iter().cloned().map(LineString::from);
    Some(Polygon::new(line_strings.next()?, line_strings.collect()))
}
