//! Staff accounts, their credentials, the audit log and the mail outbox.

pub mod account;
pub mod audit_entry;
pub mod device_token;
pub mod outgoing_mail;
pub mod password_token;
pub mod session;

pub use account::Role;
pub use audit_entry::AuditAction;
