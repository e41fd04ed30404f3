//! Tests that cover every operation of the OpenAPI document, so a new route needs no new test.

mod access;
mod document;
mod fixture;
mod invalid_requests;
mod operation;
mod request;
