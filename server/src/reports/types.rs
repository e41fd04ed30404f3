use chrono::{DateTime, Utc};
use entity::reports::{ReportStatus, report};
use entity::territory::{Lang, ThemeKey};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::nearby::PendingPositions;
use crate::common::timestamp::Timestamp;

/// An accepted report, as everyone sees it.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicReport {
    id: Uuid,
    theme_id: ThemeKey,
    lat: f64,
    lng: f64,
    #[schema(required)]
    note: Option<String>,
    #[schema(required)]
    photo_url: Option<String>,
    created_at: DateTime<Utc>,
    /// True if received during an exercise, and absent otherwise.
    #[serde(skip_serializing_if = "std::ops::Not::not")]
    is_exercise: bool,
}

impl From<report::Model> for PublicReport {
    fn from(row: report::Model) -> Self {
        Self {
            id: row.id,
            theme_id: row.theme_id,
            lat: row.lat,
            lng: row.lng,
            note: row.note,
            photo_url: row.photo_id.map(|_| format!("/reports/{}/photo", row.id)),
            created_at: row.created_at,
            is_exercise: row.is_exercise,
        }
    }
}

/// A report, as its author sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceReport {
    #[serde(flatten)]
    report: PublicReport,
    municipality_id: String,
    status: ReportStatus,
    #[schema(required)]
    reject_reason: Option<String>,
}

impl From<report::Model> for DeviceReport {
    fn from(row: report::Model) -> Self {
        Self {
            municipality_id: row.municipality_id.clone(),
            status: row.status,
            reject_reason: row.reject_reason.clone(),
            report: row.into(),
        }
    }
}

/// A report, as its municipality's staff see it. Nothing identifies the device.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffReport {
    #[serde(flatten)]
    report: DeviceReport,
    #[schema(required)]
    thumbnail_url: Option<String>,
    received_at: DateTime<Utc>,
    #[schema(required)]
    reviewed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    reviewed_by: Option<String>,
    /// The municipality's other pending reports of the same theme within 200 m.
    nearby_report_count: usize,
}

impl StaffReport {
    pub fn new(row: report::Model, pending_positions: &PendingPositions) -> Self {
        Self {
            thumbnail_url: row
                .photo_id
                .map(|_| format!("/reports/{}/thumbnail", row.id)),
            received_at: row.received_at,
            reviewed_at: row.reviewed_at,
            reviewed_by: row.reviewed_by.clone(),
            nearby_report_count: pending_positions.count_nearby(&row),
            report: row.into(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffReportPage {
    pub items: Vec<StaffReport>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The number of reports that match the filters, over all pages.
    pub total_count: u64,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReportFilter {
    pub status: Option<ReportStatus>,
    pub theme_id: Option<ThemeKey>,
    /// Earliest `receivedAt`, inclusive.
    pub from: Option<Timestamp>,
    /// Latest `receivedAt`, exclusive.
    pub to: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    pub cursor: Option<String>,
    /// 50 by default, at most 200.
    pub limit: Option<u64>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportQuery {
    /// French by default.
    pub lang: Option<Lang>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReviewDecision {
    Accepted,
    Rejected,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewRequest {
    pub status: ReviewDecision,
    /// Required to reject. The author reads it.
    pub reject_reason: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WithdrawReportRequest {
    pub reject_reason: String,
}
