//! What all operations of the OpenAPI document share: the error response and the security schemes.

use entity::territory::Lang;
use utoipa::OpenApi as _;
use utoipa::openapi::security::{
    ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityRequirement, SecurityScheme,
};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::accounts::SESSION_COOKIE_NAME;
use crate::common::timestamp::Timestamp;
use crate::delivery::Heartbeat;
use crate::error::Problem;

const STAFF_TOKEN: &str = "staffToken";
const STAFF_COOKIE: &str = "staffCookie";
const DEVICE_SECRET: &str = "deviceSecret";

// utoipa collects the schemas of bodies, but not those that only query parameters or streams use.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Vigie API"),
    components(schemas(Heartbeat, Lang, Problem, Timestamp))
)]
struct BaseDocument;

pub fn complete_document(routes: OpenApi) -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;

    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let cookie = SecurityScheme::ApiKey(ApiKey::Cookie(ApiKeyValue::new(SESSION_COOKIE_NAME)));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme(STAFF_TOKEN, bearer.clone());
    components.add_security_scheme(STAFF_COOKIE, cookie);
    components.add_security_scheme(DEVICE_SECRET, bearer);

    let problem = ResponseBuilder::new()
        .description("Error")
        .content(
            Problem::CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for (path, item) in &mut document.paths.paths {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), problem.clone().into());
            operation.security = get_security_requirements(path);
        }
    }
    document
}

fn get_security_requirements(path: &str) -> Option<Vec<SecurityRequirement>> {
    let require = |scheme| SecurityRequirement::new(scheme, Vec::<String>::new());
    if path.starts_with("/staff/") || path == "/sessions/current" {
        Some(vec![require(STAFF_TOKEN), require(STAFF_COOKIE)])
    } else if path.starts_with("/devices/") {
        Some(vec![require(DEVICE_SECRET)])
    } else {
        None
    }
}
