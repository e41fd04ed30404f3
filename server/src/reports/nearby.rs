//! Counts the pending reports near a report. Reports cluster around an incident, where a join in
//! PostgreSQL would read every pending report once per row of a page. This reads them once.

use entity::reports::{ReportStatus, report};
use entity::territory::ThemeKey;
use sea_orm::{ConnectionTrait, FromQueryResult};

use crate::database::build_statement;
use crate::error::AppResult;

const RADIUS_METERS: f64 = 200.0;
const METERS_PER_DEGREE_OF_LATITUDE: f64 = 111_195.0;

const SELECT_PENDING_POSITIONS: &str = "
    SELECT theme_id, array_agg(lat) AS latitudes, array_agg(lng) AS longitudes
    FROM report WHERE municipality_id = $1 AND status = 'pending'
    GROUP BY theme_id";

#[derive(FromQueryResult)]
struct ThemePositions {
    theme_id: ThemeKey,
    latitudes: Vec<f64>,
    longitudes: Vec<f64>,
}

/// The positions of one municipality's pending reports.
pub struct PendingPositions(Vec<ThemePositions>);

impl PendingPositions {
    pub async fn load(db: &impl ConnectionTrait, municipality_id: &str) -> AppResult<Self> {
        let statement = build_statement(SELECT_PENDING_POSITIONS, [municipality_id.into()]);
        let themes = ThemePositions::find_by_statement(statement).all(db).await?;
        Ok(Self(themes))
    }

    /// Counts the other pending reports of the same theme within `RADIUS_METERS`.
    pub fn count_nearby(&self, origin: &report::Model) -> usize {
        // At this distance a flat projection is accurate to a centimetre.
        let meters_per_degree_of_longitude =
            METERS_PER_DEGREE_OF_LATITUDE * origin.lat.to_radians().cos();
        let is_nearby = |&(lat, lng): &(&f64, &f64)| {
            let north = (lat - origin.lat) * METERS_PER_DEGREE_OF_LATITUDE;
            let east = (lng - origin.lng) * meters_per_degree_of_longitude;
            north * north + east * east <= RADIUS_METERS * RADIUS_METERS
        };
        let Some(theme) = self
            .0
            .iter()
            .find(|theme| theme.theme_id == origin.theme_id)
        else {
            return 0;
        };
        let positions = theme.latitudes.iter().zip(&theme.longitudes);
        let own_count = usize::from(origin.status == ReportStatus::Pending);
        positions
            .filter(is_nearby)
            .count()
            .saturating_sub(own_count)
    }
}
