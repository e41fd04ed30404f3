use axum::http::StatusCode;
use serde::Serialize;

/// The stable `code` of a problem response. Clients branch on it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthorized,
    InvalidCredentials,
    Forbidden,
    CrisisRequired,
    ReportingDisabled,
    NotFound,
    UnknownDevice,
    MethodNotAllowed,
    AlreadyReviewed,
    EventClosed,
    IdentifierTaken,
    RealCrisisActive,
    VersionConflict,
    ReportDeleted,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    InvalidBulletin,
    InvalidFile,
    InvalidPhoto,
    InvalidToken,
    OutsideCoveredArea,
    OutsideMunicipality,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    pub fn to_status(self) -> StatusCode {
        match self {
            Self::InvalidRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized | Self::InvalidCredentials => StatusCode::UNAUTHORIZED,
            Self::Forbidden | Self::CrisisRequired | Self::ReportingDisabled => {
                StatusCode::FORBIDDEN
            }
            Self::NotFound | Self::UnknownDevice => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::AlreadyReviewed
            | Self::EventClosed
            | Self::IdentifierTaken
            | Self::RealCrisisActive
            | Self::VersionConflict => StatusCode::CONFLICT,
            Self::ReportDeleted => StatusCode::GONE,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed
            | Self::InvalidBulletin
            | Self::InvalidFile
            | Self::InvalidPhoto
            | Self::InvalidToken
            | Self::OutsideCoveredArea
            | Self::OutsideMunicipality => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
